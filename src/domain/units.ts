import { removeFloatError } from './arithmetic';
import type { Units } from './types';

export const METERS_PER_FOOT = 0.3048;

const METERS_PER_DISTANCE_UNIT: Record<Units, number> = { metric: 1, imperial: METERS_PER_FOOT };
const METERS_PER_SMALL_UNIT: Record<Units, number> = { metric: 0.01, imperial: 0.0254 };
const MPS_PER_SPEED_UNIT: Record<Units, number> = { metric: 1, imperial: 0.44704 };

/** Returns metres or feet. */
export function convertFromMeters(distanceM: number, units: Units): number {
    return distanceM / METERS_PER_DISTANCE_UNIT[units];
}

/** `distance` is in metres or feet. */
export function convertToMeters(distance: number, units: Units): number {
    return removeFloatError(distance * METERS_PER_DISTANCE_UNIT[units]);
}

/** Returns centimetres or inches. */
export function convertToSmallUnit(distanceM: number, units: Units): number {
    return distanceM / METERS_PER_SMALL_UNIT[units];
}

/** Returns m/s or mph. */
export function convertSpeed(speedMs: number, units: Units): number {
    return speedMs / MPS_PER_SPEED_UNIT[units];
}
