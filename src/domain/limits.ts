import type { Units } from './types';

export interface NumberRange {
    min: number;
    max: number;
    step: number;
}

export const DRILL_PUTT_COUNT = 10;
export const MAX_SESSION_PUTT_COUNT = 200;

export const DEFAULT_STIMP = 10;
export const STIMP_RANGE: NumberRange = { min: 6, max: 14, step: 0.5 };

/** 1 to 20 m, in the unit that the user types. */
export const TARGET_RANGES: Record<Units, NumberRange> = {
    metric: { min: 1, max: 20, step: 0.5 },
    imperial: { min: 3.3, max: 65.6, step: 1 },
};

export const PLAN_REPS_RANGE: NumberRange = { min: 1, max: 20, step: 1 };
export const MAX_PLAN_ITEM_COUNT = 30;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_PLAN_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
export const INVITE_CODE_LENGTH = 6;
