import { z } from 'zod';

import { syncResultStatusValues } from './generated';
import {
    coachLinkSchema,
    errorCodeSchema,
    planSchema,
    puttSchema,
    sessionSchema,
    studentSchema,
    userSchema,
} from './record-schemas';

export const authResponseSchema = z.object({ token: z.string(), user: userSchema });
export const coachLinkListSchema = z.object({ links: z.array(coachLinkSchema) });
export const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string() });
export const inviteSchema = z.object({ code: z.string(), expiresAt: z.string() });
export const planListSchema = z.object({ plans: z.array(planSchema) });
export const sessionWithPuttsSchema = sessionSchema.extend({ putts: z.array(puttSchema) });
export const studentListSchema = z.object({ students: z.array(studentSchema) });

export const sessionChangesPageSchema = z.object({
    sessions: z.array(sessionWithPuttsSchema),
    deletedSessionIds: z.array(z.string()),
    nextCursor: z.string(),
    hasMore: z.boolean(),
});

export const studentSessionsPageSchema = z.object({
    sessions: z.array(sessionSchema),
    nextCursor: z.string().nullable(),
    hasMore: z.boolean(),
});

export const syncResponseSchema = z.object({
    results: z.array(
        z.object({
            id: z.string(),
            status: z.enum(syncResultStatusValues),
            errorCode: errorCodeSchema.nullable(),
        }),
    ),
});
