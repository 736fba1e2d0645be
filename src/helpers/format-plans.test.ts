import { createPlanItem } from '@test/factories';

import { formatDueDate, formatRounds } from './format-plans';

it.each([
    [0, 1, '0 of 1 round'],
    [1, 3, '1 of 3 rounds'],
])('formats %d completed of %d reps as "%s"', (completedRoundCount, reps, expectedText) => {
    expect(formatRounds(createPlanItem({ completedRoundCount, reps }))).toBe(expectedText);
});

it.each([
    ['2027-01-08', 'due today'],
    ['2027-01-07', 'overdue since yesterday'],
])('formats the due date %s as "%s"', (dueDate, expectedText) => {
    expect(formatDueDate(dueDate, '2027-01-08')).toBe(expectedText);
});
