import { DEMO_GOLFER } from '@dev/demo/logins';

import { captureScrolledState, captureState } from './capture';
import { createStrokes, EXPERT, stallRequests, stubErrorResponse } from './scenario-data';
import { test } from '../browser/fixtures';

test.describe('with a year of practice', () => {
    test.beforeEach(async ({ app, accounts }) => {
        await accounts.loadDemoAccounts();
        await app.signIn(DEMO_GOLFER);
        await app.pairBall();
    });

    test('Home and Drill Library', async ({ app }) => {
        await captureState(app, 'home', 'Last session');
        await app.pressButton('Drills');
        await captureState(app, 'drills', 'Your best');
    });

    test('History', async ({ app }) => {
        await app.openTab('History');
        await captureState(app, 'history', 'All time');
        await app.pressButton(/^Date range/);
        await captureState(app, 'history-date-range', 'Custom dates');
        for (const bound of [/^From/, /^To/]) {
            await app.selectOption(bound);
            await app.fillField('Date', '2020-02-29');
        }
        await app.pressButton('Show these dates');
        await captureState(app, 'history-no-match', 'No sessions match');
    });

    test('Session Detail', async ({ app }) => {
        await app.pressButton(/^Last session/);
        await captureState(app, 'detail', 'Export CSV');
        await captureScrolledState(app, 'detail-putts', /^Putts$/);
        await app.pressButton('Delete');
        await captureState(app, 'detail-delete-confirmation', 'Delete this session?');
        await app.openLink('/sessions/unknown');
        await captureState(app, 'detail-not-found', 'Session not found');
    });

    test('Progress', async ({ app }) => {
        await app.openTab('Progress');
        await captureState(app, 'progress-12-weeks', 'Speed spread');
        await app.getControl('img', /^Start-line error/).click({ position: { x: 100, y: 40 } });
        await captureState(app, 'progress-selected-week', 'Speed spread');
        await app.selectOption('4 weeks');
        await captureState(app, 'progress-4-weeks', 'Speed spread');
        await app.selectOption('52 weeks');
        await captureState(app, 'progress-52-weeks-with-gaps', 'Speed spread');
        await app.pressButton(/^Filter/);
        await app.selectOption('Consistency');
        await app.selectOption('Outdoor');
        await captureState(app, 'progress-filter', 'Compare like with like');
        await app.pressButton('Done');
        await captureState(app, 'progress-no-distance-drills', 'No distance drills');
    });
});

test('first download', async ({ app, accounts }) => {
    await stallRequests(app, '**/sessions');
    await app.signIn(await accounts.createAccount());
    await captureState(app, 'home-first-download', 'Restoring your sessions');
});

test('without sessions', async ({ app, accounts }) => {
    await app.signIn(await accounts.createAccount());
    await app.openTab('History');
    await captureState(app, 'history-empty', 'No sessions yet');
    await app.openTab('Progress');
    await captureState(app, 'progress-not-enough-data', 'Not enough data');
    await app.openSetting(/^Sync status/);
    await captureState(app, 'sync-up-to-date', 'Everything is synced');
});

test.describe('with an unsynced session', () => {
    test.beforeEach(async ({ app, accounts }) => {
        await app.signIn(await accounts.createAccount());
        await app.pairBall();
        await app.startSession('Start line');
        await app.setOffline(true);
        await app.rollPutts(createStrokes(10, EXPERT));
        await app.saveSession();
    });

    test('pending sync', async ({ app }) => {
        await captureState(app, 'home-pending-sync', 'Pending sync');
        await app.openTab('History');
        await captureState(app, 'history-pending', 'Pending sync');
        await app.pressButton(/Pending sync/);
        await captureState(app, 'detail-pending', 'This session is safe');
        await app.pressButton('Back');
        await app.openSetting('Sign out');
        await captureState(app, 'profile-sign-out-pending', 'has not synced yet');
        await app.closeSheet();
        await app.pressButton(/^Sync status/);
        await captureState(app, 'sync-pending', 'Pending sync');
    });

    test('failed sync', async ({ app, consoleProblems }) => {
        await stubErrorResponse(app, '**/sync', 413, 'request_too_large');
        await app.setOffline(false);
        await captureState(app, 'home-failed-sync', 'Sync failed');
        await app.openTab('History');
        await captureState(app, 'history-failed', 'Sync failed');
        await app.pressButton(/Sync failed/);
        await captureState(app, 'detail-failed', 'Export CSV');
        await app.pressButton('Review');
        await captureState(app, 'sync-failed', 'Retry');
        // The development crash reporter logs the rejection.
        consoleProblems.length = 0;
    });
});
