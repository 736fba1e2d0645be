import { flushPromises, setUpPhone } from '@test/test-phone';

jest.useFakeTimers();

const TRUNCATED_JSON = '{"id":"3f';

async function setUpTwoSessions() {
    const { phone, user } = await setUpPhone();
    const corruptId = await user.uploadSession();
    const intactId = await user.uploadSession();
    await phone.runSync();
    return { phone, user, corruptId, intactId, userStore: phone.openUserStore(user) };
}

it.each([
    'formatVersion',
    'user',
    'plans',
    'ball',
    'activeSession',
    'downloadState',
    'queue:profile',
])('opens offline with every session when %s is corrupt', async (key) => {
    const { phone, userStore } = await setUpTwoSessions();
    userStore.set(key, TRUNCATED_JSON);
    phone.network.goOffline();

    await phone.restartApp();

    expect(phone.listSessionIds().map((id) => phone.countPutts(id))).toEqual([10, 10]);
});

it('keeps the download cursor when a value that the server cannot replace is corrupt', async () => {
    const { phone, userStore } = await setUpTwoSessions();
    userStore.set('lastGreen', TRUNCATED_JSON);
    phone.network.goOffline();

    await phone.restartApp();

    expect(phone.account.storage.downloadState.getValue().isComplete).toBe(true);
});

describe('a corrupt session summary', () => {
    async function setUpCorruptSummary() {
        const fixture = await setUpTwoSessions();
        fixture.userStore.set(`session:${fixture.corruptId}`, TRUNCATED_JSON);
        fixture.phone.network.goOffline();
        await fixture.phone.restartApp();
        return fixture;
    }

    it('leaves the other sessions intact', async () => {
        const { phone, intactId } = await setUpCorruptSummary();

        expect(phone.listSessionIds()).toEqual([intactId]);
        expect(phone.countPutts(intactId)).toBe(10);
    });

    it('is replaced at the next sync', async () => {
        const { phone, corruptId, intactId } = await setUpCorruptSummary();

        await phone.goOnline();

        expect(phone.listSessionIds()).toEqual([corruptId, intactId].sort());
    });

    it('is removed at sign-out', async () => {
        const { phone, userStore } = await setUpCorruptSummary();

        await phone.signOut();

        expect(userStore.getAllKeys()).toEqual(['formatVersion']);
    });
});

it('replaces corrupt putts once, at the sync after they were read', async () => {
    const { phone, user, corruptId, userStore } = await setUpTwoSessions();
    userStore.set(`putts:${corruptId}`, TRUNCATED_JSON);
    phone.countPutts(corruptId);
    await user.uploadSession();

    await phone.runSync();
    await phone.runSync();
    await phone.restartApp();

    expect(phone.countPutts(corruptId)).toBe(10);
    expect(phone.network.countRequests('getSession')).toBe(1);
});

it('finishes a sync when the server does not have a corrupt session', async () => {
    const { phone, userStore } = await setUpTwoSessions();
    userStore.set('session:00000000-0000-4000-8000-00000000000f', TRUNCATED_JSON);

    await phone.restartApp();

    expect(phone.account.syncWorker.store.getState().errorCode).toBeNull();
});

it('keeps seq within the limit of 200 in a full session that lost a corrupt putt', async () => {
    const { phone, user } = await setUpPhone();
    const sessionId = phone.recordSession(200);
    const [firstPutt] = phone.account.storage.activePutts.getItems();
    phone.openUserStore(user).set(`activePutt:${firstPutt?.id}`, TRUNCATED_JSON);
    await phone.restartApp();

    phone.saveSession(1);
    await flushPromises();

    expect((await user.api.getSession(sessionId)).putts.at(-1)?.seq).toBe(200);
});
