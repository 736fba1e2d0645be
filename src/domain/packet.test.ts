import * as fc from 'fast-check';

import { encodeStrokePacket } from '@test/fake-ball-packet';

import { decodeStrokePacket } from './packet';

const SEED = 1;

function decodeHex(hex: string) {
    return decodeStrokePacket(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

describe('decodeStrokePacket', () => {
    it('reads each little-endian field in its unit', () => {
        expect(decodeHex('0201 dc05 0f00 2800 1e00 50 01')).toEqual({
            strokeId: 258,
            speedMs: 1.5,
            launchDeg: 1.5,
            spinRpm: 40,
            startLineDeg: 0.3,
            batteryPct: 80,
        });
    });

    it('reads launch, spin and start line as signed, and id and speed as unsigned', () => {
        expect(decodeHex('ffff ffff ffff ffff ffff 00 01')).toEqual({
            strokeId: 65535,
            speedMs: 65.535,
            launchDeg: -0.1,
            spinRpm: -1,
            startLineDeg: -0.01,
            batteryPct: 0,
        });
    });

    it.each([
        ['no bytes', ''],
        ['11 bytes', '0100 dc05 0f00 2800 1e00 01'],
        ['13 bytes', '0100 dc05 0f00 2800 1e00 50 01 01'],
        ['a clear valid flag', '0100 dc05 0f00 2800 1e00 50 fe'],
        ['a battery of 101', '0100 dc05 0f00 2800 1e00 65 01'],
    ])('returns null for %s', (_description, hex) => {
        expect(decodeHex(hex)).toBeNull();
    });

    it('accepts a battery of 100', () => {
        expect(decodeHex('0100 dc05 0f00 2800 1e00 64 01')?.batteryPct).toBe(100);
    });

    it('ignores the other flag bits', () => {
        expect(decodeHex('0100 dc05 0f00 2800 1e00 50 ff')?.speedMs).toBe(1.5);
    });

    it('reads a packet that starts inside a larger buffer', () => {
        const bytes = Uint8Array.of(9, 9, 7, 0, 0xdc, 5, 0, 0, 0, 0, 0, 0, 80, 1, 9);

        expect(decodeStrokePacket(bytes.subarray(2, 14))?.strokeId).toBe(7);
    });

    it('inverts the encoding of any stroke', () => {
        const uint16 = fc.integer({ min: 0, max: 65535 });
        const int16 = fc.integer({ min: -32768, max: 32767 });
        const strokes = fc.record({
            strokeId: uint16,
            speedMs: uint16.map((count) => count / 1000),
            launchDeg: int16.map((count) => count / 10),
            spinRpm: int16,
            startLineDeg: int16.map((count) => count / 100),
            batteryPct: fc.integer({ min: 0, max: 100 }),
        });

        const property = fc.property(strokes, (stroke) => {
            expect(decodeStrokePacket(encodeStrokePacket(stroke))).toEqual(stroke);
        });

        fc.assert(property, { seed: SEED });
    });

    it('returns null or finite readings for any bytes', () => {
        const property = fc.property(fc.uint8Array({ minLength: 10, maxLength: 14 }), (bytes) => {
            const readings = Object.values(decodeStrokePacket(bytes) ?? {});
            expect(readings.every(Number.isFinite)).toBe(true);
        });

        fc.assert(property, { seed: SEED, numRuns: 1000 });
    });
});
