import { captureState } from './capture';
import { test } from '../browser/fixtures';

test.beforeEach(async ({ app, accounts }) => {
    await app.signIn(await accounts.createAccount());
});

test('Drill Library and Session Setup', async ({ app }) => {
    await app.pressButton('Drills');
    await captureState(app, 'drills-without-scores', 'No score');
    await app.pressButton(/^Distance drill/);
    await captureState(app, 'setup-no-ball', 'No ball paired');
    await app.pressButton('Pair ball to start');
    await app.pressButton(/^Ball 4F2A/);
    await app.fillField('Target', '25');
    await app.pressButton('Start putting');
    await captureState(app, 'setup-distance-error', 'Enter a number from 1 to 20.');
    await app.selectOption('Free practice');
    await captureState(app, 'setup-free', 'Start putting');
    await app.selectOption('Start line');
    await captureState(app, 'setup-start-line', 'Start putting');
    await app.selectOption('Consistency');
    await captureState(app, 'setup-consistency', 'Start putting');
});

test('measuring the green', async ({ app }) => {
    async function submitDistances(distances: string[]) {
        for (const [index, distance] of distances.entries()) {
            await app.fillField(`Putt ${index + 1} rolled (m)`, distance);
        }
        await app.pressButton('Get the stimp');
    }

    await app.pairBall();
    await app.pressButton('Free practice');
    await app.pressButton(/Measure this green/);
    await app.expectText('Roll putt 1 now');
    await app.rollPutts([{}]);
    await captureState(app, 'measure-rolling', 'Roll putt 2 now');
    await app.rollPutts([{}, {}]);
    await submitDistances(['1,5', '2', '2.8']);
    await captureState(app, 'measure-inconsistent', 'These putts disagree');
    await app.pressButton('Check the distances');
    await submitDistances(['6.7', '6.7', '6.8']);
    await captureState(app, 'measure-out-of-range', 'Greens run from 6 to 14');
    await app.pressButton('Check the distances');
    await submitDistances(['2.35', '2.3', '2.4']);
    await captureState(app, 'measure-result', 'Use stimp 11.5');
});
