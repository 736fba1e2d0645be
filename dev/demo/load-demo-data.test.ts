import type { LoginRequest } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { getLocalDate } from '@/domain';

import { FakeApi } from '../fake-api';
import { interceptApiClient } from '../intercept-api-client';
import { loadDemoData } from './load-demo-data';
import { DEMO_COACH, DEMO_GOLFER } from './logins';

jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });

async function createLoadedApi() {
    const fakeApi = new FakeApi();
    await loadDemoData((token) => fakeApi.createClient(token));
    return fakeApi;
}

async function logIn(fakeApi: FakeApi, login: LoginRequest) {
    const { token, user } = await fakeApi.createClient(null).logIn(login);
    return { api: fakeApi.createClient(token), user };
}

async function readDemoData(fakeApi: FakeApi) {
    const coach = await logIn(fakeApi, DEMO_COACH);
    const golfer = await logIn(fakeApi, DEMO_GOLFER);
    const { sessions } = await coach.api.listStudentSessions(golfer.user.id, null);
    const students = await coach.api.listStudents(new Date().toISOString());
    return { sessions, students, plans: await golfer.api.listPlans() };
}

/** The request at `requestNumber` takes effect, but its response is lost. */
function loadWithLostResponse(fakeApi: FakeApi, requestNumber: number) {
    let requestCount = 0;
    return loadDemoData((token) =>
        interceptApiClient(fakeApi.createClient(token), async (_methodName, sendRequest) => {
            const response = await sendRequest();
            requestCount += 1;
            if (requestCount === requestNumber) throw new ApiError('no_connection');
            return response;
        }),
    );
}

it("ends the golfer's history with yesterday's distance drill, pushed right", async () => {
    const { sessions } = await readDemoData(await createLoadedApi());

    expect(getLocalDate(sessions[0]?.startedAt)).toBe('2027-01-07');
    expect(sessions[0]).toMatchObject({
        mode: 'distance',
        targetDistanceM: 3,
        avgStartLineDeg: expect.closeTo(1.1, 1),
        advice: ['startLine'],
    });
});

it('gives the golfer a plan with a done, a started and an open item', async () => {
    const { plans } = await readDemoData(await createLoadedApi());

    expect(plans[0]?.items).toMatchObject([
        { done: true, completedRoundCount: 2 },
        { done: false, completedRoundCount: 1 },
        { done: false, completedRoundCount: 0 },
    ]);
});

it('gives the coach a student in each state', async () => {
    const { students } = await readDemoData(await createLoadedApi());

    expect(students).toMatchObject([
        { displayName: 'Sam Carter', nextDueDate: '2027-01-10' },
        { displayName: 'Jo Okafor', lastSession: { advice: ['withinThresholds'] } },
        { lastSession: { advice: ['startLine', 'speedControl', 'distanceControl'] } },
        { displayName: 'Mika Lind', nextDueDate: '2027-01-03' },
        { displayName: 'Robin Park', lastSession: null },
    ]);
});

it('does not restore a deleted account on a second load', async () => {
    const fakeApi = await createLoadedApi();
    const golfer = await logIn(fakeApi, DEMO_GOLFER);
    await golfer.api.deleteUser();

    await loadDemoData((token) => fakeApi.createClient(token));

    await expect(logIn(fakeApi, DEMO_GOLFER)).rejects.toMatchObject({ status: 401 });
});

it.each([1, 4, 5, 8, 20])('finishes a load interrupted at request %i', async (requestNumber) => {
    const fakeApi = new FakeApi();
    await expect(loadWithLostResponse(fakeApi, requestNumber)).rejects.toThrow('no_connection');

    await loadDemoData((token) => fakeApi.createClient(token));

    const { sessions, students, plans } = await readDemoData(fakeApi);
    expect([sessions.length, students.length, plans.length]).toEqual([173, 5, 1]);
});
