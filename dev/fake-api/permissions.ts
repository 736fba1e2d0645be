import { createApiError } from './errors';
import type { RequestContext, ServerState, StoredPlanItem } from './server-state';

export function authenticateToken(state: ServerState, token: string | null): RequestContext {
    if (token === null) throw createApiError('unauthorized');

    const [account] = state.accounts.selectRows(({ tokens }) => tokens.has(token));
    if (!account) throw createApiError('unauthorized');
    return { state, account, userId: account.user.id, token };
}

export function requireCoachRole({ account }: RequestContext): void {
    if (account.user.role !== 'coach') throw createApiError('coach_role_required');
}

export function hasActiveLink({ state, userId }: RequestContext, golferId: string): boolean {
    const links = state.activeLinks.selectRows((link) => link.coachId === userId);
    return links.some((link) => link.golferId === golferId);
}

export function findAssignedPlanItem(
    state: ServerState,
    golferId: string,
    itemId: string | null,
): StoredPlanItem | undefined {
    const plans = state.plans.selectRows((plan) => plan.golferId === golferId);
    return plans.flatMap((plan) => plan.items).find((item) => item.id === itemId);
}
