import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './chromium';

export const baseConfig = defineConfig({
    outputDir: '../../test-results',
    reporter: 'list',
    fullyParallel: true,
    timeout: 180_000,
    expect: { timeout: 15_000 },
    use: {
        launchOptions: chromiumLaunchOptions,
        actionTimeout: 15_000,
        locale: 'en-IE',
        viewport: { width: 390, height: 844 },
    },
});
