import { screen, within } from '@testing-library/react-native';

import { repeatValue } from '@test/factories';
import {
    installFakeClock,
    launchApp,
    launchLiveSession,
    launchPairedApp,
    performAction,
    restartApp,
} from '@test/test-app';
import { createSignedInPhone, setUpPhone, TestPhone } from '@test/test-phone';
import { createTestUser } from '@test/test-user';
import {
    enterText,
    openTab,
    pressButton,
    rollPutts,
    selectOption,
    swipePutt,
} from '@test/user-actions';

beforeEach(installFakeClock);

it('acceptance check 1: signing up as a golfer opens Home with the empty-state prompt', async () => {
    await launchApp(new TestPhone());

    await selectOption("I'm a golfer");
    await enterText('Name', 'Alex Morgan');
    await enterText('E-mail', 'alex@example.com');
    await enterText('Password', 'correct-horse');
    await pressButton('Create account');

    expect(screen.getByText('Pair your ball and roll your first putt')).toBeOnTheScreen();
});

it('acceptance check 2: denied Bluetooth permission is explained with a link to Settings', async () => {
    const { phone } = await setUpPhone();
    phone.device.fakeBall.setPermissionGranted(false);
    await launchApp(phone);

    await pressButton('Pair ball');
    await pressButton('Open Settings');

    expect(screen.getByText(/Rollmark needs Bluetooth to find your ball/)).toBeOnTheScreen();
    expect(phone.device.services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('acceptance check 3: tapping a scanned ball shows it connected on Home, with its battery', async () => {
    const { phone } = await setUpPhone();
    await launchApp(phone);

    await pressButton('Pair ball');
    await pressButton('Ball 4F2A, Strong signal, Battery 82%');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    expect(screen.getByText('Connected · 82%')).toBeOnTheScreen();
});

it('acceptance check 4: 1500 mm/s at stimp 10 shows 1.50 m/s and 2.05 m', async () => {
    const { fakeBall } = await launchPairedApp();
    await pressButton('Free practice');
    await pressButton('Start putting');

    await rollPutts(fakeBall, [{ speedMs: 1.5 }]);

    const card = within(screen.getByTestId('latest-putt'));
    expect(card.getByText('1.50 m/s')).toBeOnTheScreen();
    expect(card.getByText('2.05 m')).toBeOnTheScreen();
});

it('acceptance check 5: a repeated strokeId lists one putt', async () => {
    const { fakeBall } = await launchLiveSession();

    await rollPutts(fakeBall, [{ strokeId: 7 }, { strokeId: 7 }]);

    expect(screen.getAllByTestId('putt-row')).toHaveLength(1);
});

it('acceptance check 6: ten putts at +0.3° score 100 with the advice "Keep it up"', async () => {
    const { fakeBall } = await launchPairedApp();
    await pressButton('Drills');
    await pressButton(/^Start-line drill/);
    await pressButton('Start putting');

    await rollPutts(fakeBall, repeatValue(10, { startLineDeg: 0.3 }));
    await pressButton('See summary');

    expect(screen.getByLabelText('Score 100 out of 100')).toBeOnTheScreen();
    expect(screen.getByText('Keep it up')).toBeOnTheScreen();
});

it('acceptance check 7: a swiped mishit is excluded from the averages of free practice', async () => {
    const { fakeBall } = await launchLiveSession();
    await rollPutts(fakeBall, [{ speedMs: 1.5 }, { speedMs: 3, startLineDeg: 4 }]);

    await swipePutt(2);

    expect(screen.getByLabelText('Putt 2, 8.19 m, 3.00 m/s, 4.0° R, Mishit')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average, 2.05 m, 1.50 m/s, 0.0°')).toBeOnTheScreen();
});

it('acceptance check 7: a swiped mishit is excluded from the score of a drill', async () => {
    const { fakeBall } = await launchLiveSession({ mode: 'startLine' });
    await rollPutts(fakeBall, [
        { startLineDeg: 0.3 },
        { startLineDeg: 1.5 },
        { startLineDeg: 0.9 },
    ]);

    await swipePutt(2);

    expect(screen.getByText('Total 17')).toBeOnTheScreen();
    expect(screen.getByText('Putt 2 of 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average, 2.05 m, 1.50 m/s, 0.6° R')).toBeOnTheScreen();
});

describe('a session saved in airplane mode', () => {
    async function saveOfflineSession() {
        const fixture = await launchLiveSession();
        fixture.network.goOffline();
        await rollPutts(fixture.fakeBall, [{}]);
        await pressButton('End session');
        await pressButton('Save');
        await openTab('History');
        return fixture;
    }

    it('acceptance check 8: History shows it as pending sync', async () => {
        const { user } = await saveOfflineSession();

        expect(screen.getByTestId('session-card')).toHaveTextContent(/Pending sync/);
        expect(await user.listSessionIds()).toHaveLength(0);
    });

    it('acceptance check 8: it reaches the server after reconnecting', async () => {
        const { user, network } = await saveOfflineSession();

        await performAction(() => network.goOnline());

        expect(screen.getByTestId('session-card')).not.toHaveTextContent(/Pending sync/);
        expect(await user.listSessionIds()).toHaveLength(1);
    });
});

async function setUpCoachAndGolfer() {
    const { fakeApi, user: coach, phone: coachPhone } = await setUpPhone({ role: 'coach' });
    const golfer = await createTestUser(fakeApi, { displayName: 'Jo Park' });
    return { coach, coachPhone, golfer, golferPhone: await createSignedInPhone(fakeApi, golfer) };
}

it("acceptance check 9: a redeemed code shows the coach the student and the student's sessions", async () => {
    const { coachPhone, golfer, golferPhone } = await setUpCoachAndGolfer();
    await golfer.uploadSession();
    await launchApp(coachPhone, '/coach');
    await pressButton('Create invite code');
    const code = screen.getByTestId('invite-code').props.children;

    await restartApp(golferPhone, '/profile');
    await pressButton('My coach and plans');
    await enterText('Invite code', code);
    await pressButton('Link to coach');
    await restartApp(coachPhone, '/coach');
    await pressButton(/^Jo Park/);

    expect(screen.getByTestId('session-card')).toHaveTextContent(/Free practice10 putts/);
});

it("acceptance check 10: starting the coach's 3 m plan item prefills the target", async () => {
    const { coach, coachPhone, golfer, golferPhone } = await setUpCoachAndGolfer();
    await coach.linkStudent(golfer);
    await launchApp(coachPhone, '/coach');
    await pressButton(/^Jo Park/);
    await pressButton('New plan');
    await enterText('Title', 'Lag putting');
    await pressButton('Add a drill');
    await enterText('Target', '3');
    await pressButton('Add to plan');
    await pressButton('Save and send');

    await restartApp(golferPhone, '/my-coach');
    await pressButton('Start Distance · 3 m');

    expect(screen.getByText('From your plan · 0 of 2 rounds')).toBeOnTheScreen();
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('3');
});

describe('a deleted session', () => {
    async function deleteOneOfTwoSessions() {
        const { phone } = await setUpPhone();
        phone.saveSession(3);
        phone.saveSession(10, { mode: 'startLine' });
        await launchApp(phone, '/progress');
        expect(screen.getByLabelText(/^Start-line error by week/)).toBeOnTheScreen();
        await openTab('History');
        await pressButton(/^Start line/);
        await pressButton('Delete');
        await pressButton('Delete session');
    }

    it('acceptance check 11: it disappears from History', async () => {
        await deleteOneOfTwoSessions();

        expect(screen.getByTestId('session-card')).toHaveTextContent(/Free practice/);
    });

    it('acceptance check 11: it disappears from Progress', async () => {
        await deleteOneOfTwoSessions();

        await openTab('Progress');

        expect(screen.getByText('Not enough data')).toBeOnTheScreen();
    });
});

it('acceptance check 12: a code older than 7 days shows "Code expired"', async () => {
    const { coach, golferPhone } = await setUpCoachAndGolfer();
    const { code } = await coach.api.createInvite();
    jest.setSystemTime(new Date('2027-01-15T10:00:01'));
    await launchApp(golferPhone, '/my-coach');

    await enterText('Invite code', code);
    await pressButton('Link to coach');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Code expired/);
});
