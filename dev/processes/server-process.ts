import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import { type ChildProcessHandle, startChildProcess } from './child-process';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const STARTUP_TIMEOUT_MS = 45_000;
const HEALTH_POLL_INTERVAL_MS = 100;

const runCommand = promisify(execFile);

interface ServerOptions {
    host: string;
    /** 0 selects a free port. */
    port: number;
    databasePath: string;
    output: 'inherit' | 'ignore';
}

type ServerProcess = ChildProcessHandle & { url: string };

async function findPythonExecutable(): Promise<string> {
    const script = 'import sys, alembic, uvicorn; print(sys.executable)';
    try {
        const args = ['run', 'python', '-c', script];
        const { stdout } = await runCommand('poetry', args, { cwd: SERVER_DIRECTORY });
        return stdout.trim();
    } catch (cause) {
        throw new Error(
            'The Poetry environment of server/ is missing. Install Poetry 2, then run: poetry -C server install',
            { cause },
        );
    }
}

/** Binds and releases the port. Otherwise another server could answer the health check. */
async function requireFreePort({ host, port }: ServerOptions): Promise<number> {
    const listener = createServer().listen(port, host);
    await once(listener, 'listening').catch((cause: unknown) => {
        throw new Error(`Port ${port} is in use. Stop the process that listens on it.`, { cause });
    });
    const address = listener.address();
    await once(listener.close(), 'close');
    return typeof address === 'object' && address ? address.port : port;
}

async function waitUntilHealthy(server: ServerProcess): Promise<void> {
    const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
    while (server.isRunning() && !signal.aborted) {
        const response = await fetch(`${server.url}/health`, { signal }).catch(() => null);
        if (response?.ok) return;
        await waitForTimeout(HEALTH_POLL_INTERVAL_MS);
    }
    await server.stopProcess();
    throw new Error(`The server exited or timed out before ${server.url}/health answered.`);
}

/** Migrates the database and starts the server on it, with CORS open to every origin. */
export async function startServerProcess(options: ServerOptions): Promise<ServerProcess> {
    const python = await findPythonExecutable();
    const processOptions = {
        cwd: SERVER_DIRECTORY,
        env: {
            ...process.env,
            DATABASE_URL: `sqlite:///${options.databasePath}`,
            CORS_ORIGINS: '*',
        },
    };
    await runCommand(python, ['-m', 'alembic', 'upgrade', 'head'], processOptions);

    const port = await requireFreePort(options);
    const flags = ['--factory', `--host=${options.host}`, `--port=${port}`, '--log-level=warning'];
    const uvicorn = startChildProcess(
        python,
        ['-m', 'uvicorn', 'rollmark_api.main:create_app', ...flags],
        { ...processOptions, stdio: ['ignore', options.output, options.output] },
    );
    const server = { ...uvicorn, url: `http://127.0.0.1:${port}` };
    await waitUntilHealthy(server);
    return server;
}
