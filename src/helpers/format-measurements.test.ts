import { assert, constantFrom, double, property } from 'fast-check';

import {
    formatAngle,
    formatApproximateDistance,
    formatBattery,
    formatLength,
    formatLengthError,
    formatPaceDifference,
    formatPercent,
    formatQuantity,
    formatTarget,
    getDistanceQuantity,
    getSpeedQuantity,
    getSpinQuantity,
    getStartLineQuantity,
} from './format-measurements';

it.each([
    ['metric', '2.05 m'],
    ['imperial', '6.7 ft'],
] as const)('formats a %s distance as %s', (units, expectedText) => {
    expect(formatQuantity(getDistanceQuantity(2.048, units))).toBe(expectedText);
});

it.each([
    ['metric', '1.50 m/s'],
    ['imperial', '3.36 mph'],
] as const)('formats a %s speed as %s', (units, expectedText) => {
    expect(formatQuantity(getSpeedQuantity(1.5, units))).toBe(expectedText);
});

it('rounds a half up although its binary value lies just below', () => {
    expect(getSpeedQuantity(1.005, 'metric').value).toBe('1.01');
});

it.each([
    [3, 'metric', '3 m'],
    [2.5, 'metric', '2.5 m'],
    [3.048, 'imperial', '10 ft'],
] as const)('formats a target of %d m in %s units as %s', (distanceM, units, expectedText) => {
    expect(formatTarget(distanceM, units)).toBe(expectedText);
});

it.each([
    [0.8, '0.8° R'],
    [-1, '1.0° L'],
    [-0.04, '0.0°'],
    [0.5, '0.5° R'],
    [0.54, '0.54° R'],
    [-2.01, '2.01° L'],
])('formats a start line of %d° as %s', (startLineDeg, expectedText) => {
    expect(formatQuantity(getStartLineQuantity(startLineDeg))).toBe(expectedText);
});

it.each([
    [0.994, 'metric', '99 cm'],
    [0.996, 'metric', '1 m'],
    [1.44, 'metric', '1.4 m'],
    [0.127, 'imperial', '5 in'],
    [0.3, 'imperial', '1 ft'],
] as const)('formats a length of %d m in %s units as %s', (lengthM, units, expectedText) => {
    expect(formatLength(lengthM, units)).toBe(expectedText);
});

it.each([
    [0.12, '12 cm long'],
    [-0.12, '12 cm short'],
    [-0.004, 'Dead weight'],
])('formats a length error of %d m as %s', (errorM, expectedText) => {
    expect(formatLengthError(errorM, 'metric')).toBe(expectedText);
});

it.each([
    [3.2, '3% faster'],
    [-2.5, '3% slower'],
    [-0.4, 'On pace'],
])('formats a pace difference of %d as %s', (differencePct, expectedText) => {
    expect(formatPaceDifference(differencePct)).toBe(expectedText);
});

it.each([
    [4.25, '4.3%'],
    [99.96, '100%'],
    [250.4, '250%'],
])('formats %d percent as %s', (percent, expectedText) => {
    expect(formatPercent(percent)).toBe(expectedText);
});

it.each([
    [0, '0%'],
    [null, 'Unknown'],
])('formats a battery level of %p as %s', (batteryPct, expectedText) => {
    expect(formatBattery(batteryPct)).toBe(expectedText);
});

it('never shows a minus zero, NaN, an exponent or floating-point noise', () => {
    const valueArbitrary = double({ min: -400, max: 400, noNaN: true });

    assert(
        property(valueArbitrary, constantFrom('metric', 'imperial'), (value, units) => {
            const texts = [
                formatAngle(value),
                formatPercent(value),
                formatApproximateDistance(value, units),
                formatLengthError(value, units),
                getDistanceQuantity(value, units).value,
                getSpeedQuantity(value, units).value,
                getSpinQuantity(value).value,
                getStartLineQuantity(value).value,
            ];

            expect(texts.join(' ')).not.toMatch(/-0(\.0+)?(?![.\d])|NaN|\de|\.\d{3}/);
        }),
        { seed: 1, numRuns: 500 },
    );
});
