import { createHttpApiClient } from '@/api/http-api-client';
import { deleteSession } from '@/crud/sessions';
import { LocalHttpServer } from '@test/local-http-server';
import { setUpPhone } from '@test/test-phone';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const portal = new LocalHttpServer();

beforeAll(() => portal.startListening());
afterAll(() => portal.stopListening());

async function setUpPhoneBehindPortal() {
    const { phone } = await setUpPhone();
    portal.respondWithText(200, 'text/html', '<html>Accept the terms to continue</html>');
    phone.device.services.createApiClient = (token) => createHttpApiClient(portal.baseUrl, token);
    await phone.restartApp();
    return phone;
}

it('keeps a session pending and counts as offline', async () => {
    const phone = await setUpPhoneBehindPortal();

    phone.saveSession();
    await phone.runSync();

    expect(phone.listQueueEntries()).toMatchObject([{ entity: 'session', errorCode: null }]);
    expect(phone.account.syncWorker.store.getState().errorCode).toBe('no_connection');
});

it('keeps a deletion pending', async () => {
    const phone = await setUpPhoneBehindPortal();

    deleteSession(phone.account, phone.saveSession());
    await phone.runSync();

    expect(phone.listQueueEntries()).toMatchObject([
        { entity: 'sessionDeletion', errorCode: null },
    ]);
});
