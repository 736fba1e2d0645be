import path from 'node:path';

import { createHttpApiClient } from '@/api/http-api-client';

import { API_PORT } from './api-port';
import { loadDemoData } from './demo/load-demo-data';
import { DEMO_COACH, DEMO_GOLFER, DEMO_PASSWORD } from './demo/logins';
import { type ChildProcessHandle, startChildProcess } from './processes/child-process';
import { startServerProcess } from './processes/server-process';

/** Not the server's default database, so that a deployment never has the demo accounts. */
const DATABASE_PATH = path.join(__dirname, 'rollmark.sqlite3');
/** Lets a phone on the same network reach the server. */
const ALL_INTERFACES = '0.0.0.0';

/** Arguments after `npm run dev --` go to Expo. */
function startExpo(): ChildProcessHandle {
    const args = ['start', __dirname, '--dev-client', ...process.argv.slice(2)];
    return startChildProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        stdio: 'inherit',
    });
}

/** Resolves to the exit code of the process that ends first. */
async function runDevelopmentProcesses(): Promise<number> {
    console.log('Starting the server');
    const server = await startServerProcess({
        host: ALL_INTERFACES,
        port: API_PORT,
        databasePath: DATABASE_PATH,
        output: 'inherit',
    });
    await loadDemoData((token) => createHttpApiClient(server.url, token));
    console.log(`API: ${server.url}, database ${path.relative(process.cwd(), DATABASE_PATH)}`);
    console.log(
        `Demo logins: ${DEMO_GOLFER.email}, ${DEMO_COACH.email}, password ${DEMO_PASSWORD}`,
    );

    const expo = startExpo();
    const exitCode = await Promise.race([server.exited, expo.exited]);
    if (expo.isRunning()) console.log('The server has stopped, so Expo stops too.');
    await Promise.all([server.stopProcess(), expo.stopProcess()]);
    return exitCode ?? 1;
}

// The default signal handlers would skip the exit listeners that stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

runDevelopmentProcesses().then(
    (exitCode) => process.exit(exitCode),
    (error: Error) => {
        console.error(error.message);
        process.exit(1);
    },
);
