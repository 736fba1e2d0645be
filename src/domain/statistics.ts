import { calculateMean, calculateStandardDeviation, removeFloatError } from './arithmetic';
import type { EvaluatedStroke, SessionStatistics } from './types';

export function selectIncludedPutts<T extends EvaluatedStroke>(putts: readonly T[]): T[] {
    return putts.filter((putt) => !putt.excluded);
}

export function calculateRelativeError(distanceM: number, targetDistanceM: number): number {
    return Math.abs(distanceM - targetDistanceM) / targetDistanceM;
}

/** Returns the standard deviation of the speeds as a percentage of their mean. */
export function calculateSpeedSpread(putts: readonly EvaluatedStroke[]): number {
    if (putts.length < 2) return 0;

    const speeds = putts.map((putt) => putt.speedMs);
    return removeFloatError((calculateStandardDeviation(speeds) / calculateMean(speeds)) * 100);
}

function calculateDistanceErrorPct(putts: EvaluatedStroke[], targetDistanceM: number): number {
    return calculateMean(
        putts.map((putt) => calculateRelativeError(putt.estDistanceM, targetDistanceM) * 100),
    );
}

export function calculateSessionStatistics(
    putts: readonly EvaluatedStroke[],
    targetDistanceM: number | null,
): SessionStatistics {
    const includedPutts = selectIncludedPutts(putts);
    const startLines = includedPutts.map((putt) => putt.startLineDeg);
    return {
        puttCount: includedPutts.length,
        avgSpeed: calculateMean(includedPutts.map((putt) => putt.speedMs)),
        avgStartLineDeg: calculateMean(startLines),
        avgAbsStartLineDeg: calculateMean(startLines.map(Math.abs)),
        speedSdPct: calculateSpeedSpread(includedPutts),
        avgDistanceErrorPct:
            targetDistanceM === null
                ? null
                : calculateDistanceErrorPct(includedPutts, targetDistanceM),
    };
}

/** Not stored with a session: they are displayed only where its putts are loaded. */
export interface PuttStatistics {
    avgDistanceM: number;
    avgLaunchDeg: number;
    avgSpinRpm: number;
    distanceSdM: number;
    startLineSdDeg: number;
    mishitCount: number;
}

export function calculatePuttStatistics(putts: readonly EvaluatedStroke[]): PuttStatistics {
    const includedPutts = selectIncludedPutts(putts);
    const distances = includedPutts.map((putt) => putt.estDistanceM);
    return {
        avgDistanceM: calculateMean(distances),
        avgLaunchDeg: calculateMean(includedPutts.map((putt) => putt.launchDeg)),
        avgSpinRpm: calculateMean(includedPutts.map((putt) => putt.spinRpm)),
        distanceSdM: calculateStandardDeviation(distances),
        startLineSdDeg: calculateStandardDeviation(includedPutts.map((putt) => putt.startLineDeg)),
        mishitCount: putts.length - includedPutts.length,
    };
}
