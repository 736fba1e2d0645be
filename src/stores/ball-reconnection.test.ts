import { BallError } from '@/services/ball/ball-transport';
import {
    createConnectionFixture,
    createPairedFixture,
    flushPromises,
    SCANNED_BALL,
} from '@test/ble/ball-stores';
import { FakeBall } from '@test/fake-ball';

let fakeBall: FakeBall;

beforeEach(() => {
    jest.useFakeTimers({ now: 0 });
    fakeBall = new FakeBall();
});

describe('connectSavedBall', () => {
    it('connects the saved ball', async () => {
        const { connection, saveBall } = createConnectionFixture(fakeBall);
        saveBall();

        connection.connectSavedBall();
        await flushPromises();

        expect(connection.store.getState()).toEqual({ status: 'connected', batteryPct: 82 });
    });

    it('does nothing without a saved ball', () => {
        const { connection } = createConnectionFixture(fakeBall);

        connection.connectSavedBall();

        expect(connection.store.getState().status).toBe('disconnected');
    });

    it('does nothing while connected', async () => {
        const { connection } = await createPairedFixture(fakeBall);

        connection.connectSavedBall();

        expect(connection.store.getState().status).toBe('connected');
    });
});

describe('a lost ball', () => {
    it('is passed to onBallSeen with its firmware and latest battery level', async () => {
        const { seenBalls } = await createPairedFixture(fakeBall);
        fakeBall.setBattery(9);
        fakeBall.sendStroke();

        fakeBall.setInRange(false);

        expect(seenBalls.at(-1)).toMatchObject({ firmware: '1.4.2', batteryPct: 9 });
    });

    it('is reconnected at once when it is still in range', async () => {
        const { strokes } = await createPairedFixture(fakeBall);

        fakeBall.dropConnection();
        await flushPromises();
        fakeBall.sendStroke();

        expect(strokes).toHaveLength(1);
    });

    it('is reconnected by the first attempt after it returns', async () => {
        const { connection } = await createPairedFixture(fakeBall);
        fakeBall.setInRange(false);
        await jest.advanceTimersByTimeAsync(52_000);

        fakeBall.setInRange(true);
        await jest.advanceTimersByTimeAsync(3000);

        expect(connection.store.getState().status).toBe('connected');
    });

    it('gets a full 60 s after each loss', async () => {
        const { connection } = await createPairedFixture(fakeBall);
        fakeBall.dropConnection();
        await jest.advanceTimersByTimeAsync(50_000);

        fakeBall.setInRange(false);
        await jest.advanceTimersByTimeAsync(59_999);

        expect(connection.store.getState().status).toBe('connecting');
    });

    it('gets no second attempt while one is in flight', async () => {
        const { connection } = await createPairedFixture(fakeBall);
        const connectSpy = jest.spyOn(fakeBall, 'connectBall');
        fakeBall.setConnectDelayMs(8000);
        fakeBall.setInRange(false);
        await jest.advanceTimersByTimeAsync(1000);

        connection.connectSavedBall();
        await jest.advanceTimersByTimeAsync(6999);

        expect(connectSpy).toHaveBeenCalledTimes(1);
    });

    it('is disconnected at 60 s when each attempt takes 30 s', async () => {
        const { connection } = await createPairedFixture(fakeBall);
        fakeBall.setConnectDelayMs(30_000);

        fakeBall.setInRange(false);
        await jest.advanceTimersByTimeAsync(60_000);

        expect(connection.store.getState().status).toBe('disconnected');
    });

    it('is retried after an unexpected error is reported', async () => {
        const { connection, crashReporter } = await createPairedFixture(fakeBall);
        jest.spyOn(fakeBall, 'connectBall').mockRejectedValueOnce(new BallError('unexpected', 300));

        fakeBall.dropConnection();
        await jest.advanceTimersByTimeAsync(5000);

        expect(crashReporter.errors).toEqual([new Error('bluetooth failed: BallError, code 300')]);
        expect(connection.store.getState().status).toBe('connected');
    });
});

describe('after the reconnect loop has ended', () => {
    async function createDisconnectedFixture() {
        const fixture = await createPairedFixture(fakeBall);
        fakeBall.setInRange(false);
        await jest.advanceTimersByTimeAsync(300_000);
        fakeBall.setInRange(true);
        return fixture;
    }

    it('makes no further attempt without an event', async () => {
        const { connection } = await createDisconnectedFixture();

        await jest.advanceTimersByTimeAsync(60_000);

        expect(connection.store.getState().status).toBe('disconnected');
    });

    it('reconnects on foreground', async () => {
        const { connection, deviceEvents } = await createDisconnectedFixture();

        deviceEvents.foreground.emitEvent();
        await flushPromises();

        expect(connection.store.getState().status).toBe('connected');
    });

    it('reconnects when Bluetooth comes back on', async () => {
        const { connection } = await createDisconnectedFixture();

        fakeBall.setBluetoothState('off');
        fakeBall.setBluetoothState('on');
        await flushPromises();

        expect(connection.store.getState().status).toBe('connected');
    });

    it('emits strokes to the same listener after pairing again', async () => {
        const { connection, strokes } = await createDisconnectedFixture();

        await connection.pairBall(SCANNED_BALL);
        fakeBall.sendStroke();

        expect(strokes).toHaveLength(1);
    });
});
