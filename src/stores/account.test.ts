import { FAKE_BALL_ID } from '@test/fake-ball';
import { flushPromises, setUpPhone, type TestPhone } from '@test/test-phone';

jest.useFakeTimers();

async function setUpPairedBall() {
    const { phone } = await setUpPhone();
    const ball = { id: FAKE_BALL_ID, name: 'Ball 4F2A', batteryPct: 82 };
    await phone.account.ballConnection.pairBall(ball);
    phone.recordSession(0);
    return { phone, fakeBall: phone.device.fakeBall };
}

function listStrokeIds(phone: TestPhone) {
    return phone.account.storage.activePutts.getItems().map((putt) => putt.strokeId);
}

it('drops a stroke that the ball repeats after a reconnect', async () => {
    const { phone, fakeBall } = await setUpPairedBall();
    [1, 2, 3].forEach((strokeId) => fakeBall.sendStroke({ strokeId }));
    fakeBall.dropConnection();
    await jest.advanceTimersByTimeAsync(5_000);

    [3, 4].forEach((strokeId) => fakeBall.sendStroke({ strokeId }));

    expect(listStrokeIds(phone)).toEqual([1, 2, 3, 4]);
});

it('continues the active session with the saved ball after a restart', async () => {
    const { phone, fakeBall } = await setUpPairedBall();
    fakeBall.sendStroke({ strokeId: 1 });
    await phone.restartApp();

    [1, 2].forEach((strokeId) => fakeBall.sendStroke({ strokeId }));

    expect(listStrokeIds(phone)).toEqual([1, 2]);
});

it('disconnects the ball at sign-out', async () => {
    const { phone, fakeBall } = await setUpPairedBall();

    await phone.signOut();
    await flushPromises();

    expect(fakeBall.getConnectionCount()).toBe(0);
});
