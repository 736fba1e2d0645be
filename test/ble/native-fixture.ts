import './register-native-module';

import { DeviceEventEmitter, NativeModules, PermissionsAndroid } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { BleBallTransport } from '@/services/ball/ble-ball-transport';

import { encodeStrokePacket } from '../fake-ball-packet';
import { FakeNativeModule } from './fake-native-module';

/** `BleManager` is a singleton, so it and its listeners would outlive a test. */
function resetLibrary() {
    Object.assign(BleManager, { sharedInstance: null });
    DeviceEventEmitter.removeAllListeners();
}

/** Runs the real adapter and library on a new fake native module, with a fake clock at 0. */
export function createNativeFixture() {
    jest.useFakeTimers({ now: 0 });
    resetLibrary();
    const nativeModule = new FakeNativeModule();
    Object.assign(NativeModules.BlePlx, nativeModule.createBindings());

    const androidPermissions = {
        check: jest.fn(async (_permission: string) => true),
        requestMultiple: jest.fn(async (_permissions: string[]) => {}),
    };
    Object.assign(PermissionsAndroid, androidPermissions);

    return { nativeModule, androidPermissions, transport: new BleBallTransport() };
}

export function encodeStrokeValue(strokeId: number) {
    const readings = { speedMs: 1.537, launchDeg: 1.5, spinRpm: -40, startLineDeg: -0.83 };
    const packet = encodeStrokePacket({ ...readings, strokeId, batteryPct: 77 });
    return Buffer.from(packet).toString('base64');
}
