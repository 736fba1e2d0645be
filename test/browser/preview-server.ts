import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');

export interface PreviewServer {
    url: string;
    stopServer(): void;
}

/** Serves the output of `npm run preview:export` on a free port. */
export async function startPreviewServer(): Promise<PreviewServer> {
    const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const address = server.address();
    if (typeof address !== 'object' || !address) throw new Error('server has no TCP address');
    return { url: `http://127.0.0.1:${address.port}`, stopServer: () => void server.close() };
}
