import type { Unsubscribe } from '../device-events';

/** `unknown` lasts while the radio starts and while the iOS permission prompt is open. */
export type BluetoothState = 'unknown' | 'unauthorized' | 'unsupported' | 'off' | 'on';

/** A null field is one that the ball has not advertised. `rssi` is in dBm. */
export interface DiscoveredBall {
    id: string;
    name: string | null;
    rssi: number | null;
    batteryPct: number | null;
}

export type BallErrorKind =
    'bluetoothUnavailable' | 'locationOff' | 'scanRefused' | 'unreachable' | 'unexpected';

/** Replaces the Bluetooth library's errors, whose messages contain the device id. */
export class BallError extends Error {
    override readonly name = 'BallError';

    /** `code` is the library's error code, when the error comes from the library. */
    constructor(
        readonly kind: BallErrorKind,
        readonly code: number | null = null,
    ) {
        super(`Bluetooth operation failed: kind ${kind}, code ${code}`);
    }
}

export interface ScanListeners {
    /** Called for every advertisement, so many times for one ball. */
    onAdvertisement(ball: DiscoveredBall): void;
    onError(error: BallError): void;
}

export interface ConnectOptions {
    timeoutMs: number;
    /** Can be called before `connectBall` resolves, and just after the link is lost or closed. */
    onPacket(bytes: Uint8Array): void;
    /** Called at most once, and never for a failed `connectBall` or after `closeLink`. */
    onLinkLost(error: BallError): void;
}

export interface BallLink {
    firmware: string | null;
    batteryPct: number | null;
    /** Releases the link, which a lost link needs too. Never rejects. */
    closeLink(): Promise<void>;
}

/** On iOS the first use of the radio opens the permission prompt. */
export interface BallTransport {
    /** The only method that opens Android's permission dialog. `getState` has the outcome. */
    requestPermission(): Promise<void>;
    getState(): Promise<BluetoothState>;
    onStateChange(listener: (state: BluetoothState) => void): Unsubscribe;
    /** Replaces a running scan. Never rejects: a refusal goes to `onError`. */
    startScan(listeners: ScanListeners): Promise<void>;
    stopScan(): void;
    /** Makes one attempt. Rejects with a `BallError`, leaving nothing open. */
    connectBall(ballId: string, options: ConnectOptions): Promise<BallLink>;
}
