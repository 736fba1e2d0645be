import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
    installFakeClock,
    launchLiveSession,
    launchPairedApp,
    performAction,
} from '@test/test-app';
import { enterText, pressButton, rollPutts } from '@test/user-actions';

beforeEach(installFakeClock);

const pressHardwareBack = () => performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

describe("Android's back button", () => {
    it('closes a sheet and stays on its screen', async () => {
        await launchPairedApp('/settings/ball');
        await pressButton('Forget this ball');

        await pressHardwareBack();

        expect(screen.queryByText('Forget Ball 4F2A?')).not.toBeOnTheScreen();
        expect(screen.getByRole('heading', { name: 'My ball' })).toBeOnTheScreen();
    });

    it('leaves the screen once its sheet is closed', async () => {
        await launchPairedApp('/settings/ball');
        await pressButton('Forget this ball');
        await pressHardwareBack();

        await pressHardwareBack();

        expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    });

    it('requires confirmation to discard typed text', async () => {
        await launchPairedApp('/settings/name');
        await enterText('Name', 'Alexandra');

        await pressHardwareBack();

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('keeps the session when it leaves Live Putting', async () => {
        const { fakeBall } = await launchLiveSession();
        await rollPutts(fakeBall, [{}]);

        await pressHardwareBack();

        expect(screen.getByLabelText(/^Session in progress.*1 putt$/)).toBeOnTheScreen();
    });
});
