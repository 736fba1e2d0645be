import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkAndroidProject } from './release/android-project';
import { checkBundleModules, checkBundlingFails } from './release/bundles';
import { checkIosProject } from './release/ios-project';
import { RELEASE_API_URL, runInProjectCopy, runNpx } from './release/project-copy';

/** Gradle and Xcode run `export:embed` in a release build. */
const BUNDLE_COMMANDS = {
    export: ['expo', 'export', '--platform', 'ios'],
    'export:embed': [
        'expo',
        'export:embed',
        '--platform',
        'android',
        '--dev',
        'false',
        '--bundle-output',
        'index.bundle',
    ],
};

const INVALID_SETTINGS = [
    {
        description: 'a missing API_URL',
        apiUrl: undefined,
        hasFirebase: true,
        expectedError: /API_URL must be an https:.* received undefined/,
    },
    {
        description: 'an HTTP API_URL',
        apiUrl: 'http://api.rollmark.test',
        hasFirebase: true,
        expectedError: /API_URL must be an https:.* received "http:/,
    },
    {
        description: 'missing Firebase credentials',
        apiUrl: RELEASE_API_URL,
        hasFirebase: false,
        expectedError: /Firebase credential files are missing/,
    },
];

for (const [commandName, command] of Object.entries(BUNDLE_COMMANDS)) {
    for (const { description, apiUrl, hasFirebase, expectedError } of INVALID_SETTINGS) {
        test(`expo ${commandName} rejects ${description}`, () =>
            runInProjectCopy({ hasFirebase }, (directory) =>
                checkBundlingFails(directory, { command, apiUrl, expectedError }),
            ));
    }
}

test('the config that expo-constants embeds contains API_URL', () =>
    runInProjectCopy({ hasFirebase: true }, (directory) => {
        const appConfig = runNpx(directory, ['expo', 'config', '--type', 'public', '--json']);

        assert.equal(JSON.parse(appConfig).extra.apiUrl, 'https://api.rollmark.test');
    }));

for (const hasFirebase of [false, true]) {
    test(`prebuild ${hasFirebase ? 'with' : 'without'} Firebase generates the expected native projects`, () =>
        runInProjectCopy({ hasFirebase }, async (directory) => {
            runNpx(directory, ['expo', 'prebuild', '--no-install']);

            await checkAndroidProject(directory, hasFirebase);
            checkIosProject(directory, hasFirebase);
        }));
}

for (const platform of ['android', 'ios'] as const) {
    test(`the ${platform} bundle contains no module from dev/ or test/`, () =>
        runInProjectCopy({ hasFirebase: true }, (directory) =>
            checkBundleModules(directory, platform),
        ));
}
