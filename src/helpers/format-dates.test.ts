import { formatDateAndTime, formatRelativeDay, formatWeek } from './format-dates';

const TODAY = '2027-01-08';

it('formats a time with its weekday on a 24-hour clock', () => {
    expect(formatDateAndTime('2027-01-07T17:20:00')).toBe('Thu 7 Jan · 17:20');
});

it.each([
    ['2027-01-04', 'This week'],
    ['2026-12-28', '28 Dec – 3 Jan'],
    ['2026-12-21', '21 Dec – 27 Dec 2026'],
])('formats the week from %s as "%s"', (weekStart, expectedText) => {
    expect(formatWeek(weekStart, TODAY)).toBe(expectedText);
});

it.each([
    ['2027-01-08', 'today'],
    ['2027-01-09', 'tomorrow'],
    ['2027-01-07', 'yesterday'],
    ['2027-01-14', 'Thursday'],
    ['2027-01-15', '15 Jan'],
    ['2027-01-02', 'Saturday'],
    ['2026-12-31', '31 Dec 2026'],
])('formats the day %s as "%s"', (date, expectedText) => {
    expect(formatRelativeDay(date, TODAY)).toBe(expectedText);
});
