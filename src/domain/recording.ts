import { DRILL_PUTT_COUNT, MAX_SESSION_PUTT_COUNT } from './limits';
import { isSpeedInRange } from './scoring';
import { calculateSessionStatistics, selectIncludedPutts } from './statistics';
import type { EvaluatedStroke, SessionMode } from './types';

export function isDrillComplete(putts: readonly EvaluatedStroke[], mode: SessionMode): boolean {
    return mode !== 'free' && selectIncludedPutts(putts).length >= DRILL_PUTT_COUNT;
}

/** Returns null while the session accepts more putts. */
export function getStopReason(
    putts: readonly EvaluatedStroke[],
    mode: SessionMode,
): 'drillComplete' | 'puttLimit' | null {
    if (isDrillComplete(putts, mode)) return 'drillComplete';
    return putts.length >= MAX_SESSION_PUTT_COUNT ? 'puttLimit' : null;
}

/** Returns why an excluded `putt` cannot be restored, or null if it can be or is included. */
export function getRestoreBlocker(
    putt: EvaluatedStroke,
    isComplete: boolean,
): 'speedOutOfRange' | 'drillComplete' | null {
    if (!putt.excluded) return null;
    if (!isSpeedInRange(putt.speedMs)) return 'speedOutOfRange';
    return isComplete ? 'drillComplete' : null;
}

/** Relative to the mean speed of the included `earlierPutts`; null if there are none. */
export function calculatePaceDifferencePct(
    putt: EvaluatedStroke,
    earlierPutts: readonly EvaluatedStroke[],
): number | null {
    const { puttCount, avgSpeed } = calculateSessionStatistics(earlierPutts, null);
    return puttCount === 0 ? null : (putt.speedMs / avgSpeed - 1) * 100;
}
