import type { ApiClient } from './api-client';
import { HttpClient } from './http-client';
import { coachLinkSchema, planItemSchema, planSchema, userSchema } from './record-schemas';
import {
    authResponseSchema,
    coachLinkListSchema,
    inviteSchema,
    planListSchema,
    sessionChangesPageSchema,
    sessionWithPuttsSchema,
    studentListSchema,
    studentSessionsPageSchema,
    syncResponseSchema,
} from './response-schemas';

function buildPath(...segments: string[]): string {
    return `/${segments.map(encodeURIComponent).join('/')}`;
}

export function createHttpApiClient(baseUrl: string, token: string | null): ApiClient {
    const http = new HttpClient(baseUrl, token);
    return {
        signUp: (data) => http.requestJson(authResponseSchema, 'POST', '/auth/signup', { data }),
        logIn: (data) => http.requestJson(authResponseSchema, 'POST', '/auth/login', { data }),
        logOut: () => http.requestNoContent('POST', '/auth/logout'),

        getUser: () => http.requestJson(userSchema, 'GET', '/me'),
        updateUser: (data) => http.requestJson(userSchema, 'PATCH', '/me', { data }),
        changePassword: (data) => http.requestNoContent('PUT', '/me/password', { data }),
        deleteUser: () => http.requestNoContent('DELETE', '/me'),

        uploadEntries: (entries) =>
            http
                .requestJson(syncResponseSchema, 'POST', '/sync', { data: { entries } })
                .then((body) => body.results),
        getSessionChanges: (cursor) =>
            http.requestJson(sessionChangesPageSchema, 'GET', '/sessions', { params: { cursor } }),
        getSession: (sessionId) =>
            http.requestJson(sessionWithPuttsSchema, 'GET', buildPath('sessions', sessionId)),
        deleteSession: (sessionId) =>
            http.requestNoContent('DELETE', buildPath('sessions', sessionId)),
        deleteBall: (ballId) => http.requestNoContent('DELETE', buildPath('balls', ballId)),

        createInvite: () => http.requestJson(inviteSchema, 'POST', '/invites'),
        redeemInvite: (code) =>
            http.requestJson(coachLinkSchema, 'POST', '/invites/redeem', { data: { code } }),
        listCoachLinks: () =>
            http.requestJson(coachLinkListSchema, 'GET', '/coach-links').then((body) => body.links),
        deleteCoachLink: (linkId) =>
            http.requestNoContent('DELETE', buildPath('coach-links', linkId)),
        listStudents: (weekStart) =>
            http
                .requestJson(studentListSchema, 'GET', '/students', { params: { weekStart } })
                .then((body) => body.students),
        listStudentSessions: (studentId, cursor) => {
            const path = buildPath('students', studentId, 'sessions');
            return http.requestJson(studentSessionsPageSchema, 'GET', path, { params: { cursor } });
        },

        createPlan: (data) => http.requestJson(planSchema, 'POST', '/plans', { data }),
        listPlans: () =>
            http.requestJson(planListSchema, 'GET', '/plans').then((body) => body.plans),
        listAuthoredPlans: () =>
            http
                .requestJson(planListSchema, 'GET', '/plans', { params: { authored: true } })
                .then((body) => body.plans),
        deletePlan: (planId) => http.requestNoContent('DELETE', buildPath('plans', planId)),
        updatePlanItem: (itemId, done) => {
            const path = buildPath('plan-items', itemId);
            return http.requestJson(planItemSchema, 'PATCH', path, { data: { done } });
        },
    };
}
