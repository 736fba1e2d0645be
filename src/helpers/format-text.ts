/** Placeholder for a missing value. */
export const NO_VALUE = '–';

type OptionalText = string | null | undefined | false;

export function joinDetails(...details: OptionalText[]): string {
    return details.filter(Boolean).join(' · ');
}

/** A comma separator produces a pause in speech synthesis and screen readers. */
export function joinPhrases(...phrases: OptionalText[]): string {
    return phrases.filter(Boolean).join(', ');
}

export function joinSentences(...sentences: OptionalText[]): string {
    return sentences.filter(Boolean).join(' ');
}

export function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces the space after a number with U+00A0, so that a line never starts with its unit. */
export function preventUnitWrap(text: string): string {
    return text.replace(/(\d) /g, '$1\u00a0');
}
