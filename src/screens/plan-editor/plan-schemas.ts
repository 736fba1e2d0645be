import { z } from 'zod';

import { planItemSchema } from '@/api/record-schemas';
import { MAX_PLAN_ITEM_COUNT, PLAN_REPS_RANGE, type Units } from '@/domain';
import { noteSchema, planTitleSchema } from '@/helpers/field-schemas';
import { createSteppedSchema, createTargetSchema, noTargetSchema } from '@/helpers/number-input';
import { t } from '@/locale';

const draftItemSchema = planItemSchema.pick({
    mode: true,
    targetDistanceM: true,
    reps: true,
    dueDate: true,
});

export const planDraftSchema = z.object({
    title: planTitleSchema,
    note: noteSchema,
    items: z
        .array(draftItemSchema)
        .min(1, t('planEditor.itemsRequired'))
        .max(MAX_PLAN_ITEM_COUNT, t('planEditor.itemLimit', { count: MAX_PLAN_ITEM_COUNT })),
});

export type PlanDraft = z.infer<typeof planDraftSchema>;

const commonItemFieldsSchema = z.object({
    reps: createSteppedSchema(PLAN_REPS_RANGE),
    dueDate: z.string().nullable(),
});

export function createItemFormSchema(units: Units, prefilledTargetM: number) {
    return z.discriminatedUnion('mode', [
        commonItemFieldsSchema.extend({
            mode: z.literal('distance'),
            targetDistanceM: createTargetSchema(units, prefilledTargetM),
        }),
        commonItemFieldsSchema.extend({
            mode: z.enum(['startLine', 'consistency']),
            targetDistanceM: noTargetSchema,
        }),
    ]);
}
