import { ApiError } from '@/api/api-error';
import { updatePlanItem } from '@/crud/plans';
import { setUpCoachPhone, setUpStudentPhone } from '@test/coaching-setup';
import { flushPromises, setUpPhone } from '@test/test-phone';

jest.useFakeTimers();

describe('a start without a connection', () => {
    it('opens signed in with the history', async () => {
        const { phone, user } = await setUpPhone();
        const sessionId = await user.uploadSession();
        await phone.runSync();

        phone.network.goOffline();
        await phone.restartApp();

        expect(phone.listSessionIds()).toEqual([sessionId]);
        expect(phone.countPutts(sessionId)).toBe(10);
    });

    it('opens with the plans', async () => {
        const { phone, planItemId } = await setUpStudentPhone();

        phone.network.goOffline();
        await phone.restartApp();

        expect(phone.listPlanItems()).toMatchObject([{ id: planItemId }]);
    });

    it('opens with the students', async () => {
        const { phone } = await setUpCoachPhone();

        phone.network.goOffline();
        await phone.restartApp();

        const { queryClient, queries } = phone.account;
        const students = queryClient.getQueryData(queries.students.queryKey);
        expect(students).toMatchObject([{ displayName: 'Jo Park' }]);
    });
});

describe('a lost response to an upload', () => {
    it('leaves one session after the retry', async () => {
        const { phone, user } = await setUpPhone();
        phone.network.dropNextResponse('uploadEntries');

        const sessionId = phone.saveSession();
        await jest.advanceTimersByTimeAsync(2_000);

        expect(phone.network.countRequests('uploadEntries')).toBe(2);
        expect(await user.listSessionIds()).toEqual([sessionId]);
        expect(phone.listSessionIds()).toEqual([sessionId]);
    });

    it('counts a round of a plan once, also before the plans are downloaded again', async () => {
        const { phone, roundOptions } = await setUpStudentPhone();
        phone.network.dropNextResponse('uploadEntries');
        phone.network.failNextRequest('listPlans', new ApiError('no_connection'));

        phone.saveSession(10, roundOptions);
        await jest.advanceTimersByTimeAsync(2_000);

        expect(phone.listQueueEntries()).toEqual([]);
        expect(phone.listPlanItems()).toMatchObject([{ completedRoundCount: 1, done: false }]);
    });
});

it('ends with a plan item cleared while the request that sets it is in flight', async () => {
    const { phone, user, planItemId } = await setUpStudentPhone();
    const releaseRequest = phone.network.delayNextRequest('updatePlanItem');
    updatePlanItem(phone.account, planItemId, true);

    updatePlanItem(phone.account, planItemId, false);
    releaseRequest();
    await flushPromises();

    expect(phone.listPlanItems()).toMatchObject([{ done: false }]);
    expect(await user.api.listPlans()).toMatchObject([{ items: [{ done: false }] }]);
});

it('uploads on a timer when the server returns without a network event', async () => {
    const { phone, user } = await setUpPhone();
    phone.network.goOffline();
    const sessionId = phone.saveSession();
    await jest.advanceTimersByTimeAsync(60 * 60_000);

    phone.network.goOnlineWithoutEvent();
    await jest.advanceTimersByTimeAsync(5 * 60_000);

    expect(await user.listSessionIds()).toEqual([sessionId]);
    expect(phone.listQueueEntries()).toEqual([]);
});
