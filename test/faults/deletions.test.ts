import { ApiError } from '@/api/api-error';
import { deleteSession } from '@/crud/sessions';
import { createSignedInPhone, flushPromises, setUpPhone } from '@test/test-phone';

jest.useFakeTimers();

/** The server has the session, and the phone still has it queued. */
async function setUpUnacknowledgedUpload() {
    const fixture = await setUpPhone();
    fixture.phone.network.dropNextResponse('uploadEntries');
    const sessionId = fixture.phone.saveSession();
    await flushPromises();
    return { ...fixture, sessionId };
}

it('deletes a session everywhere although its upload is replayed', async () => {
    const { fakeApi, user, phone, sessionId } = await setUpUnacknowledgedUpload();
    const otherPhone = await createSignedInPhone(fakeApi, user);
    deleteSession(otherPhone.account, sessionId);
    await flushPromises();

    await phone.runSync();
    await otherPhone.runSync();

    expect(await user.listSessionIds()).toEqual([]);
    expect(phone.listSessionIds()).toEqual([]);
    expect(otherPhone.listSessionIds()).toEqual([]);
});

it('does not restore a deleted session through Retry of its failed upload', async () => {
    const { user, phone, sessionId } = await setUpUnacknowledgedUpload();
    await user.api.deleteSession(sessionId);
    phone.network.failNextRequest('uploadEntries', new ApiError('request_too_large', 413));
    await phone.runSync();

    phone.listQueueEntries().forEach((entry) => phone.account.syncQueue.retryEntry(entry));
    await flushPromises();

    expect(phone.listSessionIds()).toEqual([]);
});

it('does not show a session deleted offline when a download still contains it', async () => {
    const { phone } = await setUpPhone();
    const releaseResponse = phone.network.delayNextResponse('getSessionChanges');
    const sessionId = phone.saveSession();
    await flushPromises();

    phone.network.goOffline();
    deleteSession(phone.account, sessionId);
    releaseResponse();
    await flushPromises();

    expect(phone.listSessionIds()).toEqual([]);
});

it('deletes a session whose upload is in flight', async () => {
    const { phone, user } = await setUpPhone();
    const releaseRequest = phone.network.delayNextRequest('uploadEntries');
    const sessionId = phone.saveSession();

    deleteSession(phone.account, sessionId);
    releaseRequest();
    await flushPromises();

    expect(await user.listSessionIds()).toEqual([]);
    expect(phone.listSessionIds()).toEqual([]);
});

it('never uploads a session that was saved and deleted offline', async () => {
    const { phone } = await setUpPhone();
    phone.network.goOffline();
    deleteSession(phone.account, phone.saveSession());
    const offlineAttemptCount = phone.network.countRequests('uploadEntries');

    await phone.goOnline();

    expect(phone.network.countRequests('uploadEntries')).toBe(offlineAttemptCount);
    expect(phone.listQueueEntries()).toEqual([]);
});
