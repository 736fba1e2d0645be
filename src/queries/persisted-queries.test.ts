import { QueryObserver } from '@tanstack/react-query';

import { setUpCoachPhone, setUpStudentPhone } from '@test/coaching-setup';
import { flushPromises } from '@test/test-phone';

jest.useFakeTimers();

it('opens the coach link without a connection', async () => {
    const { phone, coach } = await setUpStudentPhone();

    phone.network.goOffline();
    await phone.restartApp();

    const { queryClient, queries } = phone.account;
    expect(queryClient.getQueryData(queries.coachLinks.queryKey)).toMatchObject([
        { coachId: coach.id },
    ]);
});

it('opens the authored plans without a connection', async () => {
    const { phone } = await setUpCoachPhone();

    phone.network.goOffline();
    await phone.restartApp();

    const { queryClient, queries } = phone.account;
    expect(queryClient.getQueryData(queries.authoredPlans.queryKey)).toHaveLength(1);
});

it('never requests students for a golfer', async () => {
    const { phone } = await setUpStudentPhone();

    expect(phone.network.countRequests('listStudents')).toBe(0);
});

describe('after an unlink', () => {
    it('evicts a cached session of the student', async () => {
        const { phone, student, link } = await setUpCoachPhone();
        const { queryClient, queries } = phone.account;
        const options = queries.getStudentSession(student.id, await student.uploadSession());
        await queryClient.fetchQuery(options);

        await student.api.deleteCoachLink(link.id);
        await phone.runSync();

        expect(queryClient.getQueryData(options.queryKey)).toBeUndefined();
    });

    it('clears the sessions of a mounted observer', async () => {
        const { phone, student, link } = await setUpCoachPhone();
        const { queryClient, queries } = phone.account;
        await student.uploadSession();
        const observer = new QueryObserver(queryClient, queries.getStudentSessions(student.id));
        observer.subscribe(jest.fn());
        await flushPromises();

        await student.api.deleteCoachLink(link.id);
        await phone.runSync();

        const expectedResult = { data: undefined, error: { code: 'not_found' } };
        expect(observer.getCurrentResult()).toMatchObject(expectedResult);
    });

    it("removes the student's plans from storage without waiting for their own request", async () => {
        const { phone, student, link } = await setUpCoachPhone();
        phone.network.delayNextResponse('listAuthoredPlans');

        await student.api.deleteCoachLink(link.id);
        await phone.runSync();

        expect(phone.account.storage.authoredPlans.getValue()).toEqual([]);
    });
});

it('keeps the cached sessions of a current student when the list changes', async () => {
    const { phone, student } = await setUpCoachPhone();
    const { queryClient, queries } = phone.account;
    const options = queries.getStudentSessions(student.id);
    await student.uploadSession();
    await queryClient.fetchQuery(options);

    await phone.runSync();

    expect(queryClient.getQueryData(options.queryKey)).toHaveLength(1);
});
