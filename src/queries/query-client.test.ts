import { MutationObserver } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';
import { setUpCoachPhone } from '@test/coaching-setup';
import { createPlanRequest } from '@test/factories';
import { flushPromises } from '@test/test-phone';

jest.useFakeTimers();

async function setUpEndedLink() {
    const { phone, student, link } = await setUpCoachPhone();
    await student.api.deleteCoachLink(link.id);
    return { ...phone.account, studentId: student.id };
}

it("refreshes the students when a student's sessions answer 404", async () => {
    const { queryClient, queries, storage, studentId } = await setUpEndedLink();

    await queryClient.prefetchQuery(queries.getStudentSessions(studentId));
    await flushPromises();

    expect(storage.students.getValue()).toEqual([]);
});

it('refreshes the students when a plan is refused because the link has ended', async () => {
    const { queryClient, api, storage, studentId } = await setUpEndedLink();
    const mutation = new MutationObserver(queryClient, { mutationFn: api.createPlan });

    await Promise.allSettled([mutation.mutate(createPlanRequest({ golferId: studentId }))]);
    await flushPromises();

    expect(storage.students.getValue()).toEqual([]);
});

it('does not loop when the student list itself answers 404', async () => {
    const { phone } = await setUpCoachPhone();
    const earlierRequestCount = phone.network.countRequests('listStudents');
    phone.network.failNextRequest('listStudents', new ApiError('not_found', 404));

    await phone.runSync();

    expect(phone.network.countRequests('listStudents') - earlierRequestCount).toBe(1);
});

it('signs out when a query answers 401', async () => {
    const { phone } = await setUpCoachPhone();
    await phone.revokeToken();

    await phone.account.queryClient.invalidateQueries();

    expect(phone.isSignedIn).toBe(false);
});
