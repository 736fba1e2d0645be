import { deviation, mean } from 'd3-array';

const PRECISION_FACTOR = 1e9;

/** Adding 0 turns the −0 of a small negative `value` into 0. */
function roundToInteger(value: number): number {
    return Math.round(value) + 0;
}

/** Rounds to 9 decimals, so that 1.0000000000000002 does not cross a threshold of 1. */
export function removeFloatError(value: number): number {
    return roundToInteger(value * PRECISION_FACTOR) / PRECISION_FACTOR;
}

export function roundHalfUp(value: number, decimalCount = 0): number {
    const factor = 10 ** decimalCount;
    return roundToInteger(removeFloatError(value * factor)) / factor;
}

export function clampToRange(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value));
}

/** Returns 0 for no values. */
export function calculateMean(values: number[]): number {
    return removeFloatError(mean(values) ?? 0);
}

/** Returns the sample standard deviation (n − 1), or 0 for fewer than two values. */
export function calculateStandardDeviation(values: number[]): number {
    return deviation(values) ?? 0;
}
