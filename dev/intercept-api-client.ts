import type { ApiClient } from '@/api/api-client';

type Interceptor = <Result>(
    methodName: keyof ApiClient,
    sendRequest: () => Promise<Result>,
) => Promise<Result>;

/** Returns a client whose every call passes through `interceptor`, which may fail or delay it. */
export function interceptApiClient(client: ApiClient, interceptor: Interceptor): ApiClient {
    return {
        signUp: (...args) => interceptor('signUp', () => client.signUp(...args)),
        logIn: (...args) => interceptor('logIn', () => client.logIn(...args)),
        logOut: (...args) => interceptor('logOut', () => client.logOut(...args)),
        getUser: (...args) => interceptor('getUser', () => client.getUser(...args)),
        updateUser: (...args) => interceptor('updateUser', () => client.updateUser(...args)),
        changePassword: (...args) =>
            interceptor('changePassword', () => client.changePassword(...args)),
        deleteUser: (...args) => interceptor('deleteUser', () => client.deleteUser(...args)),
        uploadEntries: (...args) =>
            interceptor('uploadEntries', () => client.uploadEntries(...args)),
        getSessionChanges: (...args) =>
            interceptor('getSessionChanges', () => client.getSessionChanges(...args)),
        getSession: (...args) => interceptor('getSession', () => client.getSession(...args)),
        deleteSession: (...args) =>
            interceptor('deleteSession', () => client.deleteSession(...args)),
        deleteBall: (...args) => interceptor('deleteBall', () => client.deleteBall(...args)),
        createInvite: (...args) => interceptor('createInvite', () => client.createInvite(...args)),
        redeemInvite: (...args) => interceptor('redeemInvite', () => client.redeemInvite(...args)),
        listCoachLinks: (...args) =>
            interceptor('listCoachLinks', () => client.listCoachLinks(...args)),
        deleteCoachLink: (...args) =>
            interceptor('deleteCoachLink', () => client.deleteCoachLink(...args)),
        listStudents: (...args) => interceptor('listStudents', () => client.listStudents(...args)),
        listStudentSessions: (...args) =>
            interceptor('listStudentSessions', () => client.listStudentSessions(...args)),
        createPlan: (...args) => interceptor('createPlan', () => client.createPlan(...args)),
        listPlans: (...args) => interceptor('listPlans', () => client.listPlans(...args)),
        listAuthoredPlans: (...args) =>
            interceptor('listAuthoredPlans', () => client.listAuthoredPlans(...args)),
        deletePlan: (...args) => interceptor('deletePlan', () => client.deletePlan(...args)),
        updatePlanItem: (...args) =>
            interceptor('updatePlanItem', () => client.updatePlanItem(...args)),
    };
}
