import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runNpx, spawnNpx } from './project-copy';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** A source map names each module by its path from the project root, with a leading slash. */
const ENTRY_MODULE = '/index.ts';
const NON_PRODUCTION_MODULE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

function readBundledModules(bundleDirectory: string): string[] {
    return readdirSync(bundleDirectory)
        .filter((fileName) => fileName.endsWith('.map'))
        .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
        .flatMap((sourceMap) => sourceMapSchema.parse(JSON.parse(sourceMap)).sources);
}

export function checkBundleModules(directory: string, platform: 'android' | 'ios'): void {
    // The Hermes compiler has no Linux binary for Arm, and bytecode does not change the module list.
    runNpx(directory, ['expo', 'export', '--platform', platform, '--source-maps', '--no-bytecode']);

    const modules = readBundledModules(path.join(directory, 'dist/_expo/static/js', platform));
    assert.ok(modules.includes(ENTRY_MODULE), `The source map does not list ${ENTRY_MODULE}`);
    assert.deepEqual(
        modules.filter((modulePath) => NON_PRODUCTION_MODULE_PATTERN.test(modulePath)),
        [],
    );
}

interface ExpectedFailure {
    command: string[];
    apiUrl: string | undefined;
    expectedError: RegExp;
}

export function checkBundlingFails(
    directory: string,
    { command, apiUrl, expectedError }: ExpectedFailure,
): void {
    const { status, stderr } = spawnNpx(directory, command, apiUrl);

    assert.notEqual(status, 0, `"${command.join(' ')}" succeeded with API_URL=${apiUrl}`);
    assert.match(stderr, expectedError);
}
