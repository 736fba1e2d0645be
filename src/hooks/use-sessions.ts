import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Putt, Session } from '@/domain';
import type { ActiveSession } from '@/storage/local-records';
import { applySessionChanges } from '@/sync/apply-changes';

import { useAccount } from './use-account';
import { useFocusedValue } from './use-focused-value';
import { useQueueEntries } from './use-sync';

/** Returns the user's saved sessions, newest first. A covered screen updates on focus. */
export function useSessions(): Session[] {
    const { storage } = useAccount();
    const syncedSessions = useFocusedValue(useStore(storage.syncedSessions.summaries.store));
    const queueEntries = useFocusedValue(useQueueEntries());
    return applySessionChanges(syncedSessions, queueEntries, storage.userId);
}

/** Returns false while the first download is still bringing sessions to this phone. */
export function useIsHistoryComplete(): boolean {
    return useStore(useAccount().storage.downloadState.store, (state) => state.isComplete);
}

export function useActiveSession(): ActiveSession | null {
    return useStore(useAccount().storage.activeSession.store);
}

export function useActivePutts(): readonly Putt[] {
    return useStore(useAccount().storage.activePutts.store);
}

/** Keeps strokes out of the active session while the calling screen is mounted. */
export function useSuspendedRecording(): void {
    const { liveSession } = useAccount();
    useEffect(() => liveSession.suspendRecording(), [liveSession]);
}
