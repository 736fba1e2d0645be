import { describeEachApi } from './api-under-test';
import {
    buildPlan,
    buildSession,
    buildSessions,
    DISTANCE_ITEM,
    storePlanItem,
    storeSession,
    uploadSessions,
} from './records';

const WEEK_START = '2027-01-04T00:00:00.000Z';
const NOT_FOUND = { code: 'not_found', status: 404 };

describeEachApi((backend) => {
    it('lists a student without sessions', async () => {
        const { coach, golfer, link } = await backend.createLinkedAccounts();

        expect(await coach.api.listStudents(WEEK_START)).toEqual([
            {
                id: golfer.user.id,
                displayName: 'Sam Carter',
                linkId: link.id,
                linkedAt: link.createdAt,
                lastSession: null,
                weekSessionCount: 0,
                nextDueDate: null,
            },
        ]);
    });

    it('refuses the student list to a golfer', async () => {
        const golfer = await backend.createAccount();

        const request = golfer.api.listStudents(WEEK_START);

        await expect(request).rejects.toMatchObject({ code: 'coach_role_required', status: 403 });
    });

    it('selects the last session by start time, not by upload order', async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        const laterSession = await storeSession(golfer);
        await storeSession(golfer, { seed: 2, startedAt: '2026-12-01T10:00:00.000Z' });

        const students = await coach.api.listStudents(WEEK_START);

        expect(students).toMatchObject([{ lastSession: { id: laterSession.id } }]);
    });

    it('counts sessions from the first instant of the week', async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        await storeSession(golfer, { startedAt: '2027-01-03T23:59:59.999Z' });
        await storeSession(golfer, { seed: 2, startedAt: WEEK_START });

        expect(await coach.api.listStudents(WEEK_START)).toMatchObject([{ weekSessionCount: 1 }]);
    });

    it('reports the earliest due date of an open item', async () => {
        const accounts = await backend.createLinkedAccounts();
        const { coach, golfer } = accounts;
        const earliestItem = await storePlanItem(accounts);
        await golfer.api.updatePlanItem(earliestItem.id, true);
        const items = [null, '2027-03-01', '2027-02-01'].map((dueDate) => ({
            ...DISTANCE_ITEM,
            dueDate,
        }));
        await coach.api.createPlan(buildPlan(golfer, { items }));

        const students = await coach.api.listStudents(WEEK_START);

        expect(students).toMatchObject([{ nextDueDate: '2027-02-01' }]);
    });

    it("lists a student's sessions in pages of 200, newest first", async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        const sessions = buildSessions(golfer, 201);
        for (const startIndex of [0, 50, 100, 150, 200]) {
            await uploadSessions(golfer, sessions.slice(startIndex, startIndex + 50));
        }
        const expectedSessions = sessions.map(({ id }) => ({ id })).reverse();

        const firstPage = await coach.api.listStudentSessions(golfer.user.id, null);
        const lastPage = await coach.api.listStudentSessions(golfer.user.id, firstPage.nextCursor);

        expect(firstPage).toMatchObject({
            sessions: expectedSessions.slice(0, 200),
            hasMore: true,
        });
        expect(lastPage).toMatchObject({
            sessions: expectedSessions.slice(200),
            nextCursor: null,
            hasMore: false,
        });
    });

    it("returns a student's session to the coach", async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        const session = await storeSession(golfer);

        expect(await coach.api.getSession(session.id)).toMatchObject(session);
    });

    it("refuses the coach's deletion of a student's session", async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        const session = await storeSession(golfer);

        await expect(coach.api.deleteSession(session.id)).rejects.toMatchObject(NOT_FOUND);
    });

    it('does not list a former student', async () => {
        const { coach, golfer, link } = await backend.createLinkedAccounts();

        await golfer.api.deleteCoachLink(link.id);

        expect(await coach.api.listStudents(WEEK_START)).toEqual([]);
    });

    it("refuses a former student's session to the coach", async () => {
        const { coach, golfer, link } = await backend.createLinkedAccounts();
        const session = await storeSession(golfer);

        await golfer.api.deleteCoachLink(link.id);

        await expect(coach.api.getSession(session.id)).rejects.toMatchObject(NOT_FOUND);
    });

    it("refuses a former student's session list to the coach", async () => {
        const { coach, golfer, link } = await backend.createLinkedAccounts();
        await golfer.api.deleteCoachLink(link.id);

        const request = coach.api.listStudentSessions(golfer.user.id, null);

        await expect(request).rejects.toMatchObject(NOT_FOUND);
    });

    it("returns a coach-run session to the student with the coach's name", async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        const session = buildSession(golfer, { runById: coach.user.id });

        await uploadSessions(coach, [session]);

        const { sessions } = await golfer.api.getSessionChanges(null);
        expect(sessions).toEqual([{ ...session, runByDisplayName: 'Alex Reid' }]);
    });

    it("omits a coach-run session from the coach's own history", async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();

        await uploadSessions(coach, [buildSession(golfer, { runById: coach.user.id })]);

        expect(await coach.api.getSessionChanges(null)).toMatchObject({ sessions: [] });
    });

    it('rejects a coach-run session after an unlink', async () => {
        const { coach, golfer, link } = await backend.createLinkedAccounts();
        const session = buildSession(golfer, { runById: coach.user.id });
        await golfer.api.deleteCoachLink(link.id);

        const results = await uploadSessions(coach, [session]);

        expect(results).toMatchObject([{ status: 'rejected', errorCode: 'coach_link_inactive' }]);
    });

    it('downloads a coach-run session again when the coach is renamed', async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        await uploadSessions(coach, [buildSession(golfer, { runById: coach.user.id })]);
        const { nextCursor } = await golfer.api.getSessionChanges(null);

        await coach.api.updateUser({ displayName: 'Alex Moreau' });

        const { sessions } = await golfer.api.getSessionChanges(nextCursor);
        expect(sessions).toMatchObject([{ runByDisplayName: 'Alex Moreau' }]);
    });

    it("keeps a coach-run session when the coach's account is deleted", async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        await uploadSessions(coach, [buildSession(golfer, { runById: coach.user.id })]);
        const { nextCursor } = await golfer.api.getSessionChanges(null);

        await coach.api.deleteUser();

        const { sessions } = await golfer.api.getSessionChanges(nextCursor);
        expect(sessions).toMatchObject([{ runById: null, runByDisplayName: null }]);
    });
});
