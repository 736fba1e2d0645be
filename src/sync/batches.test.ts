import { randomUUID } from 'node:crypto';

import type { Change, QueueEntry } from '@/storage/queue-entry';
import { FakeApi } from '@dev/fake-api';
import { createBall, createPutt, createSessionUpload, repeatValue } from '@test/factories';
import { createTestUser } from '@test/test-user';

import { selectNextBatch, sendBatch } from './batches';

function createEntry(change: Change): QueueEntry {
    return { ...change, id: randomUUID(), sequence: 1, attempts: 0, errorCode: null };
}

function createSessionEntry(puttCount: number) {
    const payload = createSessionUpload({ putts: repeatValue(puttCount, createPutt()) });
    return createEntry({ entity: 'session', payload, studentName: null });
}

const BALL_ENTRY = createEntry({ entity: 'ball', payload: createBall() });
const PROFILE_ENTRY = createEntry({ entity: 'profile', payload: { units: 'imperial' } });

describe('selectNextBatch', () => {
    it.each([
        ['no entries', [], 0],
        ['500 putts', [200, 200, 100].map(createSessionEntry), 3],
        ['501 putts', [200, 200, 101].map(createSessionEntry), 2],
        ['51 entries', repeatValue(51, 1).map(createSessionEntry), 50],
        [
            'a profile edit in third position',
            [BALL_ENTRY, createSessionEntry(1), PROFILE_ENTRY, BALL_ENTRY],
            2,
        ],
        ['a profile edit in first position', [PROFILE_ENTRY, BALL_ENTRY], 1],
    ])('takes the leading entries of a queue with %s', (_description, entries, expectedCount) => {
        expect(selectNextBatch(entries)).toEqual(entries.slice(0, expectedCount));
    });
});

describe('sendBatch', () => {
    it.each<Change>([
        { entity: 'ballDeletion', payload: { id: 'C4:7F:51:0B:4F:2A' } },
        { entity: 'planItem', payload: { id: randomUUID(), done: true } },
    ])('accepts a $entity entry whose record does not exist', async (change) => {
        const { api } = await createTestUser(new FakeApi());

        expect(await sendBatch(api, [createEntry(change)])).toMatchObject([{ status: 'accepted' }]);
    });

    it('treats a response that lacks a result as no response', async () => {
        const api = { ...new FakeApi().createClient(null), uploadEntries: async () => [] };

        await expect(sendBatch(api, [BALL_ENTRY])).rejects.toMatchObject({ code: 'no_connection' });
    });
});
