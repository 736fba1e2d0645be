/**
 * @jest-environment ./test/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import {
    addDays,
    countDaysBetween,
    getLocalDate,
    getStartTimestamp,
    getMondayOfWeek,
} from './calendar';

// The clocks go forward on 2027-03-14 and back on 2027-11-07.

it('keeps a date picked at 21:00 on its local day', () => {
    expect(getLocalDate(new Date('2027-01-15T21:00:00-08:00'))).toBe('2027-01-15');
});

it.each([
    ['2027-01-10T23:30:00-08:00', '2027-01-04'],
    ['2027-01-11T00:00:00-08:00', '2027-01-11'],
    ['2027-01-01T12:00:00-08:00', '2026-12-28'],
    ['2027-03-14T23:30:00-07:00', '2027-03-08'],
    ['2027-03-15T00:00:00-07:00', '2027-03-15'],
    ['2027-11-07T23:30:00-08:00', '2027-11-01'],
])('puts %s in the week of %s', (time, expectedWeekStart) => {
    expect(getMondayOfWeek(time)).toBe(expectedWeekStart);
});

it.each([
    ['2027-03-14', '2027-03-14T08:00:00.000Z'],
    ['2027-03-15', '2027-03-15T07:00:00.000Z'],
])('starts %s at %s', (date, expectedTimestamp) => {
    expect(getStartTimestamp(date)).toBe(expectedTimestamp);
});

it('adds a day of 25 hours as one day', () => {
    expect(addDays('2027-11-07', 1)).toBe('2027-11-08');
});

it('counts a day of 23 hours as one day', () => {
    expect(countDaysBetween('2027-03-14', '2027-03-15')).toBe(1);
});
