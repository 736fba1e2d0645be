import { sanitizeDeviceText } from './device-text';

describe('sanitizeDeviceText', () => {
    it.each([
        ['NUL padding', '1.4.2\0\0\0'],
        ['the bytes after a terminating NUL', '1.4.2\0beta'],
        ['surrounding whitespace', '  1.4.2\r\n'],
        ['control characters', '1.4\x07.2'],
        ['a lone surrogate', '1.4.2\ud83d'],
    ])('removes %s', (_description, text) => {
        expect(sanitizeDeviceText(text)).toBe('1.4.2');
    });

    it.each([null, '', '   ', '\0\0'])('treats %j as unknown', (text) => {
        expect(sanitizeDeviceText(text)).toBeNull();
    });

    it('keeps text in any script', () => {
        expect(sanitizeDeviceText('Zoë のボール 🏌')).toBe('Zoë のボール 🏌');
    });

    it('truncates to 512 code points without splitting a surrogate pair', () => {
        expect(sanitizeDeviceText(`a${'🏌'.repeat(600)}`)).toBe(`a${'🏌'.repeat(511)}`);
    });
});
