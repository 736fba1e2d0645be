/**
 * @jest-environment ./test/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
import { addDays, countDaysBetween, getStartTimestamp, getMondayOfWeek } from './calendar';

// Sunday 2024-09-08 had no midnight: the clocks went from 23:59 to 01:00.

it('starts the day without a midnight at 01:00', () => {
    expect(getStartTimestamp('2024-09-08')).toBe('2024-09-08T04:00:00.000Z');
});

it('puts that day in the week of the Monday before', () => {
    expect(getMondayOfWeek('2024-09-08')).toBe('2024-09-02');
});

it.each([
    ['2024-09-07', 1, '2024-09-08'],
    ['2024-09-08', 1, '2024-09-09'],
    ['2024-09-09', -1, '2024-09-08'],
])('moves %s by %d day to %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
});

it.each([
    ['2024-09-07', '2024-09-08', 1],
    ['2024-09-08', '2024-09-09', 1],
    ['2024-09-15', '2024-09-08', -7],
])('counts the days from %s to %s as %d', (earlierDate, laterDate, expectedDayCount) => {
    expect(countDaysBetween(earlierDate, laterDate)).toBe(expectedDayCount);
});
