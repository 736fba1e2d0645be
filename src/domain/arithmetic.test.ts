import { calculateMean, calculateStandardDeviation, clampToRange, roundHalfUp } from './arithmetic';

describe('roundHalfUp', () => {
    it.each([
        [0.5, 0, 1],
        [2.5, 0, 3],
        [2.499, 0, 2],
        [2.4999999999999996, 0, 3],
        [1.005, 2, 1.01],
    ])('rounds %d to %d decimals as %d', (value, decimalCount, expectedValue) => {
        expect(roundHalfUp(value, decimalCount)).toBe(expectedValue);
    });

    it('rounds a small negative value to positive zero', () => {
        expect(roundHalfUp(-0.04, 1)).toBe(0);
    });
});

describe('calculateMean', () => {
    it('returns 0 for no values', () => {
        expect(calculateMean([])).toBe(0);
    });

    it('returns positive zero for values that cancel out', () => {
        expect(calculateMean([-0.1, -0.2, 0.3])).toBe(0);
    });
});

describe('calculateStandardDeviation', () => {
    it('divides by n − 1', () => {
        expect(calculateStandardDeviation([1, 3, 5])).toBe(2);
    });

    it('returns 0 for one value', () => {
        expect(calculateStandardDeviation([4])).toBe(0);
    });
});

it.each([
    [5, 6],
    [10, 10],
    [15, 14],
])('clamps %d to the range 6 to 14 as %d', (value, expectedValue) => {
    expect(clampToRange(value, 6, 14)).toBe(expectedValue);
});
