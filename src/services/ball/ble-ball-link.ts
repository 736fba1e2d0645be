import type { Base64, BleManager, Subscription } from 'react-native-ble-plx';

import { BallError, type BallLink, type ConnectOptions } from './ball-transport';
import { convertBleError } from './ble-errors';
import { decodeBase64, decodeBatteryPct, decodeFirmware } from './ble-values';
import {
    BATTERY_CHARACTERISTIC,
    type CharacteristicAddress,
    FIRMWARE_CHARACTERISTIC,
    STROKE_CHARACTERISTIC,
} from './protocol';

/** One connection. Services and monitors do not survive a disconnect, so it is never reopened. */
export class BleBallLink implements BallLink {
    firmware: string | null = null;
    batteryPct: number | null = null;

    private subscriptions: Subscription[] = [];
    private isOpen = false;
    private lossError: BallError | null = null;

    constructor(
        private readonly manager: BleManager,
        private readonly ballId: string,
        private readonly options: ConnectOptions,
    ) {}

    async openLink(): Promise<void> {
        try {
            await this.manager.connectToDevice(this.ballId, { timeout: this.options.timeoutMs });
            await this.manager.discoverAllServicesAndCharacteristicsForDevice(this.ballId);
            // Before the reads, so that a stroke made during them is not missed.
            this.subscriptions = [this.monitorStrokes(), this.monitorDisconnection()];
            this.firmware = decodeFirmware(await this.readOptionalValue(FIRMWARE_CHARACTERISTIC));
            this.batteryPct = decodeBatteryPct(
                await this.readOptionalValue(BATTERY_CHARACTERISTIC),
            );
            if (this.lossError) throw this.lossError;
            this.isOpen = true;
        } catch (error) {
            await this.closeLink();
            throw convertBleError(error);
        }
    }

    async closeLink(): Promise<void> {
        this.isOpen = false;
        this.subscriptions.forEach((subscription) => subscription.remove());
        try {
            await this.manager.cancelDeviceConnection(this.ballId);
        } catch {
            // The library rejects when the ball is already disconnected.
        }
    }

    private monitorStrokes(): Subscription {
        return this.manager.monitorCharacteristicForDevice(
            this.ballId,
            STROKE_CHARACTERISTIC.serviceUuid,
            STROKE_CHARACTERISTIC.characteristicUuid,
            (error, characteristic) => {
                if (characteristic) this.options.onPacket(decodeBase64(characteristic.value));
                else this.handleLoss(convertBleError(error));
            },
        );
    }

    private monitorDisconnection(): Subscription {
        return this.manager.onDeviceDisconnected(this.ballId, () =>
            this.handleLoss(new BallError('unreachable')),
        );
    }

    /** One loss arrives as monitor errors, a disconnect event or both, in any order. */
    private handleLoss(error: BallError): void {
        this.lossError ??= error;
        if (!this.isOpen) return;
        this.isOpen = false;
        this.options.onLinkLost(error);
    }

    private readOptionalValue(address: CharacteristicAddress): Promise<Base64 | null> {
        return this.manager
            .readCharacteristicForDevice(
                this.ballId,
                address.serviceUuid,
                address.characteristicUuid,
            )
            .then((characteristic) => characteristic.value)
            .catch(() => null);
    }
}
