import { range, sum } from 'd3-array';

import { addDays, DAYS_PER_WEEK, getMondayOfWeek, type LocalDate } from './calendar';
import { filterSessions, groupSessionsByWeek, type SessionWeek } from './history';
import type { Session, SessionStatistics } from './types';

export const TREND_METRICS = ['startLineError', 'distanceError', 'speedSpread'] as const;
export const TREND_WEEK_COUNTS = [4, 12, 52] as const;

const MIN_TREND_SESSION_COUNT = 2;

export type TrendMetric = (typeof TREND_METRICS)[number];

export interface TrendPoint {
    weekStart: LocalDate;
    /** Null in a week without data. */
    value: number | null;
}

/** Returns null if `metric` is undefined for `session`. */
export function getTrendValue(session: SessionStatistics, metric: TrendMetric): number | null {
    switch (metric) {
        case 'startLineError':
            return session.avgAbsStartLineDeg;
        case 'distanceError':
            return session.avgDistanceErrorPct;
        case 'speedSpread':
            return session.puttCount > 1 ? session.speedSdPct : null;
    }
}

/** Returns `weekCount` weeks up to that of `today`, oldest first. `sessions` are newest first. */
export function selectRecentWeeks(
    sessions: readonly Session[],
    weekCount: number,
    today: LocalDate,
): SessionWeek[] {
    const startDate = addDays(getMondayOfWeek(today), -(weekCount - 1) * DAYS_PER_WEEK);
    const weeksWithSessions = groupSessionsByWeek(filterSessions(sessions, { startDate }));
    return range(weekCount).map((weekIndex) => {
        const weekStart = addDays(startDate, weekIndex * DAYS_PER_WEEK);
        const matchingWeek = weeksWithSessions.find((week) => week.weekStart === weekStart);
        return matchingWeek ?? { weekStart, sessions: [] };
    });
}

export function hasEnoughTrendData(weeks: SessionWeek[]): boolean {
    return sum(weeks, (week) => week.sessions.length) >= MIN_TREND_SESSION_COUNT;
}

function calculateWeightedMean(sessions: Session[], metric: TrendMetric): number | null {
    const samples = sessions.flatMap((session) => {
        const value = getTrendValue(session, metric);
        return value === null ? [] : { value, weight: session.puttCount };
    });
    if (samples.length === 0) return null;

    const totalWeight = sum(samples, (sample) => sample.weight);
    return sum(samples, (sample) => sample.value * sample.weight) / totalWeight;
}

export function calculateTrend(weeks: SessionWeek[], metric: TrendMetric): TrendPoint[] {
    return weeks.map(({ weekStart, sessions }) => ({
        weekStart,
        value: calculateWeightedMean(sessions, metric),
    }));
}
