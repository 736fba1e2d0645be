import type { Stroke } from './types';

/** Layout of a stroke notification. Multi-byte fields are little-endian. */
export const STROKE_PACKET = {
    byteLength: 12,
    offsets: { strokeId: 0, speed: 2, launch: 4, spin: 6, startLine: 8, battery: 10, flags: 11 },
    /** Raw counts per m/s or per degree. */
    scales: { speed: 1000, launch: 10, startLine: 100 },
    validFlag: 0b1,
} as const;

const MAX_BATTERY_PCT = 100;
const LITTLE_ENDIAN = true;

/** Returns null for a packet with the wrong length, a clear valid flag or a battery above 100. */
export function decodeStrokePacket(bytes: Uint8Array): Stroke | null {
    const { byteLength, offsets, scales, validFlag } = STROKE_PACKET;
    if (bytes.byteLength !== byteLength) return null;

    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const isFlaggedValid = (view.getUint8(offsets.flags) & validFlag) !== 0;
    const batteryPct = view.getUint8(offsets.battery);
    if (!isFlaggedValid || batteryPct > MAX_BATTERY_PCT) return null;

    return {
        strokeId: view.getUint16(offsets.strokeId, LITTLE_ENDIAN),
        speedMs: view.getUint16(offsets.speed, LITTLE_ENDIAN) / scales.speed,
        launchDeg: view.getInt16(offsets.launch, LITTLE_ENDIAN) / scales.launch,
        spinRpm: view.getInt16(offsets.spin, LITTLE_ENDIAN),
        startLineDeg: view.getInt16(offsets.startLine, LITTLE_ENDIAN) / scales.startLine,
        batteryPct,
    };
}
