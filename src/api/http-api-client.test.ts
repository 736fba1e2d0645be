import { createUser } from '@test/factories';
import { LocalHttpServer } from '@test/local-http-server';

import { createHttpApiClient } from './http-api-client';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const PORTAL_HTML = '<html>Accept the terms to continue</html>';
const OFFLINE_ERROR = { code: 'no_connection', isRetryable: true };

const server = new LocalHttpServer();

beforeAll(() => server.startListening());
afterAll(() => server.stopListening());

function createClient(token: string | null = 'secret') {
    return createHttpApiClient(server.baseUrl, token);
}

describe('a request', () => {
    beforeEach(() => server.respondWithText(204, 'text/plain', ''));

    it.each([
        ['secret', 'Bearer secret'],
        [null, undefined],
    ])('with token %s has the Authorization header %s', async (token, expectedHeader) => {
        const [request] = await Promise.all([
            server.waitForRequest(),
            createClient(token).logOut(),
        ]);

        expect(request.headers.authorization).toBe(expectedHeader);
    });

    it('escapes an id in the path', async () => {
        const [request] = await Promise.all([
            server.waitForRequest(),
            createClient().deleteBall('C4:7F/?'),
        ]);

        expect(`${request.method} ${request.url}`).toBe('DELETE /balls/C4%3A7F%2F%3F');
    });

    it.each([
        [null, '/sessions'],
        ['7_a', '/sessions?cursor=7_a'],
    ])('with cursor %s goes to %s', async (cursor, expectedUrl) => {
        const page = { sessions: [], deletedSessionIds: [], nextCursor: '7_a', hasMore: false };
        server.respondWithJson(200, page);

        const [request] = await Promise.all([
            server.waitForRequest(),
            createClient().getSessionChanges(cursor),
        ]);

        expect(request.url).toBe(expectedUrl);
    });

    it('sends its body as JSON', async () => {
        server.respondWithJson(200, createUser());

        await createClient().updateUser({ displayName: 'Zoë' });

        expect(server.lastRequestBody).toBe('{"displayName":"Zoë"}');
    });
});

describe('a response of the server', () => {
    it('is returned without fields that a later server added', async () => {
        server.respondWithJson(200, { ...createUser(), handicap: 4 });

        expect(await createClient().getUser()).toEqual(createUser());
    });

    it.each([
        [401, 'unauthorized', false],
        [409, 'email_taken', false],
        [429, 'too_many_attempts', true],
        [500, 'internal_error', true],
    ])('with status %d rejects with its code %s', async (status, code, isRetryable) => {
        server.respondWithJson(status, { code, message: 'refused' });

        await expect(createClient().getUser()).rejects.toMatchObject({ code, status, isRetryable });
    });

    it('with an unknown code rejects with internal_error', async () => {
        server.respondWithJson(403, { code: 'added_later', message: 'refused' });

        await expect(createClient().getUser()).rejects.toMatchObject({ code: 'internal_error' });
    });
});

describe('a response of a captive portal or proxy', () => {
    it.each([
        [200, 'getUser'],
        [200, 'deleteUser'],
        [401, 'getUser'],
        [404, 'deleteUser'],
    ] as const)('with status %d and HTML counts as offline for %s', async (status, methodName) => {
        server.respondWithText(status, 'text/html', PORTAL_HTML);

        await expect(createClient()[methodName]()).rejects.toMatchObject(OFFLINE_ERROR);
    });

    it.each([
        [413, 'request_too_large', false],
        [502, 'service_unavailable', true],
    ])('with status %d and plain text rejects with %s', async (status, code, isRetryable) => {
        server.respondWithText(status, 'text/plain', 'refused');

        await expect(createClient().uploadEntries([])).rejects.toMatchObject({ code, isRetryable });
    });
});

describe('an incomplete response', () => {
    it('counts as offline when the connection is reset', async () => {
        server.setResponder((response) => response.destroy());

        await expect(createClient().getUser()).rejects.toMatchObject(OFFLINE_ERROR);
    });

    it('counts as offline after 10 s', async () => {
        server.setResponder((response) =>
            response.write('{"id":', () => jest.advanceTimersByTime(10_000)),
        );

        await expect(createClient().getUser()).rejects.toMatchObject(OFFLINE_ERROR);
    });

    it('is still awaited just before 10 s', async () => {
        server.setResponder((response) => {
            jest.advanceTimersByTime(9_999);
            response.writeHead(204).end();
        });

        await expect(createClient().logOut()).resolves.toBeUndefined();
    });
});
