import { FakeApi } from '.';

// What the contract suite cannot test, because the real server has no such behaviour or no
// controllable clock.

async function createClient(fakeApi: FakeApi, role: 'golfer' | 'coach') {
    const request = { email: `${role}@example.com`, password: 'password', displayName: 'Jo', role };
    const { token } = await fakeApi.createClient(null).signUp(request);
    return fakeApi.createClient(token);
}

async function redeemCodeAt(timestamp: string) {
    let now = new Date('2027-01-01T10:00:00.000Z');
    const fakeApi = new FakeApi({ getNow: () => now });
    const coachApi = await createClient(fakeApi, 'coach');
    const golferApi = await createClient(fakeApi, 'golfer');
    const { code } = await coachApi.createInvite();
    now = new Date(timestamp);
    return golferApi.redeemInvite(code);
}

it('accepts a code that is exactly 7 days old', async () => {
    expect(await redeemCodeAt('2027-01-08T10:00:00.000Z')).toMatchObject({ status: 'active' });
});

it('refuses a code older than 7 days', async () => {
    const request = redeemCodeAt('2027-01-08T10:00:00.001Z');

    await expect(request).rejects.toMatchObject({ code: 'invite_code_expired', status: 410 });
});

it('returns copies of its records', async () => {
    const api = await createClient(new FakeApi(), 'golfer');
    const user = await api.getUser();

    user.displayName = 'Changed';

    expect(await api.getUser()).toMatchObject({ displayName: 'Jo' });
});
