import { Platform } from 'react-native';

import { createConnectionFixture, createScannerFixture, flushPromises } from './ball-stores';
import { createNativeFixture } from './native-fixture';

/** iOS reports a denial as a Bluetooth state, and Android through `PermissionsAndroid`. */
function createDeniedFixture() {
    const nativeFixture = createNativeFixture();
    const { nativeModule, androidPermissions, transport } = nativeFixture;

    function setPermissionGranted(isGranted: boolean) {
        if (Platform.OS === 'ios') nativeModule.state = isGranted ? 'PoweredOn' : 'Unauthorized';
        else androidPermissions.check.mockResolvedValue(isGranted);
    }

    setPermissionGranted(false);
    return { ...nativeFixture, ...createScannerFixture(transport), setPermissionGranted };
}

it('shows a denied permission', async () => {
    const { scanner, startScan } = createDeniedFixture();

    await startScan();

    expect(scanner.store.getState().status).toBe('permissionDenied');
});

it('scans without a tap after permission is granted in Settings', async () => {
    const { deviceEvents, statusChanges, startScan, setPermissionGranted } = createDeniedFixture();
    await startScan();

    setPermissionGranted(true);
    deviceEvents.foreground.emitEvent();
    await flushPromises();

    expect(statusChanges).toEqual(['permissionDenied', 'scanning']);
});

it('neither prompts nor connects for a saved ball after permission is revoked', async () => {
    const { nativeModule, androidPermissions, transport } = createDeniedFixture();
    const { connection, saveBall } = createConnectionFixture(transport);
    saveBall();

    connection.connectSavedBall();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(androidPermissions.requestMultiple).not.toHaveBeenCalled();
    expect(nativeModule.connectTimesMs).toEqual([]);
});

if (Platform.OS === 'android') {
    it.each([
        [30, ['android.permission.ACCESS_FINE_LOCATION']],
        [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    ])('asks on API level %i for %j', async (apiLevel, expectedPermissions) => {
        const { androidPermissions, startScan } = createDeniedFixture();
        jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

        await startScan();

        expect(androidPermissions.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
    });

    it('does not ask again on the foreground event that closing the dialog causes', async () => {
        const { androidPermissions, deviceEvents, startScan } = createDeniedFixture();
        androidPermissions.requestMultiple.mockImplementation(async () => {
            setTimeout(() => deviceEvents.foreground.emitEvent(), 100);
        });

        await startScan();
        await jest.advanceTimersByTimeAsync(5000);

        expect(androidPermissions.requestMultiple).toHaveBeenCalledTimes(1);
    });

    it('shows location as off, without flicker, until it is enabled', async () => {
        const { nativeModule, transport } = createNativeFixture();
        const { statusChanges, startScan } = createScannerFixture(transport);
        nativeModule.isLocationEnabled = false;
        await startScan();
        await jest.advanceTimersByTimeAsync(60_000);

        nativeModule.isLocationEnabled = true;
        await jest.advanceTimersByTimeAsync(2000);

        expect(statusChanges).toEqual(['locationOff', 'scanning']);
    });
}
