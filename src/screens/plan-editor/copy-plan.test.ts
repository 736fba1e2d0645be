import { createPlan, createPlanItem } from '@test/factories';

import { copyPlan } from './copy-plan';

const TODAY = '2027-01-08';

it("copies the content of a plan without its ids or its student's progress", () => {
    const item = createPlanItem({ done: true, completedRoundCount: 2, bestScore: 88 });

    expect(copyPlan(createPlan({ note: 'Eyes on the hole', items: [item] }), TODAY)).toEqual({
        title: 'Lag putting',
        note: 'Eyes on the hole',
        items: [{ mode: 'distance', targetDistanceM: 3, reps: 2, dueDate: null }],
    });
});

it.each([
    ['2026-12-08', '2027-01-15'],
    ['2026-11-30', '2027-01-08'],
])('moves the due date %s of a plan written on 1 December to %s', (dueDate, expectedDueDate) => {
    const createdAt = new Date('2026-12-01T23:30:00').toISOString();
    const plan = createPlan({ createdAt, items: [createPlanItem({ dueDate })] });

    expect(copyPlan(plan, TODAY).items).toMatchObject([{ dueDate: expectedDueDate }]);
});
