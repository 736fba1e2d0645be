import type { ErrorCode, SyncEntry, SyncResult } from '@/api/api-client';
import type { Ball, SessionUpload } from '@/domain';

import { copyJson } from './copy-json';
import { createApiError } from './errors';
import { findAssignedPlanItem, hasActiveLink } from './permissions';
import { buildPlanItem } from './plans';
import { sessionLimitsSchema } from './request-schemas';
import type { RequestContext, ServerState } from './server-state';

const MAX_ENTRY_COUNT = 50;

/** Null for an accepted entry. */
type RejectionCode = ErrorCode | null;

function insertSession(state: ServerState, upload: SessionUpload): void {
    const item = findAssignedPlanItem(state, upload.golferId, upload.planItemId);
    const revision = state.allocateRevision();
    state.sessions.set(upload.id, { ...upload, planItemId: item?.id ?? null, revision });

    if (!item || upload.score === null) return;
    if (buildPlanItem(state, item).completedRoundCount === item.reps) item.done = true;
}

function applySession(context: RequestContext, upload: SessionUpload): RejectionCode {
    const { state, userId } = context;
    const { id, golferId, runById } = upload;
    if (!sessionLimitsSchema.safeParse(upload).success) return 'validation_failed';
    if (runById !== userId) return 'ownership_mismatch';

    const storedSession = state.sessions.get(id);
    const isReplay = storedSession?.golferId === golferId && storedSession.runById === runById;
    if (isReplay || state.accounts.get(golferId)?.tombstones.has(id)) return null;
    if (storedSession) return 'id_conflict';
    if (golferId !== userId && !hasActiveLink(context, golferId)) return 'coach_link_inactive';

    insertSession(state, upload);
    return null;
}

function applyBall({ account, userId }: RequestContext, ball: Ball): RejectionCode {
    if (ball.ownerId !== userId) return 'ownership_mismatch';
    account.balls.set(ball.id, ball);
    return null;
}

export function uploadEntries(context: RequestContext, entries: SyncEntry[]): SyncResult[] {
    if (entries.length > MAX_ENTRY_COUNT) throw createApiError('validation_failed');

    return copyJson(entries).map(({ id, entity, payload }) => {
        const errorCode =
            entity === 'session' ? applySession(context, payload) : applyBall(context, payload);
        return { id, status: errorCode === null ? 'accepted' : 'rejected', errorCode };
    });
}

export function deleteBall({ account }: RequestContext, ballId: string): void {
    if (!account.balls.delete(ballId)) throw createApiError('not_found');
}
