import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

import { enlargeText, resetTextSize } from './large-text';
import { listLayoutProblems } from './layout-checks';
import type { AppPage } from '../browser/app-page';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 400;
const INSET_DELAY_MS = 250;

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
const STANDARD_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

type Phone = typeof STANDARD_PHONE;

async function emulatePhone(page: Page, cdpSession: CDPSession, { insets, ...size }: Phone) {
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // An open sheet measures its container on a resize only, so the insets must apply first.
    await sleep(INSET_DELAY_MS);
    await page.setViewportSize(size);
}

async function saveScreenshot(
    page: Page,
    variantName: string,
    stateName: string,
    subject?: Locator,
) {
    await sleep(LAYOUT_DELAY_MS);
    await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`) });
}

/**
 * Saves the current state at each phone size in both themes, and once with large text, with
 * `subject` scrolled into view. It fails the test on low contrast, a missing label or a small target.
 */
export async function captureVariants(page: Page, stateName: string, subject?: Locator) {
    const cdpSession = await page.context().newCDPSession(page);
    // A component that is still mounting would miss the change of theme.
    await sleep(LAYOUT_DELAY_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        for (const phone of [SMALL_PHONE, LARGE_PHONE, STANDARD_PHONE]) {
            await emulatePhone(page, cdpSession, phone);
            await saveScreenshot(page, `${phone.width}-${colorScheme}`, stateName, subject);
        }
        expect.soft(await listLayoutProblems(page), `${stateName}, ${colorScheme}`).toEqual([]);
    }
    await enlargeText(page);
    await saveScreenshot(page, 'large-text', stateName, subject);
    await resetTextSize(page);
}

/** Waits until `text` shows that the app has reached the state. */
export async function captureState(app: AppPage, stateName: string, text: string | RegExp) {
    await app.expectText(text);
    await captureVariants(app.page, stateName);
}

export async function captureScrolledState(app: AppPage, stateName: string, text: string | RegExp) {
    await captureVariants(app.page, stateName, app.getText(text));
}
