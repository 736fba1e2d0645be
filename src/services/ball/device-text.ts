/** The server's limit for a ball's name and firmware, in code points. */
const MAX_DEVICE_TEXT_LENGTH = 512;

const CONTROL_OR_LONE_SURROGATE_PATTERN = /[\p{Cc}\p{Cs}]/gu;

/**
 * Returns `text` in a form that the server accepts, or null when it is blank. Firmware sends
 * fixed-size C strings, so everything from the first NUL is padding.
 */
export function sanitizeDeviceText(text: string | null): string | null {
    const [unpaddedText = ''] = (text ?? '').split('\0');
    const printableText = unpaddedText.replace(CONTROL_OR_LONE_SURROGATE_PATTERN, '').trim();
    return Array.from(printableText).slice(0, MAX_DEVICE_TEXT_LENGTH).join('') || null;
}
