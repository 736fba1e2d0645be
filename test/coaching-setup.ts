import { setUpPhone } from './test-phone';
import { createTestUser } from './test-user';

/** A golfer's synced phone with one plan item, and the options that start a round of it. */
export async function setUpStudentPhone() {
    const { fakeApi, user, phone } = await setUpPhone();
    const coach = await createTestUser(fakeApi, { role: 'coach' });
    await coach.linkStudent(user);
    const planItemId = await coach.assignPlanItem(user);
    await phone.runSync();

    const roundOptions = { mode: 'distance', targetDistanceM: 3, planItemId } as const;
    return { user, coach, phone, planItemId, roundOptions };
}

/** A coach's synced phone with one student, who has a plan. */
export async function setUpCoachPhone() {
    const { fakeApi, user: coach, phone } = await setUpPhone({ role: 'coach' });
    const student = await createTestUser(fakeApi, { displayName: 'Jo Park' });
    const link = await coach.linkStudent(student);
    await coach.assignPlanItem(student);
    await phone.runSync();

    return { coach, student, link, phone };
}
