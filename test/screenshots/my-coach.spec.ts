import { assignPlan } from '@dev/demo/demo-account';
import { DEMO_GOLFER } from '@dev/demo/logins';

import { captureState } from './capture';
import { stubErrorResponse } from './scenario-data';
import type { AppPage } from '../browser/app-page';
import { test } from '../browser/fixtures';

const CODE_ERRORS = [
    { code: 'invite_code_expired', text: 'Code expired' },
    { code: 'invite_code_used', text: 'already been used' },
    { code: 'invite_code_not_found', text: 'No such code' },
    { code: 'invite_code_own', text: 'your own code' },
    { code: 'already_linked', text: 'already have a coach' },
] as const;

function openMyCoach(app: AppPage) {
    return app.openSetting(/^My coach and plans/);
}

test('entering a code', async ({ app, accounts }) => {
    await app.signIn(await accounts.createAccount());
    await openMyCoach(app);
    await captureState(app, 'my-coach-unlinked', 'Link to your coach');
    await app.fillField('Invite code', 'K7M-2XP');
    for (const { code, text } of CODE_ERRORS) {
        await stubErrorResponse(app, '**/invites/redeem', 409, code);
        await app.pressButton('Link to coach');
        await captureState(app, `my-coach-${code.replaceAll('_', '-')}`, text);
    }
});

test('an open plan', async ({ app, accounts }) => {
    await accounts.loadDemoAccounts();
    await app.signIn(DEMO_GOLFER);
    await app.pairBall();
    await openMyCoach(app);
    await captureState(app, 'my-coach-open-plan', 'Winter pace work');
    await app.pressButton('Start Distance · 3 m');
    await captureState(app, 'setup-from-plan', 'From your plan');
});

test('no plans, an overdue plan and a complete plan', async ({ app, accounts }) => {
    const coach = await accounts.createCoach();
    const student = await accounts.createStudent(coach);
    await app.signIn(student);
    await openMyCoach(app);
    await captureState(app, 'my-coach-no-plans', 'No plans yet');
    await assignPlan(coach, student, {
        title: 'Short putts',
        note: '',
        items: [{ mode: 'startLine', targetDistanceM: null, reps: 2, dueDate: '2026-03-14' }],
    });
    await app.openLink('/my-coach');
    await captureState(app, 'my-coach-overdue', 'Overdue');
    await app.getControl('checkbox', 'Start line done').click();
    await captureState(app, 'my-coach-complete', 'Complete');
    await app.pressButton('Unlink');
    await captureState(app, 'my-coach-unlink-confirmation', 'Unlink from Alex Reid?');
});
