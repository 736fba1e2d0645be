import { FAKE_BALL_ID } from '../fake-ball';
import { createScannerFixture, flushPromises } from './ball-stores';
import { ERROR_CODES, UUIDS } from './fake-native-module';
import { createNativeFixture } from './native-fixture';

function createFixture() {
    const nativeFixture = createNativeFixture();
    return { ...nativeFixture, ...createScannerFixture(nativeFixture.transport) };
}

function createServiceData(batteryByte: number) {
    return { [UUIDS.batteryService]: btoa(String.fromCharCode(batteryByte)) };
}

describe('starting a scan', () => {
    it('creates no native client before the first scan', () => {
        const { nativeModule, scanner } = createFixture();

        scanner.stopScan();

        expect(nativeModule.clientCount).toBe(0);
    });

    it('filters by the stroke service and allows duplicates', async () => {
        const { nativeModule, startScan } = createFixture();

        await startScan();

        expect(nativeModule.activeScan).toMatchObject({
            serviceUuids: [UUIDS.strokeService],
            options: { allowDuplicates: true },
        });
    });

    it('keeps one listener when a scan replaces another', async () => {
        const { nativeModule, transport } = createFixture();
        const listeners = { onAdvertisement: jest.fn(), onError: jest.fn() };

        await transport.startScan(listeners);
        await transport.startScan(listeners);

        expect(nativeModule.getScanListenerCount()).toBe(1);
    });

    it.each([
        ['Unknown', 'starting'],
        ['Resetting', 'starting'],
        ['PoweredOff', 'bluetoothOff'],
        ['Unsupported', 'unsupported'],
    ])('shows the state %s as %s', async (state, expectedStatus) => {
        const { nativeModule, scanner, startScan } = createFixture();
        nativeModule.state = state;

        await startScan();

        expect(scanner.store.getState().status).toBe(expectedStatus);
    });

    it('scans for a full 15 s after 20 s in the Unknown state', async () => {
        const { nativeModule, scanner, startScan } = createFixture();
        nativeModule.state = 'Unknown';
        await startScan();
        await jest.advanceTimersByTimeAsync(20_000);

        nativeModule.emitState('PoweredOn');
        await jest.advanceTimersByTimeAsync(14_999);

        expect(scanner.store.getState()).toMatchObject({ status: 'scanning', remainingSeconds: 1 });
        expect(nativeModule.activeScan).not.toBeNull();
    });

    it('starts without a tap when Bluetooth is turned on', async () => {
        const { nativeModule, statusChanges, startScan } = createFixture();
        nativeModule.state = 'PoweredOff';
        await startScan();

        nativeModule.emitState('PoweredOn');
        await flushPromises();

        expect(statusChanges).toEqual(['bluetoothOff', 'scanning']);
    });
});

describe('opening Pair Ball six times in 20 s', () => {
    async function startSixScans() {
        const fixture = createFixture();
        for (let scanCount = 0; scanCount < 5; scanCount += 1) {
            await fixture.startScan();
            await jest.advanceTimersByTimeAsync(4000);
            fixture.scanner.stopScan();
        }
        fixture.statusChanges.length = 0;
        await fixture.startScan();
        return fixture;
    }

    it('scans as soon as the system allows, without finishing first', async () => {
        const { nativeModule, statusChanges } = await startSixScans();

        await jest.advanceTimersByTimeAsync(10_000);

        expect(statusChanges).toEqual(['starting', 'scanning']);
        expect(nativeModule.activeScan).not.toBeNull();
    });

    it('runs no scan after leaving', async () => {
        const { nativeModule, scanner } = await startSixScans();

        scanner.stopScan();
        await jest.advanceTimersByTimeAsync(12_000);

        expect(nativeModule.activeScan).toBeNull();
        expect(nativeModule.getScanListenerCount()).toBe(0);
    });
});

describe('scan results', () => {
    it('lists a result without service data with an unknown battery', async () => {
        const { nativeModule, scanner, startScan } = createFixture();
        await startScan();

        nativeModule.emitScanResult({ rssi: -60 });

        expect(scanner.store.getState().balls).toEqual([
            { id: FAKE_BALL_ID, name: null, rssi: -60, batteryPct: null },
        ]);
    });

    it('merges partial results into one row that keeps its name and battery', async () => {
        const { nativeModule, scanner, startScan } = createFixture();
        await startScan();

        nativeModule.emitScanResult({ rssi: -60 });
        nativeModule.emitScanResult({ localName: 'Ball 4F2A', serviceData: createServiceData(82) });
        nativeModule.emitScanResult({ rssi: -55 });

        expect(scanner.store.getState().balls).toEqual([
            { id: FAKE_BALL_ID, name: 'Ball 4F2A', rssi: -55, batteryPct: 82 },
        ]);
    });

    it.each([
        ['an empty battery as 0%', { serviceData: createServiceData(0) }, { batteryPct: 0 }],
        ['battery 255 as unknown', { serviceData: createServiceData(255) }, { batteryPct: null }],
        ['RSSI 127 as unknown', { rssi: 127 }, { rssi: null }],
        [
            'the advertised name, not the cached one',
            { name: 'Old', localName: 'New' },
            { name: 'New' },
        ],
    ])('reads %s', async (_description, fields, expectedBall) => {
        const { nativeModule, scanner, startScan } = createFixture();
        await startScan();

        nativeModule.emitScanResult(fields);

        expect(scanner.store.getState().balls).toMatchObject([expectedBall]);
    });
});

describe('scan errors', () => {
    it('shows Bluetooth as off when the scan error precedes the state change', async () => {
        const { nativeModule, scanner, startScan } = createFixture();
        await startScan();

        nativeModule.emitScanError(ERROR_CODES.poweredOff);
        nativeModule.emitState('PoweredOff');
        await jest.advanceTimersByTimeAsync(60_000);

        expect(scanner.store.getState().status).toBe('bluetoothOff');
    });

    it('fails when the system still refuses after the throttle window', async () => {
        const { nativeModule, statusChanges, startScan } = createFixture();
        nativeModule.scanErrorCode = ERROR_CODES.scanStartFailed;

        await startScan();
        await jest.advanceTimersByTimeAsync(32_000);

        expect(statusChanges).toEqual(['failed']);
    });

    it('reports an unexpected error by its code', async () => {
        const { nativeModule, crashReporter, startScan } = createFixture();
        await startScan();

        nativeModule.emitScanError(ERROR_CODES.unknown);

        expect(crashReporter.errors).toEqual([new Error('bluetooth failed: BallError, code 0')]);
    });
});
