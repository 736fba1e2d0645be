import { test } from '../browser/fixtures';
import { repeatValue } from '../factories';
import { captureScrolledState, captureState } from './capture';
import { BEGINNER, createStrokes, EXPERT, PUSHES_RIGHT } from './scenario-data';

const MISHIT = { speedMs: 0.15, startLineDeg: 4.2 };

test.beforeEach(async ({ app, accounts }) => {
    await app.signIn(await accounts.createAccount());
    await app.pairBall();
});

test('free practice', async ({ app }) => {
    await app.startSession();
    await captureState(app, 'live-waiting', 'Roll your first putt');
    await app.rollPutts(createStrokes(6, PUSHES_RIGHT));
    await captureState(app, 'live-free', '6 putts');
    await app.pressButton(/^Putt 6/);
    await captureState(app, 'live-putt-sheet', 'Mark as mishit');
    await app.closeSheet();
    await app.pressButton('Pause');
    await captureState(app, 'live-paused', 'Strokes are ignored');
    await app.pressButton('Resume');
    await app.pressButton('Leave and keep recording');
    await captureState(app, 'home-session-in-progress', 'Session in progress');
    await app.pressButton('Resume session');
    await app.openSummary();
    await captureState(app, 'summary-free', 'Summary');
    await app.pressButton('Discard');
    await captureState(app, 'summary-discard-confirmation', 'Discard this session?');
});

test('distance drills', async ({ app }) => {
    await app.startSession('Distance');
    await app.rollPutts(createStrokes(10, BEGINNER));
    await captureState(app, 'live-drill-complete', 'Drill complete');
    await app.openSummary();
    await captureState(app, 'summary-scored', 'Summary');
    await captureScrolledState(app, 'summary-three-advice-lines', 'Work on speed control');
    await app.pressButton('Save, then distance drill');
    await app.startPutting();
    const strokes = createStrokes(10, PUSHES_RIGHT);
    await app.rollPutts(strokes.slice(0, 7));
    await captureState(app, 'live-distance', 'Putt 7 of 10');
    await app.rollPutts(strokes.slice(7));
    await app.openSummary();
    await captureState(app, 'summary-personal-best', 'Personal best');
    await captureScrolledState(app, 'summary-statistics', 'Length spread');
});

test('start-line drill with a lost ball', async ({ app }) => {
    await app.startSession('Start line');
    await app.rollPutts([...createStrokes(2, BEGINNER), MISHIT]);
    await captureState(app, 'live-mishit', 'Mishit, not counted');
    await app.rollPutts([{ speedMs: 1.72, startLineDeg: -0.3 }]);
    await captureState(app, 'live-start-line', 'On line');
    await app.page.evaluate(() => rollmarkSimulator.setOutOfRange(true));
    await captureState(app, 'live-reconnecting', 'Ball disconnected');
    await app.getText('Pair again').waitFor({ timeout: 75_000 });
    await captureState(app, 'live-re-pair', 'Ball not found');
    await app.openSummary();
    await captureState(app, 'summary-ended-early', 'Ended early');
});

test('consistency drill', async ({ app }) => {
    await app.startSession('Consistency');
    await app.openSummary();
    await captureState(app, 'summary-no-putts', 'No putts to save');
    await app.pressButton('Keep putting');
    await app.expectText('Roll your first putt');
    await app.rollPutts(createStrokes(4, PUSHES_RIGHT));
    await captureState(app, 'live-consistency', 'Putt 4 of 10');
    await app.page.evaluate(() => rollmarkSimulator.setBatteryLow(true));
    await app.rollPutts([{ speedMs: 5.9, startLineDeg: -12.5, launchDeg: -10.5, spinRpm: -1250 }]);
    await captureState(app, 'live-low-battery', 'Ball battery is low');
});

test('200 putts', async ({ app }) => {
    await app.startSession();
    await app.rollPutts(createStrokes(200, { ...PUSHES_RIGHT, startLineBiasDeg: 0.3 }));
    await captureState(app, 'live-200-putts', 'That is 200 putts');
    await app.openSummary();
    await captureState(app, 'dispersion-200-putts', 'Summary');
});

test('a save on a full phone', async ({ app, consoleProblems }) => {
    await app.startSession();
    await app.rollPutts([{}]);
    await app.page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new Error('simulated full storage');
        };
    });
    await app.saveSession();
    await captureState(app, 'summary-save-failed', 'Could not save');
    // The development crash reporter logs the failed write.
    consoleProblems.length = 0;
});

const DISPERSION_CASES = {
    'dispersion-1-putt': [{ startLineDeg: 0.8 }],
    'dispersion-10-identical': repeatValue(10, { startLineDeg: -0.7 }),
    'dispersion-outlier': [...createStrokes(9, EXPERT), { speedMs: 1.8, startLineDeg: 30 }],
};

for (const [stateName, strokes] of Object.entries(DISPERSION_CASES)) {
    test(stateName, async ({ app }) => {
        await app.startSession();
        await app.rollPutts(strokes);
        await app.openSummary();
        await captureState(app, stateName, 'Summary');
    });
}
