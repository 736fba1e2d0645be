import { describeEachApi } from './api-under-test';

const SIGN_UP_REQUEST = {
    email: 'new@example.com',
    password: 'first password',
    displayName: 'Jo',
    role: 'golfer',
} as const;
const UNAUTHORIZED = { code: 'unauthorized', status: 401 };
const INVALID_CREDENTIALS = { code: 'invalid_credentials', status: 401 };

describeEachApi((backend) => {
    it.each([
        ['email', ' Jo@Example.COM ', 'jo@example.com'],
        ['email', 'jose\u0301@example.com', 'jos\u00e9@example.com'],
        ['displayName', ' Jo Okafor ', 'Jo Okafor'],
    ] as const)('normalizes the %s %j at sign-up', async (fieldName, value, expectedValue) => {
        const request = { ...SIGN_UP_REQUEST, [fieldName]: value };

        const { user } = await backend.createClient(null).signUp(request);

        expect(user[fieldName]).toBe(expectedValue);
    });

    it.each([
        [undefined, 'metric'],
        ['imperial', 'imperial'],
    ] as const)('stores sign-up units %s as %s', async (units, expectedUnits) => {
        const request = { ...SIGN_UP_REQUEST, email: `${expectedUnits}@example.com`, units };

        const { user } = await backend.createClient(null).signUp(request);

        expect(user.units).toBe(expectedUnits);
    });

    it.each([
        ['an e-mail without a domain', { email: 'jo@' }],
        ['a password of 7 characters', { password: '1234567' }],
        ['a blank name', { displayName: '  ' }],
        ['a name of 81 characters', { displayName: 'a'.repeat(81) }],
    ])('refuses a sign-up with %s', async (_description, fields) => {
        const request = backend.createClient(null).signUp({ ...SIGN_UP_REQUEST, ...fields });

        await expect(request).rejects.toMatchObject({ code: 'validation_failed', status: 422 });
    });

    it('refuses a second account for an e-mail in another case', async () => {
        const { login } = await backend.createAccount();
        const email = login.email.toUpperCase();

        const request = backend.createClient(null).signUp({ ...SIGN_UP_REQUEST, email });

        await expect(request).rejects.toMatchObject({ code: 'email_taken', status: 409 });
    });

    it('issues a token for the account at login', async () => {
        const { login, user } = await backend.createAccount();

        const api = await backend.logIn(login);

        expect(await api.getUser()).toEqual(user);
    });

    it.each([
        ['a wrong password', { password: 'wrong' }],
        ['an unknown e-mail', { email: 'unknown@example.com' }],
    ])('refuses a login with %s', async (_description, fields) => {
        const { login } = await backend.createAccount();

        const request = backend.logIn({ ...login, ...fields });

        await expect(request).rejects.toMatchObject(INVALID_CREDENTIALS);
    });

    it('refuses a login after 10 failures', async () => {
        const { login } = await backend.createAccount();
        const wrongLogin = { ...login, password: 'wrong' };
        await Promise.allSettled(Array.from({ length: 10 }, () => backend.logIn(wrongLogin)));

        const request = backend.logIn(login);

        await expect(request).rejects.toMatchObject({ code: 'too_many_attempts', status: 429 });
    });

    it.each([null, 'unknown'])('refuses the token %p', async (token) => {
        await expect(backend.createClient(token).getUser()).rejects.toMatchObject(UNAUTHORIZED);
    });

    it('revokes the current token at logout', async () => {
        const { api } = await backend.createAccount();

        await api.logOut();

        await expect(api.getUser()).rejects.toMatchObject(UNAUTHORIZED);
    });

    it('keeps the other tokens at logout', async () => {
        const { api, login, user } = await backend.createAccount();
        const otherApi = await backend.logIn(login);

        await api.logOut();

        expect(await otherApi.getUser()).toEqual(user);
    });

    it.each([{ displayName: 'Samuel' }, { units: 'imperial' }] as const)(
        'changes only the field of the update %j',
        async (update) => {
            const { api, user } = await backend.createAccount();

            const updatedUser = await api.updateUser(update);

            expect(updatedUser).toEqual({ ...user, ...update });
            expect(await api.getUser()).toEqual(updatedUser);
        },
    );

    it('accepts the new password after a change', async () => {
        const { api, login, user } = await backend.createAccount();
        await api.changePassword({ currentPassword: login.password, newPassword: 'new password' });

        const newApi = await backend.logIn({ ...login, password: 'new password' });

        expect(await newApi.getUser()).toEqual(user);
    });

    it('refuses the old password after a change', async () => {
        const { api, login } = await backend.createAccount();

        await api.changePassword({ currentPassword: login.password, newPassword: 'new password' });

        await expect(backend.logIn(login)).rejects.toMatchObject(INVALID_CREDENTIALS);
    });

    it('revokes the other tokens at a password change', async () => {
        const { api, login } = await backend.createAccount();
        const otherApi = await backend.logIn(login);

        await api.changePassword({ currentPassword: login.password, newPassword: 'new password' });

        await expect(otherApi.getUser()).rejects.toMatchObject(UNAUTHORIZED);
    });

    it('keeps the current token at a password change', async () => {
        const { api, login, user } = await backend.createAccount();

        await api.changePassword({ currentPassword: login.password, newPassword: 'new password' });

        expect(await api.getUser()).toEqual(user);
    });

    it('refuses a password change with a wrong current password', async () => {
        const { api } = await backend.createAccount();

        const request = api.changePassword({
            currentPassword: 'wrong',
            newPassword: 'new password',
        });

        await expect(request).rejects.toMatchObject({ code: 'wrong_password', status: 403 });
    });

    it('refuses the token of a deleted account', async () => {
        const { api } = await backend.createAccount();

        await api.deleteUser();

        await expect(api.getUser()).rejects.toMatchObject(UNAUTHORIZED);
    });

    it('refuses the login of a deleted account', async () => {
        const { api, login } = await backend.createAccount();

        await api.deleteUser();

        await expect(backend.logIn(login)).rejects.toMatchObject(INVALID_CREDENTIALS);
    });
});
