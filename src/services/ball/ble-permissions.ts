import { type Permission, PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** Empty on iOS, which prompts by itself and reports a denial as a Bluetooth state. */
function getRuntimePermissions(): Permission[] {
    if (Platform.OS !== 'android') return [];
    return Platform.Version >= ANDROID_12_API_LEVEL
        ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
        : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasRuntimePermissions(): Promise<boolean> {
    const results = await Promise.all(
        getRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    return results.every((isGranted) => isGranted);
}

export async function requestRuntimePermissions(): Promise<void> {
    if (await hasRuntimePermissions()) return;
    await PermissionsAndroid.requestMultiple(getRuntimePermissions());
}
