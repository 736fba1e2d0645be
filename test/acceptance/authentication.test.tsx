import { screen } from '@testing-library/react-native';

import type { LoginRequest } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { installFakeClock, launchApp, launchPairedApp } from '@test/test-app';
import { setUpPhone, TestPhone } from '@test/test-phone';
import { createTestUser } from '@test/test-user';
import { enterText, openTab, pressButton, pressReturnKey, selectOption } from '@test/user-actions';

beforeEach(installFakeClock);

async function launchSignedOutApp(initialUrl: string) {
    const phone = new TestPhone();
    const user = await createTestUser(phone.device.fakeApi, { email: 'alex@example.com' });
    await launchApp(phone, initialUrl);
    return { user, phone, ...phone.device };
}

async function submitSignIn({ email, password }: LoginRequest) {
    await enterText('E-mail', email);
    await enterText('Password', password);
    await pressButton('Sign in');
}

async function submitSignUp(email: string) {
    await enterText('Name', 'Sam Rivera');
    await enterText('E-mail', email);
    await enterText('Password', 'correct-horse');
    await pressButton('Create account');
}

describe('Sign-in', () => {
    it('ignores the case of the e-mail and spaces around it', async () => {
        await launchSignedOutApp('/sign-in');

        await submitSignIn({ email: ' Alex@Example.com ', password: 'correct-horse' });

        expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    });

    it('submits with the return key', async () => {
        await launchSignedOutApp('/sign-in');
        await enterText('E-mail', 'alex@example.com');
        await enterText('Password', 'correct-horse');

        await pressReturnKey('Password');

        expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    });

    it('downloads the sessions saved on another phone', async () => {
        const { user } = await launchSignedOutApp('/sign-in');
        await user.uploadSession({ mode: 'startLine' });

        await submitSignIn(user.credentials);

        expect(screen.getByLabelText(/^Last session.*Start line, Score 100/)).toBeOnTheScreen();
    });

    it('shows the progress of the first download instead of an empty Home', async () => {
        const { user, network } = await launchSignedOutApp('/sign-in');
        network.delayNextResponse('getSessionChanges');

        await submitSignIn(user.credentials);

        expect(screen.getByText('Restoring your sessions')).toBeOnTheScreen();
        expect(screen.queryByText(/roll your first putt/i)).not.toBeOnTheScreen();
    });

    it.each([
        { email: 'alex@example.com', password: 'wrong-password' },
        { email: 'unknown@example.com', password: 'correct-horse' },
    ])('shows the same error for $email with $password', async (credentials) => {
        await launchSignedOutApp('/sign-in');

        await submitSignIn(credentials);

        expect(screen.getByRole('alert')).toHaveTextContent('Wrong password or e-mail.');
    });

    it.each([
        ['no_connection', /^No connection/],
        ['too_many_attempts', /^Too many attempts/],
        ['service_unavailable', /^Rollmark is not answering/],
    ] as const)('shows %s inline', async (errorCode, expectedMessage) => {
        const { user, network } = await launchSignedOutApp('/sign-in');
        network.failNextRequest('logIn', new ApiError(errorCode));

        await submitSignIn(user.credentials);

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });

    it('succeeds on a second tap after a failed request', async () => {
        const { user, network } = await launchSignedOutApp('/sign-in');
        network.failNextRequest('logIn', new ApiError('no_connection'));
        await submitSignIn(user.credentials);

        await pressButton('Sign in');

        expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    });
});

describe('Sign-up', () => {
    it('shows an error for each empty field', async () => {
        await launchSignedOutApp('/');

        await pressButton('Create account');

        expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
        expect(screen.getByText('Enter a complete e-mail address.')).toBeOnTheScreen();
        expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    });

    it('shows an error when the e-mail is taken', async () => {
        await launchSignedOutApp('/');

        await submitSignUp('alex@example.com');

        expect(screen.getByRole('alert')).toHaveTextContent(/already has an account/);
    });

    it('sends one request when the return key is pressed while it submits', async () => {
        const { network } = await launchSignedOutApp('/');
        network.delayNextResponse('signUp');
        await submitSignUp('sam@example.com');

        await pressReturnKey('Password');

        expect(network.countRequests('signUp')).toBe(1);
    });

    it('gives a coach the Coach tab', async () => {
        await launchSignedOutApp('/');

        await selectOption("I'm a coach");
        await submitSignUp('sam@example.com');

        expect(screen.getByRole('tab', { name: 'Coach' })).toBeOnTheScreen();
    });

    it("takes the units from the phone's region", async () => {
        const { services } = await launchSignedOutApp('/');
        services.getRegionUnits.mockReturnValue('imperial');

        await submitSignUp('sam@example.com');
        await openTab('Profile');

        expect(screen.getByLabelText('Units, Imperial')).toBeOnTheScreen();
    });
});

describe('a revoked token', () => {
    async function launchWithRevokedToken() {
        const { user, phone } = await setUpPhone({ email: 'alex@example.com' });
        phone.recordSession(3);
        await phone.revokeToken();
        await launchApp(phone);
        return { user, phone };
    }

    it('returns to Sign-in with a notice and the e-mail filled in', async () => {
        await launchWithRevokedToken();

        expect(screen.getByText('You were signed out')).toBeOnTheScreen();
        expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('alex@example.com');
    });

    it('keeps the session in progress for the next sign-in', async () => {
        const { user } = await launchWithRevokedToken();

        await submitSignIn(user.credentials);

        expect(screen.getByLabelText(/^Session in progress.*3 putts/)).toBeOnTheScreen();
    });

    it('hides the session in progress from another user', async () => {
        const { phone } = await launchWithRevokedToken();
        const otherUser = await createTestUser(phone.device.fakeApi);

        await submitSignIn(otherUser.credentials);

        expect(screen.getByText('Pair your ball and roll your first putt')).toBeOnTheScreen();
    });
});

describe('route guards', () => {
    it.each(['/history', '/practice/live', '/students/1'])(
        'send a signed-out user from %s to Sign-up',
        async (url) => {
            await launchSignedOutApp(url);

            expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
        },
    );

    it.each([
        '/sign-in',
        '/coach',
        '/students/1',
        '/students/1/new-plan',
        '/students/1/sessions/2',
    ])('send a signed-in golfer from %s to Home', async (url) => {
        await launchPairedApp(url);

        expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    });

    it('give a golfer no Coach tab', async () => {
        await launchPairedApp();

        expect(screen.getAllByRole('tab')).toHaveLength(4);
        expect(screen.queryByRole('tab', { name: 'Coach' })).not.toBeOnTheScreen();
    });
});
