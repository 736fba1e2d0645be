import { randomUUID } from 'node:crypto';

import type { ApiClient, LoginRequest, SignUpRequest } from '@/api/api-client';
import type { SessionUpload } from '@/domain';
import type { FakeApi } from '@dev/fake-api';

import { createPlanRequest, createSessionUpload, createSignUpRequest } from './factories';

/** A user who calls the API directly, as another phone would. */
export class TestUser {
    constructor(
        readonly id: string,
        readonly credentials: LoginRequest,
        readonly api: ApiClient,
    ) {}

    /** Uploads a session (ten putts by default) and returns its id. */
    async uploadSession(overrides: Partial<SessionUpload> = {}) {
        const payload = createSessionUpload({ golferId: this.id, ...overrides });
        await this.api.uploadEntries([{ id: randomUUID(), entity: 'session', payload }]);
        return payload.id;
    }

    /** Returns the ids that the server holds, sorted for comparison. */
    async listSessionIds(cursor: string | null = null): Promise<string[]> {
        const page = await this.api.getSessionChanges(cursor);
        const laterIds = page.hasMore ? await this.listSessionIds(page.nextCursor) : [];
        return [...page.sessions.map((session) => session.id), ...laterIds].sort();
    }

    async linkStudent(student: TestUser) {
        const { code } = await this.api.createInvite();
        return student.api.redeemInvite(code);
    }

    /** Writes a plan of one item, two rounds of the distance drill, and returns the item's id. */
    async assignPlanItem(student: TestUser) {
        const plan = await this.api.createPlan(createPlanRequest({ golferId: student.id }));
        return plan.items[0]?.id ?? '';
    }
}

export async function createTestUser(fakeApi: FakeApi, overrides: Partial<SignUpRequest> = {}) {
    const request = createSignUpRequest({ email: `${randomUUID()}@example.com`, ...overrides });
    const { token, user } = await fakeApi.createClient(null).signUp(request);
    const { email, password } = request;
    return new TestUser(user.id, { email, password }, fakeApi.createClient(token));
}
