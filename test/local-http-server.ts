import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

/** An HTTP server on a free loopback port that gives every request the same response. */
export class LocalHttpServer {
    lastRequestBody = '';
    private sendResponse: (response: ServerResponse) => void = () => {};
    private readonly server = createServer(async (request, response) => {
        this.lastRequestBody = await text(request);
        this.sendResponse(response);
    });

    get baseUrl() {
        const address = this.server.address();
        if (typeof address !== 'object' || !address) throw new Error('server is not listening');
        return `http://127.0.0.1:${address.port}`;
    }

    async startListening() {
        await once(this.server.listen(0, '127.0.0.1'), 'listening');
    }

    async stopListening() {
        this.server.close();
        this.server.closeAllConnections();
        await once(this.server, 'close');
    }

    setResponder(sendResponse: (response: ServerResponse) => void) {
        this.sendResponse = sendResponse;
    }

    respondWithText(status: number, contentType: string, body: string) {
        this.setResponder((response) =>
            response.writeHead(status, { 'Content-Type': contentType }).end(body),
        );
    }

    respondWithJson(status: number, body: unknown) {
        this.respondWithText(status, 'application/json', JSON.stringify(body));
    }

    waitForRequest() {
        return new Promise<IncomingMessage>((resolve) => this.server.once('request', resolve));
    }
}
