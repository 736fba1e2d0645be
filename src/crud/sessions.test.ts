import { createStroke } from '@test/factories';
import { flushPromises, setUpPhone } from '@test/test-phone';

import { removeActiveSession, saveActiveSession } from './sessions';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00Z') }));

describe('saveActiveSession', () => {
    it('uploads mishits too, but leaves them out of the summary', async () => {
        const { phone, user } = await setUpPhone();
        const sessionId = phone.recordSession(1);
        phone.account.liveSession.recordStroke(createStroke({ strokeId: 2, speedMs: 9 }));

        saveActiveSession(phone.account);
        await flushPromises();

        expect(await user.api.getSession(sessionId)).toMatchObject({
            puttCount: 1,
            avgSpeed: 1.5,
            putts: [{ excluded: false }, { excluded: true }],
        });
    });

    it('ends the session at its last putt, not at the save', async () => {
        const { phone } = await setUpPhone();
        phone.recordSession(1);
        jest.setSystemTime(new Date('2027-01-09T10:00:00Z'));

        saveActiveSession(phone.account);

        expect(phone.listQueueEntries()).toMatchObject([
            { payload: { endedAt: '2027-01-08T10:00:00.000Z' } },
        ]);
    });

    it('refuses a session without an included putt', async () => {
        const { phone } = await setUpPhone();
        phone.recordSession(0);

        expect(() => saveActiveSession(phone.account)).toThrow(
            'puttCount must be at least 1, received 0',
        );
    });

    it('keeps the session active when the queue entry cannot be written', async () => {
        const { phone } = await setUpPhone();
        const sessionId = phone.recordSession(3);
        phone.device.fakeStorage.setFull(true);

        expect(() => saveActiveSession(phone.account)).toThrow('No space left');
        expect(phone.account.storage.activeSession.getValue()?.id).toBe(sessionId);
        expect(phone.account.storage.activePutts.getItems()).toHaveLength(3);
    });
});

it('neither keeps nor uploads a discarded session', async () => {
    const { phone, user } = await setUpPhone();
    phone.recordSession(3);

    removeActiveSession(phone.account);
    await phone.runSync();

    const storedKeys = phone.openUserStore(user).getAllKeys();
    expect(storedKeys.filter((key) => key.startsWith('active'))).toEqual([]);
    expect(await user.listSessionIds()).toEqual([]);
});
