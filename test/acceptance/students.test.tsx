import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/api-error';
import { setUpCoachPhone } from '@test/coaching-setup';
import { createPlanRequest, createPutts, repeatValue } from '@test/factories';
import {
    installFakeClock,
    launchApp,
    launchPairedApp,
    pairFakeBall,
    performAction,
    restartApp,
} from '@test/test-app';
import { createSignedInPhone, type TestPhone } from '@test/test-phone';
import { createTestUser } from '@test/test-user';
import {
    enterText,
    openLink,
    openTab,
    pressButton,
    pullToRefresh,
    rollPutts,
    selectOption,
} from '@test/user-actions';

beforeEach(installFakeClock);

/** The student, Jo Park, has a plan and one session that starts right of the line. */
async function launchCoachTab() {
    const fixture = await setUpCoachPhone();
    await fixture.student.uploadSession({
        startedAt: new Date('2027-01-07T12:00:00').toISOString(),
        putts: createPutts(repeatValue(5, { startLineDeg: 1.5 })),
    });
    await pairFakeBall(fixture.phone);
    await launchApp(fixture.phone, '/coach');
    return { ...fixture, ...fixture.phone.device };
}

describe('Create invite code', () => {
    const getDisplayedCode = (): string => screen.getByTestId('invite-code').props.children;

    it('shows when the code expires', async () => {
        await launchCoachTab();

        await pressButton('Create invite code');

        expect(screen.getByText(/Expires Fri 15 Jan · 10:00/)).toBeOnTheScreen();
    });

    it.each([
        ['Copy', 'copyText'],
        ['Share', 'shareText'],
    ] as const)('passes the code to the sharing service on %s', async (buttonName, methodName) => {
        const { services } = await launchCoachTab();
        await pressButton('Create invite code');

        await pressButton(buttonName);

        expect(services.sharing[methodName]).toHaveBeenCalledWith(
            expect.stringContaining(getDisplayedCode()),
        );
    });

    it('shows an error when there is no connection', async () => {
        const { network } = await launchCoachTab();
        network.goOffline();

        await pressButton('Create invite code');

        expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
    });
});

describe('the student list', () => {
    it('prompts a coach without students to invite one', async () => {
        await launchPairedApp('/coach', { role: 'coach' });

        expect(screen.getByText('Invite your first student')).toBeOnTheScreen();
    });

    it('shows activity, advice and an overdue plan without opening the student', async () => {
        const { coach, student } = await launchCoachTab();
        const item = {
            mode: 'startLine',
            targetDistanceM: null,
            reps: 1,
            dueDate: '2027-01-07',
        } as const;
        await coach.api.createPlan(createPlanRequest({ golferId: student.id, items: [item] }));

        await pullToRefresh();

        expect(
            screen.getByLabelText(
                'Jo Park, Practised yesterday · 1 this week, Work on start line, Plan overdue',
            ),
        ).toBeOnTheScreen();
    });

    it('is searched by name', async () => {
        const { coach, fakeApi } = await launchCoachTab();
        await coach.linkStudent(await createTestUser(fakeApi, { displayName: 'Zoë Müller' }));
        await pullToRefresh();

        await enterText('Search', 'zoe');

        expect(screen.getByText('Zoë Müller')).toBeOnTheScreen();
        expect(screen.queryByText('Jo Park')).not.toBeOnTheScreen();
    });

    it('shows a student who has just linked when the tab is opened again', async () => {
        const { coach, fakeApi } = await launchCoachTab();
        await openTab('Profile');
        await coach.linkStudent(await createTestUser(fakeApi, { displayName: 'Kim Lee' }));

        await openTab('Coach');

        expect(screen.getByText('Kim Lee')).toBeOnTheScreen();
    });

    it('opens after a restart without a connection', async () => {
        const { phone, network } = await launchCoachTab();
        network.goOffline();

        await restartApp(phone, '/coach');

        expect(screen.getByText('Jo Park')).toBeOnTheScreen();
        expect(screen.getByText(/^This list may be out of date/)).toBeOnTheScreen();
    });
});

describe("a student's sessions", () => {
    it('are read-only', async () => {
        await launchCoachTab();

        await pressButton(/^Jo Park/);
        await pressButton(/^Free practice/);

        expect(screen.getAllByTestId('putt-row')).toHaveLength(5);
        expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
    });

    it('load on Retry after a failed request', async () => {
        const { network } = await launchCoachTab();
        network.failNextRequest('listStudentSessions', new ApiError('service_unavailable'));
        await pressButton(/^Jo Park/);

        await pressButton('Retry');

        expect(screen.getByTestId('session-card')).toBeOnTheScreen();
    });
});

describe('a coach-run session', () => {
    async function recordStudentPutt({ device }: TestPhone) {
        await pressButton(/^Jo Park/);
        await pressButton('Run session');
        await pressButton('Start putting');
        await rollPutts(device.fakeBall, [{}]);
    }

    async function saveStudentSession(phone: TestPhone) {
        await recordStudentPutt(phone);
        await pressButton('End session');
        await pressButton('Save');
    }

    it('names the student picked in Session Setup on Live Putting', async () => {
        await launchCoachTab();
        await openLink('/practice/setup');

        await pressButton('Putting, Myself');
        await selectOption('Jo Park');
        await pressButton('Start putting');

        expect(screen.getByTestId('latest-putt')).toBeOnTheScreen();
        expect(screen.getByText('Jo Park')).toBeOnTheScreen();
    });

    it('names the student on the summary', async () => {
        const { phone } = await launchCoachTab();
        await recordStudentPutt(phone);

        await pressButton('End session');

        expect(screen.getByText('Jo Park')).toBeOnTheScreen();
    });

    it("reaches the student's phone with the coach's name", async () => {
        const { phone, fakeApi, student } = await launchCoachTab();
        await saveStudentSession(phone);
        screen.unmount();

        await launchApp(await createSignedInPhone(fakeApi, student), '/history');

        expect(screen.getByText('1 putt · with Alex Morgan')).toBeOnTheScreen();
    });

    it('is run offline and uploaded after reconnecting', async () => {
        const { phone, network, student } = await launchCoachTab();
        network.goOffline();
        await restartApp(phone, '/coach');

        await saveStudentSession(phone);
        await performAction(() => network.goOnline());

        expect(await student.listSessionIds()).toHaveLength(2);
    });

    it("stays out of the coach's own History while it is pending", async () => {
        const { phone, network } = await launchCoachTab();
        network.goOffline();
        await saveStudentSession(phone);

        await openTab('History');

        expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
    });

    it("shows no personal best while the student's history cannot be fetched", async () => {
        const { student, phone } = await setUpCoachPhone();
        phone.network.goOffline();
        phone.recordSession(10, { mode: 'startLine', golferId: student.id, studentName: 'Jo' });

        await launchApp(phone, '/practice/summary');

        expect(screen.getByLabelText('Score 100 out of 100')).toBeOnTheScreen();
        expect(screen.queryByText('Personal best')).not.toBeOnTheScreen();
    });

    it('shows as pending where the coach returns after an offline save', async () => {
        const { phone, network } = await launchCoachTab();
        network.goOffline();

        await saveStudentSession(phone);

        expect(screen.getByText('Pending sync')).toBeOnTheScreen();
    });

    it('keeps the student for the drill that follows it', async () => {
        const { phone } = await launchCoachTab();
        await recordStudentPutt(phone);
        await pressButton('End session');

        await pressButton('Save, then distance drill');

        expect(screen.getByLabelText('Putting, Jo Park')).toBeOnTheScreen();
    });
});

describe('an unlink', () => {
    it('by the coach removes the student from the list', async () => {
        await launchCoachTab();
        await pressButton(/^Jo Park/);

        await pressButton('Unlink student');
        await pressButton('End the link');
        await pressButton('Back to students');

        expect(screen.getByText('Invite your first student')).toBeOnTheScreen();
    });

    it("by the student clears every mounted screen at the coach's next request", async () => {
        const { student, link } = await launchCoachTab();
        await pressButton(/^Jo Park/);
        await student.api.deleteCoachLink(link.id);

        await pressButton(/^Free practice/);

        expect(screen.getByText('This link has ended')).toBeOnTheScreen();
        expect(
            screen.queryAllByText(/Jo Park|5 putts/, { includeHiddenElements: true }),
        ).toHaveLength(0);
    });

    it('by the student closes their open session when the app returns to the foreground', async () => {
        const { student, link, deviceEvents } = await launchCoachTab();
        await pressButton(/^Jo Park/);
        await pressButton(/^Free practice/);
        await student.api.deleteCoachLink(link.id);

        await performAction(() => deviceEvents.foreground.emitEvent());

        expect(screen.getByText('This link has ended')).toBeOnTheScreen();
    });
});
