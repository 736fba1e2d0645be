import { setUpCoachPhone } from '@test/coaching-setup';
import { repeatValue } from '@test/factories';

jest.useFakeTimers();

it("fetches a student's sessions beyond the first page of 200", async () => {
    const { phone, student } = await setUpCoachPhone();
    const { queryClient, queries } = phone.account;
    await Promise.all(repeatValue(201, student).map((owner) => owner.uploadSession()));

    const sessions = await queryClient.fetchQuery(queries.getStudentSessions(student.id));

    expect(sessions).toHaveLength(201);
});
