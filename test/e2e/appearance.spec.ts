import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';

const DARK_THEME_TEXT = 'rgb(254, 255, 254)';
const LIGHT_THEME_TEXT = 'rgb(11, 12, 11)';

test.beforeEach(async ({ app, accounts }) => {
    await app.signIn(await accounts.createAccount());
    await app.openSetting(/^Appearance/);
    await app.selectOption('Dark');
    await app.waitForSheetToClose();
});

test('the dark override applies on a light system', async ({ app }) => {
    await expect(app.getControl('heading', 'Profile')).toHaveCSS('color', DARK_THEME_TEXT);
});

test('the override survives a restart', async ({ app }) => {
    await app.openLink('/');

    await expect(app.getControl('heading', 'Home')).toHaveCSS('color', DARK_THEME_TEXT);
});

test('choosing System returns to the system theme', async ({ app }) => {
    await app.pressButton(/^Appearance/);

    await app.selectOption('System');

    await expect(app.getControl('heading', 'Profile')).toHaveCSS('color', LIGHT_THEME_TEXT);
});
