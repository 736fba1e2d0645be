import { ApiError } from '@/api/api-error';
import { repeatValue } from '@test/factories';
import { flushPromises, setUpPhone } from '@test/test-phone';

jest.useFakeTimers();
// Without jitter the retries come after exactly 2 s, 4 s, 8 s, ...
jest.spyOn(Math, 'random').mockReturnValue(0);

describe('the outcome of an upload', () => {
    it.each([
        ['no_connection', null, null],
        ['internal_error', 408, null],
        ['too_many_attempts', 429, null],
        ['service_unavailable', 503, null],
        ['request_too_large', 413, 'request_too_large'],
        ['validation_failed', 422, 'validation_failed'],
    ] as const)('%s with status %s leaves errorCode %s', async (code, status, errorCode) => {
        const { phone } = await setUpPhone();
        phone.network.failNextRequest('uploadEntries', new ApiError(code, status));

        phone.saveSession();
        await flushPromises();

        expect(phone.listQueueEntries()).toMatchObject([{ attempts: 1, errorCode }]);
    });

    it('is retried when the accepted session cannot be stored', async () => {
        const { phone } = await setUpPhone();
        const sessionId = phone.saveSession();
        phone.device.fakeStorage.setFull(true);
        await flushPromises();

        phone.device.fakeStorage.setFull(false);
        await jest.advanceTimersByTimeAsync(2_000);

        expect(phone.listQueueEntries()).toEqual([]);
        expect(phone.countPutts(sessionId)).toBe(3);
    });

    it('is not retried after a rejection', async () => {
        const { phone } = await setUpPhone();
        phone.saveSession(3, { stimp: 20 });

        await jest.advanceTimersByTimeAsync(600_000);
        await phone.runSync();

        expect(phone.network.countRequests('uploadEntries')).toBe(1);
    });
});

describe('runs', () => {
    it.each(['foreground', 'networkAvailable'] as const)('start on %s', async (eventName) => {
        const { phone, user } = await setUpPhone();
        const sessionId = await user.uploadSession();

        phone.device.deviceEvents[eventName].emitEvent();
        await flushPromises();

        expect(phone.listSessionIds()).toEqual([sessionId]);
    });

    it('never overlap', async () => {
        const { phone } = await setUpPhone();
        phone.network.delayNextResponse('uploadEntries');

        phone.saveSession();
        phone.saveSession();
        await phone.goOnline();

        expect(phone.network.countRequests('uploadEntries')).toBe(1);
    });

    it('repeat for a session saved during a download', async () => {
        const { phone, user } = await setUpPhone();
        const releaseResponse = phone.network.delayNextResponse('getSessionChanges');
        await phone.goOnline();

        const sessionId = phone.saveSession();
        releaseResponse();
        await flushPromises();

        expect(await user.listSessionIds()).toEqual([sessionId]);
    });

    it('mark the history complete only after its last page', async () => {
        const { phone, user } = await setUpPhone();
        await Promise.all(repeatValue(26, user).map((owner) => owner.uploadSession()));
        const { downloadState } = phone.account.storage;
        downloadState.resetValue();
        const completionStates: boolean[] = [];
        downloadState.store.subscribe(({ isComplete }) => completionStates.push(isComplete));

        await phone.runSync();

        expect(completionStates).toEqual([false, true]);
    });
});

describe('the retry timer', () => {
    async function setUpFailingUpload() {
        const { phone } = await setUpPhone();
        phone.network.goOffline();
        phone.saveSession();
        return phone;
    }

    it.each([
        [1_999, 1],
        [2_000, 2],
        [5_999, 2],
        [6_000, 3],
    ])('within %d ms makes %d attempts', async (elapsedMs, expectedAttemptCount) => {
        const phone = await setUpFailingUpload();

        await jest.advanceTimersByTimeAsync(elapsedMs);

        expect(phone.network.countRequests('uploadEntries')).toBe(expectedAttemptCount);
    });

    it('returns to 2 s after a successful run', async () => {
        const phone = await setUpFailingUpload();
        await jest.advanceTimersByTimeAsync(60_000);
        await phone.goOnline();
        phone.network.goOffline();

        phone.saveSession();
        await jest.advanceTimersByTimeAsync(2_000);

        expect(phone.listQueueEntries()).toMatchObject([{ attempts: 2 }]);
    });

    it('stops at sign-out', async () => {
        const phone = await setUpFailingUpload();
        await flushPromises();

        await phone.signOut();
        await jest.advanceTimersByTimeAsync(60_000);

        expect(phone.network.countRequests('uploadEntries')).toBe(1);
    });
});
