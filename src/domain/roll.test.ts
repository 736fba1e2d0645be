import { calculateLateralOffset, calculateMissDistance, estimateRollDistance } from './roll';

it.each([
    [1.5, 10, 2.0478],
    [1.83, 10, 3.048],
    [1.83, 6, 1.8288],
    [3.66, 14, 17.0688],
    [0, 10, 0],
])('rolls a putt of %d m/s at stimp %d for %d m', (speedMs, stimp, expectedDistanceM) => {
    expect(estimateRollDistance(speedMs, stimp)).toBeCloseTo(expectedDistanceM, 4);
});

it('gives a negative lateral offset for a putt that starts left', () => {
    expect(calculateLateralOffset(-30, 2)).toBeCloseTo(-1, 9);
});

it.each([1.1, -1.1])('misses the hole from 2.81 m at a start line of %d°', (startLineDeg) => {
    expect(calculateMissDistance(startLineDeg)).toBeCloseTo(2.81, 2);
});
