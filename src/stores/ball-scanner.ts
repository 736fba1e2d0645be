import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
    BallError,
    BallTransport,
    BluetoothState,
    DiscoveredBall,
} from '@/services/ball/ball-transport';
import { mergeAdvertisement } from '@/services/ball/scan-results';
import { type CrashReporter, reportFailure } from '@/services/crash-reporter';
import type { DeviceEvents, Unsubscribe } from '@/services/device-events';

export type ScanStatus =
    | 'starting'
    | 'permissionDenied'
    | 'bluetoothOff'
    | 'unsupported'
    | 'locationOff'
    | 'scanning'
    | 'finished'
    | 'failed';

interface ScanState {
    status: ScanStatus;
    balls: DiscoveredBall[];
    remainingSeconds: number;
}

interface BallScannerDependencies {
    ballTransport: BallTransport;
    deviceEvents: DeviceEvents;
    crashReporter: CrashReporter;
}

const SCAN_DURATION_SECONDS = 15;
const RETRY_DELAY_MS = 2000;

/** Android rejects a sixth scan in 30 s. Refusals that continue longer are not throttling. */
const THROTTLE_WINDOW_MS = 30_000;
const MAX_REFUSAL_COUNT = THROTTLE_WINDOW_MS / RETRY_DELAY_MS + 1;

const INITIAL_STATE: ScanState = {
    status: 'starting',
    balls: [],
    remainingSeconds: SCAN_DURATION_SECONDS,
};

const UNAVAILABLE_STATUSES: Record<Exclude<BluetoothState, 'on'>, ScanStatus> = {
    unknown: 'starting',
    unauthorized: 'permissionDenied',
    unsupported: 'unsupported',
    off: 'bluetoothOff',
};

export class BallScanner {
    readonly store: StoreApi<ScanState> = createStore(() => INITIAL_STATE);

    private subscriptions: Unsubscribe[] = [];
    private attemptController = new AbortController();
    private countdownTimer?: ReturnType<typeof setInterval>;
    private retryTimer?: ReturnType<typeof setTimeout>;
    private refusalCount = 0;

    constructor(private readonly dependencies: BallScannerDependencies) {}

    /** Asks for permission, waits until the phone can scan, then scans for 15 s. */
    startScan(): void {
        this.releaseResources();
        this.refusalCount = 0;
        this.store.setState(INITIAL_STATE);
        this.requestPermissionAndScan().catch((error: unknown) => this.failScan(error));
    }

    stopScan(): void {
        this.releaseResources();
        if (this.isScanning()) this.store.setState({ status: 'finished', remainingSeconds: 0 });
    }

    private async requestPermissionAndScan(): Promise<void> {
        const { ballTransport, deviceEvents } = this.dependencies;
        const { signal } = this.attemptController;
        await ballTransport.requestPermission();
        if (signal.aborted) return;

        this.subscriptions = [
            ballTransport.onStateChange(() => this.restartAttempt()),
            // Must not ask for permission: closing Android's dialog is itself a foreground event.
            deviceEvents.onForeground(() => {
                if (!this.isScanning()) this.restartAttempt();
            }),
        ];
        this.restartAttempt();
    }

    private restartAttempt(): void {
        this.cancelAttempt();
        this.attemptScan().catch((error: unknown) => this.failScan(error));
    }

    private async attemptScan(): Promise<void> {
        const { ballTransport } = this.dependencies;
        const { signal } = this.attemptController;
        const bluetoothState = await ballTransport.getState();
        if (signal.aborted) return;
        if (bluetoothState !== 'on') {
            this.store.setState({ ...INITIAL_STATE, status: UNAVAILABLE_STATUSES[bluetoothState] });
            return;
        }

        await ballTransport.startScan({
            onAdvertisement: (ball) =>
                this.store.setState(({ balls }) => ({ balls: mergeAdvertisement(balls, ball) })),
            onError: (error) => this.handleScanError(error),
        });
        if (!signal.aborted) this.startCountdown();
    }

    private startCountdown(): void {
        this.countdownTimer = setInterval(() => {
            const remainingSeconds = this.store.getState().remainingSeconds - 1;
            if (remainingSeconds > 0) this.store.setState({ remainingSeconds });
            else this.stopScan();
        }, 1000);
        this.store.setState({ status: 'scanning', remainingSeconds: SCAN_DURATION_SECONDS });
    }

    private handleScanError(error: BallError): void {
        if (error.kind === 'locationOff') {
            this.scheduleRetry('locationOff');
        } else if (error.kind === 'unexpected' || this.refusalCount >= MAX_REFUSAL_COUNT) {
            this.failScan(error);
        } else {
            this.refusalCount += 1;
            this.scheduleRetry('starting');
        }
    }

    /** Android sends no event when its scan throttle ends or location is switched on. */
    private scheduleRetry(status: ScanStatus): void {
        this.cancelAttempt();
        this.retryTimer = setTimeout(() => this.restartAttempt(), RETRY_DELAY_MS);
        this.store.setState({ ...INITIAL_STATE, status });
    }

    private failScan(error: unknown): void {
        this.releaseResources();
        reportFailure(this.dependencies.crashReporter, 'bluetooth', error);
        this.store.setState({ status: 'failed' });
    }

    private cancelAttempt(): void {
        this.attemptController.abort();
        this.attemptController = new AbortController();
        clearInterval(this.countdownTimer);
        clearTimeout(this.retryTimer);
        this.dependencies.ballTransport.stopScan();
    }

    private releaseResources(): void {
        this.cancelAttempt();
        this.subscriptions.forEach((unsubscribe) => unsubscribe());
        this.subscriptions = [];
    }

    private isScanning(): boolean {
        return this.store.getState().status === 'scanning';
    }
}
