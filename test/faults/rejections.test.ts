import { setUpCoachPhone } from '@test/coaching-setup';
import { flushPromises, setUpPhone } from '@test/test-phone';

jest.useFakeTimers();

it('syncs the rest of a batch, and keeps the rejected entry with its reason', async () => {
    const { phone, user } = await setUpPhone();
    phone.network.goOffline();
    const firstId = phone.saveSession();
    const invalidId = phone.saveSession(3, { stimp: 20 });
    const lastId = phone.saveSession();

    await phone.goOnline();

    expect(await user.listSessionIds()).toEqual([firstId, lastId].sort());
    expect(phone.listQueueEntries()).toMatchObject([
        { payload: { id: invalidId }, errorCode: 'validation_failed' },
    ]);
});

describe('a coach-run session saved offline, after which the student unlinks', () => {
    async function setUpRejectedSession() {
        const { phone, coach, student, link } = await setUpCoachPhone();
        phone.network.goOffline();
        const sessionId = phone.saveSession(3, { golferId: student.id, studentName: 'Jo Park' });
        await student.api.deleteCoachLink(link.id);
        await phone.goOnline();
        return { phone, coach, student, sessionId };
    }

    it('is kept across a restart, with the reason and the name of the student', async () => {
        const { phone } = await setUpRejectedSession();

        await phone.restartApp();

        expect(phone.listQueueEntries()).toMatchObject([
            { errorCode: 'coach_link_inactive', studentName: 'Jo Park' },
        ]);
    });

    it('is removed when the coach deletes it', async () => {
        const { phone } = await setUpRejectedSession();

        phone.listQueueEntries().forEach((entry) => phone.account.syncQueue.removeEntry(entry));
        await phone.restartApp();

        expect(phone.listQueueEntries()).toEqual([]);
    });

    it('reaches only the student through Retry after a new link', async () => {
        const { phone, coach, student, sessionId } = await setUpRejectedSession();
        await coach.linkStudent(student);

        phone.listQueueEntries().forEach((entry) => phone.account.syncQueue.retryEntry(entry));
        await flushPromises();

        expect(await student.listSessionIds()).toEqual([sessionId]);
        expect(phone.listSessionIds()).toEqual([]);
        expect(phone.countPutts(sessionId)).toBe(0);
    });
});
