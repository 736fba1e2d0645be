import type { Change } from '@/storage/queue-entry';
import { openUserStorage } from '@/storage/user-storage';
import { createUser } from '@test/factories';
import { createTestServices } from '@test/test-services';

import { SyncQueue } from './sync-queue';

function createItemChange(id: string, done = true): Change {
    return { entity: 'planItem', payload: { id, done } };
}

/** Returns a queue with one entry, for the plan item `a`. */
function setUpQueue() {
    const { services } = createTestServices();
    const openQueue = () =>
        new SyncQueue(openUserStorage(services, createUser()).queueEntries, services.createUuid);
    const queue = openQueue();
    queue.enqueueChange(createItemChange('a'));
    const entry = queue.findEntry('planItem:a');
    if (!entry) throw new Error('no entry has the record key planItem:a');
    return { openQueue, queue, entry };
}

function listPendingPayloads(queue: SyncQueue) {
    return queue.listPendingEntries().map((entry) => entry.payload);
}

it('replaces the entry of a record and moves it to the end, also across a restart', () => {
    const { queue, openQueue } = setUpQueue();
    queue.enqueueChange(createItemChange('b'));

    openQueue().enqueueChange(createItemChange('a', false));

    expect(listPendingPayloads(openQueue())).toEqual([
        { id: 'b', done: true },
        { id: 'a', done: false },
    ]);
});

it('does not remove a newer change for the result of an older one', () => {
    const { queue, entry } = setUpQueue();
    queue.enqueueChange(createItemChange('a', false));

    queue.removeEntry(entry);

    expect(listPendingPayloads(queue)).toEqual([{ id: 'a', done: false }]);
});

it('does not fail a newer change for the rejection of an older one', () => {
    const { queue, entry } = setUpQueue();
    queue.enqueueChange(createItemChange('a', false));

    queue.recordFailedAttempt(entry, 'validation_failed');

    expect(listPendingPayloads(queue)).toEqual([{ id: 'a', done: false }]);
});

it('counts an attempt without an error code and leaves the entry pending', () => {
    const { queue, entry } = setUpQueue();

    queue.recordFailedAttempt(entry, null);

    expect(queue.listPendingEntries()).toMatchObject([{ attempts: 1 }]);
});

it('keeps a failed entry out of the pending ones', () => {
    const { queue, entry } = setUpQueue();

    queue.recordFailedAttempt(entry, 'validation_failed');

    expect(queue.listPendingEntries()).toEqual([]);
    expect(queue.findEntry('planItem:a')?.errorCode).toBe('validation_failed');
});

it('makes a failed entry pending on retry', () => {
    const { queue, entry } = setUpQueue();
    queue.recordFailedAttempt(entry, 'validation_failed');

    queue.retryEntry(entry);

    expect(listPendingPayloads(queue)).toEqual([{ id: 'a', done: true }]);
});
