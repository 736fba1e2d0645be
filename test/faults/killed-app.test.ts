import { deleteSession, saveActiveSession } from '@/crud/sessions';
import { setUpStudentPhone } from '@test/coaching-setup';
import { createStroke, repeatValue } from '@test/factories';
import { flushPromises, setUpPhone, type TestPhone } from '@test/test-phone';

jest.useFakeTimers();

interface KillScenario<Fixture> {
    setUpFixture(): Promise<Fixture>;
    runOperation(fixture: Fixture): unknown;
    /** Runs after an offline restart. `displayedPuttCount` is the count at the time of the kill. */
    checkInvariants(fixture: Fixture, displayedPuttCount: number): unknown;
}

/** Kills the app after 0, 1, 2, ... writes of the operation, up to and including its last. */
async function checkEveryKillPoint<Fixture extends { phone: TestPhone }>(
    scenario: KillScenario<Fixture>,
    writeCount = 0,
): Promise<void> {
    const fixture = await scenario.setUpFixture();
    const { phone } = fixture;
    const { activePutts } = phone.account.storage;
    let displayedPuttCountAtKill: number | undefined;
    phone.device.fakeStorage.stopWritesAfter(writeCount, () => {
        displayedPuttCountAtKill = activePutts.getItems().length;
        phone.network.goOffline();
    });

    await scenario.runOperation(fixture);
    await flushPromises();
    phone.network.goOffline();
    await phone.restartApp();
    await scenario.checkInvariants(
        fixture,
        displayedPuttCountAtKill ?? activePutts.getItems().length,
    );

    if (displayedPuttCountAtKill !== undefined) {
        return checkEveryKillPoint(scenario, writeCount + 1);
    }
    expect(writeCount).toBeGreaterThan(0);
}

function listPuttCounts(phone: TestPhone) {
    return phone.listSessionIds().map((sessionId) => phone.countPutts(sessionId));
}

async function setUpActiveSession() {
    const fixture = await setUpPhone();
    return { ...fixture, sessionId: fixture.phone.recordSession(3) };
}

async function setUpSyncedSession() {
    const fixture = await setUpPhone();
    const sessionId = await fixture.user.uploadSession();
    await fixture.phone.runSync();
    return { ...fixture, sessionId };
}

describe('killed after any storage write', () => {
    it('of a putt, keeps every putt that was shown', () =>
        checkEveryKillPoint({
            setUpFixture: setUpActiveSession,
            runOperation({ phone }) {
                phone.account.liveSession.recordStroke(createStroke({ strokeId: 4 }));
                phone.account.liveSession.recordStroke(createStroke({ strokeId: 5 }));
            },
            checkInvariants({ phone }, displayedPuttCount) {
                expect(phone.account.storage.activePutts.getItems()).toHaveLength(
                    displayedPuttCount,
                );
            },
        }));

    it('of a save and its upload, has the whole session either active or saved', () =>
        checkEveryKillPoint({
            setUpFixture: setUpActiveSession,
            runOperation: ({ phone }) => saveActiveSession(phone.account),
            checkInvariants({ phone }) {
                const { activeSession, activePutts } = phone.account.storage;
                const activeCounts = activeSession.getValue()
                    ? [activePutts.getItems().length]
                    : [];
                expect([...activeCounts, ...listPuttCounts(phone)]).toEqual([3]);
            },
        }));

    it('of a save, starts the next session without the saved putts', () =>
        checkEveryKillPoint({
            setUpFixture: setUpActiveSession,
            runOperation: ({ phone }) => saveActiveSession(phone.account),
            checkInvariants({ phone }) {
                saveActiveSession(phone.account);
                expect(phone.countPutts(phone.saveSession(1))).toBe(1);
            },
        }));

    it('of an accepted upload, ends with each session on the server once', () =>
        checkEveryKillPoint({
            async setUpFixture() {
                const { phone, user } = await setUpPhone();
                phone.network.goOffline();
                const sessionIds = [phone.saveSession(), phone.saveSession()].sort();
                await flushPromises();
                return { phone, user, sessionIds };
            },
            runOperation: ({ phone }) => phone.goOnline(),
            async checkInvariants({ phone, user, sessionIds }) {
                expect(listPuttCounts(phone)).toEqual([3, 3]);
                await phone.goOnline();
                expect(await user.listSessionIds()).toEqual(sessionIds);
                expect(phone.listQueueEntries()).toEqual([]);
            },
        }));

    it('of an accepted round of a plan, never counts the round twice', () =>
        checkEveryKillPoint({
            async setUpFixture() {
                const { phone, roundOptions } = await setUpStudentPhone();
                phone.recordSession(10, roundOptions);
                return { phone };
            },
            runOperation: ({ phone }) => saveActiveSession(phone.account),
            checkInvariants({ phone }) {
                expect(phone.listPlanItems()[0]?.completedRoundCount).toBeLessThanOrEqual(1);
            },
        }));

    it('of a deletion, has the session whole everywhere or nowhere', () =>
        checkEveryKillPoint({
            setUpFixture: setUpSyncedSession,
            runOperation: ({ phone, sessionId }) => deleteSession(phone.account, sessionId),
            async checkInvariants({ phone, user, sessionId }) {
                const isKept = phone.listSessionIds().includes(sessionId);
                expect(listPuttCounts(phone)).toEqual(isKept ? [10] : []);
                await phone.goOnline();
                const storedKeys = phone.openUserStore(user).getAllKeys();
                expect(storedKeys.some((key) => key.includes(sessionId))).toBe(isKept);
                expect(await user.listSessionIds()).toEqual(isKept ? [sessionId] : []);
            },
        }));

    it('of a download of two pages, lists only whole sessions and then fetches the rest', () =>
        checkEveryKillPoint({
            async setUpFixture() {
                const { phone, user, sessionId } = await setUpSyncedSession();
                await user.api.deleteSession(sessionId);
                await Promise.all(repeatValue(25, user).map((owner) => owner.uploadSession()));
                return { phone, user };
            },
            runOperation: ({ phone }) => phone.runSync(),
            async checkInvariants({ phone, user }) {
                expect(listPuttCounts(phone).filter((puttCount) => puttCount !== 10)).toEqual([]);
                await phone.goOnline();
                expect(phone.listSessionIds()).toEqual(await user.listSessionIds());
            },
        }));

    it('of a sign-out, restores synced, queued and active sessions at sign-in', () =>
        checkEveryKillPoint({
            async setUpFixture() {
                const { phone, user } = await setUpSyncedSession();
                phone.network.goOffline();
                phone.saveSession(10);
                phone.recordSession(2);
                await flushPromises();
                return { phone, user };
            },
            runOperation: ({ phone }) => phone.signOut(),
            async checkInvariants({ phone, user }) {
                phone.network.goOnlineWithoutEvent();
                await phone.signIn(user);
                expect(listPuttCounts(phone)).toEqual([10, 10]);
                expect(phone.account.storage.activePutts.getItems()).toHaveLength(2);
            },
        }));
});
