import { FAKE_BALL_ID } from '../fake-ball';
import { createConnectionFixture, flushPromises, SCANNED_BALL } from './ball-stores';
import { ERROR_CODES, UUIDS } from './fake-native-module';
import { createNativeFixture, encodeStrokeValue } from './native-fixture';

function createFixture() {
    const { nativeModule, transport } = createNativeFixture();
    return { nativeModule, ...createConnectionFixture(transport) };
}

describe('pairing', () => {
    it('creates no native client for a user without a ball', async () => {
        const { nativeModule, connection, deviceEvents } = createFixture();

        connection.connectSavedBall();
        deviceEvents.foreground.emitEvent();
        await flushPromises();
        connection.dispose();

        expect(nativeModule.clientCount).toBe(0);
    });

    it('replaces the advertised battery with the value that it reads', async () => {
        const { connection, seenBalls } = createFixture();

        await connection.pairBall(SCANNED_BALL);

        expect(seenBalls).toMatchObject([{ id: FAKE_BALL_ID, name: 'Ball 4F2A', batteryPct: 77 }]);
    });

    it('reads the firmware without its NUL padding', async () => {
        const { connection, seenBalls } = createFixture();

        await connection.pairBall(SCANNED_BALL);

        expect(seenBalls).toMatchObject([{ firmware: '1.4.2' }]);
    });

    it('connects a ball that has no battery or firmware characteristic', async () => {
        const { nativeModule, connection, seenBalls } = createFixture();
        nativeModule.characteristics.delete(UUIDS.battery);
        nativeModule.characteristics.delete(UUIDS.firmware);

        await connection.pairBall({ ...SCANNED_BALL, batteryPct: null });

        expect(connection.store.getState().status).toBe('connected');
        expect(seenBalls).toMatchObject([{ firmware: null, batteryPct: null }]);
    });

    it('keeps the advertised battery when the read fails', async () => {
        const { nativeModule, connection } = createFixture();
        nativeModule.characteristics.delete(UUIDS.battery);

        await connection.pairBall({ ...SCANNED_BALL, batteryPct: 64 });

        expect(connection.store.getState().batteryPct).toBe(64);
    });

    it('retries GATT 133 in one sequence of attempts when the user taps twice', async () => {
        const { nativeModule, connection } = createFixture();
        nativeModule.connectErrorCodes = [ERROR_CODES.disconnected];

        const results = [connection.pairBall(SCANNED_BALL), connection.pairBall(SCANNED_BALL)];
        await jest.advanceTimersByTimeAsync(60_000);

        expect(await Promise.all(results)).toEqual([true, true]);
        expect(nativeModule.connectTimesMs).toEqual([0, 1000]);
        expect(connection.store.getState().status).toBe('connected');
    });

    it('refuses and disconnects a device without the stroke characteristic', async () => {
        const { nativeModule, connection } = createFixture();
        nativeModule.characteristics.delete(UUIDS.stroke);

        const result = connection.pairBall(SCANNED_BALL);
        await jest.advanceTimersByTimeAsync(3000);

        expect(await result).toBe(false);
        expect(nativeModule.isConnected).toBe(false);
    });

    it('counts a disconnect during the reads as a failed attempt', async () => {
        const { nativeModule, connection } = createFixture();
        nativeModule.readDelayMs = 100;
        void connection.pairBall(SCANNED_BALL);
        await jest.advanceTimersByTimeAsync(50);

        nativeModule.dropConnection();
        await jest.advanceTimersByTimeAsync(2000);

        expect(nativeModule.connectTimesMs).toEqual([0, 1000]);
    });
});

describe('notifications', () => {
    it('decodes a Base64 value into a stroke', async () => {
        const { nativeModule, connection, strokes } = createFixture();
        await connection.pairBall(SCANNED_BALL);

        nativeModule.emitNotification(
            Buffer.from('0700dc050f002800e2ff5201', 'hex').toString('base64'),
        );

        expect(strokes).toEqual([
            {
                strokeId: 7,
                speedMs: 1.5,
                launchDeg: 1.5,
                spinRpm: 40,
                startLineDeg: -0.3,
                batteryPct: 82,
            },
        ]);
    });

    it('delivers a stroke made while the battery and firmware are being read', async () => {
        const { nativeModule, connection, strokes } = createFixture();
        nativeModule.readDelayMs = 100;
        void connection.pairBall(SCANNED_BALL);
        await jest.advanceTimersByTimeAsync(50);

        nativeModule.emitNotification(encodeStrokeValue(1));

        expect(strokes).toMatchObject([{ strokeId: 1 }]);
    });

    it.each([
        ['a null', null],
        ['an empty', ''],
        ['an 11-byte', btoa('\x01'.repeat(11))],
        ['a 13-byte', btoa('\x01'.repeat(13))],
        ['a non-Base64', '%%% not Base64 %%%'],
    ])('ignores %s value and records the next putt', async (_description, value) => {
        const { nativeModule, connection, strokes } = createFixture();
        await connection.pairBall(SCANNED_BALL);

        nativeModule.emitNotification(value);
        nativeModule.emitNotification(encodeStrokeValue(2));

        expect(strokes).toMatchObject([{ strokeId: 2 }]);
    });
});
