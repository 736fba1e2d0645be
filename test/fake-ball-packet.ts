import { type Stroke, STROKE_PACKET } from '@/domain';

const LITTLE_ENDIAN = true;

/** The inverse of `decodeStrokePacket`. Readings are rounded to the packet's resolution. */
export function encodeStrokePacket(stroke: Stroke): Uint8Array {
    const { byteLength, offsets, scales, validFlag } = STROKE_PACKET;
    const rawSpeed = Math.round(stroke.speedMs * scales.speed);
    const rawLaunch = Math.round(stroke.launchDeg * scales.launch);
    const rawStartLine = Math.round(stroke.startLineDeg * scales.startLine);

    const view = new DataView(new ArrayBuffer(byteLength));
    view.setUint16(offsets.strokeId, stroke.strokeId, LITTLE_ENDIAN);
    view.setUint16(offsets.speed, rawSpeed, LITTLE_ENDIAN);
    view.setInt16(offsets.launch, rawLaunch, LITTLE_ENDIAN);
    view.setInt16(offsets.spin, Math.round(stroke.spinRpm), LITTLE_ENDIAN);
    view.setInt16(offsets.startLine, rawStartLine, LITTLE_ENDIAN);
    view.setUint8(offsets.battery, stroke.batteryPct);
    view.setUint8(offsets.flags, validFlag);
    return new Uint8Array(view.buffer);
}
