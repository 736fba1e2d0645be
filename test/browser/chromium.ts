import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const chromiumLaunchOptions: LaunchOptions = {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    // Phones do not hint fonts, and hinting changes the width of text.
    args: ['--font-render-hinting=none'],
};
