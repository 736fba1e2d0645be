import { z } from 'zod';

import {
    clampToRange,
    type NumberRange,
    resolveTargetM,
    TARGET_RANGES,
    type Units,
} from '@/domain';
import { t } from '@/locale';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Accepts a decimal point or a decimal comma. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
    const normalizedText = text.trim().replace(',', '.');
    return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

/** Returns the next multiple of `step` in `direction`, within the range. */
export function stepNumber(
    value: number,
    direction: 1 | -1,
    { min, max, step }: NumberRange,
): number {
    const stepIndex = direction === 1 ? Math.floor(value / step) : Math.ceil(value / step);
    return clampToRange((stepIndex + direction) * step, min, max);
}

export const decimalSchema = z
    .string()
    .transform(parseDecimal)
    .pipe(z.number(t('validation.notANumber')));

function createBoundedSchema({ min, max }: NumberRange): z.ZodType<number, string> {
    const message = t('validation.outOfRange', { min, max });
    return decimalSchema.pipe(z.number().min(min, message).max(max, message));
}

export function createSteppedSchema(range: NumberRange): z.ZodType<number, string> {
    const { step } = range;
    const stepSchema = z.number().multipleOf(step, t('validation.offStep', { step }));
    return createBoundedSchema(range).pipe(stepSchema);
}

/** Parses a target typed in `units` into metres. */
export function createTargetSchema(units: Units, prefilledM: number): z.ZodType<number, string> {
    return createBoundedSchema(TARGET_RANGES[units]).transform((target) =>
        resolveTargetM(target, units, prefilledM),
    );
}

/** For the target field of a mode without a target: the field is hidden and its text is ignored. */
export const noTargetSchema = z.string().transform(() => null);
