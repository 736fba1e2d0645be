import { min, sort } from 'd3-array';

import type { StudentSessionsPage } from '@/api/api-client';
import type { LocalDate, Session, Student } from '@/domain';

import { createApiError } from './errors';
import { hasActiveLink, requireCoachRole } from './permissions';
import type { RequestContext, ServerState, StoredLink } from './server-state';
import { buildSessionSummary } from './sessions';

const HISTORY_PAGE_SIZE = 200;

/** Also serves as the history cursor. */
function getSortKey(session: Session): string {
    return `${session.startedAt}_${session.id}`;
}

/** Returns the golfer's session summaries, newest first. */
function listSummaries(state: ServerState, golferId: string): Session[] {
    const summaries = state.sessions
        .selectRows((session) => session.golferId === golferId)
        .map((session) => buildSessionSummary(state, session));
    return sort(summaries, getSortKey).reverse();
}

function findNextDueDate(state: ServerState, { coachId, golferId }: StoredLink): LocalDate | null {
    const openItems = state.plans
        .selectRows((plan) => plan.coachId === coachId && plan.golferId === golferId)
        .flatMap((plan) => plan.items)
        .filter((item) => !item.done);
    return min(openItems, (item) => item.dueDate) ?? null;
}

export function listStudents(context: RequestContext, weekStart: string): Student[] {
    requireCoachRole(context);
    const { state, userId } = context;
    const links = state.activeLinks.selectRows((link) => link.coachId === userId);

    return links.map((link) => {
        const sessions = listSummaries(state, link.golferId);
        return {
            id: link.golferId,
            displayName: state.getDisplayName(link.golferId),
            linkId: link.id,
            linkedAt: link.createdAt,
            lastSession: sessions[0] ?? null,
            weekSessionCount: sessions.filter(({ startedAt }) => startedAt >= weekStart).length,
            nextDueDate: findNextDueDate(state, link),
        };
    });
}

export function listStudentSessions(
    context: RequestContext,
    studentId: string,
    cursor: string | null,
): StudentSessionsPage {
    requireCoachRole(context);
    if (!hasActiveLink(context, studentId)) throw createApiError('not_found');

    const remainingSessions = listSummaries(context.state, studentId).filter(
        (session) => cursor === null || getSortKey(session) < cursor,
    );
    const sessions = remainingSessions.slice(0, HISTORY_PAGE_SIZE);
    const hasMore = remainingSessions.length > sessions.length;
    const lastSession = sessions.at(-1);
    const nextCursor = hasMore && lastSession ? getSortKey(lastSession) : null;
    return { sessions, nextCursor, hasMore };
}
