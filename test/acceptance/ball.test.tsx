import { screen } from '@testing-library/react-native';

import { repeatValue } from '@test/factories';
import type { FakeBall } from '@test/fake-ball';
import {
    advanceTime,
    installFakeClock,
    launchApp,
    launchLiveSession,
    launchPairedApp,
    performAction,
} from '@test/test-app';
import { setUpPhone } from '@test/test-phone';
import { pressButton, rollPutts } from '@test/user-actions';

beforeEach(installFakeClock);

async function launchPairBall(configureBall: (fakeBall: FakeBall) => void) {
    const { phone } = await setUpPhone();
    configureBall(phone.device.fakeBall);
    await launchApp(phone, '/pair-ball');
    return phone.device;
}

describe('Pair Ball', () => {
    it('lists each ball with its signal and battery', async () => {
        await launchPairBall((fakeBall) => fakeBall.setSecondBallInRange(true));

        expect(screen.getByLabelText('Ball 4F2A, Strong signal, Battery 82%')).toBeOnTheScreen();
        expect(screen.getByLabelText('Ball 91C7, Weak signal, Battery 12%')).toBeOnTheScreen();
    });

    it.each<[string, (fakeBall: FakeBall) => void]>([
        ['Turn on Bluetooth', (fakeBall) => fakeBall.setBluetoothState('off')],
        ['Bluetooth is not available', (fakeBall) => fakeBall.setBluetoothState('unsupported')],
        ['Turn on Location', (fakeBall) => fakeBall.setLocationEnabled(false)],
    ])('shows "%s" when that prevents the scan', async (expectedTitle, configureBall) => {
        await launchPairBall(configureBall);

        expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    });

    it('scans without a tap once Bluetooth is turned on', async () => {
        const { fakeBall } = await launchPairBall((ball) => ball.setBluetoothState('off'));

        await performAction(() => fakeBall.setBluetoothState('on'));

        expect(screen.getByLabelText(/^Ball 4F2A/)).toBeOnTheScreen();
    });

    it('reports no ball after a 15 s scan without a result', async () => {
        await launchPairBall((ball) => ball.setInRange(false));

        await advanceTime(15_000);

        expect(screen.getByText('No ball found')).toBeOnTheScreen();
    });

    it('scans again on Retry', async () => {
        const { fakeBall } = await launchPairBall((ball) => ball.setInRange(false));
        await advanceTime(15_000);
        fakeBall.setInRange(true);

        await pressButton('Retry');

        expect(screen.getByLabelText(/^Ball 4F2A/)).toBeOnTheScreen();
    });

    it('reports a failed connection', async () => {
        await launchPairBall((ball) => ball.setConnectable(false));

        await pressButton(/^Ball 4F2A/);
        await advanceTime(30_000);

        expect(screen.getByText('Could not connect')).toBeOnTheScreen();
    });

    it('pairs on a second tap after a failed connection', async () => {
        const { fakeBall } = await launchPairBall((ball) => ball.setConnectable(false));
        await pressButton(/^Ball 4F2A/);
        await advanceTime(30_000);
        fakeBall.setConnectable(true);

        await pressButton(/^Ball 4F2A/);

        expect(screen.getByLabelText('Ball: Connected · 82%')).toBeOnTheScreen();
    });
});

describe('the ball status on Home', () => {
    it.each([
        [15, 'Ball: Connected · 15%'],
        [14, 'Ball: Low battery · 14%'],
    ])('reads a battery of %d as "%s"', async (batteryPct, expectedLabel) => {
        const { fakeBall } = await launchPairedApp();
        fakeBall.setBattery(batteryPct);

        await rollPutts(fakeBall, [{}]);

        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });

    it.each([
        [50_000, 'Ball: Connecting'],
        [61_000, 'Ball: Disconnected'],
    ])('reads %d ms out of range as "%s"', async (elapsedMs, expectedLabel) => {
        const { fakeBall } = await launchPairedApp();

        await performAction(() => fakeBall.setInRange(false));
        await advanceTime(elapsedMs);

        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });
});

describe('a disconnect during a session', () => {
    async function disconnectAfterThreePutts() {
        const fixture = await launchLiveSession();
        await rollPutts(fixture.fakeBall, repeatValue(3, {}));
        await performAction(() => fixture.fakeBall.setInRange(false));
        return fixture;
    }

    it('shows one banner and keeps the putts', async () => {
        await disconnectAfterThreePutts();

        expect(screen.getByText('Ball disconnected')).toBeOnTheScreen();
        expect(screen.getAllByTestId('putt-row')).toHaveLength(3);
    });

    it('ends within 5 s of the ball returning', async () => {
        const { fakeBall } = await disconnectAfterThreePutts();

        fakeBall.setInRange(true);
        await advanceTime(5000);
        await rollPutts(fakeBall, [{}]);

        expect(screen.queryByText('Ball disconnected')).not.toBeOnTheScreen();
        expect(screen.getAllByTestId('putt-row')).toHaveLength(4);
    });

    it('offers pairing after 60 s, which returns to the open session', async () => {
        const { fakeBall } = await disconnectAfterThreePutts();
        await advanceTime(61_000);
        fakeBall.setInRange(true);

        await pressButton('Pair again');
        await pressButton(/^Ball 4F2A/);
        await rollPutts(fakeBall, [{}]);

        expect(screen.getAllByTestId('putt-row')).toHaveLength(4);
    });
});

describe('My ball', () => {
    it('shows the name, battery and firmware', async () => {
        await launchPairedApp('/profile');

        await pressButton('My ball, Ball 4F2A · 82%');

        expect(screen.getByRole('heading', { name: 'Ball 4F2A' })).toBeOnTheScreen();
        expect(screen.getByText('82%')).toBeOnTheScreen();
        expect(screen.getByText('1.4.2')).toBeOnTheScreen();
    });

    it('disconnects a forgotten ball', async () => {
        const { fakeBall } = await launchPairedApp('/settings/ball');

        await pressButton('Forget this ball');
        await pressButton('Forget ball');

        expect(screen.getByText('No ball paired')).toBeOnTheScreen();
        expect(fakeBall.getConnectionCount()).toBe(0);
    });

    it('replaces the ball when another is paired', async () => {
        const { fakeBall } = await launchPairedApp('/settings/ball');
        fakeBall.setSecondBallInRange(true);

        await pressButton('Pair another ball');
        await pressButton(/^Ball 91C7/);

        expect(screen.getByRole('heading', { name: 'Ball 91C7' })).toBeOnTheScreen();
        expect(fakeBall.getConnectionCount()).toBe(1);
    });
});
