import { execFileSync, spawnSync, type SpawnSyncReturns } from 'node:child_process';
import {
    cpSync,
    existsSync,
    mkdtempSync,
    realpathSync,
    rmSync,
    symlinkSync,
    writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FIREBASE_CREDENTIAL_FILES, PROJECT_ROOT } from '../../config/project-files';

/** `.test` is a reserved top-level domain. No check connects to it. */
export const RELEASE_API_URL = 'https://api.rollmark.test';

/** Ignored files are left out, so a developer's .env, credentials and native projects are too. */
function listSourceFiles(): string[] {
    const gitArguments = ['ls-files', '-z', '--cached', '--others', '--exclude-standard'];
    return execFileSync('git', gitArguments, { cwd: PROJECT_ROOT, encoding: 'utf8' })
        .split('\0')
        .filter((file) => file !== '' && existsSync(path.join(PROJECT_ROOT, file)));
}

/** Prebuild copies these files without validating them; only a native build reads their values. */
function writeDummyFirebaseCredentials(directory: string): void {
    writeFileSync(path.join(directory, FIREBASE_CREDENTIAL_FILES.android), '{}');
    writeFileSync(
        path.join(directory, FIREBASE_CREDENTIAL_FILES.ios),
        '<plist version="1.0"><dict></dict></plist>',
    );
}

/** Calls `runCheck` with a temporary copy of the project, then deletes the copy. */
export async function runInProjectCopy(
    { hasFirebase }: { hasFirebase: boolean },
    runCheck: (directory: string) => void | Promise<void>,
): Promise<void> {
    const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'rollmark-release-')));
    try {
        for (const file of listSourceFiles()) {
            cpSync(path.join(PROJECT_ROOT, file), path.join(directory, file));
        }
        symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
        if (hasFirebase) writeDummyFirebaseCredentials(directory);
        await runCheck(directory);
    } finally {
        rmSync(directory, { recursive: true });
    }
}

export function spawnNpx(
    directory: string,
    command: string[],
    apiUrl: string | undefined,
): SpawnSyncReturns<string> {
    return spawnSync('npx', ['--no', '--', ...command], {
        cwd: directory,
        encoding: 'utf8',
        env: { ...process.env, API_URL: apiUrl, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    });
}

/** Runs `command` with a valid API_URL and returns its standard output. Throws if it fails. */
export function runNpx(directory: string, command: string[]): string {
    const { status, stdout, stderr } = spawnNpx(directory, command, RELEASE_API_URL);
    if (status !== 0) {
        throw new Error(`"${command.join(' ')}" exited with status ${status}:\n${stdout}${stderr}`);
    }
    return stdout;
}
