import { fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { installFakeClock, launchApp, launchPairedApp, performAction } from '@test/test-app';
import { setUpPhone } from '@test/test-phone';
import {
    layOutCharts,
    pickDate,
    pressButton,
    pullToRefresh,
    selectOption,
} from '@test/user-actions';

beforeEach(installFakeClock);

const getNoonTimestamp = (date: string) => new Date(`${date}T12:00:00`).toISOString();

/** Three sessions: this week, two weeks before, and twenty weeks before. */
async function launchWithSessions(initialUrl: string) {
    const { user, phone } = await setUpPhone();
    await user.uploadSession({
        startedAt: getNoonTimestamp('2027-01-06'),
        avgAbsStartLineDeg: 0.6,
        note: 'New grip',
    });
    await user.uploadSession({
        startedAt: getNoonTimestamp('2026-12-22'),
        avgAbsStartLineDeg: 1.4,
        mode: 'startLine',
        surface: 'indoor',
    });
    await user.uploadSession({
        startedAt: getNoonTimestamp('2026-08-19'),
        avgAbsStartLineDeg: 2.5,
    });
    await launchApp(phone, initialUrl);
    return { user, ...phone.device };
}

describe('History', () => {
    it('leads to Session Setup when it is empty', async () => {
        await launchPairedApp('/history');

        await pressButton('Start practising');

        expect(screen.getByRole('heading', { name: 'New session' })).toBeOnTheScreen();
    });

    it('groups sessions by week, newest first', async () => {
        await launchWithSessions('/history');

        const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
        expect(headings).toEqual([
            'History',
            'This week',
            '21 Dec – 27 Dec 2026',
            '17 Aug – 23 Aug 2026',
        ]);
    });

    it('filters by mode', async () => {
        await launchWithSessions('/history');

        await selectOption('Start line');

        expect(screen.getByTestId('session-card')).toHaveTextContent(/Tue 22 Dec/);
    });

    it('combines a mode with a preset date range', async () => {
        await launchWithSessions('/history');

        await selectOption('Free');
        await pressButton(/^Date range/);
        await selectOption('Last 30 days');

        expect(screen.getByTestId('session-card')).toHaveTextContent(/Wed 6 Jan/);
    });

    it.each([
        ['a single day', '2026-12-22', '2026-12-22'],
        ['dates in reverse order', '2027-01-05', '2026-08-20'],
    ])('filters by a custom range of %s', async (_description, startDate, endDate) => {
        const { services } = await launchWithSessions('/history');
        await pressButton(/^Date range/);

        await selectOption(/^From,/);
        await pickDate(services, startDate);
        await selectOption(/^To,/);
        await pickDate(services, endDate);
        await pressButton('Show these dates');

        expect(screen.getByTestId('session-card')).toHaveTextContent(/Tue 22 Dec/);
    });

    it('offers to clear filters that match nothing', async () => {
        await launchWithSessions('/history');
        await selectOption('Consistency');

        await pressButton('Clear filters');

        expect(screen.getAllByTestId('session-card')).toHaveLength(3);
    });

    it("fetches another phone's session on pull to refresh", async () => {
        const { user } = await launchWithSessions('/history');
        await user.uploadSession();

        await pullToRefresh();

        expect(screen.getAllByTestId('session-card')).toHaveLength(4);
    });
});

describe('Session Detail', () => {
    async function openSessionOffline() {
        const fixture = await launchWithSessions('/history');
        fixture.network.goOffline();
        await pressButton(/^Free practice, Wed 6 Jan/);
        return fixture;
    }

    it('shows the note and every putt', async () => {
        await openSessionOffline();

        expect(screen.getByText('New grip')).toBeOnTheScreen();
        expect(screen.getAllByTestId('putt-row')).toHaveLength(10);
    });

    it('removes a session deleted offline from History', async () => {
        await openSessionOffline();

        await pressButton('Delete');
        await pressButton('Delete session');

        expect(screen.getAllByTestId('session-card')).toHaveLength(2);
    });

    it('sends an offline deletion to the server after reconnecting', async () => {
        const { user, network } = await openSessionOffline();
        await pressButton('Delete');
        await pressButton('Delete session');

        await performAction(() => network.goOnline());

        expect(await user.listSessionIds()).toHaveLength(2);
    });

    it('shows an error when the deletion cannot be stored', async () => {
        const { fakeStorage } = await openSessionOffline();
        fakeStorage.setFull(true);

        await pressButton('Delete');
        await pressButton('Delete session');

        expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
    });

    it('exports its putts as a CSV file offline', async () => {
        const { services } = await openSessionOffline();

        await pressButton('Export CSV');

        const [fileName, csv = ''] = services.sharing.shareCsvFile.mock.lastCall ?? [];
        expect(fileName).toBe('rollmark-2027-01-06-1200.csv');
        expect(parse(csv, { header: true }).data).toHaveLength(10);
    });

    it('shows an error when the export could not be shared', async () => {
        const { services } = await openSessionOffline();
        services.sharing.shareCsvFile.mockRejectedValue(new Error('no space left on device'));

        await pressButton('Export CSV');

        expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
    });

    async function openSessionWithCorruptPutts() {
        const { user, phone } = await setUpPhone();
        const sessionId = await user.uploadSession();
        await launchApp(phone, '/history');
        phone.openUserStore(user).set(`putts:${sessionId}`, '{');
        await pressButton(/^Free practice/);
        return phone.device;
    }

    it('reports corrupt putts', async () => {
        await openSessionWithCorruptPutts();

        expect(screen.getByText(/^These putts could not be read/)).toBeOnTheScreen();
    });

    it('shows the putts after a sync has replaced the corrupt value', async () => {
        const { deviceEvents } = await openSessionWithCorruptPutts();

        await performAction(() => deviceEvents.foreground.emitEvent());

        expect(screen.getAllByTestId('putt-row')).toHaveLength(10);
    });

    it('shows a message when another phone has deleted the open session', async () => {
        const { user, phone } = await setUpPhone();
        const sessionId = await user.uploadSession();
        await launchApp(phone, `/sessions/${sessionId}`);
        await user.api.deleteSession(sessionId);

        await performAction(() => phone.device.deviceEvents.foreground.emitEvent());

        expect(screen.getByText('Session not found')).toBeOnTheScreen();
    });
});

describe('Progress', () => {
    it.each([
        ['12 weeks', 'Start-line error by week: from 1.4° to 0.6° over 12 weeks'],
        ['52 weeks', 'Start-line error by week: from 2.5° to 0.6° over 52 weeks'],
    ])('charts the change over %s', async (range, expectedSummary) => {
        await launchWithSessions('/progress');

        await selectOption(range);

        expect(screen.getByLabelText(expectedSummary)).toBeOnTheScreen();
    });

    it('explains a distance chart without distance drills', async () => {
        await launchWithSessions('/progress');

        expect(screen.getByText(/^No distance drills in this range/)).toBeOnTheScreen();
    });

    it.each(['Indoor', 'Start line'])(
        'has not enough data when the filter %s leaves one session',
        async (optionName) => {
            await launchWithSessions('/progress');

            await pressButton(/^Filter/);
            await selectOption(optionName);
            await pressButton('Done');

            expect(screen.getByText('Not enough data')).toBeOnTheScreen();
        },
    );

    it('shows the value of the week nearest to a touch', async () => {
        await launchWithSessions('/progress');
        await layOutCharts();
        const chart = screen.getByLabelText(/^Start-line error by week/);

        await performAction(() =>
            fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 10 } }),
        );

        expect(screen.getByText('21 Dec – 27 Dec 2026')).toBeOnTheScreen();
        expect(screen.getByText('1.4°')).toBeOnTheScreen();
    });
});
