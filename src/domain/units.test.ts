import * as fc from 'fast-check';

import { convertFromMeters, convertSpeed, convertToMeters, convertToSmallUnit } from './units';

const SEED = 3;

it.each([
    ['metric', 10],
    ['imperial', 3.048],
] as const)('converts a %s distance of 10 to %d m', (units, expectedDistanceM) => {
    expect(convertToMeters(10, units)).toBe(expectedDistanceM);
});

it.each([
    ['metric', 25.4],
    ['imperial', 10],
] as const)('converts 0.254 m to the small %s unit as %d', (units, expectedLength) => {
    expect(convertToSmallUnit(0.254, units)).toBeCloseTo(expectedLength, 9);
});

it.each([
    ['metric', 1.5],
    ['imperial', 3.3554],
] as const)('converts 1.5 m/s to the %s speed %d', (units, expectedSpeed) => {
    expect(convertSpeed(1.5, units)).toBeCloseTo(expectedSpeed, 4);
});

it('returns any distance in millimetres unchanged after a round trip through feet', () => {
    const distances = fc.integer({ min: 0, max: 50_000 }).map((count) => count / 1000);

    const property = fc.property(distances, (distanceM) => {
        const distanceFt = convertFromMeters(distanceM, 'imperial');
        expect(convertToMeters(distanceFt, 'imperial')).toBe(distanceM);
    });

    fc.assert(property, { seed: SEED });
});
