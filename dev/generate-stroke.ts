import { randomNormal } from 'd3-random';

import { estimateRollDistance, roundHalfUp, type StrokeReadings } from '@/domain';

import type { RandomSource } from './random-uuid';

const LAUNCH_DEG = { mean: 1.5, sd: 0.4 };
const SPIN_RPM = { mean: 40, sd: 12 };

export interface PuttingSkill {
    /** Negative is left. */
    startLineBiasDeg: number;
    startLineSdDeg: number;
    speedSdPct: number;
}

const DEFAULT_SKILL: PuttingSkill = {
    startLineBiasDeg: 0.4,
    startLineSdDeg: 0.8,
    speedSdPct: 4,
};

interface StrokeOptions {
    distanceM: number;
    stimp: number;
    skill?: PuttingSkill;
}

export type GeneratedStroke = Omit<StrokeReadings, 'strokeId'>;

/** Returns the readings of one attempt at `distanceM`, at the resolution of the ball's packet. */
export function generateStroke(
    { distanceM, stimp, skill = DEFAULT_SKILL }: StrokeOptions,
    randomSource: RandomSource,
): GeneratedStroke {
    const sampleNormal = (mean: number, sd: number) =>
        randomNormal.source(randomSource)(mean, sd)();
    // Roll grows with the square of speed.
    const idealSpeedMs = Math.sqrt(distanceM / estimateRollDistance(1, stimp));
    return {
        speedMs: roundHalfUp(idealSpeedMs * sampleNormal(1, skill.speedSdPct / 100), 3),
        launchDeg: roundHalfUp(sampleNormal(LAUNCH_DEG.mean, LAUNCH_DEG.sd), 1),
        spinRpm: roundHalfUp(sampleNormal(SPIN_RPM.mean, SPIN_RPM.sd)),
        startLineDeg: roundHalfUp(sampleNormal(skill.startLineBiasDeg, skill.startLineSdDeg), 2),
    };
}
