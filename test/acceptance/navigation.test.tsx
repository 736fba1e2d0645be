import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { installFakeClock, launchApp, launchPairedApp, setUpPairedPhone } from '@test/test-app';
import { pressButton, selectOption } from '@test/user-actions';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

beforeEach(installFakeClock);

describe('a link', () => {
    it('to an unknown route offers a button that opens Home', async () => {
        await launchPairedApp('/no-such-screen');

        await pressButton('Go to Home');

        expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    });

    it.each([
        ['/no-such-screen', 'Out of bounds'],
        ['/sessions/unknown', 'Session not found'],
        ['/practice/live', 'No session in progress'],
        ['/practice/summary', 'No session in progress'],
    ])('to %s shows "%s"', async (url, expectedTitle) => {
        await launchPairedApp(url);

        expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });

    it('to Session Setup drops a target that is not valid', async () => {
        await launchPairedApp('/practice/setup?mode=distance&targetDistanceM=99');

        expect(screen.getByLabelText('Target')).toHaveDisplayValue('3');
    });

    it('opens a screen with Home behind it', async () => {
        await launchPairedApp('/drills');

        await pressButton('Back');

        expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    });
});

describe('a render error', () => {
    async function causeRenderError() {
        const fixture = await setUpPairedPhone();
        fixture.phone.saveSession();
        fixture.services.DatePicker.mockImplementation(() => {
            throw new TypeError('DatePicker failed to render');
        });
        await launchApp(fixture.phone, '/history');
        await pressButton(/^Date range/);

        // React logs each error that a boundary catches.
        const consoleError = jest.spyOn(console, 'error').mockImplementation();
        await selectOption(/^From/);
        consoleError.mockRestore();
        return fixture;
    }

    it('shows the crash screen', async () => {
        await causeRenderError();

        expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    });

    it('reloads the app on Restart', async () => {
        await causeRenderError();

        await pressButton('Restart');

        expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    });

    it('is reported once', async () => {
        const { crashReporter } = await causeRenderError();

        expect(crashReporter.errors).toHaveLength(1);
    });
});
