function splitWords(text: string): string[] {
    return text.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
    return splitWords(displayName)[0] ?? displayName;
}

export function getInitials(displayName: string): string {
    const [firstInitial = '', ...otherInitials] = splitWords(displayName).map(([letter]) => letter);
    return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

/** iOS types a curly apostrophe, and Android a straight one. */
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;

function normalizeForSearch(text: string): string {
    return text.normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '').toLowerCase();
}

/** Ignores case, accents, apostrophes, extra spaces and word order. */
export function matchesSearch(text: string, query: string): boolean {
    const normalizedText = normalizeForSearch(text);
    return splitWords(normalizeForSearch(query)).every((word) => normalizedText.includes(word));
}

export function sortByName<Person extends { displayName: string }>(people: Person[]): Person[] {
    return [...people].sort((first, second) => first.displayName.localeCompare(second.displayName));
}
