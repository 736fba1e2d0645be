import { DEMO_GOLFER } from '@dev/demo/logins';

import { captureScrolledState, captureState } from './capture';
import { stallRequests, stubErrorResponse } from './scenario-data';
import { test } from '../browser/fixtures';

test('sign-up', async ({ app, accounts }) => {
    const existingAccount = await accounts.createAccount();
    await captureState(app, 'sign-up', 'Create account');
    await app.fillField('Name', 'Sam Carter');
    await app.fillField('E-mail', 'sam@example');
    await app.fillField('Password', 'short');
    await app.pressButton('Create account');
    await captureScrolledState(app, 'sign-up-field-errors', 'Use at least 8 characters.');
    await app.fillField('E-mail', existingAccount.email);
    await app.fillField('Password', 'long enough');
    await app.pressButton('Create account');
    await captureScrolledState(app, 'sign-up-email-taken', 'already has an account');
    await stallRequests(app, '**/auth/signup');
    await app.pressButton('Create account');
    await captureState(app, 'sign-up-submitting', 'Create account');
});

test('sign-in', async ({ app, accounts }) => {
    const golfer = await accounts.createAccount();
    await app.openLink('/sign-in');
    await captureState(app, 'sign-in', 'Welcome back');
    await app.submitSignIn({ ...golfer, password: 'not the password' });
    await captureState(app, 'sign-in-wrong-password', 'Wrong password or e-mail');
    await stubErrorResponse(app, '**/auth/login', 429, 'too_many_attempts');
    await app.pressButton('Sign in');
    await captureState(app, 'sign-in-too-many-attempts', 'Too many attempts');
    await app.setOffline(true);
    await app.pressButton('Sign in');
    await captureState(app, 'sign-in-no-connection', 'No connection');
});

test('signed out by a 401', async ({ app, accounts }) => {
    const golfer = await accounts.createAccount();
    await app.signIn(golfer);
    await golfer.api.changePassword({
        currentPassword: golfer.password,
        newPassword: 'another one',
    });
    await app.openLink('/');
    await captureState(app, 'sign-in-after-401', 'You were signed out');
});

test('profile settings', async ({ app, accounts }) => {
    await accounts.loadDemoAccounts();
    await app.signIn(DEMO_GOLFER);
    await app.pairBall();
    await app.openTab('Profile');
    await captureState(app, 'profile', '2 to do');
    await app.pressButton(/^Units/);
    await captureState(app, 'profile-units', 'Feet and miles per hour');
    await app.closeSheet();
    await app.pressButton(/^Appearance/);
    await captureState(app, 'profile-appearance', 'Dark');
    await app.closeSheet();
    await app.getControl('switch', 'Voice feedback').click();
    await captureScrolledState(app, 'profile-end', 'Delete account');
    await app.pressButton('Delete account');
    await captureState(app, 'profile-delete-confirmation', 'Delete your account?');
    await app.closeSheet();
    await app.pressButton(/^Edit name/);
    await captureState(app, 'profile-name', 'Edit name');
});

test('my ball', async ({ app, accounts }) => {
    await app.signIn(await accounts.createAccount());
    await app.openSetting(/^My ball/);
    await captureState(app, 'profile-no-ball', 'No ball paired');
    await app.pressButton('Pair ball');
    await app.pressButton(/^Ball 4F2A/);
    await captureState(app, 'profile-ball', '1.4.2');
    await app.pressButton('Forget this ball');
    await captureState(app, 'profile-forget-ball', 'Forget Ball 4F2A?');
});

test('change password', async ({ app, accounts }) => {
    const golfer = await accounts.createAccount();
    await app.signIn(golfer);
    await app.openSetting('Change password');
    await app.fillField('Current password', 'not the password');
    await app.fillField('New password', 'a better password');
    await app.pressButton('Save');
    await captureState(app, 'profile-password', 'not your current password');
    await app.fillField('Current password', golfer.password);
    await app.pressButton('Save');
    await captureState(app, 'profile-password-changed', 'Password changed');
});

test('unknown route', async ({ app }) => {
    await app.openLink('/nineteenth-hole');
    await captureState(app, 'app-unknown-route', 'Out of bounds');
});

test('crash screen', async ({ app, accounts, consoleProblems }) => {
    await app.signIn(await accounts.createAccount());
    await app.pairBall();
    await app.startSession();
    await app.page.evaluate(() => {
        Math.sin = () => {
            throw new Error('simulated render error');
        };
    });
    await app.rollPutts([{}]);
    await captureState(app, 'app-crash', 'Restart to carry on');
    consoleProblems.length = 0;
});
