import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { ApiErrorCode } from '@/api/api-error';
import { getSessionRecordKey, type QueueEntry } from '@/storage/queue-entry';

import { useAccount } from './use-account';

export function useQueueEntries(): readonly QueueEntry[] {
    return useStore(useAccount().storage.queueEntries.store);
}

export function useSyncQueue(): { pendingEntries: QueueEntry[]; failedEntries: QueueEntry[] } {
    const entries = useQueueEntries();
    return {
        pendingEntries: entries.filter((entry) => entry.errorCode === null),
        failedEntries: entries.filter((entry) => entry.errorCode !== null),
    };
}

export function useSessionQueueEntry(sessionId: string): QueueEntry | undefined {
    const { storage, syncQueue } = useAccount();
    const recordKey = getSessionRecordKey(sessionId);
    return useStore(storage.queueEntries.store, () => syncQueue.findEntry(recordKey));
}

/** Returns null if the last sync run succeeded. */
export function useSyncErrorCode(): ApiErrorCode | null {
    return useStore(useAccount().syncWorker.store, (status) => status.errorCode);
}

/** For screens that display remote changes: the server sends no push notifications. */
export function useSyncOnFocus(): void {
    const { syncWorker } = useAccount();
    useFocusEffect(useCallback(() => void syncWorker.requestSync(), [syncWorker]));
}
