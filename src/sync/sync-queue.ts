import type { ErrorCode } from '@/api/api-client';
import { Emitter } from '@/helpers/emitter';
import { type Change, getRecordKey, type QueueEntry } from '@/storage/queue-entry';
import type { StoredCollection } from '@/storage/stored-collection';

/** The changes that the server has not accepted yet: one entry per record, in order of writing. */
export class SyncQueue {
    /** Emits when an entry becomes ready to upload. */
    readonly pendingEntryAdded = new Emitter();

    constructor(
        private readonly entries: StoredCollection<QueueEntry>,
        private readonly createUuid: () => string,
    ) {}

    /** Commits `change` with a single write, replacing an older change of the same record. */
    enqueueChange(change: Change): void {
        const sequence = (this.entries.getItems().at(-1)?.sequence ?? 0) + 1;
        const id = this.createUuid();
        this.entries.putItems([{ ...change, id, sequence, attempts: 0, errorCode: null }]);
        this.pendingEntryAdded.emitEvent();
    }

    findEntry(recordKey: string): QueueEntry | undefined {
        return this.entries.findItem(recordKey);
    }

    listPendingEntries(): QueueEntry[] {
        return this.entries.getItems().filter((entry) => entry.errorCode === null);
    }

    /** Returns false once `entry` has been removed, or replaced by a newer change. */
    containsEntry(entry: QueueEntry): boolean {
        return this.findEntry(getRecordKey(entry))?.id === entry.id;
    }

    removeEntry(entry: QueueEntry): void {
        if (this.containsEntry(entry)) this.entries.removeItems([getRecordKey(entry)]);
    }

    /** An `errorCode` marks `entry` as failed; with null it stays pending. */
    recordFailedAttempt(entry: QueueEntry, errorCode: ErrorCode | null): void {
        this.updateEntry({ ...entry, attempts: entry.attempts + 1, errorCode });
    }

    retryEntry(entry: QueueEntry): void {
        this.updateEntry({ ...entry, errorCode: null });
        this.pendingEntryAdded.emitEvent();
    }

    private updateEntry(entry: QueueEntry): void {
        if (this.containsEntry(entry)) this.entries.putItems([entry]);
    }
}
