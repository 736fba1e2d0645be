import { z } from 'zod';

import {
    ballSchema,
    errorCodeSchema,
    planItemSchema,
    puttSchema,
    sessionSchema,
    userSchema,
} from '@/api/record-schemas';

const recordReferenceSchema = z.object({ id: z.string() });

const sessionUploadSchema = sessionSchema
    .omit({ runByDisplayName: true })
    .extend({ runById: z.string(), putts: z.array(puttSchema) });

const changeSchema = z.discriminatedUnion('entity', [
    z.object({
        entity: z.literal('session'),
        payload: sessionUploadSchema,
        /** Names a coach-run session on the sync screen, even after the student has unlinked. */
        studentName: z.string().nullable(),
    }),
    z.object({ entity: z.literal('sessionDeletion'), payload: recordReferenceSchema }),
    z.object({ entity: z.literal('ball'), payload: ballSchema }),
    z.object({ entity: z.literal('ballDeletion'), payload: recordReferenceSchema }),
    z.object({
        entity: z.literal('planItem'),
        payload: planItemSchema.pick({ id: true, done: true }),
    }),
    z.object({
        entity: z.literal('profile'),
        payload: userSchema.pick({ displayName: true, units: true }).partial(),
    }),
]);

export const queueEntrySchema = changeSchema.and(
    z.object({
        id: z.string(),
        /** The sort key of the queue: a counter, because the clock is not monotonic. */
        sequence: z.number(),
        attempts: z.number(),
        /** The server's rejection code; null while the entry is pending. */
        errorCode: errorCodeSchema.nullable(),
    }),
);

export type Change = z.infer<typeof changeSchema>;
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const PROFILE_RECORD_KEY = 'profile';

export function getSessionRecordKey(sessionId: string): string {
    return `session:${sessionId}`;
}

/** Changes of one record share a key, so that a newer change replaces an older one in one write. */
export function getRecordKey(change: Change): string {
    switch (change.entity) {
        case 'session':
        case 'sessionDeletion':
            return getSessionRecordKey(change.payload.id);
        case 'ball':
        case 'ballDeletion':
            return `ball:${change.payload.id}`;
        case 'planItem':
            return `planItem:${change.payload.id}`;
        case 'profile':
            return PROFILE_RECORD_KEY;
    }
}
