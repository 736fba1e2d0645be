import type { SignUpRequest } from '@/api/api-client';
import { listSessions, readSessionPutts, saveActiveSession } from '@/crud/sessions';
import { createAppStores } from '@/stores/app-stores';
import type { Auth } from '@/stores/auth';
import type { SessionOptions } from '@/stores/live-session';
import { applyPlanChanges } from '@/sync/apply-changes';
import { FakeApi } from '@dev/fake-api';

import { createSessionOptions, createStroke } from './factories';
import { createTestServices, type TestServices } from './test-services';
import { createTestUser, type TestUser } from './test-user';

/** Runs everything that needs no time to pass. Requires Jest's fake timers. */
export async function flushPromises() {
    await jest.advanceTimersByTimeAsync(0);
}

/** The app below React on one simulated phone. It reads what the screens would show. */
export class TestPhone {
    auth: Auth;

    constructor(readonly device: TestServices = createTestServices()) {
        this.auth = createAppStores(device.services).auth;
    }

    get network() {
        return this.device.network;
    }

    get isSignedIn() {
        return this.auth.store.getState().account !== null;
    }

    get account() {
        const { account } = this.auth.store.getState();
        if (!account) throw new Error('account is null, because no user is signed in');
        return account;
    }

    async signIn(user: TestUser) {
        await this.auth.signIn(user.credentials);
        await flushPromises();
    }

    async signOut() {
        await this.auth.signOut(this.account);
    }

    async restartApp() {
        this.auth.dispose();
        this.device.fakeStorage.resumeWrites();
        this.auth = createAppStores(this.device.services).auth;
        await this.auth.restoreSignIn();
        await flushPromises();
    }

    async runSync() {
        await this.account.syncWorker.requestSync();
        await flushPromises();
    }

    async goOnline() {
        this.network.goOnline();
        await flushPromises();
    }

    async revokeToken() {
        const token = await this.device.services.tokenStore.readToken();
        await this.device.fakeApi.createClient(token).logOut();
    }

    /** Starts a session, records `puttCount` putts and returns the session's id. */
    recordSession(puttCount: number, options: Partial<SessionOptions> = {}) {
        const { liveSession, storage } = this.account;
        liveSession.startSession(createSessionOptions({ golferId: storage.userId, ...options }));
        for (let strokeId = 1; strokeId <= puttCount; strokeId += 1) {
            liveSession.recordStroke(createStroke({ strokeId }));
        }
        return storage.activeSession.getValue()?.id ?? '';
    }

    saveSession(puttCount = 3, options: Partial<SessionOptions> = {}) {
        const sessionId = this.recordSession(puttCount, options);
        saveActiveSession(this.account);
        return sessionId;
    }

    listQueueEntries() {
        return this.account.storage.queueEntries.getItems();
    }

    /** Returns the ids in History, sorted for comparison. */
    listSessionIds() {
        return listSessions(this.account)
            .map((session) => session.id)
            .sort();
    }

    countPutts(sessionId: string) {
        return readSessionPutts(this.account, sessionId).length;
    }

    listPlanItems() {
        const plans = this.account.storage.plans.getValue();
        return applyPlanChanges(plans, this.listQueueEntries()).flatMap((plan) => plan.items);
    }

    openUserStore(user: TestUser) {
        return this.device.services.openKeyValueStore(`user-${user.id}`);
    }
}

export async function createSignedInPhone(fakeApi: FakeApi, user: TestUser) {
    const phone = new TestPhone(createTestServices(fakeApi));
    await phone.signIn(user);
    return phone;
}

/** Creates a server, a user and a phone on which that user is signed in and synced. */
export async function setUpPhone(userOverrides: Partial<SignUpRequest> = {}) {
    const fakeApi = new FakeApi();
    const user = await createTestUser(fakeApi, userOverrides);
    return { fakeApi, user, phone: await createSignedInPhone(fakeApi, user) };
}
