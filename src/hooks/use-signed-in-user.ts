import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Units, User } from '@/domain';
import { applyProfileChanges } from '@/sync/apply-changes';

import { useAccount } from './use-account';

export function useSignedInUser(): User {
    const { storage } = useAccount();
    const storedUser = useStore(storage.user.store);
    return useStore(
        storage.queueEntries.store,
        useShallow((entries) => applyProfileChanges(storedUser, entries)),
    );
}

export function useUnits(): Units {
    return useSignedInUser().units;
}
