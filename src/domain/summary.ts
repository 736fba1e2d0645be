import { selectAdvice } from './advice';
import { isDrillComplete } from './recording';
import { calculateRunningScore } from './scoring';
import { calculateSessionStatistics } from './statistics';
import type { EvaluatedStroke, SessionSetup, SessionSummary } from './types';

/** Returns a session's computed fields. Only a complete drill has a score. */
export function summarizeSession(
    putts: readonly EvaluatedStroke[],
    { mode, targetDistanceM }: SessionSetup,
): SessionSummary {
    const statistics = calculateSessionStatistics(putts, targetDistanceM);
    return {
        ...statistics,
        score: isDrillComplete(putts, mode) ? calculateRunningScore(putts, mode) : null,
        advice: selectAdvice(statistics),
    };
}
