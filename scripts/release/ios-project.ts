import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXPECTED_USAGE_DESCRIPTIONS = {
    NSBluetoothAlwaysUsageDescription:
        'Rollmark uses Bluetooth to connect to your sensor ball and receive each putt.',
    // A build phase of expo-dev-launcher deletes this key from every build except Debug.
    NSLocalNetworkUsageDescription:
        'Expo Dev Launcher uses the local network to discover and connect to development servers running on your computer.',
};

const USAGE_DESCRIPTION_PATTERN = /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)</g;

function parseUsageDescriptions(infoPlist: string): Record<string, string> {
    const matches = [...infoPlist.matchAll(USAGE_DESCRIPTION_PATTERN)];
    return Object.fromEntries(matches.map(([, key, description]) => [key, description]));
}

export function checkIosProject(directory: string, hasFirebase: boolean): void {
    const appDirectory = path.join(directory, 'ios/Rollmark');
    const infoPlist = readFileSync(path.join(appDirectory, 'Info.plist'), 'utf8');
    const appDelegate = readFileSync(path.join(appDirectory, 'AppDelegate.swift'), 'utf8');

    assert.deepEqual(parseUsageDescriptions(infoPlist), EXPECTED_USAGE_DESCRIPTIONS);
    assert.deepEqual(
        {
            hasBackgroundModes: infoPlist.includes('UIBackgroundModes'),
            isFirebaseConfigured: appDelegate.includes('FirebaseApp.configure()'),
        },
        { hasBackgroundModes: false, isFirebaseConfigured: hasFirebase },
    );
}
