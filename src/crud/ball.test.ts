import { createBall } from '@test/factories';
import { setUpPhone } from '@test/test-phone';

import { forgetBall, saveBall } from './ball';

jest.useFakeTimers();

async function setUpSavedBall() {
    const { phone } = await setUpPhone();
    saveBall(phone.account, createBall({ id: 'first' }));
    return phone;
}

it('queues the deletion of the previous ball when another is saved', async () => {
    const phone = await setUpSavedBall();

    saveBall(phone.account, createBall({ id: 'second' }));

    expect(phone.listQueueEntries()).toMatchObject([
        { entity: 'ballDeletion', payload: { id: 'first' } },
        { entity: 'ball', payload: { id: 'second' } },
    ]);
});

it('forgets the ball on the phone and queues its deletion', async () => {
    const phone = await setUpSavedBall();

    forgetBall(phone.account);

    expect(phone.account.storage.ball.getValue()).toBeNull();
    expect(phone.listQueueEntries()).toMatchObject([{ entity: 'ballDeletion' }]);
});
