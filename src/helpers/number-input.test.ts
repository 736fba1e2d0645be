import { STIMP_RANGE, TARGET_RANGES } from '@/domain';

import { createSteppedSchema, createTargetSchema, parseDecimal, stepNumber } from './number-input';

describe('parseDecimal', () => {
    it.each([
        ['2.5', 2.5],
        [' 2,5 ', 2.5],
        [',5', 0.5],
        ['3.', 3],
        ['-1', -1],
    ])('reads "%s" as %d', (text, expectedValue) => {
        expect(parseDecimal(text)).toBe(expectedValue);
    });

    it.each(['', ' ', '.', '3 m', '1,2,3', '1e3', '0x10', 'Infinity'])('refuses "%s"', (text) => {
        expect(parseDecimal(text)).toBeNull();
    });
});

describe('stepNumber', () => {
    it.each([
        [10, 1, 10.5],
        [10.2, 1, 10.5],
        [10.2, -1, 10],
        [14, 1, 14],
        [99, -1, 14],
        [6, -1, 6],
    ] as const)('steps stimp %d in direction %d to %d', (value, direction, expectedValue) => {
        expect(stepNumber(value, direction, STIMP_RANGE)).toBe(expectedValue);
    });

    it('steps from the shortest imperial target to a whole foot', () => {
        expect(stepNumber(3.3, 1, TARGET_RANGES.imperial)).toBe(4);
    });
});

describe('createSteppedSchema', () => {
    const schema = createSteppedSchema(STIMP_RANGE);

    it.each([
        ['6', 6],
        ['10,5', 10.5],
        ['14', 14],
    ])('accepts "%s"', (text, expectedValue) => {
        expect(schema.parse(text)).toBe(expectedValue);
    });

    it.each([
        ['fast', 'Enter a number, such as 3 or 2.5.'],
        ['14.2', 'Enter a number from 6 to 14.'],
        ['10.2', 'Use steps of 0.5.'],
    ])('refuses "%s" with one message', (text, message) => {
        expect(schema.safeParse(text).error?.issues).toMatchObject([{ message }]);
    });
});

describe('createTargetSchema', () => {
    it('converts feet to metres', () => {
        expect(createTargetSchema('imperial', 3).parse('10')).toBe(3.048);
    });

    it('keeps the exact prefilled target while its text is unchanged', () => {
        expect(createTargetSchema('imperial', 3).parse('9.8')).toBe(3);
    });

    it('states the range in the unit that is typed', () => {
        const { error } = createTargetSchema('imperial', 3).safeParse('3');

        expect(error?.issues).toMatchObject([{ message: 'Enter a number from 3.3 to 65.6.' }]);
    });
});
