import { screen } from '@testing-library/react-native';

import type { Units } from '@/domain';
import { installFakeClock, launchApp, launchPairedApp, setUpPairedPhone } from '@test/test-app';
import { setUpPhone } from '@test/test-phone';
import { enterText, pressButton, rollPutts, selectOption } from '@test/user-actions';

beforeEach(installFakeClock);

describe('Drill Library', () => {
    it('shows the best score of each drill', async () => {
        const { phone } = await setUpPhone();
        phone.saveSession(10, { mode: 'startLine' });

        await launchApp(phone, '/drills');

        expect(screen.getByLabelText('Start-line drill, Your best, 100')).toBeOnTheScreen();
        expect(screen.getByLabelText('Consistency drill, No score')).toBeOnTheScreen();
    });

    it('shows the best score at the selected target', async () => {
        const { phone } = await setUpPhone();
        phone.saveSession(10, { mode: 'distance', targetDistanceM: 2 });
        await launchApp(phone, '/drills');

        await selectOption('2 m');

        expect(screen.getByText('Your best at 2 m: 90')).toBeOnTheScreen();
    });

    it('carries the selected target into Session Setup', async () => {
        await launchPairedApp('/drills');

        await selectOption('2 m');
        await pressButton(/^Distance drill/);

        expect(screen.getByLabelText('Target')).toHaveDisplayValue('2');
    });
});

describe('Session Setup', () => {
    it('keeps its form across Pair Ball', async () => {
        const { phone } = await setUpPhone();
        await launchApp(phone, '/practice/setup');
        await selectOption('Distance');
        await enterText('Target', '4,5');
        await enterText('Note (optional)', 'New grip');

        await pressButton('Pair ball to start');
        await pressButton(/^Ball 4F2A/);

        expect(screen.getByLabelText('Target')).toHaveDisplayValue('4,5');
        expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('New grip');
        expect(screen.getByRole('button', { name: 'Start putting' })).toBeEnabled();
    });

    it('remembers the last stimp and surface', async () => {
        const { fakeBall } = await launchPairedApp('/practice/setup');
        await pressButton('Increase Green speed');
        await selectOption('Indoor');
        await pressButton('Start putting');
        await rollPutts(fakeBall, [{}]);
        await pressButton('End session');
        await pressButton('Save');

        await pressButton('Free practice');

        expect(screen.getByLabelText('Green speed')).toHaveDisplayValue('10.5');
        expect(screen.getByRole('radio', { name: 'Indoor' })).toBeChecked();
    });

    it('starts a session with a note without asking to discard it', async () => {
        const { fakeBall } = await launchPairedApp('/practice/setup');
        await enterText('Note (optional)', ' New grip\0 ');

        await pressButton('Start putting');
        await rollPutts(fakeBall, [{}]);
        await pressButton('End session');

        expect(screen.getByText('New grip')).toBeOnTheScreen();
    });

    it.each([
        ['Green speed', '15', 'Enter a number from 6 to 14.'],
        ['Green speed', '10.2', 'Use steps of 0.5.'],
        ['Target', '0,5', 'Enter a number from 1 to 20.'],
        ['Target', '', 'Enter a number, such as 3 or 2.5.'],
    ])('refuses %s "%s"', async (label, text, expectedMessage) => {
        await launchPairedApp('/practice/setup?mode=distance');

        await enterText(label, text);
        await pressButton('Start putting');

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });

    it('ignores an invalid target once the mode has none', async () => {
        await launchPairedApp('/practice/setup?mode=distance');
        await enterText('Target', '99');

        await selectOption('Start line');
        await pressButton('Start putting');

        expect(screen.getByText('Target ±0.5°')).toBeOnTheScreen();
    });

    it('shows an error when storage is full', async () => {
        const { fakeStorage } = await launchPairedApp('/practice/setup');
        fakeStorage.setFull(true);

        await pressButton('Start putting');

        expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
    });

    it('leads to the session in progress instead of starting another', async () => {
        const { phone } = await setUpPairedPhone();
        phone.recordSession(2);
        await launchApp(phone, '/practice/setup');

        await pressButton('Resume session');

        expect(screen.getAllByTestId('putt-row')).toHaveLength(2);
    });
});

describe('Measure this green', () => {
    async function rollThreePutts(units: Units = 'metric') {
        const fixture = await launchPairedApp('/practice/setup', { units });
        await pressButton('Not sure? Measure this green');
        await rollPutts(fixture.fakeBall, [{ speedMs: 1.5 }, { speedMs: 1.83 }, { speedMs: 2.1 }]);
        return fixture;
    }

    async function submitDistances(distances: readonly string[], unit = 'm') {
        for (const [index, distance] of distances.entries()) {
            await enterText(`Putt ${index + 1} rolled (${unit})`, distance);
        }
        await pressButton('Get the stimp');
    }

    it.each([
        ['7.5', 'metric', 'm', ['1.54', '2.29', '3.01']],
        ['10', 'metric', 'm', ['2,05', '3,05', '4,01']],
        ['13', 'metric', 'm', ['2.66', '3.96', '5.22']],
        ['7.5', 'imperial', 'ft', ['5', '7.5', '9.9']],
        ['10', 'imperial', 'ft', ['6.7', '10', '13.2']],
        ['13', 'imperial', 'ft', ['8.7', '13', '17.1']],
    ] as const)(
        'fills in stimp %s from %s distances',
        async (expectedStimp, units, unit, distances) => {
            await rollThreePutts(units);

            await submitDistances(distances, unit);
            await pressButton(`Use stimp ${expectedStimp}`);

            expect(screen.getByLabelText('Green speed')).toHaveDisplayValue(expectedStimp);
        },
    );

    it('explains measurements that disagree', async () => {
        await rollThreePutts();

        await submitDistances(['1.54', '3.05', '5.22']);

        expect(screen.getByText(/^They give stimps from 7.5 to 13.0/)).toBeOnTheScreen();
    });

    it('offers no stimp outside 6 to 14', async () => {
        await rollThreePutts();

        await submitDistances(['6.7', '10', '13.2']);

        expect(screen.getByText('That gives stimp 33')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /^Use stimp/ })).not.toBeOnTheScreen();
    });

    it('keeps the other distances when one is corrected', async () => {
        await rollThreePutts();
        await submitDistances(['20.5', '3.05', '4.01']);

        await pressButton('Check the distances');
        await submitDistances(['2.05']);

        expect(screen.getByRole('button', { name: 'Use stimp 10' })).toBeOnTheScreen();
    });

    it('keeps each distance with its putt when another putt is rolled again', async () => {
        const { fakeBall } = await rollThreePutts();
        await enterText('Putt 2 rolled (m)', '3.05');
        await enterText('Putt 3 rolled (m)', '4.01');

        await pressButton('Roll putt 1 again');
        await rollPutts(fakeBall, [{ speedMs: 1.5 }]);
        await enterText('Putt 3 rolled (m)', '2.05');
        await pressButton('Get the stimp');

        expect(screen.getByRole('button', { name: 'Use stimp 10' })).toBeOnTheScreen();
    });

    it('resets the form on "Measure again"', async () => {
        await rollThreePutts();
        await submitDistances(['1', '3', '9']);

        await pressButton('Measure again');

        expect(screen.getByText('Roll putt 1 now')).toBeOnTheScreen();
    });

    it('requires confirmation before Back discards typed distances', async () => {
        await rollThreePutts();
        await submitDistances(['20.5', '3.05', '4.01']);

        await pressButton('Back');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('refuses a distance of zero', async () => {
        await rollThreePutts();

        await submitDistances(['0', '3.05', '4.01']);

        expect(screen.getByRole('alert')).toHaveTextContent('Enter a distance above zero.');
    });

    it('records none of its putts', async () => {
        const { user } = await rollThreePutts();
        await submitDistances(['2.05', '3.05', '4.01']);

        await pressButton('Use stimp 10');
        await pressButton('Start putting');

        expect(screen.getByText('0 putts')).toBeOnTheScreen();
        expect(await user.listSessionIds()).toEqual([]);
    });
});
