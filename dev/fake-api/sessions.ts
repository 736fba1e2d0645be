import { sort } from 'd3-array';

import type { SessionChangesPage } from '@/api/api-client';
import type { Session, SessionWithPutts } from '@/domain';

import { createApiError } from './errors';
import { hasActiveLink } from './permissions';
import type { RequestContext, ServerState, StoredSession } from './server-state';

const CHANGES_PAGE_SIZE = 25;

export function buildSessionSummary(state: ServerState, storedSession: StoredSession): Session {
    const { putts: _putts, revision: _revision, ...session } = storedSession;
    const coachId = session.runById === session.golferId ? null : session.runById;
    return { ...session, runByDisplayName: coachId && state.getDisplayName(coachId) };
}

function buildSessionWithPutts(state: ServerState, session: StoredSession): SessionWithPutts {
    return { ...buildSessionSummary(state, session), putts: session.putts };
}

export function getSessionChanges(
    { state, account, userId }: RequestContext,
    cursor: string | null,
): SessionChangesPage {
    const cursorRevision = Number(cursor ?? 0);
    const sessions = state.sessions.selectRows((session) => session.golferId === userId);
    const deletions = [...account.tombstones].map(([deletedId, revision]) => ({
        deletedId,
        revision,
    }));
    const changes = [...sessions, ...deletions].filter(({ revision }) => revision > cursorRevision);
    const page = sort(changes, (change) => change.revision).slice(0, CHANGES_PAGE_SIZE);

    return {
        sessions: page
            .filter((change) => 'putts' in change)
            .map((session) => buildSessionWithPutts(state, session)),
        deletedSessionIds: page
            .filter((change) => 'deletedId' in change)
            .map((deletion) => deletion.deletedId),
        nextCursor: String(page.at(-1)?.revision ?? cursorRevision),
        hasMore: changes.length > page.length,
    };
}

export function getSession(context: RequestContext, sessionId: string): SessionWithPutts {
    const session = context.state.sessions.get(sessionId);
    const isReadable =
        session &&
        (session.golferId === context.userId || hasActiveLink(context, session.golferId));
    if (!isReadable) throw createApiError('not_found');
    return buildSessionWithPutts(context.state, session);
}

export function deleteSession({ state, account, userId }: RequestContext, sessionId: string): void {
    const session = state.sessions.get(sessionId);
    if (session && session.golferId !== userId) throw createApiError('not_found');
    if (account.tombstones.has(sessionId)) return;

    state.sessions.delete(sessionId);
    account.tombstones.set(sessionId, state.allocateRevision());
}
