import { type CoachLink, type Invite, INVITE_CODE_LENGTH } from '@/domain';

import { createRandomUuid } from '../random-uuid';
import { createApiError } from './errors';
import { requireCoachRole } from './permissions';
import type { RequestContext, ServerState, StoredLink } from './server-state';

const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const CODE_SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

function generateUniqueCode(state: ServerState): string {
    const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
        CODE_ALPHABET.charAt(Math.floor(Math.random() * CODE_ALPHABET.length)),
    ).join('');
    return state.invites.has(code) ? generateUniqueCode(state) : code;
}

function buildCoachLink(state: ServerState, link: StoredLink): CoachLink {
    return { ...link, status: 'active', coachDisplayName: state.getDisplayName(link.coachId) };
}

function createLinkFromCode(context: RequestContext, code: string): CoachLink {
    const { state, userId } = context;
    const now = state.getNow().toISOString();
    const invite = state.invites.get(code);
    if (!invite) throw createApiError('invite_code_not_found');
    if (invite.coachId === userId) throw createApiError('invite_code_own');
    if (invite.isUsed) throw createApiError('invite_code_used');
    if (invite.expiresAt < now) throw createApiError('invite_code_expired');
    if (listCoachLinks(context).length > 0) throw createApiError('already_linked');

    invite.isUsed = true;
    const { coachId } = invite;
    const link = { id: createRandomUuid(), coachId, golferId: userId, createdAt: now };
    state.activeLinks.set(link.id, link);
    return buildCoachLink(state, link);
}

export function createInvite(context: RequestContext): Invite {
    requireCoachRole(context);
    const { state, userId } = context;
    const code = generateUniqueCode(state);
    const expiresAt = new Date(state.getNow().getTime() + CODE_LIFETIME_MS).toISOString();
    state.invites.set(code, { code, expiresAt, coachId: userId, isUsed: false });
    return { code, expiresAt };
}

export function redeemInvite(context: RequestContext, typedCode: string): CoachLink {
    const { state, userId } = context;
    const code = typedCode.replace(CODE_SEPARATOR_PATTERN, '').toUpperCase();
    return state.redemptionFailures.limitAttempt(userId, state.getNow(), () =>
        createLinkFromCode(context, code),
    );
}

export function listCoachLinks({ state, userId }: RequestContext): CoachLink[] {
    const links = state.activeLinks.selectRows((link) => link.golferId === userId);
    return links.map((link) => buildCoachLink(state, link));
}

export function deleteCoachLink({ state, userId }: RequestContext, linkId: string): void {
    const link = state.activeLinks.get(linkId);
    if (link?.coachId !== userId && link?.golferId !== userId) throw createApiError('not_found');
    state.activeLinks.delete(linkId);
}
