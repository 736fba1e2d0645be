import { calculateMean, removeFloatError, roundHalfUp } from './arithmetic';
import { STIMP_RANGE } from './limits';
import { calculateStimp } from './roll';

export const MEASUREMENT_PUTT_COUNT = 3;

/** Upper limit of (maxStimp − minStimp) / meanStimp. */
const MAX_RELATIVE_RANGE = 0.2;
const MIN_MEDIUM_STIMP = 8.5;
const MAX_MEDIUM_STIMP = 10.5;

export interface MeasuredRoll {
    speedMs: number;
    distanceM: number;
}

export type GreenMeasurement =
    | { status: 'measured'; stimp: number }
    | { status: 'outOfRange'; stimp: number }
    | { status: 'inconsistent'; minStimp: number; maxStimp: number };

export function measureGreen(rolls: MeasuredRoll[]): GreenMeasurement {
    const stimps = rolls.map((roll) => calculateStimp(roll.speedMs, roll.distanceM));
    const meanStimp = calculateMean(stimps);
    const minStimp = Math.min(...stimps);
    const maxStimp = Math.max(...stimps);
    if (removeFloatError((maxStimp - minStimp) / meanStimp) > MAX_RELATIVE_RANGE) {
        return { status: 'inconsistent', minStimp, maxStimp };
    }

    const stimp = roundHalfUp(meanStimp / STIMP_RANGE.step) * STIMP_RANGE.step;
    const isInRange = stimp >= STIMP_RANGE.min && stimp <= STIMP_RANGE.max;
    return { status: isInRange ? 'measured' : 'outOfRange', stimp };
}

export function classifyGreenSpeed(stimp: number): 'slow' | 'medium' | 'fast' {
    if (stimp < MIN_MEDIUM_STIMP) return 'slow';
    return stimp > MAX_MEDIUM_STIMP ? 'fast' : 'medium';
}
