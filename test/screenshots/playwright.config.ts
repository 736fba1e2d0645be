import { defineConfig } from '@playwright/test';

import { baseConfig } from '../browser/base-config';

export default defineConfig(baseConfig, {
    timeout: 360_000,
    use: { deviceScaleFactor: 1.5, contextOptions: { reducedMotion: 'reduce' } },
});
