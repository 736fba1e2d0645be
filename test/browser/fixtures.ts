import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import type { PreviewOptions } from '@dev/preview-globals';

import { AppPage } from './app-page';
import { startPreviewServer } from './preview-server';
import { ServerAccounts } from './server-accounts';
import { startApiServer } from '../support/api-server';

interface TestFixtures {
    app: AppPage;
    /** Warnings and errors in the browser console. A test fails unless this ends empty. */
    consoleProblems: string[];
    /** Opens the app in a new browser profile, which stands for another phone. */
    openPhone(options?: PreviewOptions): Promise<AppPage>;
}

interface WorkerFixtures {
    apiUrl: string;
    previewUrl: string;
    accounts: ServerAccounts;
}

function collectConsoleProblems(page: Page, problems: string[]): void {
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
        // Chromium itself logs every 4xx response and refused request.
        const isFromChromium = message.text().startsWith('Failed to load resource');
        if (['warning', 'error'].includes(message.type()) && !isFromChromium)
            problems.push(message.text());
    });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
    apiUrl: [
        async ({}, provideFixture) => {
            const server = await startApiServer();
            await provideFixture(server.url);
            await server.stopServer();
        },
        { scope: 'worker' },
    ],
    previewUrl: [
        async ({}, provideFixture) => {
            const server = await startPreviewServer();
            await provideFixture(server.url);
            server.stopServer();
        },
        { scope: 'worker' },
    ],
    accounts: [
        ({ apiUrl }, provideFixture) => provideFixture(new ServerAccounts(apiUrl)),
        { scope: 'worker' },
    ],
    async consoleProblems({}, provideFixture) {
        const problems: string[] = [];
        await provideFixture(problems);
        expect(problems).toEqual([]);
    },
    async openPhone({ browser, apiUrl, previewUrl, consoleProblems }, provideFixture) {
        const contexts: BrowserContext[] = [];
        await provideFixture(async (options) => {
            const context = await browser.newContext();
            contexts.push(context);
            const app = new AppPage(await context.newPage(), previewUrl);
            collectConsoleProblems(app.page, consoleProblems);
            await app.launchApp({ apiUrl, isPanelHidden: true, ...options });
            return app;
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
    app: async ({ openPhone }, provideFixture) => provideFixture(await openPhone()),
});
