import { assignPlan, uploadSessions } from '@dev/demo/demo-account';

import { captureScrolledState, captureState } from './capture';
import { BEGINNER, createStrokes, LONG_NAME } from './scenario-data';
import { test } from '../browser/fixtures';
import type { ServerAccounts } from '../browser/server-accounts';

// The widest content: 80-character names, imperial units and long putts.

const LONG_PUTT_M = 18.288;

async function createCoachAndStudent(accounts: ServerAccounts) {
    const profile = { displayName: LONG_NAME, units: 'imperial' } as const;
    const coach = await accounts.createAccount({ ...profile, role: 'coach' });
    const student = await accounts.createStudent(coach, profile);
    await assignPlan(coach, student, {
        title: `A plan for ${LONG_NAME}`,
        note: LONG_NAME,
        items: [{ mode: 'distance', targetDistanceM: 20, reps: 20, dueDate: '2026-12-24' }],
    });
    const session = { mode: 'distance', distanceM: LONG_PUTT_M, skill: BEGINNER } as const;
    await uploadSessions(coach, [{ ...session, seed: 5, daysAgo: 1, note: LONG_NAME }], student);
    return { coach, student };
}

test('the golfer’s screens', async ({ app, accounts }) => {
    const { student } = await createCoachAndStudent(accounts);
    await app.signIn(student);
    await captureState(app, 'wide-home', 'Last session');
    await app.pressButton('Drills');
    await captureState(app, 'wide-drills', '30 ft');
    await app.pressButton('Back');
    await app.openTab('History');
    await captureState(app, 'wide-history-run-by-coach', 'with Maximiliana');
    await app.pressButton(/^Distance · 60 ft/);
    await captureState(app, 'wide-detail-run-by-coach', 'Run by Maximiliana');
    await captureScrolledState(app, 'wide-detail-statistics', 'Line bias');
    await app.pressButton('Back');
    await app.openTab('Profile');
    await captureState(app, 'wide-profile', 'Imperial');
    await app.pressButton(/^My coach and plans/);
    await captureState(app, 'wide-my-coach', 'Can see your sessions');
});

test('the coach’s screens', async ({ app, accounts }) => {
    const { coach } = await createCoachAndStudent(accounts);
    await app.signIn(coach);
    await app.pairBall();
    await app.openTab('Coach');
    await captureState(app, 'wide-coach', 'Plan overdue');
    await app.pressButton(/^Maximiliana/);
    await app.pressButton(/^Distance · 60 ft/);
    await captureState(app, 'wide-student-session', 'Run by Maximiliana');
    await app.pressButton('Distance drill');
    await app.fillField('Target', '65,6');
    await captureState(app, 'wide-setup', 'Start putting');
    await app.startPutting();
    await app.rollPutts(createStrokes(6, BEGINNER, LONG_PUTT_M));
    await captureState(app, 'wide-live', 'Putt 6 of 10');
    await app.openSummary();
    await captureState(app, 'wide-summary', 'Ended early');
});
