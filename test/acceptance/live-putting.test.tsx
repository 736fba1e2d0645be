import { fireEvent, screen, within } from '@testing-library/react-native';

import { repeatValue } from '@test/factories';
import { installFakeClock, launchLiveSession, performAction, restartApp } from '@test/test-app';
import { pressButton, rollPutts, swipePutt } from '@test/user-actions';

beforeEach(installFakeClock);

describe('the latest putt', () => {
    it('shows all five readings', async () => {
        const { fakeBall } = await launchLiveSession();

        await rollPutts(fakeBall, [
            { speedMs: 1.83, launchDeg: 2.1, spinRpm: -35, startLineDeg: -0.8 },
        ]);

        const card = within(screen.getByTestId('latest-putt'));
        expect(card.getByText('3.05 m')).toBeOnTheScreen();
        expect(card.getByLabelText('Speed, 1.83 m/s')).toBeOnTheScreen();
        expect(card.getByLabelText('Start line, 0.8° L')).toBeOnTheScreen();
        expect(card.getByLabelText('Launch, 2.1°')).toBeOnTheScreen();
        expect(card.getByLabelText('Spin, -35 rpm')).toBeOnTheScreen();
    });

    it('shows its length error and score in a distance drill', async () => {
        const { fakeBall } = await launchLiveSession({ mode: 'distance', targetDistanceM: 3 });

        await rollPutts(fakeBall, [{ speedMs: 1.816 }, { speedMs: 1.851 }]);

        expect(screen.getByText('Target 3 m')).toBeOnTheScreen();
        expect(screen.getByText(/12 cm long/)).toBeOnTheScreen();
        expect(screen.getByLabelText('8 points')).toBeOnTheScreen();
        expect(screen.getByText('Total 18')).toBeOnTheScreen();
    });

    it('shows the running spread and provisional score in a consistency drill', async () => {
        const { fakeBall } = await launchLiveSession({ mode: 'consistency' });

        await rollPutts(fakeBall, [{ speedMs: 1.96 }, { speedMs: 2 }, { speedMs: 2.04 }]);

        expect(screen.getByLabelText('2.0% spread')).toBeOnTheScreen();
        expect(screen.getByText('Score 80')).toBeOnTheScreen();
    });

    it('is not listed when it could not be stored', async () => {
        const { fakeBall, fakeStorage } = await launchLiveSession();
        fakeStorage.setFull(true);

        await rollPutts(fakeBall, [{}]);

        expect(screen.getByText('That putt could not be stored')).toBeOnTheScreen();
        expect(screen.queryByTestId('putt-row')).not.toBeOnTheScreen();
    });

    it('shows a warning when its battery level is low', async () => {
        const { fakeBall } = await launchLiveSession();
        fakeBall.setBattery(14);

        await rollPutts(fakeBall, [{}]);

        expect(screen.getByText('Ball battery is low')).toBeOnTheScreen();
    });
});

describe('a mishit', () => {
    it('is excluded from the putt count', async () => {
        const { fakeBall } = await launchLiveSession();
        await rollPutts(fakeBall, [{}]);

        await swipePutt(1);

        expect(screen.getByText('0 putts')).toBeOnTheScreen();
    });

    it('is restored by a second swipe', async () => {
        const { fakeBall } = await launchLiveSession();
        await rollPutts(fakeBall, [{}]);
        await swipePutt(1);

        await swipePutt(1);

        expect(screen.getByText('1 putt')).toBeOnTheScreen();
    });

    it('opens its sheet on a tap after the swipe', async () => {
        const { fakeBall } = await launchLiveSession();
        await rollPutts(fakeBall, [{}]);
        await swipePutt(1);

        await pressButton(/^Putt 1,/);

        expect(screen.getByRole('button', { name: 'Restore putt' })).toBeOnTheScreen();
    });

    it('can be marked from the sheet of its row', async () => {
        const { fakeBall } = await launchLiveSession();
        await rollPutts(fakeBall, [{}]);

        await pressButton(/^Putt 1,/);
        await pressButton('Mark as mishit');

        expect(screen.getByLabelText(/^Putt 1,.*Mishit$/)).toBeOnTheScreen();
    });

    it("can be marked with a screen reader's action", async () => {
        const { fakeBall } = await launchLiveSession();
        await rollPutts(fakeBall, [{}]);

        await performAction(() => fireEvent(screen.getByTestId('putt-row'), 'accessibilityAction'));

        expect(screen.getByLabelText(/^Putt 1,.*Mishit$/)).toBeOnTheScreen();
    });

    it('explains why a speed out of range cannot be restored', async () => {
        const { fakeBall } = await launchLiveSession();
        await rollPutts(fakeBall, [{ speedMs: 6.5 }]);

        await swipePutt(1);

        expect(screen.getByText(/too slow or too fast to be a putt/)).toBeOnTheScreen();
    });
});

it('opens the sheet of a row that was recycled during a swipe', async () => {
    const { fakeBall } = await launchLiveSession();
    await rollPutts(fakeBall, [{}]);
    await performAction(() => fireEvent(screen.getByTestId('putt-row'), 'swipeableOpenStartDrag'));
    await rollPutts(fakeBall, repeatValue(30, {}));

    await pressButton(/^Putt 31,/);

    expect(screen.getByRole('button', { name: 'Mark as mishit' })).toBeOnTheScreen();
});

describe('a complete drill', () => {
    async function completeDrill() {
        const fixture = await launchLiveSession({ mode: 'startLine' });
        await rollPutts(fixture.fakeBall, repeatValue(10, {}));
        return fixture;
    }

    it('shows a completion notice', async () => {
        await completeDrill();

        expect(screen.getByText('Drill complete')).toBeOnTheScreen();
    });

    it('ignores further strokes', async () => {
        const { fakeBall } = await completeDrill();

        await rollPutts(fakeBall, [{}]);

        expect(screen.getAllByTestId('putt-row')).toHaveLength(10);
    });

    it('takes a replacement for a mishit', async () => {
        const { fakeBall } = await completeDrill();

        await swipePutt(10);
        await rollPutts(fakeBall, [{ startLineDeg: 0.9 }]);

        expect(screen.getByText('Total 97')).toBeOnTheScreen();
    });

    it('explains why a replaced mishit cannot be restored', async () => {
        const { fakeBall } = await completeDrill();
        await swipePutt(10);
        await rollPutts(fakeBall, [{}]);

        await swipePutt(10);

        expect(screen.getByText(/^The drill already has 10 putts/)).toBeOnTheScreen();
    });
});

describe('recording', () => {
    it('stops at 200 putts and offers the summary', async () => {
        const { fakeBall } = await launchLiveSession();

        await rollPutts(fakeBall, repeatValue(201, {}));

        expect(screen.getByText('200 putts')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'See summary' })).toBeOnTheScreen();
    });

    it('ignores strokes between Pause and Resume', async () => {
        const { fakeBall } = await launchLiveSession();

        await pressButton('Pause');
        await rollPutts(fakeBall, [{ speedMs: 0.5 }]);
        await pressButton('Resume');
        await rollPutts(fakeBall, [{ speedMs: 1.5 }]);

        expect(screen.getByTestId('putt-row')).toHaveTextContent(/1.50 m\/s/);
    });

    it('ignores strokes only while the summary is open', async () => {
        const { fakeBall } = await launchLiveSession();
        await rollPutts(fakeBall, [{ speedMs: 1 }]);

        await pressButton('End session');
        await rollPutts(fakeBall, [{ speedMs: 5 }]);
        await pressButton('Back');
        await rollPutts(fakeBall, [{ speedMs: 2 }]);

        expect(screen.getByLabelText(/^Average.*1.50 m\/s/)).toBeOnTheScreen();
    });

    it('continues on Home', async () => {
        const { fakeBall } = await launchLiveSession();

        await pressButton('Leave and keep recording');
        await rollPutts(fakeBall, [{}, {}]);

        expect(
            screen.getByLabelText('Session in progress, Free practice, 2 putts'),
        ).toBeOnTheScreen();
    });

    it('resumes after a restart without a connection', async () => {
        const { phone, fakeBall, network } = await launchLiveSession({ mode: 'startLine' });
        await rollPutts(fakeBall, repeatValue(3, {}));
        network.goOffline();

        await restartApp(phone);
        await pressButton('Resume session');
        await rollPutts(fakeBall, [{}]);

        expect(screen.getByText('Putt 4 of 10')).toBeOnTheScreen();
    });
});
