import { sum } from 'd3-array';

import { roundHalfUp } from './arithmetic';
import { estimateRollDistance } from './roll';
import { calculateRelativeError, calculateSpeedSpread, selectIncludedPutts } from './statistics';
import type { EvaluatedStroke, SessionMode, SessionSetup, StrokeReadings } from './types';

const MIN_SPEED_MPS = 0.2;
const MAX_SPEED_MPS = 6;
const MAX_PUTT_SCORE = 10;
const POINTS_LOST_PER_RELATIVE_ERROR = 40;
const POINTS_LOST_PER_SPREAD_PCT = 10;

export const MAX_DRILL_SCORE = 100;
export const ON_LINE_LIMIT_DEG = 0.5;
export const START_LINE_BANDS = [
    { limitDeg: ON_LINE_LIMIT_DEG, score: MAX_PUTT_SCORE },
    { limitDeg: 1, score: 7 },
    { limitDeg: 2, score: 3 },
] as const;

export function isSpeedInRange(speedMs: number): boolean {
    return speedMs >= MIN_SPEED_MPS && speedMs <= MAX_SPEED_MPS;
}

function calculateStartLineScore(startLineDeg: number): number {
    return START_LINE_BANDS.find((band) => Math.abs(startLineDeg) <= band.limitDeg)?.score ?? 0;
}

function calculateDistanceScore(estDistanceM: number, targetDistanceM: number): number {
    const relativeError = calculateRelativeError(estDistanceM, targetDistanceM);
    const lostPoints = roundHalfUp(relativeError * POINTS_LOST_PER_RELATIVE_ERROR);
    return Math.max(0, MAX_PUTT_SCORE - lostPoints);
}

function calculateConsistencyScore(putts: readonly EvaluatedStroke[]): number {
    const lostPoints = roundHalfUp(calculateSpeedSpread(putts) * POINTS_LOST_PER_SPREAD_PCT);
    return Math.max(0, MAX_DRILL_SCORE - lostPoints);
}

function calculatePuttScore(
    startLineDeg: number,
    estDistanceM: number,
    { mode, targetDistanceM }: SessionSetup,
): number | null {
    if (mode === 'startLine') return calculateStartLineScore(startLineDeg);
    if (mode === 'distance' && targetDistanceM !== null) {
        return calculateDistanceScore(estDistanceM, targetDistanceM);
    }
    return null;
}

export function evaluateStroke(stroke: StrokeReadings, setup: SessionSetup): EvaluatedStroke {
    const { strokeId, speedMs, launchDeg, spinRpm, startLineDeg } = stroke;
    const estDistanceM = estimateRollDistance(speedMs, setup.stimp);
    const excluded = !isSpeedInRange(speedMs);
    const score = excluded ? null : calculatePuttScore(startLineDeg, estDistanceM, setup);
    return { strokeId, speedMs, launchDeg, spinRpm, startLineDeg, estDistanceM, score, excluded };
}

/** Returns null in mode `free`, and in mode `consistency` with fewer than two included putts. */
export function calculateRunningScore(
    putts: readonly EvaluatedStroke[],
    mode: SessionMode,
): number | null {
    if (mode === 'free') return null;

    const includedPutts = selectIncludedPutts(putts);
    if (mode === 'consistency') {
        return includedPutts.length < 2 ? null : calculateConsistencyScore(includedPutts);
    }
    return sum(includedPutts, (putt) => putt.score);
}
