import { captureState } from './capture';
import { test } from '../browser/fixtures';

test.beforeEach(async ({ app, accounts }) => {
    await app.signIn(await accounts.createAccount());
});

test('Home without sessions, in each ball status', async ({ app }) => {
    await captureState(app, 'home-no-ball', 'Pair your ball and roll your first putt');
    await app.pairBall();
    await captureState(app, 'home-ball-connected', 'Roll your first putt');
    await app.page.evaluate(() => rollmarkSimulator.setBatteryLow(true));
    await app.rollPutts([{}]);
    await captureState(app, 'home-ball-low-battery', 'Low battery');
    await app.page.evaluate(() => rollmarkSimulator.setOutOfRange(true));
    await captureState(app, 'home-ball-connecting', 'Connecting');
});

test('Pair Ball without Bluetooth', async ({ app }) => {
    await app.page.evaluate(() => rollmarkSimulator.setPermissionDenied(true));
    await app.pressButton('Pair ball');
    await captureState(app, 'pair-permission-denied', 'Open Settings');
    await app.page.evaluate(() => rollmarkSimulator.setBluetoothOff(true));
    await app.page.evaluate(() => rollmarkSimulator.setPermissionDenied(false));
    await captureState(app, 'pair-bluetooth-off', 'Turn on Bluetooth');
    await app.page.evaluate(() => rollmarkSimulator.fakeBall.setBluetoothState('unsupported'));
    await captureState(app, 'pair-unsupported', 'Bluetooth is not available');
    await app.page.evaluate(() => rollmarkSimulator.fakeBall.setLocationEnabled(false));
    await app.page.evaluate(() => rollmarkSimulator.setBluetoothOff(false));
    await captureState(app, 'pair-location-off', 'Turn on Location');
});

test('Pair Ball with no ball in range', async ({ app }) => {
    await app.page.evaluate(() => rollmarkSimulator.setOutOfRange(true));
    await app.pressButton('Pair ball');
    await app.getText('No ball found').waitFor({ timeout: 30_000 });
    await captureState(app, 'pair-none-found', 'Retry');
});

test('Pair Ball with two balls in range', async ({ app }) => {
    await app.page.evaluate(() => rollmarkSimulator.fakeBall.setSecondBallInRange(true));
    await app.pressButton('Pair ball');
    await captureState(app, 'pair-scanning', 'Looking for your ball');
    await captureState(app, 'pair-found', 'Tap your ball');
    await app.page.evaluate(() => rollmarkSimulator.fakeBall.setConnectable(false));
    await app.pressButton(/^Ball 4F2A/);
    await captureState(app, 'pair-connection-failed', 'Could not connect');
    await app.page.evaluate(() => rollmarkSimulator.fakeBall.setConnectDelayMs(60_000));
    await app.pressButton(/^Ball 4F2A/);
    await captureState(app, 'pair-connecting', 'Keep the ball close');
});
