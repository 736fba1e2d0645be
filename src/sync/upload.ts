import type { ErrorCode, SyncResult } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { reportFailure } from '@/services/crash-reporter';
import type { QueueEntry } from '@/storage/queue-entry';

import { storeAcceptedChanges, storeCompletedRounds } from './apply-changes';
import { selectNextBatch, sendBatch } from './batches';
import type { SyncContext } from './sync-context';

/** Returns the code of a permanent rejection, or null if `error` is retryable or a 401. */
function getRejectionCode(error: unknown): ErrorCode | null {
    if (!(error instanceof ApiError) || error.isRetryable) return null;
    return error.code === 'no_connection' || error.code === 'unauthorized' ? null : error.code;
}

async function uploadBatch(context: SyncContext, batch: QueueEntry[]): Promise<SyncResult[]> {
    try {
        return await sendBatch(context.api, batch);
    } catch (error) {
        const errorCode = getRejectionCode(error);
        if (errorCode) return batch.map(({ id }) => ({ id, status: 'rejected', errorCode }));

        if (!context.signal.aborted) {
            batch.forEach((entry) => context.syncQueue.recordFailedAttempt(entry, null));
        }
        throw error;
    }
}

function storeResults(context: SyncContext, batch: QueueEntry[], results: SyncResult[]): void {
    const { storage, syncQueue, crashReporter } = context;
    const acceptedEntries: QueueEntry[] = [];
    for (const entry of batch) {
        const result = results.find(({ id }) => id === entry.id);
        if (result?.status === 'accepted') {
            acceptedEntries.push(entry);
        } else {
            const errorCode = result?.errorCode ?? 'internal_error';
            syncQueue.recordFailedAttempt(entry, errorCode);
            reportFailure(crashReporter, 'sync', new ApiError(errorCode));
        }
    }

    // If the app is killed before an entry leaves the queue, the entry is replayed.
    storeAcceptedChanges(storage, acceptedEntries);
    acceptedEntries.forEach((entry) => syncQueue.removeEntry(entry));
    storeCompletedRounds(storage, acceptedEntries);
}

/** Rejects at the first failure that is worth retrying; the remaining entries stay pending. */
export async function uploadPendingEntries(context: SyncContext): Promise<void> {
    while (!context.signal.aborted) {
        const batch = selectNextBatch(context.syncQueue.listPendingEntries());
        if (batch.length === 0) return;

        const results = await uploadBatch(context, batch);
        if (!context.signal.aborted) storeResults(context, batch, results);
    }
}
