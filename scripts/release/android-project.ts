import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';
import { z } from 'zod';

import { listAndroidLibraryDirectories } from './linked-libraries';

const EXPECTED_PERMISSIONS = {
    'android.permission.ACCESS_COARSE_LOCATION': { 'android:maxSdkVersion': '30' },
    'android.permission.ACCESS_FINE_LOCATION': { 'android:maxSdkVersion': '30' },
    'android.permission.ACCESS_NETWORK_STATE': {},
    'android.permission.BLUETOOTH': {},
    'android.permission.BLUETOOTH_ADMIN': {},
    'android.permission.BLUETOOTH_CONNECT': {},
    'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation' },
    'android.permission.INTERNET': {},
    'android.permission.VIBRATE': {},
};

const permissionSchema = z.object({
    'android:name': z.string(),
    'android:maxSdkVersion': z.string().optional(),
    'android:usesPermissionFlags': z.string().optional(),
    'tools:node': z.string().optional(),
});

/** The XML parser puts an element's attributes under `$`. */
const permissionElementsSchema = z.array(z.object({ $: permissionSchema })).default([]);

const manifestSchema = z.object({
    'uses-permission': permissionElementsSchema,
    'uses-permission-sdk-23': permissionElementsSchema,
});

type Permission = z.infer<typeof permissionSchema>;

async function readPermissions(gradleProjectDirectory: string): Promise<Permission[]> {
    const manifestPath = path.join(gradleProjectDirectory, 'src/main/AndroidManifest.xml');
    if (!existsSync(manifestPath)) return [];

    const document = await XML.readXMLAsync({ path: manifestPath });
    // An element without attributes or children is parsed as a string.
    if (typeof document.manifest === 'string') return [];

    const elements = Object.values(manifestSchema.parse(document.manifest)).flat();
    return elements.map((element) => element.$);
}

/** Prebuild leaves manifest merging to Gradle. Here the last declaration of a name takes priority. */
function mergePermissions(permissions: Permission[]): Record<string, object> {
    const attributesByName: Record<string, object> = {};
    for (const { 'android:name': name, 'tools:node': mergeRule, ...attributes } of permissions) {
        if (mergeRule === 'remove') delete attributesByName[name];
        else attributesByName[name] = attributes;
    }
    return attributesByName;
}

export async function checkAndroidProject(directory: string, hasFirebase: boolean): Promise<void> {
    const appDirectory = path.join(directory, 'android/app');
    const libraryDirectories = listAndroidLibraryDirectories(directory);
    const permissions = await Promise.all(
        [...libraryDirectories, appDirectory].map(readPermissions),
    );
    const buildScript = readFileSync(path.join(appDirectory, 'build.gradle'), 'utf8');

    assert.deepEqual(mergePermissions(permissions.flat()), EXPECTED_PERMISSIONS);
    assert.deepEqual(
        {
            isFirebaseLinked: libraryDirectories.some((library) =>
                library.includes('@react-native-firebase'),
            ),
            isFirebaseConfigured: buildScript.includes('com.google.firebase.crashlytics'),
        },
        { isFirebaseLinked: hasFirebase, isFirebaseConfigured: hasFirebase },
    );
}
