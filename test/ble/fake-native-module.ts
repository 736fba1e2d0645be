import { DeviceEventEmitter, Platform } from 'react-native';

import { FAKE_BALL_ID } from '../fake-ball';

/** Written out, not imported, so that a wrong value in the adapter fails a test. */
export const UUIDS = {
    strokeService: '7d3c0001-5a1e-4b8f-9c2d-6e4f8a1b3c57',
    stroke: '7d3c0002-5a1e-4b8f-9c2d-6e4f8a1b3c57',
    batteryService: '0000180f-0000-1000-8000-00805f9b34fb',
    battery: '00002a19-0000-1000-8000-00805f9b34fb',
    firmwareService: '0000180a-0000-1000-8000-00805f9b34fb',
    firmware: '00002a26-0000-1000-8000-00805f9b34fb',
};

export const ERROR_CODES = {
    unknown: 0,
    cancelled: 2,
    timedOut: 3,
    poweredOff: 102,
    disconnected: 201,
    notConnected: 205,
    servicesNotDiscovered: 303,
    notifyChangeFailed: 403,
    characteristicNotFound: 404,
    scanStartFailed: 600,
    locationDisabled: 601,
};

const EVENT_NAMES = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
};

const DEVICE = { id: FAKE_BALL_ID, name: null, localName: null, rssi: null, serviceData: null };

function createNativeError(errorCode: number) {
    const reason = `Failure on MAC='${FAKE_BALL_ID}'`;
    return new Error(JSON.stringify({ errorCode, deviceID: FAKE_BALL_ID, reason }));
}

function waitForDelay(delayMs: number) {
    return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** The native module of react-native-ble-plx for `Platform.OS`, with one ball in range. */
export class FakeNativeModule {
    state = 'PoweredOn';
    isLocationEnabled = true;
    isBallOn = true;
    readDelayMs = 0;
    /** Each code fails one connection attempt. */
    connectErrorCodes: number[] = [];
    scanErrorCode: number | null = null;
    readonly characteristics = new Map([
        [UUIDS.stroke, { serviceUuid: UUIDS.strokeService, value: '' }],
        [UUIDS.battery, { serviceUuid: UUIDS.batteryService, value: btoa('\x4d') }],
        [UUIDS.firmware, { serviceUuid: UUIDS.firmwareService, value: btoa('1.4.2\0\0\0') }],
    ]);

    clientCount = 0;
    isConnected = false;
    activeScan: { serviceUuids: string[]; options: object } | null = null;
    readonly connectTimesMs: number[] = [];

    private areServicesDiscovered = false;
    private readonly scanTimesMs: number[] = [];
    private readonly monitorRejections = new Map<string, (error: Error) => void>();

    /** Returns the members of `NativeModules.BlePlx`. */
    createBindings() {
        return {
            ...EVENT_NAMES,
            addListener: jest.fn(),
            removeListeners: jest.fn(),
            createClient: () => (this.clientCount += 1),
            state: async () => this.state,
            startDeviceScan: this.startScan.bind(this),
            stopDeviceScan: async () => (this.activeScan = null),
            isDeviceConnected: async () => this.isConnected,
            connectToDevice: this.connectDevice.bind(this),
            cancelDeviceConnection: this.cancelConnection.bind(this),
            discoverAllServicesAndCharacteristicsForDevice: this.discoverServices.bind(this),
            servicesForDevice: async () => [],
            readCharacteristicForDevice: this.readCharacteristic.bind(this),
            monitorCharacteristicForDevice: this.monitorCharacteristic.bind(this),
            cancelTransaction: async (id: string) => this.endMonitor(id, ERROR_CODES.cancelled),
        };
    }

    getSubscriptionCounts() {
        return {
            monitors: this.monitorRejections.size,
            packetListeners: DeviceEventEmitter.listenerCount(EVENT_NAMES.ReadEvent),
            disconnectListeners: DeviceEventEmitter.listenerCount(EVENT_NAMES.DisconnectionEvent),
        };
    }

    getScanListenerCount() {
        return DeviceEventEmitter.listenerCount(EVENT_NAMES.ScanEvent);
    }

    emitState(state: string) {
        this.state = state;
        DeviceEventEmitter.emit(EVENT_NAMES.StateChangeEvent, state);
    }

    emitScanResult(fields: object) {
        DeviceEventEmitter.emit(EVENT_NAMES.ScanEvent, [null, { ...DEVICE, ...fields }]);
    }

    emitScanError(errorCode: number) {
        this.activeScan = null;
        DeviceEventEmitter.emit(EVENT_NAMES.ScanEvent, [
            createNativeError(errorCode).message,
            null,
        ]);
    }

    emitNotification(value: string | null, transactionIds = this.getMonitorIds()) {
        transactionIds.forEach((id) =>
            DeviceEventEmitter.emit(EVENT_NAMES.ReadEvent, [null, { value }, id]),
        );
    }

    getMonitorIds() {
        return [...this.monitorRejections.keys()];
    }

    emitDisconnectEvent() {
        this.isConnected = false;
        this.areServicesDiscovered = false;
        DeviceEventEmitter.emit(EVENT_NAMES.DisconnectionEvent, [null, DEVICE]);
    }

    /** Android rejects the monitor with the error. iOS emits it, then rejects as cancelled. */
    failMonitors(errorCode = ERROR_CODES.disconnected) {
        for (const id of this.getMonitorIds()) {
            if (Platform.OS === 'android') {
                this.endMonitor(id, errorCode);
            } else {
                const { message } = createNativeError(errorCode);
                DeviceEventEmitter.emit(EVENT_NAMES.ReadEvent, [message, null, id]);
                this.endMonitor(id, ERROR_CODES.cancelled);
            }
        }
    }

    dropConnection() {
        this.failMonitors();
        this.emitDisconnectEvent();
    }

    private getScanErrorCode() {
        if (this.state !== 'PoweredOn') return ERROR_CODES.poweredOff;
        if (Platform.OS === 'android') {
            if (!this.isLocationEnabled) return ERROR_CODES.locationDisabled;
            const recentScans = this.scanTimesMs.filter((timeMs) => Date.now() - timeMs < 30_000);
            if (recentScans.length >= 5) return ERROR_CODES.scanStartFailed;
        }
        return this.scanErrorCode;
    }

    private async startScan(serviceUuids: string[], options: object) {
        const errorCode = this.getScanErrorCode();
        if (errorCode !== null) return this.emitScanError(errorCode);
        this.scanTimesMs.push(Date.now());
        this.activeScan = { serviceUuids, options };
    }

    private async connectDevice(_deviceId: string, options: { timeout?: number }) {
        this.connectTimesMs.push(Date.now());
        const errorCode = this.isBallOn
            ? this.connectErrorCodes.shift()
            : await this.waitForTimeoutCode(options.timeout);
        if (errorCode !== undefined) {
            this.emitDisconnectEvent();
            throw createNativeError(errorCode);
        }
        this.isConnected = true;
        return DEVICE;
    }

    /** Never resolves without `timeoutMs`. */
    private async waitForTimeoutCode(timeoutMs?: number) {
        await (timeoutMs === undefined ? new Promise(jest.fn()) : waitForDelay(timeoutMs));
        return Platform.OS === 'ios' ? ERROR_CODES.timedOut : ERROR_CODES.cancelled;
    }

    private async cancelConnection() {
        if (!this.isConnected) throw createNativeError(ERROR_CODES.notConnected);
        this.emitDisconnectEvent();
        return DEVICE;
    }

    private async discoverServices() {
        this.areServicesDiscovered = true;
        return DEVICE;
    }

    private getCharacteristic(serviceUuid: string, uuid: string) {
        if (!this.isConnected) throw createNativeError(ERROR_CODES.notConnected);
        if (!this.areServicesDiscovered) throw createNativeError(ERROR_CODES.servicesNotDiscovered);
        const characteristic = this.characteristics.get(uuid);
        if (characteristic?.serviceUuid === serviceUuid) return characteristic;
        throw createNativeError(ERROR_CODES.characteristicNotFound);
    }

    private async readCharacteristic(_deviceId: string, serviceUuid: string, uuid: string) {
        if (this.readDelayMs > 0) await waitForDelay(this.readDelayMs);
        return this.getCharacteristic(serviceUuid, uuid);
    }

    private async monitorCharacteristic(
        _deviceId: string,
        serviceUuid: string,
        uuid: string,
        transactionId: string,
    ) {
        this.getCharacteristic(serviceUuid, uuid);
        await new Promise((_resolve, reject) => this.monitorRejections.set(transactionId, reject));
    }

    private endMonitor(transactionId: string, errorCode: number) {
        this.monitorRejections.get(transactionId)?.(createNativeError(errorCode));
        this.monitorRejections.delete(transactionId);
    }
}
