import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startServerProcess } from '@dev/processes/server-process';

export interface ApiServer {
    url: string;
    stopServer(): Promise<void>;
}

/** Runs the real server on an empty temporary database, by default on a free port. */
export async function startApiServer({ port = 0 }: { port?: number } = {}): Promise<ApiServer> {
    const databaseDirectory = await mkdtemp(path.join(tmpdir(), 'rollmark-'));
    const removeDatabase = () => rm(databaseDirectory, { recursive: true, force: true });
    try {
        const server = await startServerProcess({
            host: '127.0.0.1',
            port,
            databasePath: path.join(databaseDirectory, 'rollmark.sqlite3'),
            output: 'ignore',
        });
        return { url: server.url, stopServer: () => server.stopProcess().then(removeDatabase) };
    } catch (error) {
        await removeDatabase();
        throw error;
    }
}
