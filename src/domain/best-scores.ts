import { greatest, least, max } from 'd3-array';

import { DRILL_MODES } from './drills';
import type { ModeAndTarget, Session, SessionMode } from './types';

export interface ScoreComparison {
    /** Points gained since the last drill with the same mode and target; null without one. */
    scoreChange: number | null;
    /** True if `score` exceeds every earlier score of the same mode; false without one. */
    isPersonalBest: boolean;
}

export function findBestScore(sessions: readonly Session[], mode: SessionMode): number | null {
    return max(sessions, (session) => (session.mode === mode ? session.score : null)) ?? null;
}

export function findBestScoreAtTarget(
    sessions: readonly Session[],
    targetDistanceM: number,
): number | null {
    const sessionsAtTarget = sessions.filter(
        (session) => session.targetDistanceM === targetDistanceM,
    );
    return findBestScore(sessionsAtTarget, 'distance');
}

/** Returns, for each drill type, the id of the session that first reached its best score. */
export function findBestSessionIds(sessions: readonly Session[]): string[] {
    return DRILL_MODES.flatMap((mode) => {
        const bestScore = findBestScore(sessions, mode);
        if (bestScore === null) return [];

        const bestSessions = sessions.filter(
            (session) => session.mode === mode && session.score === bestScore,
        );
        return least(bestSessions, (session) => session.startedAt)?.id ?? [];
    });
}

export function compareWithEarlierDrills(
    drill: ModeAndTarget & Pick<Session, 'score' | 'startedAt'>,
    sessions: readonly Session[],
): ScoreComparison {
    if (drill.score === null) return { scoreChange: null, isPersonalBest: false };

    const earlierDrills = sessions.filter(
        ({ mode, score, startedAt }) =>
            mode === drill.mode && score !== null && startedAt < drill.startedAt,
    );
    const comparableDrills = earlierDrills.filter(
        (session) => session.targetDistanceM === drill.targetDistanceM,
    );
    const previousScore = greatest(comparableDrills, (session) => session.startedAt)?.score ?? null;
    const bestScore = findBestScore(earlierDrills, drill.mode);
    return {
        scoreChange: previousScore === null ? null : drill.score - previousScore,
        isPersonalBest: bestScore !== null && drill.score > bestScore,
    };
}
