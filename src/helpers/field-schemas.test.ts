import type { ZodType } from 'zod';

import { t } from '@/locale';

import {
    displayNameSchema,
    emailSchema,
    inviteCodeSchema,
    newPasswordSchema,
    noteSchema,
    planTitleSchema,
} from './field-schemas';

function listMessages(schema: ZodType, text: string) {
    return schema.safeParse(text).error?.issues.map((issue) => issue.message) ?? [];
}

describe.each([
    ['displayNameSchema', displayNameSchema, 80],
    ['planTitleSchema', planTitleSchema, 120],
    ['noteSchema', noteSchema, 1000],
    ['newPasswordSchema', newPasswordSchema, 128],
])('the length limit of %s', (_schemaName, schema, maxLength) => {
    it('counts an emoji as one character', () => {
        expect(listMessages(schema, '🏌'.repeat(maxLength))).toEqual([]);
    });

    it('refuses one character more', () => {
        expect(listMessages(schema, 'a'.repeat(maxLength + 1))).toEqual([
            `Use at most ${maxLength} characters.`,
        ]);
    });
});

it('removes only NUL and lone surrogates from a note', () => {
    expect(noteSchema.parse('Après\0 🏌\nrain\ud83c')).toBe('Après 🏌\nrain');
});

it('refuses a display name of only spaces', () => {
    expect(listMessages(displayNameSchema, '  ')).toEqual(['Enter your name.']);
});

describe('emailSchema', () => {
    it('trims an address', () => {
        expect(emailSchema.parse(' sam+golf@example.com ')).toBe('sam+golf@example.com');
    });

    it.each(['', 'sam', 'sam@example', 'sam @example.com', 'sam@@example.com'])(
        'refuses "%s"',
        (text) => {
            expect(emailSchema.safeParse(text).success).toBe(false);
        },
    );
});

describe('newPasswordSchema', () => {
    it('keeps surrounding spaces', () => {
        expect(newPasswordSchema.parse(' secret ')).toBe(' secret ');
    });

    it('refuses seven characters', () => {
        expect(listMessages(newPasswordSchema, '🏌'.repeat(7))).toEqual([
            'Use at least 8 characters.',
        ]);
    });
});

describe('inviteCodeSchema', () => {
    it.each(['k7m2qx', ' K7M 2QX\n', 'K7M-2QX', 'K7M–2QX'])('normalizes %j', (text) => {
        expect(inviteCodeSchema.parse(text)).toBe('K7M2QX');
    });

    it('finds the code in the whole shared message', () => {
        expect(inviteCodeSchema.parse(t('invite.shareMessage', { code: 'K7M2QX' }))).toBe('K7M2QX');
    });

    it.each(['', 'K7M2Q', 'K7M2QXA', 'K7M2Q!'])('refuses "%s"', (text) => {
        expect(listMessages(inviteCodeSchema, text)).toEqual(['A code has 6 letters and digits.']);
    });
});
