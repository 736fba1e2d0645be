import { screen } from '@testing-library/react-native';

import { setUpStudentPhone } from '@test/coaching-setup';
import { createPlanRequest, repeatValue } from '@test/factories';
import {
    installFakeClock,
    launchApp,
    launchPairedApp,
    pairFakeBall,
    performAction,
    restartApp,
} from '@test/test-app';
import { type TestPhone } from '@test/test-phone';
import { createTestUser } from '@test/test-user';
import { enterText, openLink, pressButton, pressControl, rollPutts } from '@test/user-actions';

beforeEach(installFakeClock);

describe('an invite code', () => {
    async function launchWithInvite(role: 'golfer' | 'coach' = 'golfer') {
        const fixture = await launchPairedApp('/my-coach', { role });
        const coach = await createTestUser(fixture.fakeApi, {
            role: 'coach',
            displayName: 'Sam Rivera',
        });
        const { code } = await coach.api.createInvite();
        return { ...fixture, coach, code };
    }

    async function submitCode(code: string) {
        await enterText('Invite code', code);
        await pressButton('Link to coach');
    }

    it('is requested with a disclosure of what the coach can read', async () => {
        await launchWithInvite();

        expect(screen.getByText(/^Your coach will see all your sessions/)).toBeOnTheScreen();
    });

    it('links in lowercase, with spaces and a hyphen', async () => {
        const { code } = await launchWithInvite();

        await submitCode(` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());

        expect(screen.getByText('Sam Rivera')).toBeOnTheScreen();
    });

    it('links although the response is lost', async () => {
        const { code, network } = await launchWithInvite();
        network.dropNextResponse('redeemInvite');

        await submitCode(code);

        expect(screen.getByText('Sam Rivera')).toBeOnTheScreen();
    });

    it.each([
        ['ABC', 'A code has 6 letters and digits.'],
        ['000000', 'No such code. Check it and try again.'],
    ])('typed as %s is refused with "%s"', async (code, expectedMessage) => {
        await launchWithInvite();

        await submitCode(code);

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });

    it('is refused once another golfer has used it', async () => {
        const { code, fakeApi } = await launchWithInvite();
        const otherGolfer = await createTestUser(fakeApi);
        await otherGolfer.api.redeemInvite(code);

        await submitCode(code);

        expect(screen.getByRole('alert')).toHaveTextContent(/^This code has already been used/);
    });

    it('is refused for the coach who created it', async () => {
        const { user } = await launchWithInvite('coach');
        const { code } = await user.api.createInvite();

        await submitCode(code);

        expect(screen.getByRole('alert')).toHaveTextContent(/^This is your own code/);
    });

    it('is refused when another phone has linked meanwhile', async () => {
        const { user, coach, code } = await launchWithInvite();
        await coach.linkStudent(user);

        await submitCode(code);

        expect(screen.getByRole('alert')).toHaveTextContent(/^You already have a coach/);
    });

    it('stays in the field when there is no connection', async () => {
        const { code, network } = await launchWithInvite();
        network.goOffline();

        await submitCode(code);

        expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
        expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(code);
    });
});

describe('a plan item', () => {
    async function launchWithPlan(initialUrl = '/my-coach') {
        const { user, phone } = await setUpStudentPhone();
        await pairFakeBall(phone);
        await launchApp(phone, initialUrl);
        return { user, phone, ...phone.device };
    }

    async function playRound({ device }: TestPhone, puttCount: number) {
        await pressButton('Start Distance · 3 m');
        await pressButton('Start putting');
        await rollPutts(device.fakeBall, repeatValue(puttCount, { speedMs: 1.851 }));
        await pressButton(/^(See summary|End session)$/);
    }

    async function saveRound(phone: TestPhone, puttCount = 10) {
        await playRound(phone, puttCount);
        await pressButton('Save');
        await openLink('/my-coach');
    }

    it('opens prefilled from Home', async () => {
        await launchWithPlan('/');

        await pressButton('From your coach, Distance · 3 m, 0 of 2 rounds');

        expect(screen.getByText('From your plan · 0 of 2 rounds')).toBeOnTheScreen();
    });

    it('shows its due date when it is overdue', async () => {
        const { user, coach, phone } = await setUpStudentPhone();
        const item = {
            mode: 'startLine',
            targetDistanceM: null,
            reps: 1,
            dueDate: '2027-01-07',
        } as const;
        await coach.api.createPlan(createPlanRequest({ golferId: user.id, items: [item] }));

        await launchApp(phone, '/my-coach');

        expect(screen.getByText('Overdue since yesterday')).toBeOnTheScreen();
    });

    it('no longer applies once the target is changed', async () => {
        await launchWithPlan();
        await pressButton('Start Distance · 3 m');

        await pressButton('Increase Target');

        expect(screen.queryByText(/^From your plan/)).not.toBeOnTheScreen();
    });

    it('stays done across a restart when it is marked offline', async () => {
        const { phone, network } = await launchWithPlan();
        network.goOffline();

        await pressControl('checkbox', 'Distance · 3 m done');
        await restartApp(phone, '/my-coach');

        expect(screen.getByRole('checkbox')).toBeChecked();
    });

    it('is done on the server after reconnecting', async () => {
        const { user, network } = await launchWithPlan();
        network.goOffline();
        await pressControl('checkbox', 'Distance · 3 m done');

        await performAction(() => network.goOnline());

        expect(await user.api.listPlans()).toMatchObject([{ items: [{ done: true }] }]);
    });

    it('counts a round saved offline', async () => {
        const { phone, network } = await launchWithPlan();
        network.goOffline();

        await saveRound(phone);

        expect(screen.getByText('1 of 2 rounds · best 80')).toBeOnTheScreen();
    });

    it('applies to the next round when the summary leads to the same drill', async () => {
        const { phone } = await launchWithPlan();
        await playRound(phone, 10);

        await pressButton('Save, then distance drill');

        expect(screen.getByText('From your plan · 1 of 2 rounds')).toBeOnTheScreen();
    });

    it('does not count a round that ended early', async () => {
        const { phone } = await launchWithPlan();

        await saveRound(phone, 2);

        expect(screen.getByText('0 of 2 rounds')).toBeOnTheScreen();
    });

    it('is done after its last round', async () => {
        const { phone } = await launchWithPlan();

        await saveRound(phone);
        await saveRound(phone);

        expect(screen.getByText('2 of 2 rounds · best 80')).toBeOnTheScreen();
        expect(screen.getByRole('checkbox')).toBeChecked();
    });

    it('stays after the golfer unlinks', async () => {
        await launchWithPlan();

        await pressButton('Unlink');
        await pressButton('End the link');

        expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
        expect(screen.getByText('Lag putting')).toBeOnTheScreen();
    });
});
