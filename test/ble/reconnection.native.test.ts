import { inspect } from 'node:util';

import { FAKE_BALL_ID } from '../fake-ball';
import { createConnectionFixture, createPairedFixture, flushPromises } from './ball-stores';
import { ERROR_CODES } from './fake-native-module';
import { createNativeFixture, encodeStrokeValue } from './native-fixture';

/** `connectTimesMs` starts empty, so it lists reconnect attempts only. */
async function createFixture() {
    const { nativeModule, transport } = createNativeFixture();
    const pairedFixture = await createPairedFixture(transport);
    nativeModule.connectTimesMs.length = 0;
    return { nativeModule, ...pairedFixture };
}

describe.each([
    ['a monitor error, then the disconnect event', ['failMonitors', 'emitDisconnectEvent']],
    ['the disconnect event, then a monitor error', ['emitDisconnectEvent', 'failMonitors']],
    ['a monitor error only', ['failMonitors']],
    ['the disconnect event only', ['emitDisconnectEvent']],
] as const)(
    'a connection loss after three putts that arrives as %s',
    (_description, methodNames) => {
        async function emitConnectionLoss() {
            const fixture = await createFixture();
            const { nativeModule, connection } = fixture;
            [1, 2, 3].forEach((strokeId) =>
                nativeModule.emitNotification(encodeStrokeValue(strokeId)),
            );
            const statuses: string[] = [];
            connection.store.subscribe(({ status }) => statuses.push(status));

            nativeModule.isBallOn = false;
            for (const methodName of methodNames) {
                nativeModule[methodName]();
                await flushPromises();
            }
            await jest.advanceTimersByTimeAsync(10_000);
            return { ...fixture, statuses };
        }

        it('changes the status once', async () => {
            const { statuses } = await emitConnectionLoss();

            expect(statuses).toEqual(['connecting']);
        });

        it('starts one reconnect loop', async () => {
            const { nativeModule } = await emitConnectionLoss();

            expect(nativeModule.connectTimesMs).toEqual([0, 5000, 10_000]);
        });

        it('has delivered each putt once', async () => {
            const { strokes } = await emitConnectionLoss();

            expect(strokes.map(({ strokeId }) => strokeId)).toEqual([1, 2, 3]);
        });
    },
);

describe('a ball that stays off', () => {
    async function switchBallOff() {
        const fixture = await createFixture();
        fixture.nativeModule.isBallOn = false;
        fixture.nativeModule.dropConnection();
        return fixture;
    }

    it('is tried every 5 s for 60 s, although each attempt emits a disconnect event', async () => {
        const { nativeModule } = await switchBallOff();

        await jest.advanceTimersByTimeAsync(300_000);

        const attemptSeconds = nativeModule.connectTimesMs.map((timeMs) => timeMs / 1000);
        expect(attemptSeconds).toEqual([0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55]);
    });

    it.each([
        ['connecting', 59_999],
        ['disconnected', 60_000],
    ])('is %s after %i ms', async (expectedStatus, elapsedMs) => {
        const { connection } = await switchBallOff();

        await jest.advanceTimersByTimeAsync(elapsedMs);

        expect(connection.store.getState().status).toBe(expectedStatus);
    });

    it('causes no crash report', async () => {
        const { crashReporter } = await switchBallOff();

        await jest.advanceTimersByTimeAsync(60_000);

        expect(crashReporter.errors).toEqual([]);
    });

    it('is tried at once after five minutes in the background with timers stopped', async () => {
        const { nativeModule, deviceEvents } = await switchBallOff();
        await jest.advanceTimersByTimeAsync(4500);
        jest.setSystemTime(304_500);

        deviceEvents.foreground.emitEvent();
        await flushPromises();

        expect(nativeModule.connectTimesMs).toEqual([0, 304_500]);
    });
});

describe('reconnecting', () => {
    it('has one monitor and one listener after three reconnects', async () => {
        const { nativeModule, strokes } = await createFixture();

        for (let reconnectCount = 0; reconnectCount < 3; reconnectCount += 1) {
            nativeModule.emitDisconnectEvent();
            await flushPromises();
        }
        nativeModule.emitNotification(encodeStrokeValue(1));

        expect(nativeModule.getSubscriptionCounts()).toEqual({
            monitors: 1,
            packetListeners: 1,
            disconnectListeners: 1,
        });
        expect(strokes).toHaveLength(1);
    });

    it('delivers a putt whose notification arrives just after the disconnect event', async () => {
        const { nativeModule, strokes } = await createFixture();
        const monitorIds = nativeModule.getMonitorIds();

        nativeModule.emitDisconnectEvent();
        nativeModule.emitNotification(encodeStrokeValue(4), monitorIds);

        expect(strokes).toMatchObject([{ strokeId: 4 }]);
    });

    it('connects the saved ball as soon as the state at launch becomes PoweredOn', async () => {
        const { nativeModule, transport } = createNativeFixture();
        const { connection, saveBall } = createConnectionFixture(transport);
        saveBall();
        nativeModule.state = 'Unknown';
        connection.connectSavedBall();
        await jest.advanceTimersByTimeAsync(200);

        nativeModule.emitState('PoweredOn');
        await flushPromises();

        expect(nativeModule.connectTimesMs).toEqual([200]);
    });
});

describe('disconnectBall', () => {
    it('does not reconnect on its own disconnect event', async () => {
        const { nativeModule, connection } = await createFixture();

        connection.disconnectBall();
        await jest.advanceTimersByTimeAsync(60_000);

        expect(nativeModule.isConnected).toBe(false);
        expect(nativeModule.connectTimesMs).toEqual([]);
    });

    it('leaves no monitor or listener', async () => {
        const { nativeModule, connection } = await createFixture();

        connection.disconnectBall();
        await flushPromises();

        expect(nativeModule.getSubscriptionCounts()).toEqual({
            monitors: 0,
            packetListeners: 0,
            disconnectListeners: 0,
        });
    });
});

describe('the crash report of an unexpected Bluetooth error', () => {
    async function failMonitorAfterPutt() {
        const { nativeModule, crashReporter } = await createFixture();
        nativeModule.emitNotification(encodeStrokeValue(1));
        nativeModule.failMonitors(ERROR_CODES.notifyChangeFailed);
        await flushPromises();
        return crashReporter.errors;
    }

    it('has the error code', async () => {
        const reports = await failMonitorAfterPutt();

        expect(reports).toEqual([new Error('bluetooth failed: BallError, code 403')]);
    });

    it.each([
        ['device id', FAKE_BALL_ID],
        ['ball name', 'Ball 4F2A'],
        ['packet', encodeStrokeValue(1)],
        ['putt speed', '1.537'],
    ])('has no %s', async (_description, privateText) => {
        const reports = await failMonitorAfterPutt();

        expect(reports).toHaveLength(1);
        expect(inspect(reports, { showHidden: true, depth: null })).not.toContain(privateText);
    });
});
