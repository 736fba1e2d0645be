import { FakeApi } from '@dev/fake-api';
import { createSignedInPhone, flushPromises } from '@test/test-phone';
import { createTestUser } from '@test/test-user';

const SERVER_TIME = new Date('2027-01-08T12:00:00Z');

it.each([
    ['behind', '2027-01-07T12:00:00Z'],
    ['ahead', '2027-01-09T12:00:00Z'],
])('rejects and misses nothing while the clock is a day %s', async (_direction, phoneTime) => {
    jest.useFakeTimers({ now: new Date(phoneTime) });
    const fakeApi = new FakeApi({ getNow: () => SERVER_TIME });
    const user = await createTestUser(fakeApi);
    const phone = await createSignedInPhone(fakeApi, user);

    const savedId = phone.saveSession();
    await flushPromises();
    const otherPhoneId = await user.uploadSession();
    await phone.runSync();

    expect(phone.listSessionIds()).toEqual([savedId, otherPhoneId].sort());
    expect(await user.listSessionIds()).toEqual([savedId, otherPhoneId].sort());
});
