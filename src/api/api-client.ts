import type { CoachLink, Invite, Plan, PlanItem, SessionWithPutts, Student, User } from '@/domain';

import type { components } from './generated';

type Schemas = components['schemas'];

export type AuthResponse = Schemas['AuthResponse'];
export type ErrorCode = Schemas['ErrorCode'];
export type LoginRequest = Schemas['LoginRequest'];
export type PasswordChange = Schemas['PasswordChange'];
export type PlanCreate = Schemas['PlanCreate'];
export type SessionChangesPage = Schemas['SessionChangesPage'];
export type SignUpRequest = Schemas['SignUpRequest'];
export type StudentSessionsPage = Schemas['StudentSessionsPage'];
export type SyncEntry = Schemas['SessionSyncEntry'] | Schemas['BallSyncEntry'];
export type SyncResult = Schemas['SyncResult'];
export type UserUpdate = Schemas['UserUpdate'];

/** The server's API for one bearer token. Every method rejects with an `ApiError`. */
export interface ApiClient {
    signUp(request: SignUpRequest): Promise<AuthResponse>;
    logIn(request: LoginRequest): Promise<AuthResponse>;
    logOut(): Promise<void>;

    getUser(): Promise<User>;
    updateUser(update: UserUpdate): Promise<User>;
    changePassword(change: PasswordChange): Promise<void>;
    deleteUser(): Promise<void>;

    uploadEntries(entries: SyncEntry[]): Promise<SyncResult[]>;
    getSessionChanges(cursor: string | null): Promise<SessionChangesPage>;
    getSession(sessionId: string): Promise<SessionWithPutts>;
    deleteSession(sessionId: string): Promise<void>;
    deleteBall(ballId: string): Promise<void>;

    createInvite(): Promise<Invite>;
    redeemInvite(code: string): Promise<CoachLink>;
    listCoachLinks(): Promise<CoachLink[]>;
    deleteCoachLink(linkId: string): Promise<void>;
    /** `weekStart` is the UTC timestamp from which `weekSessionCount` counts. */
    listStudents(weekStart: string): Promise<Student[]>;
    listStudentSessions(studentId: string, cursor: string | null): Promise<StudentSessionsPage>;

    createPlan(plan: PlanCreate): Promise<Plan>;
    listPlans(): Promise<Plan[]>;
    listAuthoredPlans(): Promise<Plan[]>;
    deletePlan(planId: string): Promise<void>;
    updatePlanItem(itemId: string, done: boolean): Promise<PlanItem>;
}
