import { cross } from 'd3-array';

import { DEMO_COACH } from '@dev/demo/logins';

import { captureState } from './capture';
import { stallRequests, stubErrorResponse } from './scenario-data';
import { test } from '../browser/fixtures';
import { unlinkFromCoach } from '../browser/server-accounts';

const STUDENT_LIST_URL = '**/students?*';
const FIRST_NAMES = ['Ada', 'Ben', 'Chloé', 'Dev', 'Elin', 'Femi', 'Gus', 'Hana'];
const LAST_NAMES = ['Berg', 'Costa', 'Diallo', 'Evans', 'Fujita'];

test.describe('with students', () => {
    test.beforeEach(async ({ app, accounts }) => {
        await accounts.loadDemoAccounts();
        await app.signIn(DEMO_COACH);
        await app.pairBall();
        await app.openTab('Coach');
    });

    test('Coach tab', async ({ app }) => {
        await captureState(app, 'coach', 'Plan overdue');
        await app.fillField('Search', 'nobody');
        await captureState(app, 'coach-no-match', 'No student by that name');
        await app.fillField('Search', '');
        await app.pressButton('Create invite code');
        await captureState(app, 'coach-invite-code', 'Works once');
        await app.setOffline(true);
        await app.closeSheet();
        await captureState(app, 'coach-offline', 'may be out of date');
    });

    test('Student', async ({ app }) => {
        await app.pressButton(/^Sam Carter/);
        await captureState(app, 'student-history', 'All time');
        await app.selectOption('Progress');
        await captureState(app, 'student-progress', 'Current advice');
        await app.selectOption('Plans');
        await captureState(app, 'student-plans', 'Winter pace work');
        await app.pressButton('Run session');
        await app.selectOption('Distance');
        await captureState(app, 'setup-coach', 'Start putting');
        await app.pressButton(/^Putting/);
        await captureState(app, 'setup-coach-student-choice', 'Who is putting?');
    });

    test('Student without sessions', async ({ app }) => {
        await app.pressButton(/^Robin Park/);
        await captureState(app, 'student-without-sessions', 'Run a session together');
    });

    test('Plan Editor', async ({ app }) => {
        await app.pressButton(/^Sam Carter/);
        await app.pressButton('New plan');
        await captureState(app, 'plan-editor-empty', 'Suggested by recent advice');
        await app.pressButton('Save and send');
        await captureState(app, 'plan-editor-field-errors', 'Add at least one drill.');
        await app.pressButton(/Copy a plan/);
        await captureState(app, 'plan-editor-copy', 'Lag putting');
        await app.selectOption(/^Winter pace work/);
        await app.waitForSheetToClose();
        await app.pressButton('Add a drill');
        await app.selectOption('In a week');
        await captureState(app, 'plan-editor-item-sheet', 'Add to plan');
        await app.closeSheet();
        await app.setOffline(true);
        await app.pressButton('Save and send');
        await captureState(app, 'plan-editor-no-connection', 'Your draft is still here');
        await app.pressButton('Close');
        await captureState(app, 'plan-editor-unsaved-changes', 'Discard your changes?');
        await app.closeSheet();
        await stallRequests(app, '**/plans');
        await app.setOffline(false);
        await app.pressButton('Save and send');
        await captureState(app, 'plan-editor-saving', 'Save and send');
    });
});

test('Coach tab while loading', async ({ app, accounts }) => {
    await stallRequests(app, STUDENT_LIST_URL);
    await app.signIn(await accounts.createCoach());
    await app.openTab('Coach');
    await captureState(app, 'coach-loading', 'Students');
});

test('Coach tab after an error', async ({ app, accounts }) => {
    await stubErrorResponse(app, STUDENT_LIST_URL, 503, 'service_unavailable');
    await app.signIn(await accounts.createCoach());
    await app.openTab('Coach');
    await captureState(app, 'coach-error', 'Could not load this');
});

test('a coach without students', async ({ app, accounts }) => {
    await app.signIn(await accounts.createCoach());
    await app.openTab('Coach');
    await captureState(app, 'coach-no-students', 'Invite your first student');
    await app.openTab('Home');
    await app.pressButton('Free practice');
    await app.pressButton(/^Putting/);
    await captureState(app, 'setup-coach-no-students', 'Invite students from the Coach tab');
});

test('40 students', async ({ app, accounts }) => {
    const coach = await accounts.createCoach();
    for (const names of cross(FIRST_NAMES, LAST_NAMES)) {
        await accounts.createStudent(coach, { displayName: names.join(' ') });
    }
    await app.signIn(coach);
    await app.openTab('Coach');
    await captureState(app, 'coach-40-students', 'Ada Berg');
});

test('a student who has unlinked', async ({ app, accounts }) => {
    const coach = await accounts.createCoach();
    const student = await accounts.createStudent(coach);
    await app.signIn(coach);
    await unlinkFromCoach(student);
    await app.openLink(`/students/${student.userId}`);
    await captureState(app, 'student-link-ended', 'This link has ended');
});
