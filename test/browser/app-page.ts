import { expect, type Locator, type Page } from '@playwright/test';

import type { LoginRequest } from '@/api/api-client';
import type { StrokeReadings } from '@/domain';
import type { PreviewOptions } from '@dev/preview-globals';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** The app in a browser page, driven as a user would. */
export class AppPage {
    constructor(
        readonly page: Page,
        private readonly previewUrl: string,
    ) {}

    async launchApp(options: PreviewOptions): Promise<void> {
        await this.page.addInitScript((value) => {
            globalThis.rollmarkPreviewOptions = value;
        }, options);
        await this.openLink('/');
    }

    /** Restarts the app at `path`. */
    async openLink(path: string): Promise<void> {
        await this.page.goto(this.previewUrl + path);
    }

    getControl(role: Role, name: Name): Locator {
        return this.page.getByRole(role, { name, exact: true });
    }

    /** Tabs that are not selected stay in the document, so their text is left out. */
    getText(text: Name): Locator {
        const shownElements = this.page.locator(':not([aria-hidden=true] *):visible');
        return this.page.getByText(text).and(shownElements).first();
    }

    async expectText(text: Name): Promise<void> {
        await expect(this.getText(text)).toBeVisible();
    }

    async pressButton(name: Name): Promise<void> {
        await this.getControl('button', name).first().click();
    }

    async selectOption(name: Name): Promise<void> {
        await this.getControl('radio', name).last().click();
    }

    async openTab(name: string): Promise<void> {
        await this.getControl('tab', name).click();
    }

    async openSetting(name: Name): Promise<void> {
        await this.openTab('Profile');
        await this.pressButton(name);
    }

    async fillField(label: Name, text: string): Promise<void> {
        await this.getControl('textbox', label).fill(text);
    }

    async closeSheet(): Promise<void> {
        await this.getControl('button', 'Dismiss').click({ position: { x: 5, y: 5 } });
        await this.waitForSheetToClose();
    }

    async waitForSheetToClose(): Promise<void> {
        await expect(this.page.getByRole('dialog')).toHaveCount(0);
    }

    async swipeLeft(row: Locator): Promise<void> {
        await row.dragTo(row, {
            sourcePosition: { x: 260, y: 20 },
            targetPosition: { x: 100, y: 20 },
            steps: 12,
            force: true,
        });
    }

    async submitSignIn({ email, password }: LoginRequest): Promise<void> {
        await this.fillField('E-mail', email);
        await this.fillField('Password', password);
        await this.pressButton('Sign in');
    }

    async signIn(login: LoginRequest): Promise<void> {
        await this.getControl('link', /Sign in$/).click();
        await this.expectText('Welcome back');
        await this.submitSignIn(login);
        await expect(this.getControl('tab', 'Home')).toBeVisible();
    }

    async pairBall(): Promise<void> {
        await this.pressButton('Ball: Disconnected');
        await this.pressButton(/^Ball 4F2A/);
        await this.expectText('Connected · 82%');
    }

    /** Starts from Home, with the ball paired. */
    async startSession(mode = 'Free practice'): Promise<void> {
        await this.pressButton('Free practice');
        await this.selectOption(mode);
        await this.startPutting();
    }

    async startPutting(): Promise<void> {
        await this.pressButton('Start putting');
        await expect(this.getControl('button', 'End session')).toBeVisible();
    }

    async rollPutts(strokes: Partial<StrokeReadings>[]): Promise<void> {
        await this.page.evaluate(
            (readings) =>
                readings.forEach((stroke) => rollmarkSimulator.fakeBall.sendStroke(stroke)),
            strokes,
        );
    }

    async openSummary(): Promise<void> {
        await this.pressButton(/^(End session|See summary)$/);
    }

    async saveSession(): Promise<void> {
        await this.openSummary();
        await this.pressButton('Save');
    }

    async setOffline(isOffline: boolean): Promise<void> {
        await this.page.evaluate((value) => rollmarkSimulator.setOffline(value), isOffline);
    }
}
