import { readFileSync } from 'node:fs';

import { test } from '@playwright/test';

import { captureVariants } from './capture';
import { plugins } from '../../app.config';

// The splash screen is native, so this draws it from the values in the app config.
test('splash', async ({ page }) => {
    const [, splash] = plugins.find(([name]) => name === 'expo-splash-screen');
    await page.setContent(`
        <style>
            body { margin: 0; height: 100vh; display: grid; place-items: center; }
            body { background: ${splash.backgroundColor}; }
            @media (prefers-color-scheme: dark) { body { background: ${splash.dark.backgroundColor}; } }
        </style>
        <img width="${splash.imageWidth}" src="data:image/png;base64,${readFileSync(splash.image, 'base64')}">
    `);
    await captureVariants(page, 'app-splash');
});
