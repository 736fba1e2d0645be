import { max } from 'd3-array';

import type { PlanCreate } from '@/api/api-client';
import type { Plan, PlanItem } from '@/domain';

import { createRandomUuid } from '../random-uuid';
import { createApiError } from './errors';
import { findAssignedPlanItem, hasActiveLink, requireCoachRole } from './permissions';
import { parseRequest, planCreateSchema } from './request-schemas';
import type { RequestContext, ServerState, StoredPlan, StoredPlanItem } from './server-state';

export function buildPlanItem(state: ServerState, item: StoredPlanItem): PlanItem {
    const rounds = state.sessions.selectRows(
        (session) => session.planItemId === item.id && session.score !== null,
    );
    const bestScore = max(rounds, (round) => round.score) ?? null;
    return { ...item, completedRoundCount: rounds.length, bestScore };
}

function buildPlan(state: ServerState, plan: StoredPlan): Plan {
    return {
        ...plan,
        coachDisplayName: state.getDisplayName(plan.coachId),
        items: plan.items.map((item) => buildPlanItem(state, item)),
    };
}

/** Returns the matching plans, newest first. */
function selectPlans(state: ServerState, predicate: (plan: StoredPlan) => boolean): Plan[] {
    const plans = state.plans.selectRows(predicate).reverse();
    return plans.map((plan) => buildPlan(state, plan));
}

function isAuthoredForStudent(context: RequestContext, plan: StoredPlan): boolean {
    return plan.coachId === context.userId && hasActiveLink(context, plan.golferId);
}

function insertPlan({ state, userId }: RequestContext, request: PlanCreate): StoredPlan {
    const items = request.items.map((item) => ({
        ...item,
        id: createRandomUuid(),
        planId: request.id,
        done: false,
    }));
    const plan = { ...request, items, coachId: userId, createdAt: state.getNow().toISOString() };
    state.plans.set(plan.id, plan);
    return plan;
}

export function removePlan(state: ServerState, plan: StoredPlan): void {
    const planSessions = state.sessions.selectRows((session) =>
        plan.items.some((item) => item.id === session.planItemId),
    );
    for (const session of planSessions) session.planItemId = null;
    state.plans.delete(plan.id);
}

export function createPlan(context: RequestContext, planCreate: PlanCreate): Plan {
    const request = parseRequest(planCreateSchema, planCreate);
    requireCoachRole(context);
    if (!hasActiveLink(context, request.golferId)) throw createApiError('coach_link_inactive');

    const plan = context.state.plans.get(request.id) ?? insertPlan(context, request);
    if (plan.coachId !== context.userId || plan.golferId !== request.golferId) {
        throw createApiError('id_conflict');
    }
    return buildPlan(context.state, plan);
}

export function listPlans({ state, userId }: RequestContext): Plan[] {
    return selectPlans(state, (plan) => plan.golferId === userId);
}

export function listAuthoredPlans(context: RequestContext): Plan[] {
    requireCoachRole(context);
    return selectPlans(context.state, (plan) => isAuthoredForStudent(context, plan));
}

export function deletePlan(context: RequestContext, planId: string): void {
    const plan = context.state.plans.get(planId);
    if (!plan || !isAuthoredForStudent(context, plan)) throw createApiError('not_found');
    removePlan(context.state, plan);
}

export function updatePlanItem(
    { state, userId }: RequestContext,
    itemId: string,
    done: boolean,
): PlanItem {
    const item = findAssignedPlanItem(state, userId, itemId);
    if (!item) throw createApiError('not_found');
    item.done = done;
    return buildPlanItem(state, item);
}
