import { createPairedFixture } from './ble/ball-stores';
import { FakeBall } from './fake-ball';
import { encodeStrokePacket } from './fake-ball-packet';

describe('FakeBall', () => {
    it('wraps its strokeId after 65535', async () => {
        const fakeBall = new FakeBall();
        for (let strokeCount = 0; strokeCount < 65_534; strokeCount += 1) fakeBall.sendStroke();
        const { strokes } = await createPairedFixture(fakeBall);

        fakeBall.sendStroke();
        fakeBall.sendStroke();

        expect(strokes).toMatchObject([{ strokeId: 65_535 }, { strokeId: 0 }]);
    });

    it('takes its strokeId from the given counter', async () => {
        const fakeBall = new FakeBall({ nextStrokeId: () => 500 });
        const { strokes } = await createPairedFixture(fakeBall);

        fakeBall.sendStroke();

        expect(strokes).toMatchObject([{ strokeId: 500 }]);
    });
});

describe('encodeStrokePacket', () => {
    it('writes 12 little-endian bytes with the valid flag set', () => {
        const readings = { speedMs: 1.5, launchDeg: 1.5, spinRpm: 40, startLineDeg: -0.3 };

        const packet = encodeStrokePacket({ ...readings, strokeId: 7, batteryPct: 82 });

        expect(Buffer.from(packet).toString('hex')).toBe('0700dc050f002800e2ff5201');
    });
});
