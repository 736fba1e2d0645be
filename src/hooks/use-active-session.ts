import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Putt } from '@/domain';
import type { ActiveSession } from '@/storage/local-records';

import { useAccount } from './use-account';

export function useActiveSession(): ActiveSession | null {
    return useStore(useAccount().storage.activeSession.store);
}

export function useActivePutts(): readonly Putt[] {
    return useStore(useAccount().storage.activePutts.store);
}

/** Suspends recording while the calling component is mounted. */
export function useSuspendedRecording(): void {
    const { liveSession } = useAccount();
    useEffect(() => liveSession.suspendRecording(), [liveSession]);
}
