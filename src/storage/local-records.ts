import { z } from 'zod';

import { sessionSchema } from '@/api/record-schemas';

export const activeSessionSchema = sessionSchema
    .pick({
        id: true,
        golferId: true,
        mode: true,
        stimp: true,
        surface: true,
        targetDistanceM: true,
        planItemId: true,
        note: true,
        startedAt: true,
    })
    .extend({ studentName: z.string().nullable(), isPaused: z.boolean() });

export const greenSchema = sessionSchema.pick({ stimp: true, surface: true });

export const downloadStateSchema = z.object({
    cursor: z.string().nullable(),
    /** False until the phone has received the whole history once. */
    isComplete: z.boolean(),
});

export const appearanceSchema = z.enum(['system', 'light', 'dark']);

export type ActiveSession = z.infer<typeof activeSessionSchema>;
export type Green = z.infer<typeof greenSchema>;
export type DownloadState = z.infer<typeof downloadStateSchema>;
export type Appearance = z.infer<typeof appearanceSchema>;
