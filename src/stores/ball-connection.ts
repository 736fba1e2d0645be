import { createStore, type StoreApi } from 'zustand/vanilla';

import { decodeStrokePacket, type Stroke } from '@/domain';
import { Emitter } from '@/helpers/emitter';
import { BallError, type BallLink, type BallTransport } from '@/services/ball/ball-transport';
import { sanitizeDeviceText } from '@/services/ball/device-text';
import { type CrashReporter, reportFailure } from '@/services/crash-reporter';
import type { DeviceEvents, Unsubscribe } from '@/services/device-events';

import {
    PAIRING_POLICY,
    RECONNECT_POLICY,
    type RetryPolicy,
    retryUntilConnected,
} from './ball-retry';

export type ConnectionStatus = 'disconnected' | 'connecting' | 'connected';

export interface SeenBall {
    id: string;
    name: string;
    firmware: string | null;
    batteryPct: number | null;
}

type BallIdentity = Pick<SeenBall, 'id' | 'name'>;

interface ConnectionState {
    status: ConnectionStatus;
    batteryPct: number | null;
}

interface BallConnectionDependencies {
    ballTransport: BallTransport;
    deviceEvents: DeviceEvents;
    crashReporter: CrashReporter;
    getSavedBall: () => BallIdentity | null;
    /** Called just before the status becomes `connected`, and when a connected ball is lost. */
    onBallSeen: (ball: SeenBall) => void;
}

const DISCONNECTED_STATE: ConnectionState = { status: 'disconnected', batteryPct: null };

export class BallConnection {
    readonly store: StoreApi<ConnectionState> = createStore(() => DISCONNECTED_STATE);
    readonly strokes = new Emitter<Stroke>();

    /** The ball that is connected or being connected. */
    private targetBallId: string | null = null;
    private link: BallLink | null = null;
    private pairingResult: Promise<boolean> | null = null;
    private retryController = new AbortController();
    /** Connects and closes run in sequence: a late close would cancel a newer link to that id. */
    private operationQueue: Promise<unknown> = Promise.resolve();
    private isDisposed = false;
    private readonly unsubscribeForeground: Unsubscribe;
    private unsubscribeBluetoothState: Unsubscribe | null = null;

    constructor(private readonly dependencies: BallConnectionDependencies) {
        const { deviceEvents } = dependencies;
        this.unsubscribeForeground = deviceEvents.onForeground(() => this.connectSavedBall());
    }

    /** Resolves to false when every attempt fails, or when a later call replaces this one. */
    pairBall(ball: Omit<SeenBall, 'firmware'>): Promise<boolean> {
        if (this.isDisposed) return Promise.resolve(false);
        if (this.pairingResult && this.targetBallId === ball.id) return this.pairingResult;

        this.pairingResult = this.connectWithRetries(ball, PAIRING_POLICY);
        this.setBatteryPct(ball.batteryPct);
        return this.pairingResult;
    }

    /** Restarts a running reconnect loop, so that the next attempt is immediate. */
    connectSavedBall(): void {
        if (this.isDisposed || this.link || this.pairingResult) return;
        const savedBall = this.dependencies.getSavedBall();
        if (savedBall) void this.connectWithRetries(savedBall, RECONNECT_POLICY);
    }

    disconnectBall(): void {
        this.releaseBall();
        this.store.setState(DISCONNECTED_STATE);
    }

    dispose(): void {
        this.isDisposed = true;
        this.unsubscribeForeground();
        this.unsubscribeBluetoothState?.();
        this.disconnectBall();
    }

    private async connectWithRetries(ball: BallIdentity, policy: RetryPolicy): Promise<boolean> {
        this.releaseBall();
        this.targetBallId = ball.id;
        const { signal } = this.retryController;
        this.store.setState({ status: 'connecting' });

        const runAttempt = (): Promise<boolean> =>
            this.enqueueOperation(() => this.openLink(ball, policy.connectTimeoutMs, signal));
        const isConnected = await retryUntilConnected(runAttempt, policy, signal);
        if (!isConnected && !signal.aborted) this.disconnectBall();
        return isConnected;
    }

    private async openLink(
        ball: BallIdentity,
        timeoutMs: number,
        signal: AbortSignal,
    ): Promise<boolean> {
        if (signal.aborted) return false;
        try {
            this.watchBluetoothState();
            const link = await this.dependencies.ballTransport.connectBall(ball.id, {
                timeoutMs,
                onPacket: (bytes) => this.handlePacket(ball, bytes),
                onLinkLost: (error) => {
                    if (!signal.aborted) this.handleLinkLost(ball, error);
                },
            });
            if (signal.aborted) {
                await link.closeLink();
                return false;
            }
            this.handleLinkOpened(ball, link);
            return true;
        } catch (error) {
            if (!signal.aborted) this.reportUnexpectedError(error);
            return false;
        }
    }

    /** Not done in the constructor, where iOS would prompt a user who has no ball. */
    private watchBluetoothState(): void {
        const { ballTransport } = this.dependencies;
        this.unsubscribeBluetoothState ??= ballTransport.onStateChange((state) => {
            if (state === 'on') this.connectSavedBall();
        });
    }

    private handleLinkOpened(ball: BallIdentity, link: BallLink): void {
        this.link = link;
        this.pairingResult = null;
        if (link.batteryPct !== null) this.setBatteryPct(link.batteryPct);
        this.notifyBallSeen(ball);
        this.store.setState({ status: 'connected' });
    }

    private handleLinkLost(ball: BallIdentity, error: BallError): void {
        this.reportUnexpectedError(error);
        this.notifyBallSeen(ball);
        void this.connectWithRetries(ball, RECONNECT_POLICY);
    }

    private handlePacket(ball: BallIdentity, bytes: Uint8Array): void {
        const stroke = decodeStrokePacket(bytes);
        if (!stroke || ball.id !== this.targetBallId) return;
        this.strokes.emitEvent(stroke);
        this.setBatteryPct(stroke.batteryPct);
    }

    /** Cancels the attempts and closes the link. The caller sets the next status. */
    private releaseBall(): void {
        const { link } = this;
        if (link) void this.enqueueOperation(() => link.closeLink());
        this.retryController.abort();
        this.retryController = new AbortController();
        this.targetBallId = null;
        this.link = null;
        this.pairingResult = null;
    }

    private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
        const result = this.operationQueue.then(operation);
        this.operationQueue = result;
        return result;
    }

    private setBatteryPct(batteryPct: number | null): void {
        if (batteryPct !== this.store.getState().batteryPct) this.store.setState({ batteryPct });
    }

    private notifyBallSeen(ball: BallIdentity): void {
        try {
            this.dependencies.onBallSeen({
                id: ball.id,
                name: sanitizeDeviceText(ball.name) ?? '',
                firmware: sanitizeDeviceText(this.link?.firmware ?? null),
                batteryPct: this.store.getState().batteryPct,
            });
        } catch (error) {
            reportFailure(this.dependencies.crashReporter, 'storage', error);
        }
    }

    private reportUnexpectedError(error: unknown): void {
        if (error instanceof BallError && error.kind !== 'unexpected') return;
        reportFailure(this.dependencies.crashReporter, 'bluetooth', error);
    }
}
