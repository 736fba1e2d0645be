import { BleError, BleErrorCode } from 'react-native-ble-plx';

import { BallError, type BallErrorKind } from './ball-transport';

const ERROR_KINDS: Partial<Record<BleErrorCode, BallErrorKind>> = {
    [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnavailable',
    [BleErrorCode.BluetoothUnauthorized]: 'bluetoothUnavailable',
    [BleErrorCode.BluetoothPoweredOff]: 'bluetoothUnavailable',
    [BleErrorCode.BluetoothInUnknownState]: 'bluetoothUnavailable',
    [BleErrorCode.BluetoothResetting]: 'bluetoothUnavailable',
    [BleErrorCode.LocationServicesDisabled]: 'locationOff',
    [BleErrorCode.ScanStartFailed]: 'scanRefused',
    // Android reports a connection timeout as a cancellation.
    [BleErrorCode.OperationCancelled]: 'unreachable',
    [BleErrorCode.OperationTimedOut]: 'unreachable',
    [BleErrorCode.DeviceConnectionFailed]: 'unreachable',
    // Includes Android's GATT status 133.
    [BleErrorCode.DeviceDisconnected]: 'unreachable',
    [BleErrorCode.DeviceNotFound]: 'unreachable',
    [BleErrorCode.DeviceNotConnected]: 'unreachable',
};

export function convertBleError(cause: unknown): BallError {
    if (cause instanceof BallError) return cause;
    if (!(cause instanceof BleError)) return new BallError('unexpected');
    return new BallError(ERROR_KINDS[cause.errorCode] ?? 'unexpected', cause.errorCode);
}
