import { fireEvent, screen } from '@testing-library/react-native';

import type { StrokeReadings } from '@/domain';
import type { SessionOptions } from '@/stores/live-session';
import { repeatValue } from '@test/factories';
import { installFakeClock, launchApp, launchLiveSession, performAction } from '@test/test-app';
import { setUpPhone } from '@test/test-phone';
import { pressButton, rollPutts } from '@test/user-actions';

beforeEach(installFakeClock);

async function openSummary(
    strokes: Partial<StrokeReadings>[],
    options: Partial<SessionOptions> = {},
) {
    const fixture = await launchLiveSession(options);
    await rollPutts(fixture.fakeBall, strokes);
    await pressButton('End session');
    return fixture;
}

describe('the report', () => {
    it('leaves a mishit out of the averages', async () => {
        await openSummary([{ speedMs: 1.4 }, { speedMs: 1.6 }, { speedMs: 7 }]);

        expect(screen.getByLabelText('Average speed, 1.50 m/s')).toBeOnTheScreen();
        expect(screen.getByLabelText('Speed spread, 9.4%')).toBeOnTheScreen();
        expect(screen.getByLabelText('Mishits, 1')).toBeOnTheScreen();
    });

    it('gives bias and spread separately, for line and for length', async () => {
        const strokes = [0.5, 1, 1.5].map((startLineDeg) => ({ startLineDeg, speedMs: 1.851 }));

        await openSummary(strokes, { mode: 'distance', targetDistanceM: 3 });

        expect(screen.getByLabelText('Line bias, 1.0° right')).toBeOnTheScreen();
        expect(screen.getByLabelText('Line spread, ±0.5°')).toBeOnTheScreen();
        expect(screen.getByLabelText('Length bias, 12 cm long')).toBeOnTheScreen();
        expect(screen.getByLabelText('Length spread, ±0 cm')).toBeOnTheScreen();
    });

    it('describes its plot to a screen reader', async () => {
        await openSummary([{ startLineDeg: -1 }, { startLineDeg: -2 }]);

        expect(
            screen.getByLabelText('Top-down view of 2 putts, averaging 2 m and 1.5° left'),
        ).toBeOnTheScreen();
    });

    it('shows three lines of advice when all three thresholds are passed', async () => {
        const strokes = [1.2, 2.4].map((speedMs) => ({ speedMs, startLineDeg: 1.1 }));

        await openSummary(strokes, { mode: 'distance', targetDistanceM: 3 });

        expect(screen.getByText('Work on start line')).toBeOnTheScreen();
        expect(screen.getByText('Work on speed control')).toBeOnTheScreen();
        expect(screen.getByText('Work on distance control')).toBeOnTheScreen();
    });

    it('explains the missing score of a drill that ended early', async () => {
        await openSummary(repeatValue(4, {}), { mode: 'startLine' });

        expect(screen.getByText('Ended early, so no score')).toBeOnTheScreen();
    });

    it('compares a drill with the previous one of the same mode', async () => {
        const { user, phone } = await setUpPhone();
        await user.uploadSession({ mode: 'startLine', score: 70 });
        phone.recordSession(10, { mode: 'startLine' });

        await launchApp(phone, '/practice/summary');

        expect(screen.getByText('Personal best')).toBeOnTheScreen();
        expect(screen.getByText('30 more than last time')).toBeOnTheScreen();
    });
});

describe('Save', () => {
    it('shows the session, its advice and the practice day on Home', async () => {
        await openSummary(repeatValue(5, { startLineDeg: 1.1 }));

        await pressButton('Save');

        expect(screen.getByLabelText('Last session · Today, Free practice')).toBeOnTheScreen();
        expect(screen.getByText(/That misses the hole from 2.8 m/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Friday 8 January, practised')).toBeOnTheScreen();
    });

    it('stores no score for a drill that ended early', async () => {
        const { user } = await openSummary(repeatValue(4, {}), { mode: 'startLine' });

        await pressButton('Save');

        const { sessions } = await user.api.getSessionChanges(null);
        expect(sessions).toMatchObject([{ puttCount: 4, score: null }]);
    });

    it('is not offered without an included putt', async () => {
        await openSummary([{ speedMs: 7 }]);

        expect(screen.getByText('No putts to save')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
    });

    it('stores one session after a double tap', async () => {
        const { user } = await openSummary([{}]);
        const saveButton = screen.getByRole('button', { name: 'Save' });

        await performAction(() => {
            fireEvent.press(saveButton);
            fireEvent.press(saveButton);
        });

        expect(await user.listSessionIds()).toHaveLength(1);
    });

    it('shows an error when storage is full', async () => {
        const { fakeStorage } = await openSummary([{}]);
        fakeStorage.setFull(true);

        await pressButton('Save');

        expect(screen.getByText('Could not save')).toBeOnTheScreen();
    });

    it('can be retried after a failed write', async () => {
        const { user, fakeStorage } = await openSummary([{}]);
        fakeStorage.setFull(true);
        await pressButton('Save');
        await pressButton('Close');
        fakeStorage.setFull(false);

        await pressButton('Save');

        expect(await user.listSessionIds()).toHaveLength(1);
    });
});

describe('"Save, then" a drill', () => {
    it('saves and opens that drill with the same target', async () => {
        const { user } = await openSummary([{}], { mode: 'distance', targetDistanceM: 5 });

        await pressButton('Save, then distance drill');

        expect(screen.getByLabelText('Target')).toHaveDisplayValue('5');
        expect(await user.listSessionIds()).toHaveLength(1);
    });

    it('records the next drill from its first putt', async () => {
        const { fakeBall } = await openSummary(repeatValue(3, { startLineDeg: 2 }));

        await pressButton('Save, then start-line drill');
        await pressButton('Start putting');
        await rollPutts(fakeBall, [{}]);

        expect(screen.getByText('Putt 1 of 10')).toBeOnTheScreen();
    });

    it('has Home behind the next Session Setup', async () => {
        await openSummary([{}]);
        await pressButton('Save, then distance drill');

        await pressButton('Close');

        expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    });
});

describe('Discard', () => {
    it('removes the session after a confirmation', async () => {
        const { user } = await openSummary([{}]);

        await pressButton('Discard');
        await pressButton('Discard session');

        expect(screen.getByRole('heading', { name: 'Roll your first putt' })).toBeOnTheScreen();
        expect(await user.listSessionIds()).toEqual([]);
    });

    it('keeps the putts when it is cancelled', async () => {
        await openSummary([{}]);

        await pressButton('Discard');
        await pressButton('Cancel');
        await pressButton('Back');

        expect(screen.getAllByTestId('putt-row')).toHaveLength(1);
    });
});
