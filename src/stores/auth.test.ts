import { saveBall } from '@/crud/ball';
import { setUpCoachPhone } from '@test/coaching-setup';
import { createBall, createSignUpRequest } from '@test/factories';
import { setUpPhone, TestPhone } from '@test/test-phone';

jest.useFakeTimers();

function readToken(phone: TestPhone) {
    return phone.device.services.tokenStore.readToken();
}

describe('at launch', () => {
    it('deletes a stored token when no user is stored', async () => {
        const phone = new TestPhone();
        await phone.device.services.tokenStore.writeToken('old-token');

        await phone.auth.restoreSignIn();

        expect(await readToken(phone)).toBeNull();
    });

    it('opens signed out when the token cannot be read', async () => {
        const { phone } = await setUpPhone();
        const { tokenStore } = phone.device.services;
        jest.spyOn(tokenStore, 'readToken').mockRejectedValue(new Error('keychain is locked'));

        await phone.restartApp();

        expect(phone.auth.store.getState()).toMatchObject({ isRestoring: false, account: null });
    });
});

describe('signUp', () => {
    it('takes the units from the region', async () => {
        const phone = new TestPhone();
        phone.device.services.getRegionUnits.mockReturnValue('imperial');

        await phone.auth.signUp(createSignUpRequest());

        expect(phone.account.storage.user.getValue().units).toBe('imperial');
    });

    it('does not wait for a first download', async () => {
        const phone = new TestPhone();
        phone.network.delayNextResponse('getSessionChanges');

        await phone.auth.signUp(createSignUpRequest());

        expect(phone.account.storage.downloadState.getValue().isComplete).toBe(true);
    });
});

it('stays signed out after wrong credentials', async () => {
    const phone = new TestPhone();

    const attempt = phone.auth.signIn({ email: 'alex@example.com', password: 'wrong-password' });

    await expect(attempt).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(phone.isSignedIn).toBe(false);
});

describe('signOut', () => {
    it('revokes the token', async () => {
        const { phone, fakeApi } = await setUpPhone();
        const api = fakeApi.createClient(await readToken(phone));

        await phone.signOut();

        await expect(api.getUser()).rejects.toMatchObject({ code: 'unauthorized' });
    });

    it('deletes the token while offline', async () => {
        const { phone } = await setUpPhone();
        phone.network.goOffline();

        await phone.signOut();

        expect(await readToken(phone)).toBeNull();
    });

    it("removes every copy of the server's records", async () => {
        const { phone, coach } = await setUpCoachPhone();
        await coach.uploadSession();
        await phone.runSync();

        await phone.signOut();

        expect(phone.openUserStore(coach).getAllKeys()).toEqual(['formatVersion']);
    });

    it('keeps the ball for the next sign-in', async () => {
        const { phone, user } = await setUpPhone();
        saveBall(phone.account, createBall({ name: 'Ball 4F2A' }));

        await phone.signOut();
        await phone.signIn(user);

        expect(phone.account.storage.ball.getValue()?.name).toBe('Ball 4F2A');
    });
});

describe('a 401', () => {
    it('signs out with the reason unauthorized', async () => {
        const { phone } = await setUpPhone({ email: 'alex@example.com' });
        await phone.revokeToken();

        await phone.runSync();

        expect(phone.auth.store.getState()).toMatchObject({
            account: null,
            lastSignOut: { email: 'alex@example.com', reason: 'unauthorized' },
        });
    });

    it('is remembered after a restart', async () => {
        const { phone } = await setUpPhone({ email: 'alex@example.com' });
        await phone.revokeToken();
        await phone.runSync();

        await phone.restartApp();

        expect(phone.auth.store.getState().lastSignOut).toEqual({
            email: 'alex@example.com',
            reason: 'unauthorized',
        });
    });

    it('deletes only the token and the cursor', async () => {
        const { phone, user } = await setUpPhone();
        phone.saveSession();
        await phone.runSync();
        const userStore = phone.openUserStore(user);
        const earlierKeys = userStore.getAllKeys();
        await phone.revokeToken();

        await phone.runSync();

        expect(earlierKeys.filter((key) => !userStore.getString(key))).toEqual(['downloadState']);
        expect(await readToken(phone)).toBeNull();
    });
});

describe('deleteAccount', () => {
    it('deletes the user store and the token', async () => {
        const { phone, user } = await setUpPhone();
        phone.saveSession();
        phone.recordSession(1);

        await phone.auth.deleteAccount(phone.account);
        await jest.advanceTimersByTimeAsync(60_000);

        expect(phone.openUserStore(user).getAllKeys()).toEqual([]);
        expect(await readToken(phone)).toBeNull();
    });

    it('leaves lastSignOut null after a 401 that the deletion caused', async () => {
        const { phone } = await setUpPhone();
        const releaseResponse = phone.network.delayNextResponse('deleteUser');
        const deletion = phone.auth.deleteAccount(phone.account);
        await phone.runSync();

        releaseResponse();
        await deletion;

        expect(phone.auth.store.getState().lastSignOut).toBeNull();
    });

    it('changes nothing while offline', async () => {
        const { phone } = await setUpPhone();
        phone.network.goOffline();
        const sessionId = phone.saveSession();

        const deletion = phone.auth.deleteAccount(phone.account);

        await expect(deletion).rejects.toMatchObject({ code: 'no_connection' });
        expect(phone.listSessionIds()).toEqual([sessionId]);
    });
});

it.each(['signOut', 'deleteAccount'] as const)(
    '%s deletes the exported files',
    async (methodName) => {
        const { phone } = await setUpPhone();

        await phone.auth[methodName](phone.account);

        expect(phone.device.services.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
    },
);
