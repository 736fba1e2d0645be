import { estimateDistanceSpread, getBiasDirection } from './advice';

it.each([
    [-0.26, 'left'],
    [-0.25, 'both'],
    [0.25, 'both'],
    [0.26, 'right'],
])('reads a mean start line of %d° as %s', (avgStartLineDeg, expectedDirection) => {
    expect(getBiasDirection(avgStartLineDeg)).toBe(expectedDirection);
});

it('estimates the relative spread of distance as twice that of speed', () => {
    expect(estimateDistanceSpread(5, 3)).toBeCloseTo(0.3, 9);
});
