import type { PlanItem } from '@/domain';

import { describeEachApi, type TestAccount } from './api-under-test';
import {
    buildPlan,
    buildSession,
    DISTANCE_ITEM,
    storePlanItem,
    storeSession,
    uploadSessions,
} from './records';

const NOT_FOUND = { code: 'not_found', status: 404 };

/** The index is the seed, so a longer list of scores replays the earlier rounds. */
function uploadRounds(golfer: TestAccount, item: PlanItem, scores: (number | null)[]) {
    const sessions = scores.map((score, index) => ({
        ...buildSession(golfer, { seed: index + 1, mode: 'distance', planItemId: item.id }),
        score,
    }));
    return uploadSessions(golfer, sessions);
}

async function getFirstItem(golfer: TestAccount) {
    const [plan] = await golfer.api.listPlans();
    return plan?.items[0];
}

describeEachApi((backend) => {
    async function createAssignedItem() {
        const accounts = await backend.createLinkedAccounts();
        return { ...accounts, item: await storePlanItem(accounts) };
    }

    it('creates a plan with open items in the given order', async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        const startLineItem = {
            mode: 'startLine',
            targetDistanceM: null,
            reps: 20,
            dueDate: null,
        } as const;
        const request = buildPlan(golfer, { items: [startLineItem, DISTANCE_ITEM] });

        const plan = await coach.api.createPlan(request);

        const progress = { done: false, completedRoundCount: 0, bestScore: null };
        expect(plan).toMatchObject({
            ...request,
            coachDisplayName: 'Alex Reid',
            items: [
                { ...startLineItem, ...progress },
                { ...DISTANCE_ITEM, ...progress },
            ],
        });
    });

    it.each([
        ['golfer', 'listPlans'],
        ['coach', 'listAuthoredPlans'],
    ] as const)('lists plans newest first for the %s', async (role, methodName) => {
        const accounts = await backend.createLinkedAccounts();
        const olderPlan = await accounts.coach.api.createPlan(buildPlan(accounts.golfer));
        const newerPlan = await accounts.coach.api.createPlan(buildPlan(accounts.golfer));

        const plans = await accounts[role].api[methodName]();

        expect(plans).toEqual([newerPlan, olderPlan]);
    });

    it('creates no second plan on a replay', async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        const request = buildPlan(golfer);
        const plan = await coach.api.createPlan(request);

        await coach.api.createPlan(request);

        expect(await golfer.api.listPlans()).toEqual([plan]);
    });

    it.each([
        ['a blank title', { title: ' ' }],
        ['no items', { items: [] }],
        ['31 items', { items: Array(31).fill(DISTANCE_ITEM) }],
        ['21 reps', { items: [{ ...DISTANCE_ITEM, reps: 21 }] }],
        [
            'a distance item without a target',
            { items: [{ ...DISTANCE_ITEM, targetDistanceM: null }] },
        ],
    ])('refuses a plan with %s', async (_description, fields) => {
        const { coach, golfer } = await backend.createLinkedAccounts();

        const request = coach.api.createPlan(buildPlan(golfer, fields));

        await expect(request).rejects.toMatchObject({ code: 'validation_failed', status: 422 });
    });

    it('refuses a plan for a golfer who is not a student', async () => {
        const coach = await backend.createAccount('coach');
        const golfer = await backend.createAccount();

        const request = coach.api.createPlan(buildPlan(golfer));

        await expect(request).rejects.toMatchObject({ code: 'coach_link_inactive', status: 403 });
    });

    it("refuses a plan with the id of another coach's plan", async () => {
        const { item } = await createAssignedItem();
        const { coach, golfer } = await backend.createLinkedAccounts();

        const request = coach.api.createPlan(buildPlan(golfer, { id: item.planId }));

        await expect(request).rejects.toMatchObject({ code: 'id_conflict', status: 409 });
    });

    it('keeps a plan for the golfer after an unlink', async () => {
        const { golfer, link } = await createAssignedItem();

        await golfer.api.deleteCoachLink(link.id);

        expect(await golfer.api.listPlans()).toHaveLength(1);
    });

    it('hides a plan from its author after an unlink', async () => {
        const { coach, golfer, link } = await createAssignedItem();

        await golfer.api.deleteCoachLink(link.id);

        expect(await coach.api.listAuthoredPlans()).toEqual([]);
    });

    it('lets the author delete a plan', async () => {
        const { coach, golfer, item } = await createAssignedItem();

        await coach.api.deletePlan(item.planId);

        expect(await golfer.api.listPlans()).toEqual([]);
    });

    it("refuses the golfer's deletion of a plan", async () => {
        const { golfer, item } = await createAssignedItem();

        await expect(golfer.api.deletePlan(item.planId)).rejects.toMatchObject(NOT_FOUND);
    });

    it("deletes plans with their author's account", async () => {
        const { coach, golfer } = await createAssignedItem();

        await coach.api.deleteUser();

        expect(await golfer.api.listPlans()).toEqual([]);
    });

    it('lets the golfer mark an item done', async () => {
        const { golfer, item } = await createAssignedItem();

        const updatedItem = await golfer.api.updatePlanItem(item.id, true);

        expect(updatedItem).toEqual({ ...item, done: true });
        expect(await getFirstItem(golfer)).toEqual(updatedItem);
    });

    it("refuses the coach's update of an item", async () => {
        const { coach, item } = await createAssignedItem();

        await expect(coach.api.updatePlanItem(item.id, true)).rejects.toMatchObject(NOT_FOUND);
    });

    it('counts only scored sessions as rounds', async () => {
        const { golfer, item } = await createAssignedItem();

        await uploadRounds(golfer, item, [0, null]);

        expect(await getFirstItem(golfer)).toMatchObject({
            completedRoundCount: 1,
            bestScore: 0,
            done: false,
        });
    });

    it('marks an item done with the round that reaches reps', async () => {
        const { golfer, item } = await createAssignedItem();

        await uploadRounds(golfer, item, [74, 68]);

        expect(await getFirstItem(golfer)).toMatchObject({
            completedRoundCount: 2,
            bestScore: 74,
            done: true,
        });
    });

    it('keeps a cleared item open after a further round', async () => {
        const { golfer, item } = await createAssignedItem();
        await uploadRounds(golfer, item, [74, 68]);
        await golfer.api.updatePlanItem(item.id, false);

        await uploadRounds(golfer, item, [74, 68, 80]);

        expect(await getFirstItem(golfer)).toMatchObject({ completedRoundCount: 3, done: false });
    });

    it("stores a session for a deleted plan's item without planItemId", async () => {
        const { coach, golfer, item } = await createAssignedItem();
        await coach.api.deletePlan(item.planId);

        const session = await storeSession(golfer, { planItemId: item.id });

        expect(await golfer.api.getSession(session.id)).toMatchObject({ planItemId: null });
    });

    it('clears the planItemId of a stored session when its plan is deleted', async () => {
        const { coach, golfer, item } = await createAssignedItem();
        const session = await storeSession(golfer, { planItemId: item.id });

        await coach.api.deletePlan(item.planId);

        expect(await golfer.api.getSession(session.id)).toMatchObject({ planItemId: null });
    });
});
