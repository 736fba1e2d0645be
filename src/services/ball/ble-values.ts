import type { Base64, Device } from 'react-native-ble-plx';

import type { DiscoveredBall } from './ball-transport';
import { BATTERY_CHARACTERISTIC } from './protocol';

/** The sentinel value that iOS reports for an unavailable RSSI. */
const UNAVAILABLE_RSSI = 127;

/** Returns no bytes for a `value` that is missing or not Base64. */
export function decodeBase64(value: Base64 | null): Uint8Array {
    try {
        return Uint8Array.from(atob(value ?? ''), (character) => character.charCodeAt(0));
    } catch {
        return new Uint8Array();
    }
}

export function decodeBatteryPct(value: Base64 | null): number | null {
    const [batteryPct] = decodeBase64(value);
    return batteryPct !== undefined && batteryPct <= 100 ? batteryPct : null;
}

export function decodeFirmware(value: Base64 | null): string | null {
    return new TextDecoder().decode(decodeBase64(value)) || null;
}

export function decodeAdvertisement(device: Device): DiscoveredBall {
    const batteryValue = device.serviceData?.[BATTERY_CHARACTERISTIC.serviceUuid] ?? null;
    return {
        id: device.id,
        // `name` comes from the system's cache and can be out of date.
        name: device.localName ?? device.name,
        rssi: device.rssi === UNAVAILABLE_RSSI ? null : device.rssi,
        batteryPct: decodeBatteryPct(batteryValue),
    };
}
