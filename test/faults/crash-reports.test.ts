import { inspect } from 'node:util';

import { AxiosError } from 'axios';

import { ApiError } from '@/api/api-error';
import { createStroke } from '@test/factories';
import { FAKE_BALL_ID } from '@test/fake-ball';
import { flushPromises, setUpPhone, type TestPhone } from '@test/test-phone';

jest.useFakeTimers();

function listMessages(phone: TestPhone) {
    return phone.device.crashReporter.errors.map((error) => error.message);
}

/** Returns every message, stack and property of the reports as text. */
function serializeReports(phone: TestPhone) {
    return inspect(phone.device.crashReporter.errors, { depth: null, showHidden: true });
}

it('reports a failed upload without putt data, e-mail, token or device id', async () => {
    const { phone, user } = await setUpPhone();
    const token = await phone.device.services.tokenStore.readToken();
    const privateValues = ['"speedMs":1.5', user.credentials.email, `${token}`, FAKE_BALL_ID];
    const error = new AxiosError(privateValues.join('\n    at '), 'ERR_NETWORK');
    phone.network.failNextRequest(
        'uploadEntries',
        Object.assign(error, { request: privateValues }),
    );

    phone.saveSession();
    await flushPromises();

    expect(listMessages(phone)).toEqual(['sync failed: AxiosError, code ERR_NETWORK']);
    expect(privateValues.filter((value) => serializeReports(phone).includes(value))).toEqual([]);
});

it('reports a rejected upload by its code alone', async () => {
    const { phone } = await setUpPhone();

    const sessionId = phone.saveSession(3, { stimp: 20 });
    await flushPromises();

    expect(listMessages(phone)).toEqual(['sync failed: ApiError, code validation_failed']);
    expect(serializeReports(phone)).not.toContain(sessionId);
});

it('reports a failed write without the putt', async () => {
    const { phone } = await setUpPhone();
    phone.recordSession(0);
    phone.device.fakeStorage.setFull(true);

    phone.account.liveSession.recordStroke(createStroke());

    expect(listMessages(phone)).toEqual(['storage failed: Error, code none']);
    expect(serializeReports(phone)).not.toContain('speedMs');
});

it('reports a run of equal server errors once', async () => {
    const { phone } = await setUpPhone();
    phone.network.failNextRequest('uploadEntries', new ApiError('service_unavailable', 503));
    phone.network.failNextRequest('uploadEntries', new ApiError('service_unavailable', 503));

    phone.saveSession();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listMessages(phone)).toEqual(['sync failed: ApiError, code service_unavailable']);
});

it('does not report being offline', async () => {
    const { phone } = await setUpPhone();
    phone.network.goOffline();

    phone.saveSession();
    await flushPromises();

    expect(listMessages(phone)).toEqual([]);
});

it('sets the user id at sign-in', async () => {
    const { phone, user } = await setUpPhone();

    expect(phone.device.crashReporter.userId).toBe(user.id);
});

it('clears the user id at sign-out', async () => {
    const { phone } = await setUpPhone();

    await phone.signOut();

    expect(phone.device.crashReporter.userId).toBeNull();
});
