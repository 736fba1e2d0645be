import { describeEachApi } from './api-under-test';
import {
    buildBallEntry,
    buildSession,
    buildSessions,
    storeSession,
    uploadSessions,
} from './records';

const ACCEPTED = { id: 'entry-0', status: 'accepted', errorCode: null };
const NOT_FOUND = { code: 'not_found', status: 404 };

describeEachApi((backend) => {
    it('downloads an uploaded session with its putts', async () => {
        const golfer = await backend.createAccount();
        const session = await storeSession(golfer);

        const page = await golfer.api.getSessionChanges(null);

        expect(page.sessions).toEqual([{ ...session, runByDisplayName: null }]);
    });

    it('accepts a replay and changes nothing', async () => {
        const golfer = await backend.createAccount();
        const session = await storeSession(golfer);
        const expectedPage = await golfer.api.getSessionChanges(null);

        const results = await uploadSessions(golfer, [{ ...session, note: 'Changed' }]);

        expect(results).toEqual([ACCEPTED]);
        expect(await golfer.api.getSessionChanges(null)).toEqual(expectedPage);
    });

    it('reports a deletion after the cursor', async () => {
        const golfer = await backend.createAccount();
        const session = await storeSession(golfer);
        const { nextCursor } = await golfer.api.getSessionChanges(null);

        await golfer.api.deleteSession(session.id);

        const page = await golfer.api.getSessionChanges(nextCursor);
        expect(page).toMatchObject({ sessions: [], deletedSessionIds: [session.id] });
    });

    it('does not restore a deleted session on a replay', async () => {
        const golfer = await backend.createAccount();
        const session = await storeSession(golfer);
        await golfer.api.deleteSession(session.id);

        const results = await uploadSessions(golfer, [session]);

        expect(results).toEqual([ACCEPTED]);
        await expect(golfer.api.getSession(session.id)).rejects.toMatchObject(NOT_FOUND);
    });

    it('ignores an upload that arrives after its deletion', async () => {
        const golfer = await backend.createAccount();
        const session = buildSession(golfer);
        await golfer.api.deleteSession(session.id);

        await uploadSessions(golfer, [session]);

        await expect(golfer.api.getSession(session.id)).rejects.toMatchObject(NOT_FOUND);
    });

    it("stores a session despite another user's tombstone for its id", async () => {
        const golfer = await backend.createAccount();
        const stranger = await backend.createAccount();
        const session = buildSession(golfer);
        await stranger.api.deleteSession(session.id);

        await uploadSessions(golfer, [session]);

        expect(await golfer.api.getSession(session.id)).toMatchObject(session);
    });

    it('returns a result for each entry under its id', async () => {
        const golfer = await backend.createAccount();
        const sessions = [buildSession(golfer, { stimp: 20 }), buildSession(golfer, { seed: 2 })];

        const results = await uploadSessions(golfer, sessions);

        expect(results).toEqual([
            { id: 'entry-0', status: 'rejected', errorCode: 'validation_failed' },
            { id: 'entry-1', status: 'accepted', errorCode: null },
        ]);
    });

    it('stores the valid entry that follows an invalid one', async () => {
        const golfer = await backend.createAccount();
        const validSession = buildSession(golfer, { seed: 2 });

        await uploadSessions(golfer, [buildSession(golfer, { stimp: 20 }), validSession]);

        const { sessions } = await golfer.api.getSessionChanges(null);
        expect(sessions).toMatchObject([validSession]);
    });

    it('refuses a batch of 51 entries', async () => {
        const golfer = await backend.createAccount();

        const request = uploadSessions(golfer, buildSessions(golfer, 51));

        await expect(request).rejects.toMatchObject({ code: 'validation_failed', status: 422 });
    });

    it('rejects a session whose runById is not the caller', async () => {
        const golfer = await backend.createAccount();
        const stranger = await backend.createAccount();

        const results = await uploadSessions(stranger, [buildSession(golfer)]);

        expect(results).toMatchObject([{ status: 'rejected', errorCode: 'ownership_mismatch' }]);
    });

    it("rejects a session with the id of another user's session", async () => {
        const golfer = await backend.createAccount();
        const stranger = await backend.createAccount();
        const session = await storeSession(golfer);
        const owners = { golferId: stranger.user.id, runById: stranger.user.id };

        const results = await uploadSessions(stranger, [{ ...session, ...owners }]);

        expect(results).toMatchObject([{ status: 'rejected', errorCode: 'id_conflict' }]);
    });

    it.each(['getSession', 'deleteSession'] as const)(
        'refuses %s to a stranger',
        async (methodName) => {
            const session = await storeSession(await backend.createAccount());
            const stranger = await backend.createAccount();

            const request = stranger.api[methodName](session.id);

            await expect(request).rejects.toMatchObject(NOT_FOUND);
        },
    );

    it('downloads changes in pages of 25, oldest first', async () => {
        const golfer = await backend.createAccount();
        const sessions = buildSessions(golfer, 30);
        await uploadSessions(golfer, sessions);

        const firstPage = await golfer.api.getSessionChanges(null);
        const secondPage = await golfer.api.getSessionChanges(firstPage.nextCursor);

        expect(firstPage).toMatchObject({ sessions: sessions.slice(0, 25), hasMore: true });
        expect(secondPage).toMatchObject({ sessions: sessions.slice(25), hasMore: false });
    });

    it('keeps the cursor when nothing has changed', async () => {
        const golfer = await backend.createAccount();
        await storeSession(golfer);
        const { nextCursor } = await golfer.api.getSessionChanges(null);

        const page = await golfer.api.getSessionChanges(nextCursor);

        expect(page).toEqual({ sessions: [], deletedSessionIds: [], nextCursor, hasMore: false });
    });

    it('deletes an uploaded ball once', async () => {
        const golfer = await backend.createAccount();
        const entry = buildBallEntry(golfer);
        await golfer.api.uploadEntries([entry]);

        await golfer.api.deleteBall(entry.payload.id);

        await expect(golfer.api.deleteBall(entry.payload.id)).rejects.toMatchObject(NOT_FOUND);
    });

    it('rejects a ball whose ownerId is not the caller', async () => {
        const golfer = await backend.createAccount();
        const stranger = await backend.createAccount();

        const results = await stranger.api.uploadEntries([buildBallEntry(golfer)]);

        expect(results).toMatchObject([{ status: 'rejected', errorCode: 'ownership_mismatch' }]);
    });
});
