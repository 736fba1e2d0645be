import { range } from 'd3-array';
import dayjs from 'dayjs';

import type { ApiClient, PlanCreate, SignUpRequest } from '@/api/api-client';
import { getErrorCode } from '@/api/api-error';
import type { Plan, SessionUpload } from '@/domain';
import type { Services } from '@/services/services';

import { createRandomUuid } from '../random-uuid';
import { generateSession } from './generate-session';
import { DEMO_PASSWORD } from './logins';
import type { ScheduledSession } from './practice-schedule';

// Each exported function is idempotent, so that an interrupted load can be run again.

const UPLOAD_BATCH_SIZE = 25;
const FIRST_START_HOUR = 8;
const START_SLOT_MINUTES = 5;
const START_SLOT_COUNT = 131;

export interface DemoAccount {
    userId: string;
    api: ApiClient;
}

/** Spreads start times over the local daytime. */
function calculateStartedAt({ daysAgo, seed }: ScheduledSession): string {
    return dayjs()
        .subtract(daysAgo, 'day')
        .hour(FIRST_START_HOUR)
        .startOf('hour')
        .add((seed % START_SLOT_COUNT) * START_SLOT_MINUTES, 'minute')
        .toISOString();
}

export async function openDemoAccount(
    createApiClient: Services['createApiClient'],
    profile: Omit<SignUpRequest, 'password'>,
): Promise<DemoAccount> {
    const anonymousApi = createApiClient(null);
    const login = { email: profile.email, password: DEMO_PASSWORD };
    const { token, user } = await anonymousApi
        .signUp({ ...profile, ...login })
        .catch((error: unknown) => {
            if (getErrorCode(error) !== 'email_taken') throw error;
            return anonymousApi.logIn(login);
        });
    return { userId: user.id, api: createApiClient(token) };
}

export async function linkStudent(coach: DemoAccount, student: DemoAccount): Promise<void> {
    const links = await student.api.listCoachLinks();
    if (links.length > 0) return;

    const invite = await coach.api.createInvite();
    await student.api.redeemInvite(invite.code);
}

export async function assignPlan(
    coach: DemoAccount,
    student: DemoAccount,
    plan: Omit<PlanCreate, 'id' | 'golferId'>,
): Promise<Plan> {
    const [existingPlan] = await student.api.listPlans();
    return (
        existingPlan ??
        coach.api.createPlan({ ...plan, id: createRandomUuid(), golferId: student.userId })
    );
}

export async function uploadSessionPayloads(
    uploader: DemoAccount,
    payloads: SessionUpload[],
): Promise<void> {
    const entries = payloads.map((payload) => ({
        id: payload.id,
        entity: 'session' as const,
        payload,
    }));
    for (const startIndex of range(0, entries.length, UPLOAD_BATCH_SIZE)) {
        const batch = entries.slice(startIndex, startIndex + UPLOAD_BATCH_SIZE);
        const results = await uploader.api.uploadEntries(batch);
        const rejection = results.find((result) => result.status === 'rejected');
        if (rejection) {
            throw new Error(`demo session ${rejection.id} was rejected: ${rejection.errorCode}`);
        }
    }
}

/** Uploads the sessions as run by `uploader`, for themselves or for `golfer`. */
export async function uploadSessions(
    uploader: DemoAccount,
    sessions: ScheduledSession[],
    golfer: DemoAccount = uploader,
): Promise<void> {
    const owners = { golferId: golfer.userId, runById: uploader.userId };
    const payloads = sessions.map((session) =>
        generateSession({ ...session, ...owners, startedAt: calculateStartedAt(session) }),
    );
    await uploadSessionPayloads(uploader, payloads);
}
