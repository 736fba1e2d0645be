import * as fc from 'fast-check';

import { ApiError } from '@/api/api-error';
import { deleteSession } from '@/crud/sessions';
import { createSignedInPhone, setUpPhone, type TestPhone } from '@test/test-phone';

jest.useFakeTimers();

const SEED = 6;
const RUN_COUNT = 50;
const PUTT_COUNT = 2;

/** The model of the saves and deletions on both phones. */
interface ExpectedState {
    savedIds: Set<string>;
    deletedIds: Map<TestPhone, Set<string>>;
}

interface StepContext {
    phone: TestPhone;
    expectedState: ExpectedState;
    methodName: 'uploadEntries' | 'deleteSession' | 'getSessionChanges';
    sessionIndex: number;
}

function saveSession({ phone, expectedState }: StepContext) {
    expectedState.savedIds.add(phone.saveSession(PUTT_COUNT));
}

function deleteListedSession({ phone, expectedState, sessionIndex }: StepContext) {
    const sessionIds = phone.listSessionIds();
    // The ids are random, so the choice follows the order of saving to stay reproducible.
    const candidateIds = [...expectedState.savedIds].filter((id) => sessionIds.includes(id));
    const sessionId = candidateIds[sessionIndex % candidateIds.length];
    if (!sessionId) return;

    deleteSession(phone.account, sessionId);
    expectedState.deletedIds.get(phone)?.add(sessionId);
}

const ACTIONS: Record<string, (context: StepContext) => unknown> = {
    saveSession,
    deleteListedSession,
    restartApp: ({ phone }) => phone.restartApp(),
    signOut: ({ phone }) => phone.signOut(),
    goOffline: ({ phone }) => phone.network.goOffline(),
    goOnline: ({ phone }) => phone.goOnline(),
    dropResponse: ({ phone, methodName }) => phone.network.dropNextResponse(methodName),
    respondWith503: ({ phone, methodName }) =>
        phone.network.failNextRequest(methodName, new ApiError('service_unavailable', 503)),
    respondWith401: ({ phone, methodName }) =>
        phone.network.failNextRequest(methodName, new ApiError('unauthorized', 401)),
    delayRequest: ({ phone, methodName }) =>
        setTimeout(phone.network.delayNextRequest(methodName), 1_000),
    delayResponse: ({ phone, methodName }) =>
        setTimeout(phone.network.delayNextResponse(methodName), 1_000),
    advanceTime: () => jest.advanceTimersByTimeAsync(1_000),
};

const stepArbitrary = fc.record({
    actionName: fc.oneof(
        { arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 3 },
        { arbitrary: fc.constantFrom('saveSession', 'deleteListedSession'), weight: 1 },
    ),
    isFirstPhone: fc.boolean(),
    methodName: fc.constantFrom('uploadEntries', 'deleteSession', 'getSessionChanges'),
    sessionIndex: fc.nat(20),
});

function expectNoRestoredSession(phone: TestPhone, { deletedIds }: ExpectedState) {
    expect(phone.listSessionIds().filter((id) => deletedIds.get(phone)?.has(id))).toEqual([]);
}

function listExpectedIds({ savedIds, deletedIds }: ExpectedState) {
    const deletedIdSets = [...deletedIds.values()];
    return [...savedIds].filter((id) => !deletedIdSets.some((ids) => ids.has(id))).sort();
}

it('converges two phones with no session lost, duplicated or restored', async () => {
    // Removes the jitter of the retry timer, which the seed does not control.
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const stepLists = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

    const property = fc.asyncProperty(stepLists, async (steps) => {
        const { fakeApi, user, phone: firstPhone } = await setUpPhone();
        const secondPhone = await createSignedInPhone(fakeApi, user);
        const phones = [firstPhone, secondPhone];
        const expectedState: ExpectedState = {
            savedIds: new Set(),
            deletedIds: new Map(phones.map((phone) => [phone, new Set()])),
        };

        for (const { actionName, isFirstPhone, ...parameters } of steps) {
            const phone = isFirstPhone ? firstPhone : secondPhone;
            while (!phone.isSignedIn) await phone.goOnline().then(() => phone.signIn(user));
            expectNoRestoredSession(phone, expectedState);
            await ACTIONS[actionName]?.({ phone, expectedState, ...parameters });
        }

        phones.forEach((phone) => phone.network.clearFaults());
        await jest.advanceTimersByTimeAsync(1_000);
        for (const phone of [...phones, ...phones]) {
            await phone.goOnline();
            if (!phone.isSignedIn) await phone.signIn(user);
        }

        const expectedIds = listExpectedIds(expectedState);
        expect(await user.listSessionIds()).toEqual(expectedIds);
        for (const phone of phones) {
            expect(phone.listSessionIds()).toEqual(expectedIds);
            expect(expectedIds.filter((id) => phone.countPutts(id) !== PUTT_COUNT)).toEqual([]);
            expect(phone.listQueueEntries()).toEqual([]);
        }
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
