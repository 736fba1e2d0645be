import { BallError } from '@/services/ball/ball-transport';
import { createScannerFixture, flushPromises } from '@test/ble/ball-stores';
import { FAKE_BALL_ID, FakeBall } from '@test/fake-ball';

function createFixture() {
    jest.useFakeTimers();
    const fakeBall = new FakeBall();
    return { fakeBall, ...createScannerFixture(fakeBall) };
}

describe('startScan', () => {
    it('lists a ball with its name, signal strength and battery', async () => {
        const { scanner, startScan } = createFixture();

        await startScan();

        expect(scanner.store.getState().balls).toEqual([
            { id: FAKE_BALL_ID, name: 'Ball 4F2A', rssi: -48, batteryPct: 82 },
        ]);
    });

    it('keeps balls in the order of discovery, whatever their signal', async () => {
        const { fakeBall, scanner, startScan } = createFixture();
        fakeBall.setInRange(false);
        fakeBall.setSecondBallInRange(true);
        await startScan();

        fakeBall.setInRange(true);

        expect(scanner.store.getState().balls).toMatchObject([{ rssi: -88 }, { rssi: -48 }]);
    });

    it.each([
        [0, 'scanning', 15],
        [14_999, 'scanning', 1],
        [15_000, 'finished', 0],
    ])('after %i ms is %s with %i s remaining', async (elapsedMs, status, remainingSeconds) => {
        const { scanner, startScan } = createFixture();
        await startScan();

        await jest.advanceTimersByTimeAsync(elapsedMs);

        expect(scanner.store.getState()).toMatchObject({ status, remainingSeconds });
    });

    it('replaces a running scan with an empty list and a new countdown', async () => {
        const { fakeBall, scanner, startScan } = createFixture();
        await startScan();
        await jest.advanceTimersByTimeAsync(10_000);
        fakeBall.setInRange(false);

        await startScan();
        await jest.advanceTimersByTimeAsync(1000);

        expect(scanner.store.getState()).toEqual({
            status: 'scanning',
            balls: [],
            remainingSeconds: 14,
        });
    });

    it('keeps the countdown running through a foreground event', async () => {
        const { scanner, deviceEvents, startScan } = createFixture();
        await startScan();
        await jest.advanceTimersByTimeAsync(5000);

        deviceEvents.foreground.emitEvent();
        await flushPromises();

        expect(scanner.store.getState().remainingSeconds).toBe(10);
    });

    it('clears the list when Bluetooth is turned off during the scan', async () => {
        const { fakeBall, scanner, startScan } = createFixture();
        await startScan();

        fakeBall.setBluetoothState('off');
        await jest.advanceTimersByTimeAsync(20_000);

        expect(scanner.store.getState()).toMatchObject({ status: 'bluetoothOff', balls: [] });
    });

    it('shows a phone without Bluetooth LE as unsupported', async () => {
        const { fakeBall, scanner, startScan } = createFixture();
        fakeBall.setBluetoothState('unsupported');

        await startScan();

        expect(scanner.store.getState().status).toBe('unsupported');
    });

    it.each(['requestPermission', 'getState'] as const)('fails when %s rejects', async (method) => {
        const { fakeBall, scanner, startScan } = createFixture();
        jest.spyOn(fakeBall, method).mockRejectedValue(new Error('No activity'));

        await startScan();

        expect(scanner.store.getState().status).toBe('failed');
    });

    it('scans again after a failure', async () => {
        const { fakeBall, statusChanges, startScan } = createFixture();
        jest.spyOn(fakeBall, 'startScan').mockImplementationOnce(async ({ onError }) =>
            onError(new BallError('unexpected')),
        );
        await startScan();

        await startScan();

        expect(statusChanges).toEqual(['failed', 'starting', 'scanning']);
    });
});

describe.each<[string, (fakeBall: FakeBall, isAvailable: boolean) => void]>([
    ['permissionDenied', (fakeBall, isGranted) => fakeBall.setPermissionGranted(isGranted)],
    ['bluetoothOff', (fakeBall, isOn) => fakeBall.setBluetoothState(isOn ? 'on' : 'off')],
    ['locationOff', (fakeBall, isEnabled) => fakeBall.setLocationEnabled(isEnabled)],
])('the status %s', (blockedStatus, setAvailable) => {
    it('lasts until its cause is removed, and then the scan starts', async () => {
        const { fakeBall, statusChanges, startScan } = createFixture();
        setAvailable(fakeBall, false);
        await startScan();
        await jest.advanceTimersByTimeAsync(60_000);

        setAvailable(fakeBall, true);
        await jest.advanceTimersByTimeAsync(2000);

        expect(statusChanges).toEqual([blockedStatus, 'scanning']);
    });

    it('leads to no scan after stopScan', async () => {
        const { fakeBall, scanner, deviceEvents, statusChanges, startScan } = createFixture();
        setAvailable(fakeBall, false);
        await startScan();

        scanner.stopScan();
        setAvailable(fakeBall, true);
        deviceEvents.foreground.emitEvent();
        await jest.advanceTimersByTimeAsync(2000);

        expect(statusChanges).toEqual([blockedStatus]);
    });
});

describe('stopScan', () => {
    it('finishes a running scan with the balls found so far', async () => {
        const { fakeBall, scanner, startScan } = createFixture();
        await startScan();

        scanner.stopScan();
        fakeBall.setSecondBallInRange(true);

        expect(scanner.store.getState()).toMatchObject({
            status: 'finished',
            balls: [{ name: 'Ball 4F2A' }],
        });
    });

    it('cancels a scan that is waiting for the permission dialog', async () => {
        const { fakeBall, scanner } = createFixture();
        const scanSpy = jest.spyOn(fakeBall, 'startScan');
        scanner.startScan();

        scanner.stopScan();
        await flushPromises();

        expect(scanSpy).not.toHaveBeenCalled();
    });
});
