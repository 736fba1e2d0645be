import { flushPromises, setUpPhone } from '@test/test-phone';
import { createTestUser } from '@test/test-user';

jest.useFakeTimers();

async function setUpSharedPhone() {
    const { fakeApi, user, phone } = await setUpPhone();
    return { phone, owner: user, otherUser: await createTestUser(fakeApi) };
}

describe('a token revoked with a queued session', () => {
    async function setUpRevokedToken() {
        const fixture = await setUpSharedPhone();
        await fixture.phone.revokeToken();
        const sessionId = fixture.phone.saveSession();
        await flushPromises();
        return { ...fixture, sessionId };
    }

    it('lets another user neither see nor upload the session', async () => {
        const { phone, otherUser } = await setUpRevokedToken();

        await phone.signIn(otherUser);

        expect(phone.listSessionIds()).toEqual([]);
        expect(phone.listQueueEntries()).toEqual([]);
        expect(phone.network.countRequests('uploadEntries')).toBe(1);
    });

    it('syncs the session once when its owner returns', async () => {
        const { phone, owner, otherUser, sessionId } = await setUpRevokedToken();
        await phone.signIn(otherUser);
        await phone.signOut();

        await phone.signIn(owner);

        expect(await owner.listSessionIds()).toEqual([sessionId]);
        expect(phone.listSessionIds()).toEqual([sessionId]);
    });
});

describe('a response that arrives after another user has signed in', () => {
    it('stores no session for either user', async () => {
        const { phone, owner, otherUser } = await setUpSharedPhone();
        await owner.uploadSession();
        const releaseResponse = phone.network.delayNextResponse('getSessionChanges');
        await phone.goOnline();
        await phone.signOut();
        await phone.signIn(otherUser);

        releaseResponse();
        await flushPromises();

        expect(phone.listSessionIds()).toEqual([]);
        expect(phone.openUserStore(owner).getAllKeys()).toEqual(['formatVersion']);
    });

    it.each(['getUser', 'listCoachLinks'] as const)(
        'leaves the new user signed in after a 401 for %s',
        async (methodName) => {
            const { phone, otherUser } = await setUpSharedPhone();
            const releaseRequest = phone.network.delayNextRequest(methodName);
            await phone.goOnline();
            await phone.signOut();
            await phone.signIn(otherUser);

            releaseRequest();
            await flushPromises();
            await phone.restartApp();

            expect(phone.account.storage.userId).toBe(otherUser.id);
        },
    );

    it('leaves the new user signed in after the deletion of the old account', async () => {
        const { phone, otherUser } = await setUpSharedPhone();
        const releaseResponse = phone.network.delayNextResponse('deleteUser');
        const deletion = phone.auth.deleteAccount(phone.account);
        await phone.signOut();
        await phone.signIn(otherUser);

        releaseResponse();
        await deletion;
        await phone.restartApp();

        expect(phone.account.storage.userId).toBe(otherUser.id);
    });
});

it('restores the whole history when the same user signs in again', async () => {
    const { phone, user } = await setUpPhone();
    const sessionIds = Array.from({ length: 30 }, () => phone.saveSession()).sort();
    await flushPromises();
    await phone.signOut();

    await phone.signIn(user);

    expect(phone.listSessionIds()).toEqual(sessionIds);
});
