import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { surfaceValues } from '@/api/generated';
import { STIMP_RANGE, type Units } from '@/domain';
import { noteSchema } from '@/helpers/field-schemas';
import { createSteppedSchema, createTargetSchema, noTargetSchema } from '@/helpers/number-input';

const commonFieldsSchema = z.object({
    /** Null when the golfer is the signed-in user. */
    student: z.object({ id: z.string(), displayName: z.string() }).nullable(),
    stimp: createSteppedSchema(STIMP_RANGE),
    surface: z.enum(surfaceValues),
    note: noteSchema,
});

export function createSetupSchema(units: Units, prefilledTargetM: number) {
    return z.discriminatedUnion('mode', [
        commonFieldsSchema.extend({
            mode: z.literal('distance'),
            targetDistanceM: createTargetSchema(units, prefilledTargetM),
        }),
        commonFieldsSchema.extend({
            mode: z.enum(['free', 'startLine', 'consistency']),
            targetDistanceM: noTargetSchema,
        }),
    ]);
}

type SetupSchema = ReturnType<typeof createSetupSchema>;

export type SetupControl = Control<z.input<SetupSchema>, unknown, z.output<SetupSchema>>;
