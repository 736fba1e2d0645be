import type { StrokeReadings } from '@/domain';
import { Emitter } from '@/helpers/emitter';
import {
    BallError,
    type BallLink,
    type BallTransport,
    type BluetoothState,
    type ConnectOptions,
    type ScanListeners,
} from '@/services/ball/ball-transport';
import type { Unsubscribe } from '@/services/device-events';

import { encodeStrokePacket } from './fake-ball-packet';

export const FAKE_BALL_ID = 'C4:7F:51:0B:4F:2A';

const FIRST_BALL = { id: FAKE_BALL_ID, name: 'Ball 4F2A', rssi: -48, batteryPct: 82 };
const SECOND_BALL = { id: 'C4:7F:51:0B:91:C7', name: 'Ball 91C7', rssi: -88, batteryPct: 12 };
const FIRMWARE = '1.4.2';
const DEFAULT_READINGS = { speedMs: 1.5, launchDeg: 1.5, spinRpm: 40, startLineDeg: 0 };
export const STROKE_ID_COUNT = 2 ** 16;

type RadioState = Extract<BluetoothState, 'on' | 'off' | 'unsupported'>;
type Peripheral = typeof FIRST_BALL & { isInRange: boolean };

interface Connection {
    ball: Peripheral;
    options: ConnectOptions;
}

function createStrokeIdCounter(): () => number {
    let strokeId = 0;
    return () => {
        strokeId = (strokeId + 1) % STROKE_ID_COUNT;
        return strokeId;
    };
}

/** A phone's radio with two balls near it. Strokes come from the ball that is connected. */
export class FakeBall implements BallTransport {
    private readonly firstBall: Peripheral = { ...FIRST_BALL, isInRange: true };
    private readonly secondBall: Peripheral = { ...SECOND_BALL, isInRange: false };
    private readonly connections = new Set<Connection>();
    private readonly stateChanges = new Emitter<BluetoothState>();
    private readonly getNextStrokeId: () => number;
    private scanListeners: ScanListeners | null = null;
    private lastReadings: StrokeReadings | null = null;
    private radioState: RadioState = 'on';
    private isPermissionGranted = true;
    private isLocationEnabled = true;
    private isConnectable = true;
    private connectDelayMs = 0;

    constructor(options: { nextStrokeId?: () => number } = {}) {
        this.getNextStrokeId = options.nextStrokeId ?? createStrokeIdCounter();
    }

    requestPermission(): Promise<void> {
        return Promise.resolve();
    }

    async getState(): Promise<BluetoothState> {
        return this.getCurrentState();
    }

    onStateChange(listener: (state: BluetoothState) => void): Unsubscribe {
        return this.stateChanges.addListener(listener);
    }

    async startScan(listeners: ScanListeners): Promise<void> {
        this.scanListeners = listeners;
        this.emitScanResults();
    }

    stopScan(): void {
        this.scanListeners = null;
    }

    async connectBall(ballId: string, options: ConnectOptions): Promise<BallLink> {
        if (this.connectDelayMs > 0) {
            await new Promise((resolve) => setTimeout(resolve, this.connectDelayMs));
        }
        if (this.getCurrentState() !== 'on') throw new BallError('bluetoothUnavailable');
        const ball = this.getBallsInRange().find(({ id }) => id === ballId);
        if (!ball || !this.isConnectable) throw new BallError('unreachable');

        const connection: Connection = { ball, options };
        this.connections.add(connection);
        return {
            firmware: FIRMWARE,
            batteryPct: ball.batteryPct,
            closeLink: async () => {
                this.connections.delete(connection);
            },
        };
    }

    getConnectionCount(): number {
        return this.connections.size;
    }

    sendStroke(readings: Partial<StrokeReadings> = {}): void {
        const strokeId = readings.strokeId ?? this.getNextStrokeId();
        const stroke: StrokeReadings = { ...DEFAULT_READINGS, ...readings, strokeId };
        this.lastReadings = stroke;
        this.connections.forEach(({ ball, options }) =>
            options.onPacket(encodeStrokePacket({ ...stroke, batteryPct: ball.batteryPct })),
        );
    }

    repeatLastStroke(): void {
        if (this.lastReadings) this.sendStroke(this.lastReadings);
    }

    sendPacket(bytes: Uint8Array): void {
        this.connections.forEach(({ options }) => options.onPacket(bytes));
    }

    dropConnection(): void {
        this.dropConnectionsTo(this.firstBall);
        this.dropConnectionsTo(this.secondBall);
    }

    setBattery(batteryPct: number): void {
        this.firstBall.batteryPct = batteryPct;
        this.emitScanResults();
    }

    setInRange(isInRange: boolean): void {
        this.setBallInRange(this.firstBall, isInRange);
    }

    setSecondBallInRange(isInRange: boolean): void {
        this.setBallInRange(this.secondBall, isInRange);
    }

    setConnectable(isConnectable: boolean): void {
        this.isConnectable = isConnectable;
    }

    setConnectDelayMs(delayMs: number): void {
        this.connectDelayMs = delayMs;
    }

    setPermissionGranted(isGranted: boolean): void {
        this.isPermissionGranted = isGranted;
        this.emitStateChange();
    }

    setBluetoothState(state: RadioState): void {
        this.radioState = state;
        this.emitStateChange();
    }

    setLocationEnabled(isEnabled: boolean): void {
        this.isLocationEnabled = isEnabled;
        this.emitScanResults();
    }

    private getCurrentState(): BluetoothState {
        return this.isPermissionGranted ? this.radioState : 'unauthorized';
    }

    private getBallsInRange(): Peripheral[] {
        return [this.firstBall, this.secondBall].filter((ball) => ball.isInRange);
    }

    private setBallInRange(ball: Peripheral, isInRange: boolean): void {
        ball.isInRange = isInRange;
        if (isInRange) this.emitScanResults();
        else this.dropConnectionsTo(ball);
    }

    private dropConnectionsTo(ball: Peripheral): void {
        this.connections.forEach((connection) => {
            if (connection.ball !== ball) return;
            this.connections.delete(connection);
            connection.options.onLinkLost(new BallError('unreachable'));
        });
    }

    private emitStateChange(): void {
        const state = this.getCurrentState();
        if (state !== 'on') this.dropConnection();
        this.stateChanges.emitEvent(state);
    }

    private emitScanResults(): void {
        if (this.getCurrentState() !== 'on') {
            this.scanListeners?.onError(new BallError('bluetoothUnavailable'));
        } else if (!this.isLocationEnabled) {
            this.scanListeners?.onError(new BallError('locationOff'));
        } else {
            this.getBallsInRange().forEach(({ id, name, rssi, batteryPct }) =>
                this.scanListeners?.onAdvertisement({ id, name, rssi, batteryPct }),
            );
        }
    }
}
