import { BleManager, ScanMode, type ScanOptions, State } from 'react-native-ble-plx';

import type { Unsubscribe } from '../device-events';
import {
    BallError,
    type BallLink,
    type BallTransport,
    type BluetoothState,
    type ConnectOptions,
    type ScanListeners,
} from './ball-transport';
import { BleBallLink } from './ble-ball-link';
import { convertBleError } from './ble-errors';
import { hasRuntimePermissions, requestRuntimePermissions } from './ble-permissions';
import { decodeAdvertisement } from './ble-values';
import { STROKE_CHARACTERISTIC } from './protocol';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
    [State.Unknown]: 'unknown',
    [State.Resetting]: 'unknown',
    [State.Unauthorized]: 'unauthorized',
    [State.Unsupported]: 'unsupported',
    [State.PoweredOff]: 'off',
    [State.PoweredOn]: 'on',
};

const SCAN_SERVICE_UUIDS = [STROKE_CHARACTERISTIC.serviceUuid];

/** Duplicates are needed because a ball's first result can lack its name and battery. */
const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

export class BleBallTransport implements BallTransport {
    private manager: BleManager | null = null;

    requestPermission(): Promise<void> {
        return requestRuntimePermissions();
    }

    async getState(): Promise<BluetoothState> {
        // On Android the library never reports `Unauthorized`.
        if (!(await hasRuntimePermissions())) return 'unauthorized';
        return BLUETOOTH_STATES[await this.getManager().state()];
    }

    onStateChange(listener: (state: BluetoothState) => void): Unsubscribe {
        const subscription = this.getManager().onStateChange((state) =>
            listener(BLUETOOTH_STATES[state]),
        );
        return () => subscription.remove();
    }

    async startScan({ onAdvertisement, onError }: ScanListeners): Promise<void> {
        // The library leaks a running scan and its listener when another starts.
        this.stopScan();
        await this.getManager()
            .startDeviceScan(SCAN_SERVICE_UUIDS, SCAN_OPTIONS, (error, device) => {
                if (device) onAdvertisement(decodeAdvertisement(device));
                else onError(convertBleError(error));
            })
            .catch((error: unknown) => onError(convertBleError(error)));
    }

    stopScan(): void {
        void this.manager?.stopDeviceScan();
    }

    async connectBall(ballId: string, options: ConnectOptions): Promise<BallLink> {
        if ((await this.getState()) !== 'on') throw new BallError('bluetoothUnavailable');
        const link = new BleBallLink(this.getManager(), ballId, options);
        await link.openLink();
        return link;
    }

    /** Created on first use, because the constructor opens the iOS permission prompt. */
    private getManager(): BleManager {
        this.manager ??= new BleManager();
        return this.manager;
    }
}
