import type { Stroke } from '@/domain';
import type { BallTransport } from '@/services/ball/ball-transport';
import { BallConnection, type SeenBall } from '@/stores/ball-connection';
import { BallScanner, type ScanStatus } from '@/stores/ball-scanner';

import { FAKE_BALL_ID } from '../fake-ball';
import { FakeDeviceEvents } from '../fake-device-events';
import { RecordingCrashReporter } from '../recording-crash-reporter';

export const SCANNED_BALL = { id: FAKE_BALL_ID, name: 'Ball 4F2A', batteryPct: 82 };

/** Runs every pending promise callback without advancing the fake clock. */
export function flushPromises() {
    return jest.advanceTimersByTimeAsync(0);
}

export function createScannerFixture(ballTransport: BallTransport) {
    const deviceEvents = new FakeDeviceEvents();
    const crashReporter = new RecordingCrashReporter();
    const scanner = new BallScanner({ ballTransport, deviceEvents, crashReporter });

    const statusChanges: ScanStatus[] = [];
    scanner.store.subscribe(({ status }, previousState) => {
        if (status !== previousState.status) statusChanges.push(status);
    });

    async function startScan() {
        scanner.startScan();
        await flushPromises();
    }

    return { scanner, deviceEvents, crashReporter, statusChanges, startScan };
}

/** The last entry of `seenBalls` is the saved ball, as it is in the app. */
export function createConnectionFixture(ballTransport: BallTransport) {
    const deviceEvents = new FakeDeviceEvents();
    const crashReporter = new RecordingCrashReporter();
    const seenBalls: SeenBall[] = [];
    const onBallSeen = jest.fn((ball: SeenBall) => {
        seenBalls.push(ball);
    });
    const connection = new BallConnection({
        ballTransport,
        deviceEvents,
        crashReporter,
        getSavedBall: () => seenBalls.at(-1) ?? null,
        onBallSeen,
    });

    const strokes: Stroke[] = [];
    connection.strokes.addListener((stroke) => strokes.push(stroke));

    function saveBall() {
        seenBalls.push({ ...SCANNED_BALL, firmware: null });
    }

    return { connection, deviceEvents, crashReporter, seenBalls, onBallSeen, strokes, saveBall };
}

export async function createPairedFixture(ballTransport: BallTransport) {
    const fixture = createConnectionFixture(ballTransport);
    await fixture.connection.pairBall(SCANNED_BALL);
    return fixture;
}
