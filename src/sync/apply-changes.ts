import {
    addCompletedRound,
    type Plan,
    type PlanItem,
    type Session,
    type SessionWithPutts,
    sortNewestFirst,
    type User,
} from '@/domain';
import type { Change } from '@/storage/queue-entry';
import type { UserStorage } from '@/storage/user-storage';

// The app shows the server's records with the queued changes applied on top. A change enters the
// stored records only when the server accepts it, so a download can never undo a queued change.

/** Excludes sessions that `userId` ran for a student. */
function listOwnSessions(changes: readonly Change[], userId: string): SessionWithPutts[] {
    return changes.flatMap((change) =>
        change.entity === 'session' && change.payload.golferId === userId
            ? { ...change.payload, runByDisplayName: null }
            : [],
    );
}

function listDeletedSessionIds(changes: readonly Change[]): string[] {
    return changes.flatMap((change) =>
        change.entity === 'sessionDeletion' ? change.payload.id : [],
    );
}

/** Returns the sessions of `userId`, newest first. */
export function applySessionChanges(
    sessions: readonly Session[],
    changes: readonly Change[],
    userId: string,
): Session[] {
    const queuedSessions = listOwnSessions(changes, userId);
    const changedIds = new Set([
        ...queuedSessions.map((session) => session.id),
        ...listDeletedSessionIds(changes),
    ]);
    const unchangedSessions = sessions.filter((session) => !changedIds.has(session.id));
    return sortNewestFirst([...unchangedSessions, ...queuedSessions]);
}

function applyPlanItemChange(item: PlanItem, change: Change): PlanItem {
    if (change.entity === 'planItem' && change.payload.id === item.id) {
        return { ...item, done: change.payload.done };
    }
    if (change.entity === 'session' && change.payload.planItemId === item.id) {
        const { score } = change.payload;
        return score === null ? item : addCompletedRound(item, score);
    }
    return item;
}

export function applyPlanChanges(plans: readonly Plan[], changes: readonly Change[]): Plan[] {
    return plans.map((plan) => ({
        ...plan,
        items: plan.items.map((item) => changes.reduce(applyPlanItemChange, item)),
    }));
}

export function applyProfileChanges(user: User, changes: readonly Change[]): User {
    const profileChange = changes.find((change) => change.entity === 'profile');
    return profileChange ? { ...user, ...profileChange.payload } : user;
}

function storePlanChanges(storage: UserStorage, changes: readonly Change[]): void {
    storage.plans.setValue(applyPlanChanges(storage.plans.getValue(), changes));
}

/** Idempotent, so that `changes` can be replayed. */
export function storeAcceptedChanges(storage: UserStorage, changes: readonly Change[]): void {
    storage.syncedSessions.putSessions(listOwnSessions(changes, storage.userId));
    storage.syncedSessions.removeSessions(listDeletedSessionIds(changes));
    storage.user.setValue(applyProfileChanges(storage.user.getValue(), changes));
    storePlanChanges(
        storage,
        changes.filter((change) => change.entity === 'planItem'),
    );
}

/** Not idempotent: each call counts the rounds in `changes` again. */
export function storeCompletedRounds(storage: UserStorage, changes: readonly Change[]): void {
    storePlanChanges(
        storage,
        changes.filter((change) => change.entity === 'session'),
    );
}
