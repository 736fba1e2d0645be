import { setUpPhone } from '@test/test-phone';

import { updateProfile } from './profile';

jest.useFakeTimers();

it('uploads both of two edits made offline', async () => {
    const { phone, user } = await setUpPhone();
    phone.network.goOffline();
    updateProfile(phone.account, { displayName: 'Jo Park' });
    updateProfile(phone.account, { units: 'imperial' });

    await phone.goOnline();

    expect(await user.api.getUser()).toMatchObject({ displayName: 'Jo Park', units: 'imperial' });
});

it('does not undo an edit of another field on another phone', async () => {
    const { phone, user } = await setUpPhone();
    await user.api.updateUser({ units: 'imperial' });

    updateProfile(phone.account, { displayName: 'Jo Park' });
    await phone.runSync();

    const storedUser = phone.account.storage.user.getValue();
    expect(storedUser).toMatchObject({ displayName: 'Jo Park', units: 'imperial' });
});
