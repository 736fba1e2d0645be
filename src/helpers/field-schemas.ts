import { z } from 'zod';

import {
    INVITE_CODE_LENGTH,
    MAX_DISPLAY_NAME_LENGTH,
    MAX_EMAIL_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_PASSWORD_LENGTH,
    MAX_PLAN_TITLE_LENGTH,
    MIN_PASSWORD_LENGTH,
} from '@/domain';
import { t } from '@/locale';

const EMAIL_PATTERN = /^[^@\s]+@[^@\s]+\.[^@\s]+$/;
/** NUL and unpaired surrogates can arrive in pasted text, and the server refuses them. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;
const INVITE_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);

/** Counts code points, as the server does; `length` counts an emoji twice. */
function countCharacters(text: string): number {
    return [...text].length;
}

function limitLength(schema: z.ZodString, max: number): z.ZodString {
    return schema.refine((text) => countCharacters(text) <= max, t('validation.tooLong', { max }));
}

const cleanTextSchema = z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim();

export const displayNameSchema = limitLength(
    cleanTextSchema.min(1, t('validation.nameRequired')),
    MAX_DISPLAY_NAME_LENGTH,
);

export const planTitleSchema = limitLength(
    cleanTextSchema.min(1, t('planEditor.titleRequired')),
    MAX_PLAN_TITLE_LENGTH,
);

export const noteSchema = limitLength(cleanTextSchema, MAX_NOTE_LENGTH);

export const emailSchema = limitLength(
    cleanTextSchema.regex(EMAIL_PATTERN, t('validation.emailInvalid')),
    MAX_EMAIL_LENGTH,
);

const passwordSchema = limitLength(z.string(), MAX_PASSWORD_LENGTH);

export const currentPasswordSchema = passwordSchema.min(1, t('validation.passwordRequired'));

export const newPasswordSchema = passwordSchema.refine(
    (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    t('validation.tooShort', { min: MIN_PASSWORD_LENGTH }),
);

/** `text` can be the code alone or the whole `invite.shareMessage`. */
function normalizeInviteCode(text: string): string {
    const code = text.replace(t('invite.shareMessage', { code: '' }), '');
    return code.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

export const inviteCodeSchema = z
    .string()
    .overwrite(normalizeInviteCode)
    .regex(INVITE_CODE_PATTERN, t('myCoach.codeInvalid'));
