import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';
import { unlinkFromCoach } from '../browser/server-accounts';
import { repeatValue } from '../factories';

test('an invite leads to a completed plan item', async ({ openPhone, accounts }) => {
    const [coachApp, golferApp] = [await openPhone(), await openPhone()];
    await coachApp.signIn(await accounts.createCoach());
    await golferApp.signIn(await accounts.createAccount());
    await coachApp.openTab('Coach');
    await coachApp.pressButton('Create invite code');
    const code = await coachApp.page.getByTestId('invite-code').innerText();

    await golferApp.openSetting('My coach and plans');
    await golferApp.fillField('Invite code', ` ${code.toLowerCase()} `);
    await golferApp.pressButton('Link to coach');
    await golferApp.expectText('Alex Reid');
    await golferApp.pressButton('Back');

    await coachApp.closeSheet();
    await coachApp.pressButton(/^Sam Carter/);
    await coachApp.pressButton('New plan');
    await coachApp.fillField('Title', 'Winter pace work');
    await coachApp.pressButton('Add a drill');
    await coachApp.pressButton('Decrease Reps');
    await coachApp.pressButton('Add to plan');
    await coachApp.pressButton('Save and send');
    await coachApp.expectText('0 of 1 round');

    await golferApp.openTab('Home');
    await golferApp.pairBall();
    await golferApp.pressButton(/^From your coach/);
    await golferApp.startPutting();
    await golferApp.rollPutts(repeatValue(10, { speedMs: 1.816 }));
    await golferApp.saveSession();
    await golferApp.openSetting('Sync status, Up to date');
    await coachApp.page.reload();

    await coachApp.expectText('1 of 1 round · best 100');
    await coachApp.expectText('Complete');
});

test('a coach-run session reaches the student with the coach’s name', async ({
    openPhone,
    accounts,
}) => {
    const coach = await accounts.createCoach();
    const student = await accounts.createStudent(coach);
    const coachApp = await openPhone();
    await coachApp.signIn(coach);
    await coachApp.pairBall();
    await coachApp.openTab('Coach');
    await coachApp.pressButton(/^Sam Carter/);
    await coachApp.pressButton('Run session');
    await coachApp.startPutting();
    await coachApp.rollPutts([{}]);
    await coachApp.saveSession();
    await coachApp.expectText('Practised today');

    const studentApp = await openPhone();
    await studentApp.signIn(student);
    await studentApp.openTab('History');

    await studentApp.expectText('1 putt · with Alex Reid');
});

test('a student who unlinks leaves the coach’s screens', async ({ app, accounts }) => {
    const coach = await accounts.createCoach();
    const student = await accounts.createStudent(coach);
    await app.signIn(coach);
    await app.openTab('Coach');
    await app.pressButton(/^Sam Carter/);
    await app.expectText('Run a session together');
    await unlinkFromCoach(student);

    await app.selectOption('Progress');
    await app.pressButton('Back to students');

    await expect(app.getText('Invite your first student')).toBeVisible();
});
