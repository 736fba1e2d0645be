/** Lowercase 128-bit UUIDs, the form in which scan results key their service data. */
export interface CharacteristicAddress {
    serviceUuid: string;
    characteristicUuid: string;
}

/** Stand-in values, to be replaced by a hardware vendor's: see docs/ball-protocol.md. */
export const STROKE_CHARACTERISTIC: CharacteristicAddress = {
    serviceUuid: '7d3c0001-5a1e-4b8f-9c2d-6e4f8a1b3c57',
    characteristicUuid: '7d3c0002-5a1e-4b8f-9c2d-6e4f8a1b3c57',
};

export const BATTERY_CHARACTERISTIC: CharacteristicAddress = {
    serviceUuid: '0000180f-0000-1000-8000-00805f9b34fb',
    characteristicUuid: '00002a19-0000-1000-8000-00805f9b34fb',
};

export const FIRMWARE_CHARACTERISTIC: CharacteristicAddress = {
    serviceUuid: '0000180a-0000-1000-8000-00805f9b34fb',
    characteristicUuid: '00002a26-0000-1000-8000-00805f9b34fb',
};
