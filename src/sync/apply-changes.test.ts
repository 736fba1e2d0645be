import type { SessionUpload } from '@/domain';
import type { Change } from '@/storage/queue-entry';
import {
    COACH_ID,
    createPlan,
    createPlanItem,
    createSession,
    createSessionUpload,
    createUser,
    GOLFER_ID,
} from '@test/factories';

import { applyPlanChanges, applyProfileChanges, applySessionChanges } from './apply-changes';

function createSessionChange(overrides: Partial<SessionUpload>): Change {
    return { entity: 'session', payload: createSessionUpload(overrides), studentName: null };
}

describe('applySessionChanges', () => {
    const storedSession = createSession({ id: 'stored', startedAt: '2027-01-01T12:00:00.000Z' });

    it.each<[string, Change, string[]]>([
        ['adds a queued session', createSessionChange({ id: 'queued' }), ['queued', 'stored']],
        [
            'lists a stored and queued session once',
            createSessionChange({ id: 'stored' }),
            ['stored'],
        ],
        ['hides a deleted session', { entity: 'sessionDeletion', payload: { id: 'stored' } }, []],
    ])('%s', (_description, change, expectedIds) => {
        const sessions = applySessionChanges([storedSession], [change], GOLFER_ID);

        expect(sessions.map((session) => session.id)).toEqual(expectedIds);
    });

    it('leaves out a session that the user ran for a student', () => {
        const change = createSessionChange({ golferId: GOLFER_ID, runById: COACH_ID });

        expect(applySessionChanges([], [change], COACH_ID)).toEqual([]);
    });
});

describe('applyPlanChanges', () => {
    const plans = [createPlan({ items: [createPlanItem({ id: 'item', reps: 1 })] })];
    const scoredRound = createSessionChange({ planItemId: 'item', score: 64 });

    it('counts a scored round', () => {
        expect(applyPlanChanges(plans, [scoredRound])).toMatchObject([
            { items: [{ completedRoundCount: 1, bestScore: 64, done: true }] },
        ]);
    });

    it('does not count a round that ended early', () => {
        const change = createSessionChange({ planItemId: 'item', score: null });

        expect(applyPlanChanges(plans, [change])).toEqual(plans);
    });

    it('lets a later change clear an item that a round completed', () => {
        const change: Change = { entity: 'planItem', payload: { id: 'item', done: false } };

        expect(applyPlanChanges(plans, [scoredRound, change])).toMatchObject([
            { items: [{ done: false }] },
        ]);
    });
});

it('applies a queued profile edit to the user', () => {
    const change: Change = { entity: 'profile', payload: { units: 'imperial' } };

    expect(applyProfileChanges(createUser(), [change])).toEqual(createUser({ units: 'imperial' }));
});
