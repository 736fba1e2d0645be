import type { AdviceCode, DrillMode, SessionStatistics } from './types';

const START_LINE_THRESHOLD_DEG = 1;
const SPEED_SPREAD_THRESHOLD_PCT = 5;
const BIAS_THRESHOLD_DEG = 0.25;

export const DISTANCE_ERROR_THRESHOLD_PCT = 10;
export const MIN_RELIABLE_PUTT_COUNT = 5;

export const ADVICE_DRILL_MODES: Record<AdviceCode, DrillMode> = {
    startLine: 'startLine',
    speedControl: 'consistency',
    distanceControl: 'distance',
    withinThresholds: 'distance',
};

export function selectAdvice(statistics: SessionStatistics): AdviceCode[] {
    const { avgAbsStartLineDeg, speedSdPct, avgDistanceErrorPct } = statistics;
    const advice: AdviceCode[] = [];
    if (avgAbsStartLineDeg > START_LINE_THRESHOLD_DEG) advice.push('startLine');
    if (speedSdPct > SPEED_SPREAD_THRESHOLD_PCT) advice.push('speedControl');
    if (avgDistanceErrorPct !== null && avgDistanceErrorPct > DISTANCE_ERROR_THRESHOLD_PCT) {
        advice.push('distanceControl');
    }
    return advice.length > 0 ? advice : ['withinThresholds'];
}

export function getBiasDirection(avgStartLineDeg: number): 'left' | 'right' | 'both' {
    if (Math.abs(avgStartLineDeg) <= BIAS_THRESHOLD_DEG) return 'both';
    return avgStartLineDeg < 0 ? 'left' : 'right';
}

/** Roll grows with the square of speed, so its relative spread is about twice the speed's. */
export function estimateDistanceSpread(speedSdPct: number, distanceM: number): number {
    return 2 * (speedSdPct / 100) * distanceM;
}
