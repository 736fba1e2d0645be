import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';

test('a session putted on one phone appears on another', async ({ openPhone }) => {
    const login = { email: 'first.putt@example.com', password: 'correct-horse' };
    const app = await openPhone({ isPanelHidden: false });
    await app.page.setViewportSize({ width: 1280, height: 900 });
    await app.fillField('Name', 'Sam Carter');
    await app.fillField('E-mail', login.email);
    await app.fillField('Password', login.password);
    await app.pressButton('Create account');
    await app.pairBall();
    await app.startSession();
    for (const speed of ['1.5', '1,7', '3']) {
        await app.fillField('Speed, m/s', speed);
        await app.pressButton('Roll this exact putt');
    }
    await app.swipeLeft(app.getControl('button', /^Putt 3/));
    await app.expectText('2 putts');
    await app.saveSession();
    await app.openSetting('Sync status, Up to date');

    const secondApp = await openPhone();
    await secondApp.signIn(login);
    await secondApp.openTab('History');
    await secondApp.pressButton(/^Free practice, .*2 putts/);

    await expect(secondApp.page.getByLabel('Average speed, 1.60 m/s')).toBeVisible();
});

test.describe('with two putts rolled', () => {
    test.beforeEach(async ({ app, accounts }) => {
        await app.signIn(await accounts.createAccount());
        await app.pairBall();
        await app.pressButton('Free practice');
        await app.fillField('Note (optional)', '=1+1');
        await app.startPutting();
        await app.rollPutts([{ speedMs: 1.5 }, { speedMs: 1.7 }]);
    });

    test('swiping an excluded putt restores it', async ({ app }) => {
        const row = app.getControl('button', /^Putt 2/);
        await app.swipeLeft(row);
        await app.expectText(/^1 putt$/);
        await row.hover();

        await app.swipeLeft(row);

        await app.expectText('2 putts');
    });

    test('putts that arrive during a layout on a slow phone are all listed', async ({ app }) => {
        const cdpSession = await app.page.context().newCDPSession(app.page);
        await cdpSession.send('Emulation.setCPUThrottlingRate', { rate: 3 });
        await app.page.addStyleTag({
            content:
                '#root { animation: resize 1s infinite } @keyframes resize { to { height: 90% } }',
        });

        for (const puttCount of [3, 4, 5, 6]) {
            await app.rollPutts([{}]);
            await app.expectText(`${puttCount} putts`);
        }

        await expect(app.getControl('button', /^Putt 6/)).toBeVisible();
    });

    test('the session keeps recording after a restart', async ({ app }) => {
        await app.openLink('/');
        await app.expectText('Connected · 82%');

        await app.rollPutts([{}]);

        await app.expectText('3 putts');
    });

    test('a session saved offline syncs when the network returns', async ({ app }) => {
        await app.page.context().setOffline(true);
        await app.saveSession();
        await app.openTab('History');
        await app.expectText('Pending sync');

        await app.page.context().setOffline(false);

        await app.expectText('2 putts · 0.0° off line');
    });

    test('the export is a CSV file with a row for each putt', async ({ app }) => {
        await app.saveSession();
        const downloadEvent = app.page.waitForEvent('download');

        await app.openSetting('Export my putts');

        const csv = await readFile(await (await downloadEvent).path(), 'utf8');
        expect(csv.split('\r\n').slice(1)).toEqual([
            expect.stringMatching(/,1\.5,2\.048,0,1\.5,40,,false,"'=1\+1"$/),
            expect.stringMatching(/,1\.7,2\.63,0,1\.5,40,,false,"'=1\+1"$/),
        ]);
    });
});
