import type { PlanCreate, SyncEntry, SyncResult } from '@/api/api-client';
import type { Ball, PlanItem, PlanItemCreate, SessionUpload } from '@/domain';
import { generateSession, type SessionOptions } from '@dev/demo/generate-session';
import { createRandomUuid } from '@dev/random-uuid';

import type { LinkedAccounts, TestAccount } from './api-under-test';

export const DISTANCE_ITEM: PlanItemCreate = {
    mode: 'distance',
    targetDistanceM: 3,
    reps: 2,
    dueDate: '2027-01-15',
};

export function buildSession(
    { user }: TestAccount,
    options: Partial<SessionOptions> = {},
): SessionUpload {
    return generateSession({
        seed: 1,
        golferId: user.id,
        startedAt: '2027-01-05T10:00:00.000Z',
        ...options,
    });
}

/** Returns one-putt sessions that start a minute apart, oldest first. */
export function buildSessions(golfer: TestAccount, sessionCount: number): SessionUpload[] {
    return Array.from({ length: sessionCount }, (_, index) => {
        const startedAt = new Date(Date.UTC(2027, 0, 5, 0, index)).toISOString();
        return buildSession(golfer, { seed: index + 1, startedAt, puttCount: 1 });
    });
}

export function buildBallEntry({ user }: TestAccount): SyncEntry {
    const payload: Ball = {
        id: 'C4:7F:51:0B:4F:2A',
        ownerId: user.id,
        name: 'Ball 4F2A',
        firmware: null,
        lastBattery: null,
        lastSeen: '2027-01-05T10:00:00.000Z',
    };
    return { id: 'entry-0', entity: 'ball', payload };
}

export function buildPlan({ user }: TestAccount, overrides: Partial<PlanCreate> = {}): PlanCreate {
    return {
        id: createRandomUuid(),
        golferId: user.id,
        title: 'Pace work',
        note: 'Same tempo.',
        items: [DISTANCE_ITEM],
        ...overrides,
    };
}

export function uploadSessions(
    { api }: TestAccount,
    sessions: SessionUpload[],
): Promise<SyncResult[]> {
    return api.uploadEntries(
        sessions.map((payload, index) => ({ id: `entry-${index}`, entity: 'session', payload })),
    );
}

export async function storeSession(
    golfer: TestAccount,
    options: Partial<SessionOptions> = {},
): Promise<SessionUpload> {
    const session = buildSession(golfer, options);
    await uploadSessions(golfer, [session]);
    return session;
}

export async function storePlanItem({ coach, golfer }: LinkedAccounts): Promise<PlanItem> {
    const {
        items: [item],
    } = await coach.api.createPlan(buildPlan(golfer));
    if (!item) throw new Error('createPlan returned no items');
    return item;
}
