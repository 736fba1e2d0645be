import { setUpPhone } from '../test-phone';

jest.useFakeTimers();

async function setUpFailedDeletion() {
    const { phone, user } = await setUpPhone();
    phone.network.goOffline();
    await expect(phone.auth.deleteAccount(phone.account)).rejects.toThrow('no_connection');
    phone.network.goOnlineWithoutEvent();
    return { phone, user };
}

it('clears the user store at the 401 that follows a lost response', async () => {
    const { phone, user } = await setUpPhone();
    phone.recordSession(1);
    phone.network.dropNextResponse('deleteUser');
    await expect(phone.auth.deleteAccount(phone.account)).rejects.toThrow('no_connection');

    await phone.runSync();

    expect(phone.openUserStore(user).getAllKeys()).toEqual([]);
});

it('keeps the user store at a 401 once a sync has shown that the account exists', async () => {
    const { phone, user } = await setUpFailedDeletion();
    await phone.runSync();
    await phone.revokeToken();

    await phone.runSync();

    expect(phone.openUserStore(user).getAllKeys()).toContain('user');
});

it('keeps a session that started after the failed deletion at a 401', async () => {
    const { phone, user } = await setUpFailedDeletion();
    phone.recordSession(1);
    await phone.revokeToken();

    await phone.runSync();

    expect(phone.openUserStore(user).getAllKeys()).toContain('activeSession');
});
