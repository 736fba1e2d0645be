/**
 * @jest-environment ./test/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { createSession } from '@test/factories';

import { filterSessions, groupSessionsByWeek, sortNewestFirst } from './history';
import type { Session } from './types';

const MONDAY_0000 = createSession({ id: 'monday', startedAt: '2027-01-11T08:00:00.000Z' });
const SUNDAY_2330 = createSession({ id: 'sunday', startedAt: '2027-01-11T07:30:00.000Z' });
const JANUARY_1 = createSession({ id: 'january', startedAt: '2027-01-01T20:00:00.000Z' });
const DECEMBER_31 = createSession({ id: 'december', startedAt: '2026-12-31T20:00:00.000Z' });
const SESSIONS = [MONDAY_0000, SUNDAY_2330, JANUARY_1, DECEMBER_31];

function listIds(sessions: Session[]) {
    return sessions.map((session) => session.id);
}

it('sorts sessions newest first', () => {
    const sessions = sortNewestFirst([JANUARY_1, MONDAY_0000, DECEMBER_31]);

    expect(listIds(sessions)).toEqual(['monday', 'january', 'december']);
});

describe('groupSessionsByWeek in Los Angeles', () => {
    it('keeps Sunday 23:30 in its week, although it is Monday in UTC', () => {
        expect(groupSessionsByWeek([MONDAY_0000, SUNDAY_2330])).toEqual([
            { weekStart: '2027-01-11', sessions: [MONDAY_0000] },
            { weekStart: '2027-01-04', sessions: [SUNDAY_2330] },
        ]);
    });

    it('keeps the week across New Year together', () => {
        expect(groupSessionsByWeek([JANUARY_1, DECEMBER_31])).toEqual([
            { weekStart: '2026-12-28', sessions: [JANUARY_1, DECEMBER_31] },
        ]);
    });
});

describe('filterSessions', () => {
    it.each([
        [{}, ['monday', 'sunday', 'january', 'december']],
        [{ startDate: '2027-01-11' }, ['monday']],
        [{ endDate: '2026-12-31' }, ['december']],
        [{ startDate: '2027-01-10', endDate: '2027-01-10' }, ['sunday']],
    ])('selects whole local days for %j', (dateRange, expectedIds) => {
        expect(listIds(filterSessions(SESSIONS, dateRange))).toEqual(expectedIds);
    });

    it('requires both the mode and the surface to match', () => {
        const sessions = [
            createSession({ id: 'both', mode: 'startLine', surface: 'indoor' }),
            createSession({ mode: 'startLine', surface: 'outdoor' }),
            createSession({ mode: 'free', surface: 'indoor' }),
        ];

        const matches = filterSessions(sessions, { mode: 'startLine', surface: 'indoor' });

        expect(listIds(matches)).toEqual(['both']);
    });
});
