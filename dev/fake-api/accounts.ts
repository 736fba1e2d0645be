import type {
    AuthResponse,
    LoginRequest,
    PasswordChange,
    SignUpRequest,
    UserUpdate,
} from '@/api/api-client';
import type { User } from '@/domain';

import { createRandomUuid } from '../random-uuid';
import { createApiError } from './errors';
import { removePlan } from './plans';
import {
    loginSchema,
    newPasswordSchema,
    parseRequest,
    signUpSchema,
    userUpdateSchema,
} from './request-schemas';
import type { RequestContext, ServerState, StoredAccount, StoredSession } from './server-state';

function issueToken(account: StoredAccount): AuthResponse {
    const token = createRandomUuid();
    account.tokens.add(token);
    return { token, user: account.user };
}

function listCoachRunSessions({ state, userId }: RequestContext): StoredSession[] {
    return state.sessions.selectRows(
        (session) => session.runById === userId && session.golferId !== userId,
    );
}

export function signUp(state: ServerState, request: SignUpRequest): AuthResponse {
    const { password, ...profile } = parseRequest(signUpSchema, request);
    const [existingAccount] = state.accounts.selectRows(({ user }) => user.email === profile.email);
    if (existingAccount) throw createApiError('email_taken');

    const account: StoredAccount = {
        user: { ...profile, id: createRandomUuid(), createdAt: state.getNow().toISOString() },
        password,
        tokens: new Set(),
        balls: new Map(),
        tombstones: new Map(),
    };
    state.accounts.set(account.user.id, account);
    return issueToken(account);
}

export function logIn(state: ServerState, request: LoginRequest): AuthResponse {
    const { email, password } = parseRequest(loginSchema, request);
    return state.passwordFailures.limitAttempt(email, state.getNow(), () => {
        const [account] = state.accounts.selectRows(({ user }) => user.email === email);
        if (account?.password !== password) throw createApiError('invalid_credentials');
        return issueToken(account);
    });
}

export function logOut({ account, token }: RequestContext): void {
    account.tokens.delete(token);
}

export function updateUser(context: RequestContext, update: UserUpdate): User {
    const { state, account } = context;
    const { user } = account;
    const { displayName = user.displayName, units = user.units } = parseRequest(
        userUpdateSchema,
        update,
    );
    if (displayName !== user.displayName) {
        for (const session of listCoachRunSessions(context)) {
            session.revision = state.allocateRevision();
        }
    }
    account.user = { ...user, displayName, units };
    return account.user;
}

export function changePassword(context: RequestContext, change: PasswordChange): void {
    const { state, account, userId, token } = context;
    const newPassword = parseRequest(newPasswordSchema, change.newPassword);
    state.passwordFailures.limitAttempt(userId, state.getNow(), () => {
        if (change.currentPassword !== account.password) throw createApiError('wrong_password');
    });
    account.password = newPassword;
    account.tokens = new Set([token]);
}

export function deleteUser(context: RequestContext): void {
    const { state, userId } = context;
    const involvesUser = ({ coachId, golferId }: { coachId: string; golferId: string }) =>
        coachId === userId || golferId === userId;

    for (const session of listCoachRunSessions(context)) {
        session.runById = null;
        session.revision = state.allocateRevision();
    }
    state.plans.selectRows(involvesUser).forEach((plan) => removePlan(state, plan));
    state.activeLinks.deleteRows(involvesUser);
    state.invites.deleteRows((invite) => invite.coachId === userId);
    state.sessions.deleteRows((session) => session.golferId === userId);
    state.accounts.delete(userId);
}
