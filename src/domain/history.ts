import { descending } from 'd3-array';

import { addDays, getStartTimestamp, getMondayOfWeek, type LocalDate } from './calendar';
import type { Session, SessionMode, Surface } from './types';

/** Both ends are inclusive; a missing end is open. */
export interface DateRange {
    startDate?: LocalDate;
    endDate?: LocalDate;
}

export interface SessionFilter extends DateRange {
    mode?: SessionMode;
    surface?: Surface;
}

export interface SessionWeek {
    weekStart: LocalDate;
    sessions: Session[];
}

export function sortNewestFirst(sessions: readonly Session[]): Session[] {
    return [...sessions].sort((first, second) => descending(first.startedAt, second.startedAt));
}

export function filterSessions(
    sessions: readonly Session[],
    { mode, surface, startDate, endDate }: SessionFilter,
): Session[] {
    const rangeStart = startDate && getStartTimestamp(startDate);
    const rangeEnd = endDate && getStartTimestamp(addDays(endDate, 1));
    return sessions.filter(
        (session) =>
            (!mode || session.mode === mode) &&
            (!surface || session.surface === surface) &&
            (!rangeStart || session.startedAt >= rangeStart) &&
            (!rangeEnd || session.startedAt < rangeEnd),
    );
}

/** `sessions` must be sorted newest first, so that only one date per week is parsed. */
export function groupSessionsByWeek(sessions: readonly Session[]): SessionWeek[] {
    const weeks: SessionWeek[] = [];
    let weekStartTimestamp = '';
    for (const session of sessions) {
        const currentWeek = weeks.at(-1);
        if (currentWeek && session.startedAt >= weekStartTimestamp) {
            currentWeek.sessions.push(session);
        } else {
            const weekStart = getMondayOfWeek(session.startedAt);
            weekStartTimestamp = getStartTimestamp(weekStart);
            weeks.push({ weekStart, sessions: [session] });
        }
    }
    return weeks;
}
