import type { ApiClient, SyncEntry, SyncResult } from '@/api/api-client';
import { ApiError, ignoreNotFound } from '@/api/api-error';
import type { QueueEntry } from '@/storage/queue-entry';

const MAX_BATCH_ENTRY_COUNT = 50;
/** Keeps one upload within the request timeout on a slow link. */
const MAX_BATCH_PUTT_COUNT = 500;

type BatchableEntry = Extract<QueueEntry, SyncEntry>;

function isBatchable(entry: QueueEntry): entry is BatchableEntry {
    return entry.entity === 'session' || entry.entity === 'ball';
}

/** Returns the leading entries that fit in one request. */
export function selectNextBatch(pendingEntries: QueueEntry[]): QueueEntry[] {
    const batch: QueueEntry[] = [];
    let puttCount = 0;
    for (const entry of pendingEntries.slice(0, MAX_BATCH_ENTRY_COUNT)) {
        puttCount += entry.entity === 'session' ? entry.payload.putts.length : 0;
        if (!isBatchable(entry) || puttCount > MAX_BATCH_PUTT_COUNT) break;
        batch.push(entry);
    }
    return batch.length > 0 ? batch : pendingEntries.slice(0, 1);
}

function createSyncEntry({ id, entity, payload }: BatchableEntry): SyncEntry {
    // The equal branches keep `entity` and `payload` correlated for the type checker.
    return entity === 'session' ? { id, entity, payload } : { id, entity, payload };
}

function sendSingleEntry(
    api: ApiClient,
    entry: Exclude<QueueEntry, BatchableEntry>,
): Promise<unknown> {
    switch (entry.entity) {
        case 'sessionDeletion':
            return ignoreNotFound(api.deleteSession(entry.payload.id));
        case 'ballDeletion':
            return ignoreNotFound(api.deleteBall(entry.payload.id));
        case 'planItem':
            return ignoreNotFound(api.updatePlanItem(entry.payload.id, entry.payload.done));
        case 'profile':
            return api.updateUser(entry.payload);
    }
}

/** Sends a batch from `selectNextBatch`, and returns one result for each of its entries. */
export async function sendBatch(api: ApiClient, batch: QueueEntry[]): Promise<SyncResult[]> {
    const singleEntry = batch.find((entry) => !isBatchable(entry));
    if (singleEntry) {
        await sendSingleEntry(api, singleEntry);
        return [{ id: singleEntry.id, status: 'accepted', errorCode: null }];
    }

    const results = await api.uploadEntries(batch.filter(isBatchable).map(createSyncEntry));
    const hasEveryResult = batch.every((entry) => results.some((result) => result.id === entry.id));
    if (!hasEveryResult) throw new ApiError('no_connection');
    return results;
}
