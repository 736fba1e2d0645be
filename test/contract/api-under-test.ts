import type { ApiClient, LoginRequest } from '@/api/api-client';
import { createHttpApiClient } from '@/api/http-api-client';
import type { CoachLink, Role, User } from '@/domain';
import { FakeApi } from '@dev/fake-api';
import { createRandomUuid } from '@dev/random-uuid';
import { type ApiServer, startApiServer } from '@test/support/api-server';

export interface TestAccount {
    api: ApiClient;
    user: User;
    login: LoginRequest;
}

export interface LinkedAccounts {
    coach: TestAccount;
    golfer: TestAccount;
    link: CoachLink;
}

const DISPLAY_NAMES: Record<Role, string> = { golfer: 'Sam Carter', coach: 'Alex Reid' };

/** The tests of a file share one database, so each signs up its own accounts. */
class ApiUnderTest {
    constructor(readonly createClient: (token: string | null) => ApiClient) {}

    async createAccount(role: Role = 'golfer'): Promise<TestAccount> {
        const login = { email: `${createRandomUuid()}@example.com`, password: 'first password' };
        const request = { ...login, role, displayName: DISPLAY_NAMES[role] };
        const { token, user } = await this.createClient(null).signUp(request);
        return { api: this.createClient(token), user, login };
    }

    async createLinkedAccounts(): Promise<LinkedAccounts> {
        const coach = await this.createAccount('coach');
        const golfer = await this.createAccount();
        const invite = await coach.api.createInvite();
        return { coach, golfer, link: await golfer.api.redeemInvite(invite.code) };
    }

    async logIn(login: LoginRequest): Promise<ApiClient> {
        const { token } = await this.createClient(null).logIn(login);
        return this.createClient(token);
    }
}

/** Defines the same tests for the fake API and for the real server. */
export function describeEachApi(defineTests: (backend: ApiUnderTest) => void): void {
    describe('fake API', () => {
        const fakeApi = new FakeApi();
        defineTests(new ApiUnderTest((token) => fakeApi.createClient(token)));
    });

    describe('real server', () => {
        let server: ApiServer;
        beforeAll(async () => {
            server = await startApiServer();
        });
        afterAll(() => server.stopServer());
        defineTests(new ApiUnderTest((token) => createHttpApiClient(server.url, token)));
    });
}
