import { createPlan, createPlanItem, createSession, repeatValue } from '@test/factories';

import { addCompletedRound, findNextPlanItem, isPastDue, suggestPlanItems } from './plans';
import type { PlanItem } from './types';

const TODAY = '2027-01-08';

function createPlans(overridesList: Partial<PlanItem>[]) {
    return overridesList.map((overrides) => createPlan({ items: [createPlanItem(overrides)] }));
}

describe('findNextPlanItem', () => {
    it('returns the open item with the earliest due date', () => {
        const plans = createPlans([
            { id: 'undated' },
            { id: 'later', dueDate: '2027-02-01' },
            { id: 'done', dueDate: '2027-01-01', done: true },
            { id: 'earlier', dueDate: '2027-01-15' },
        ]);

        expect(findNextPlanItem(plans)?.id).toBe('earlier');
    });

    it('returns the first open item when none has a due date', () => {
        const plans = createPlans([{ done: true }, { id: 'first' }, { id: 'second' }]);

        expect(findNextPlanItem(plans)?.id).toBe('first');
    });

    it('returns undefined when every item is done', () => {
        expect(findNextPlanItem(createPlans([{ done: true }]))).toBeUndefined();
    });
});

it.each([
    ['2027-01-07', true],
    ['2027-01-08', false],
    [null, false],
])('on 2027-01-08 finds isPastDue(%s) to be %s', (dueDate, expectedResult) => {
    expect(isPastDue(dueDate, TODAY)).toBe(expectedResult);
});

describe('addCompletedRound', () => {
    it.each([
        [1, false],
        [2, true],
        [3, false],
    ])('after round %d of an open item with 2 reps sets done to %s', (roundCount, done) => {
        const item = createPlanItem({ reps: 2, completedRoundCount: roundCount - 1 });

        expect(addCompletedRound(item, 50)).toMatchObject({
            completedRoundCount: roundCount,
            done,
        });
    });

    it('leaves an item done that the golfer marked early', () => {
        expect(addCompletedRound(createPlanItem({ reps: 5, done: true }), 50).done).toBe(true);
    });

    it('keeps the higher score', () => {
        expect(addCompletedRound(createPlanItem({ bestScore: 70 }), 50).bestScore).toBe(70);
    });
});

describe('suggestPlanItems', () => {
    it('suggests each advised drill once, due in a week, at the latest target', () => {
        const sessions = [
            createSession({ advice: ['speedControl', 'distanceControl'], targetDistanceM: 6 }),
            createSession({ advice: ['distanceControl'], targetDistanceM: 2 }),
        ];

        expect(suggestPlanItems(sessions, TODAY)).toEqual([
            { mode: 'distance', targetDistanceM: 6, reps: 2, dueDate: '2027-01-15' },
            { mode: 'consistency', targetDistanceM: null, reps: 2, dueDate: '2027-01-15' },
        ]);
    });

    it('ignores advice older than five sessions', () => {
        const oldSession = createSession({ advice: ['startLine'] });

        expect(suggestPlanItems([...repeatValue(5, createSession()), oldSession], TODAY)).toEqual(
            [],
        );
    });
});
