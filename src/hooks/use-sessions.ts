import { useStore } from 'zustand';

import type { Session } from '@/domain';
import { applySessionChanges } from '@/sync/apply-changes';

import { useAccount } from './use-account';
import { useFocusedValue } from './use-focused-value';
import { useQueueEntries } from './use-sync';

/** Returns the user's saved sessions, newest first. Updates only while the screen is focused. */
export function useSessions(): Session[] {
    const { storage } = useAccount();
    const syncedSessions = useFocusedValue(useStore(storage.syncedSessions.summaries.store));
    const queueEntries = useFocusedValue(useQueueEntries());
    return applySessionChanges(syncedSessions, queueEntries, storage.userId);
}

/** Returns false until the initial download has stored its last page. */
export function useIsHistoryComplete(): boolean {
    return useStore(useAccount().storage.downloadState.store, (state) => state.isComplete);
}
