import { getFirstName, getInitials, matchesSearch, sortByName } from './names';

it('takes the first word as the first name', () => {
    expect(getFirstName(' Anne-Marie  de Vries')).toBe('Anne-Marie');
});

it.each([
    ['Alex Morgan', 'AM'],
    ['cher', 'C'],
    ['  élodie van der Berg ', 'ÉB'],
    ['山田 太郎', '山太'],
    ['🏌 Pro', '🏌P'],
])('abbreviates "%s" to %s', (displayName, expectedInitials) => {
    expect(getInitials(displayName)).toBe(expectedInitials);
});

describe('a search for Zoë Müller', () => {
    it.each(['', 'ZOE', ' muller  zo ', 'Mül'])('matches "%s"', (search) => {
        expect(matchesSearch('Zoë Müller', search)).toBe(true);
    });

    it.each(['zoe miller', '.*'])('does not match "%s"', (search) => {
        expect(matchesSearch('Zoë Müller', search)).toBe(false);
    });
});

it.each([
    ['Seán O’Brien', "o'brien"],
    ["Seán O'Brien", 'o’brien'],
    ["Seán O'Brien", 'obrien'],
])('finds %s by %s, whichever apostrophe a keyboard types', (displayName, search) => {
    expect(matchesSearch(displayName, search)).toBe(true);
});

it('sorts names without regard to case and accents', () => {
    const people = ['Zoë', 'émile', 'Frank', 'adam'].map((displayName) => ({ displayName }));

    const names = sortByName(people).map((person) => person.displayName);

    expect(names).toEqual(['adam', 'émile', 'Frank', 'Zoë']);
});
