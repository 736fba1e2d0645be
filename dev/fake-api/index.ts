import type { ApiClient } from '@/api/api-client';

import { interceptApiClient } from '../intercept-api-client';
import { changePassword, deleteUser, logIn, logOut, signUp, updateUser } from './accounts';
import { createInvite, deleteCoachLink, listCoachLinks, redeemInvite } from './coach-links';
import { copyJson } from './copy-json';
import { authenticateToken } from './permissions';
import { createPlan, deletePlan, listAuthoredPlans, listPlans, updatePlanItem } from './plans';
import { ServerState } from './server-state';
import { deleteSession, getSession, getSessionChanges } from './sessions';
import { listStudents, listStudentSessions } from './students';
import { deleteBall, uploadEntries } from './sync';

function createEndpoints(state: ServerState, token: string | null): ApiClient {
    const getContext = () => authenticateToken(state, token);
    return {
        signUp: async (request) => signUp(state, request),
        logIn: async (request) => logIn(state, request),
        logOut: async () => logOut(getContext()),

        getUser: async () => getContext().account.user,
        updateUser: async (update) => updateUser(getContext(), update),
        changePassword: async (change) => changePassword(getContext(), change),
        deleteUser: async () => deleteUser(getContext()),

        uploadEntries: async (entries) => uploadEntries(getContext(), entries),
        getSessionChanges: async (cursor) => getSessionChanges(getContext(), cursor),
        getSession: async (sessionId) => getSession(getContext(), sessionId),
        deleteSession: async (sessionId) => deleteSession(getContext(), sessionId),
        deleteBall: async (ballId) => deleteBall(getContext(), ballId),

        createInvite: async () => createInvite(getContext()),
        redeemInvite: async (code) => redeemInvite(getContext(), code),
        listCoachLinks: async () => listCoachLinks(getContext()),
        deleteCoachLink: async (linkId) => deleteCoachLink(getContext(), linkId),
        listStudents: async (weekStart) => listStudents(getContext(), weekStart),
        listStudentSessions: async (studentId, cursor) =>
            listStudentSessions(getContext(), studentId, cursor),

        createPlan: async (plan) => createPlan(getContext(), plan),
        listPlans: async () => listPlans(getContext()),
        listAuthoredPlans: async () => listAuthoredPlans(getContext()),
        deletePlan: async (planId) => deletePlan(getContext(), planId),
        updatePlanItem: async (itemId, done) => updatePlanItem(getContext(), itemId, done),
    };
}

/** The whole API in memory. `test/contract` runs the same tests on it and on the server. */
export class FakeApi {
    private readonly state: ServerState;

    constructor({ getNow = () => new Date() }: { getNow?: () => Date } = {}) {
        this.state = new ServerState(getNow);
    }

    createClient(token: string | null): ApiClient {
        return interceptApiClient(createEndpoints(this.state, token), (_methodName, sendRequest) =>
            sendRequest().then(copyJson),
        );
    }
}
