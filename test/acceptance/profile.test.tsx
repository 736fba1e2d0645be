import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { UnistylesRuntime } from 'react-native-unistyles';

import { setUpCoachPhone } from '@test/coaching-setup';
import {
    installFakeClock,
    launchApp,
    launchPairedApp,
    performAction,
    restartApp,
    setUpPairedPhone,
} from '@test/test-app';
import { setUpPhone } from '@test/test-phone';
import { enterText, pressButton, pressReturnKey, selectOption } from '@test/user-actions';

beforeEach(installFakeClock);

describe('preferences', () => {
    it('shows a name edited offline at once', async () => {
        const { network } = await launchPairedApp('/profile');
        network.goOffline();

        await pressButton(/^Edit name/);
        await enterText('Name', '  Zoë Müller ');
        await pressButton('Save');

        expect(screen.getByLabelText(/^Edit name, Zoë Müller,/)).toBeOnTheScreen();
    });

    it('sends changed units to the server', async () => {
        const { user } = await launchPairedApp('/profile');

        await pressButton('Units, Metric');
        await selectOption(/^Imperial/);

        expect(await user.api.getUser()).toMatchObject({ units: 'imperial' });
    });

    it('applies the chosen appearance again after a restart', async () => {
        const { phone } = await launchPairedApp('/profile');
        await pressButton('Appearance, System');
        await selectOption('Light');
        const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme');

        await restartApp(phone);

        expect(setTheme).toHaveBeenLastCalledWith('light');
    });
});

describe('Export my putts', () => {
    it('shares synced and pending sessions offline', async () => {
        const { phone, network, services } = await setUpPairedPhone();
        phone.saveSession(3);
        await phone.runSync();
        network.goOffline();
        phone.saveSession(2);
        await launchApp(phone, '/profile');

        await pressButton('Export my putts');

        const [, csv = ''] = services.sharing.shareCsvFile.mock.lastCall ?? [];
        expect(parse(csv, { header: true }).data).toHaveLength(5);
    });

    it('is disabled without a session', async () => {
        await launchPairedApp('/profile');

        expect(screen.getByLabelText('Export my putts, None yet')).toBeDisabled();
    });
});

describe('Export my putts with corrupt putts in one session', () => {
    async function exportCorruptSession() {
        const { user, phone } = await setUpPhone();
        const sessionId = await user.uploadSession();
        await user.uploadSession();
        await launchApp(phone, '/profile');
        phone.openUserStore(user).set(`putts:${sessionId}`, '{');
        await pressButton('Export my putts');
        return phone.device;
    }

    it('shows an error instead of sharing an incomplete file', async () => {
        const { services } = await exportCorruptSession();

        expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
        expect(services.sharing.shareCsvFile).not.toHaveBeenCalled();
    });

    it('shares every putt on a second attempt', async () => {
        const { services } = await exportCorruptSession();

        await pressButton('Export my putts');

        const [, csv = ''] = services.sharing.shareCsvFile.mock.lastCall ?? [];
        expect(parse(csv, { header: true }).data).toHaveLength(20);
    });
});

describe('Change password', () => {
    async function submitPasswordChange(currentPassword: string) {
        await enterText('Current password', currentPassword);
        await enterText('New password', ' new password ');
        await pressButton('Save');
    }

    it('sets the new password as typed', async () => {
        const { user } = await launchPairedApp('/settings/password');

        await submitPasswordChange('correct-horse');

        const response = await user.api.logIn({ ...user.credentials, password: ' new password ' });
        expect(response.user.id).toBe(user.id);
        expect(screen.getByText('Password changed')).toBeOnTheScreen();
    });

    it('reports success when the return key is pressed while it submits', async () => {
        const { network } = await launchPairedApp('/settings/password');
        const releaseResponse = network.delayNextResponse('changePassword');
        await submitPasswordChange('correct-horse');

        await pressReturnKey('New password');
        await performAction(releaseResponse);

        expect(screen.getByText('Password changed')).toBeOnTheScreen();
    });

    it('shows an error when the current password is wrong', async () => {
        await launchPairedApp('/settings/password');

        await submitPasswordChange('wrong-password');

        expect(screen.getByRole('alert')).toHaveTextContent('That is not your current password.');
    });

    it('shows an error when there is no connection', async () => {
        const { network } = await launchPairedApp('/settings/password');
        network.goOffline();

        await submitPasswordChange('correct-horse');

        expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
    });
});

describe('Sign out', () => {
    it('opens Sign-in after a confirmation', async () => {
        await launchPairedApp('/profile');

        await pressButton('Sign out');
        await pressButton('Yes, sign out');

        expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });

    it('warns about a change that has not synced', async () => {
        const { phone } = await setUpPhone();
        phone.network.goOffline();
        phone.saveSession();
        await launchApp(phone, '/profile');

        await pressButton('Sign out');

        expect(screen.getByText(/^1 change has not synced yet/)).toBeOnTheScreen();
    });

    it('warns about a session in progress', async () => {
        const { phone } = await setUpPhone();
        phone.recordSession(1);
        await launchApp(phone, '/profile');

        await pressButton('Sign out');

        expect(screen.getByText(/^Your session in progress is not saved yet/)).toBeOnTheScreen();
    });
});

describe('Delete account', () => {
    it('removes the account from the server and the phone', async () => {
        const { user, phone } = await launchPairedApp('/profile');

        await pressButton('Delete account');
        await pressButton('Delete everything');

        expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
        expect(phone.openUserStore(user).getAllKeys()).toEqual([]);
        await expect(user.api.getUser()).rejects.toMatchObject({ code: 'unauthorized' });
    });

    it('shows an error when there is no connection', async () => {
        const { network } = await launchPairedApp('/profile');
        network.goOffline();

        await pressButton('Delete account');
        await pressButton('Delete everything');

        expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
    });
});

describe('Sync status', () => {
    /** The student unlinked before the session that their coach ran was uploaded. */
    async function reviewRejectedSession() {
        const { coach, student, link, phone } = await setUpCoachPhone();
        await student.api.deleteCoachLink(link.id);
        phone.saveSession(3, { golferId: student.id, studentName: 'Jo Park' });
        await launchApp(phone);
        await pressButton('Review');
        return { coach, student };
    }

    it('uploads a pending session on "Sync now"', async () => {
        const { user, phone } = await setUpPhone();
        phone.network.goOffline();
        phone.saveSession();
        await launchApp(phone, '/profile');
        await pressButton('Sync status, 1 pending');
        phone.network.goOnlineWithoutEvent();

        await pressButton('Sync now');

        expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
        expect(await user.listSessionIds()).toHaveLength(1);
    });

    it('opens from Home with what failed and why', async () => {
        await reviewRejectedSession();

        expect(screen.getByText(/3 putts · for Jo Park/)).toBeOnTheScreen();
        expect(screen.getByText('This student is no longer linked to you.')).toBeOnTheScreen();
    });

    it('uploads a failed session on Retry after a new link', async () => {
        const { coach, student } = await reviewRejectedSession();
        await coach.linkStudent(student);

        await pressButton('Retry');

        expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
        expect(await student.listSessionIds()).toHaveLength(1);
    });

    it('deletes a failed session after a confirmation', async () => {
        await reviewRejectedSession();

        await pressButton('Delete');
        await pressButton('Delete for good');

        expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
    });
});
