import { roundHalfUp } from './arithmetic';
import type { DrillMode, SessionMode, Units } from './types';
import { convertFromMeters, convertToMeters } from './units';

export const DRILL_MODES: readonly DrillMode[] = ['distance', 'startLine', 'consistency'];
export const SESSION_MODES: readonly SessionMode[] = ['free', ...DRILL_MODES];

/** Decimals of a displayed or typed distance. */
export const DISTANCE_DECIMAL_COUNTS: Record<Units, number> = { metric: 2, imperial: 1 };

const DEFAULT_TARGETS: Record<Units, number> = { metric: 3, imperial: 10 };
const PRESET_TARGETS: Record<Units, number[]> = {
    metric: [2, 3, 6, 10],
    imperial: [6, 10, 20, 30],
};

export function getDefaultTargetM(units: Units): number {
    return convertToMeters(DEFAULT_TARGETS[units], units);
}

export function getPresetTargetsM(units: Units): number[] {
    return PRESET_TARGETS[units].map((target) => convertToMeters(target, units));
}

export function convertToDisplayDistance(distanceM: number, units: Units): number {
    return roundHalfUp(convertFromMeters(distanceM, units), DISTANCE_DECIMAL_COUNTS[units]);
}

/**
 * Returns `typedTarget` in metres, or `prefilledM` if `typedTarget` equals its displayed value.
 * Otherwise a prefilled 3 m, displayed as 9.8 ft, would convert back to 2.99 m.
 */
export function resolveTargetM(typedTarget: number, units: Units, prefilledM: number): number {
    const target = roundHalfUp(typedTarget, DISTANCE_DECIMAL_COUNTS[units]);
    const isUnchanged = target === convertToDisplayDistance(prefilledM, units);
    return isUnchanged ? prefilledM : convertToMeters(target, units);
}
