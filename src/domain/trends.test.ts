import { createSession } from '@test/factories';

import { getStartTimestamp } from './calendar';
import { calculateTrend, hasEnoughTrendData, selectRecentWeeks, type TrendMetric } from './trends';
import type { Session } from './types';

const TODAY = '2027-01-08';

function createSessionOn(date: string, overrides: Partial<Session> = {}) {
    return createSession({ startedAt: getStartTimestamp(date), ...overrides });
}

function calculateWeekValue(metric: TrendMetric, overridesList: Partial<Session>[]) {
    const week = { weekStart: '2027-01-04', sessions: overridesList.map(createSession) };
    return calculateTrend([week], metric)[0]?.value;
}

describe('calculateTrend', () => {
    it('leaves a gap for a week without sessions', () => {
        const sessions = [
            createSessionOn('2027-01-04', { avgAbsStartLineDeg: 0 }),
            createSessionOn('2026-12-27', { avgAbsStartLineDeg: 2 }),
        ];

        expect(calculateTrend(selectRecentWeeks(sessions, 4, TODAY), 'startLineError')).toEqual([
            { weekStart: '2026-12-14', value: null },
            { weekStart: '2026-12-21', value: 2 },
            { weekStart: '2026-12-28', value: null },
            { weekStart: '2027-01-04', value: 0 },
        ]);
    });

    it('weights the sessions of a week by puttCount', () => {
        const value = calculateWeekValue('startLineError', [
            { avgAbsStartLineDeg: 1, puttCount: 30 },
            { avgAbsStartLineDeg: 3, puttCount: 10 },
        ]);

        expect(value).toBe(1.5);
    });

    it('leaves one-putt sessions out of the speed spread', () => {
        const value = calculateWeekValue('speedSpread', [
            { speedSdPct: 6, puttCount: 2 },
            { speedSdPct: 0, puttCount: 1 },
        ]);

        expect(value).toBe(6);
    });

    it('leaves sessions without a target out of the distance error', () => {
        expect(calculateWeekValue('distanceError', [{ avgDistanceErrorPct: 8 }, {}])).toBe(8);
    });

    it('leaves a gap in the distance error for a week without a distance drill', () => {
        expect(calculateWeekValue('distanceError', [{}])).toBeNull();
    });
});

it.each([
    [4, '2026-12-14'],
    [12, '2026-10-19'],
    [52, '2026-01-12'],
])('selects %d weeks from %s to the current week', (weekCount, expectedFirstWeek) => {
    const weekStarts = selectRecentWeeks([], weekCount, TODAY).map((week) => week.weekStart);

    expect([weekStarts[0], weekStarts.at(-1)]).toEqual([expectedFirstWeek, '2027-01-04']);
});

describe('hasEnoughTrendData', () => {
    it.each([
        ['two sessions in one week', ['2027-01-05', '2027-01-04'], true],
        ['a second session on the first day of the range', ['2027-01-05', '2026-12-14'], true],
        ['a second session before the range', ['2027-01-05', '2026-12-13'], false],
        ['a second session after the range', ['2027-01-11', '2027-01-05'], false],
    ])('with %s', (_description, dates, expectedResult) => {
        const sessions = dates.map((date) => createSessionOn(date));

        expect(hasEnoughTrendData(selectRecentWeeks(sessions, 4, TODAY))).toBe(expectedResult);
    });
});
