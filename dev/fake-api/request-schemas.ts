import { z } from 'zod';

import { planItemSchema, userSchema } from '@/api/record-schemas';
import {
    MAX_DISPLAY_NAME_LENGTH,
    MAX_EMAIL_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_PASSWORD_LENGTH,
    MAX_PLAN_ITEM_COUNT,
    MAX_PLAN_TITLE_LENGTH,
    MAX_SESSION_PUTT_COUNT,
    MIN_PASSWORD_LENGTH,
    type NumberRange,
    PLAN_REPS_RANGE,
    STIMP_RANGE,
    TARGET_RANGES,
} from '@/domain';

import { createApiError } from './errors';

// The product's limits. Unlike the server, the fake accepts any string as an id, so that tests
// can use readable ones.

/** The server counts code points, whereas `length` counts UTF-16 units. */
function limitLength(schema: z.ZodString, minLength: number, maxLength: number): z.ZodString {
    return schema.refine((text) => [...text].length >= minLength && [...text].length <= maxLength);
}

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
    return z.number().min(min).max(max);
}

const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .normalize()
    .max(MAX_EMAIL_LENGTH)
    .regex(/^[^@\s]+@[^@\s]+\.[^@\s]+$/);
const displayNameSchema = limitLength(z.string().trim(), 1, MAX_DISPLAY_NAME_LENGTH);
const noteSchema = limitLength(z.string(), 0, MAX_NOTE_LENGTH);
const targetSchema = createRangeSchema(TARGET_RANGES.metric).nullable();

export const newPasswordSchema = limitLength(z.string(), MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH);

export const signUpSchema = z.object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: displayNameSchema,
    role: userSchema.shape.role,
    units: userSchema.shape.units.default('metric'),
});

export const loginSchema = z.object({ email: emailSchema, password: z.string() });

export const userUpdateSchema = z
    .object({ displayName: displayNameSchema, units: userSchema.shape.units })
    .partial();

export const sessionLimitsSchema = z.object({
    stimp: createRangeSchema(STIMP_RANGE).multipleOf(STIMP_RANGE.step),
    targetDistanceM: targetSchema,
    note: noteSchema,
    puttCount: z.number().min(1),
    putts: z.array(z.unknown()).min(1).max(MAX_SESSION_PUTT_COUNT),
});

const planItemCreateSchema = planItemSchema
    .pick({ mode: true, dueDate: true })
    .extend({ targetDistanceM: targetSchema, reps: createRangeSchema(PLAN_REPS_RANGE).int() })
    .refine((item) => item.mode !== 'distance' || item.targetDistanceM !== null);

export const planCreateSchema = z.object({
    id: z.string(),
    golferId: z.string(),
    title: limitLength(z.string().trim(), 1, MAX_PLAN_TITLE_LENGTH),
    note: noteSchema,
    items: z.array(planItemCreateSchema).min(1).max(MAX_PLAN_ITEM_COUNT),
});

export function parseRequest<Request>(schema: z.ZodType<Request>, request: unknown): Request {
    const result = schema.safeParse(request);
    if (!result.success) throw createApiError('validation_failed');
    return result.data;
}
