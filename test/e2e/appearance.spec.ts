import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';

const WHITE = 'rgb(255, 255, 255)';
const NEAR_BLACK = 'rgb(10, 11, 10)';

test.beforeEach(async ({ app, accounts }) => {
    await app.signIn(await accounts.createAccount());
    await app.openSetting(/^Appearance/);
    await app.selectOption('Dark');
    await app.waitForSheetToClose();
});

test('the dark override applies on a light system', async ({ app }) => {
    await expect(app.getControl('heading', 'Profile')).toHaveCSS('color', WHITE);
});

test('the override survives a restart', async ({ app }) => {
    await app.openLink('/');

    await expect(app.getControl('heading', 'Home')).toHaveCSS('color', WHITE);
});

test('choosing System returns to the system theme', async ({ app }) => {
    await app.pressButton(/^Appearance/);

    await app.selectOption('System');

    await expect(app.getControl('heading', 'Profile')).toHaveCSS('color', NEAR_BLACK);
});
