import type { Ball, CoachLink, Invite, Plan, PlanItem, SessionWithPutts, User } from '@/domain';

import { FailureLimiter } from './failure-limiter';

const PASSWORD_WINDOW_MINUTES = 15;
const REDEMPTION_WINDOW_MINUTES = 60;

export interface StoredAccount {
    user: User;
    password: string;
    tokens: Set<string>;
    balls: Map<string, Ball>;
    /** The revision of each deletion, by session id. */
    tombstones: Map<string, number>;
}

export type StoredSession = Omit<SessionWithPutts, 'runByDisplayName'> & { revision: number };
export type StoredLink = Omit<CoachLink, 'coachDisplayName' | 'status'>;
export type StoredPlanItem = Omit<PlanItem, 'completedRoundCount' | 'bestScore'>;
export type StoredPlan = Omit<Plan, 'coachDisplayName' | 'items'> & { items: StoredPlanItem[] };

/** Records by id, in insertion order. */
class Table<Row> extends Map<string, Row> {
    selectRows(predicate: (row: Row) => boolean): Row[] {
        return [...this.values()].filter(predicate);
    }

    deleteRows(predicate: (row: Row) => boolean): void {
        this.forEach((row, id) => {
            if (predicate(row)) this.delete(id);
        });
    }
}

export class ServerState {
    readonly accounts = new Table<StoredAccount>();
    readonly sessions = new Table<StoredSession>();
    readonly invites = new Table<Invite & { coachId: string; isUsed: boolean }>();
    readonly activeLinks = new Table<StoredLink>();
    readonly plans = new Table<StoredPlan>();
    readonly passwordFailures = new FailureLimiter(PASSWORD_WINDOW_MINUTES);
    readonly redemptionFailures = new FailureLimiter(REDEMPTION_WINDOW_MINUTES);
    private lastRevision = 0;

    constructor(readonly getNow: () => Date) {}

    allocateRevision(): number {
        this.lastRevision += 1;
        return this.lastRevision;
    }

    getDisplayName(userId: string): string {
        const account = this.accounts.get(userId);
        if (!account) throw new Error(`userId ${userId} refers to no account`);
        return account.user.displayName;
    }
}

export interface RequestContext {
    state: ServerState;
    account: StoredAccount;
    userId: string;
    token: string;
}
