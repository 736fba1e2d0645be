import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { repeatValue } from '@test/factories';
import {
    advanceTime,
    installFakeClock,
    launchLiveSession,
    performAction,
    restartApp,
} from '@test/test-app';
import { pressButton, pressControl, rollPutts } from '@test/user-actions';

beforeEach(installFakeClock);

const toggleVoice = () => pressControl('switch', 'Voice feedback');

describe('voice feedback', () => {
    it('speaks the result of every putt of a distance drill', async () => {
        const { fakeBall, services } = await launchLiveSession({
            mode: 'distance',
            targetDistanceM: 3,
        });
        const speeds = [1.851, 1.816, 1.78, 0.1, 1.83, 1.6, 2.2, 1.819, 1.75, 1.9, 1.816];
        await toggleVoice();

        await rollPutts(
            fakeBall,
            speeds.map((speedMs) => ({ speedMs })),
        );

        expect(services.handsFree.speakText.mock.calls.flat()).toEqual([
            '12 centimetres long, 8 points',
            'Dead weight, 10 points',
            '12 centimetres short, 8 points',
            'Mishit, not counted',
            '5 centimetres long, 9 points',
            '67 centimetres short, 1 point',
            '1.4 metres long, 0 points',
            '1 centimetre long, 10 points',
            '21 centimetres short, 7 points',
            '29 centimetres long, 6 points',
            'Dead weight, 10 points. Drill complete, 69 out of 100',
        ]);
    });

    it('announces that the ball disconnects and reconnects', async () => {
        const { fakeBall, services } = await launchLiveSession();
        await toggleVoice();

        await performAction(() => fakeBall.dropConnection());
        await advanceTime(5000);

        expect(services.handsFree.speakText.mock.calls.flat()).toEqual([
            'Ball disconnected',
            'Ball connected',
        ]);
    });

    it('announces that the ball disconnects while the session records behind Home', async () => {
        const { fakeBall, services } = await launchLiveSession();
        await toggleVoice();
        await pressButton('Leave and keep recording');

        await performAction(() => fakeBall.setInRange(false));

        expect(services.handsFree.speakText).toHaveBeenCalledWith('Ball disconnected');
    });

    it('stops the current utterance when it is turned off', async () => {
        const { services } = await launchLiveSession();
        await toggleVoice();

        await toggleVoice();

        expect(services.handsFree.stopSpeaking).toHaveBeenCalledTimes(1);
    });

    it('speaks no putt after it is turned off', async () => {
        const { fakeBall, services } = await launchLiveSession();
        await toggleVoice();

        await toggleVoice();
        await rollPutts(fakeBall, [{}]);

        expect(services.handsFree.speakText).not.toHaveBeenCalled();
    });

    it('is one stored setting for Live Putting and Profile', async () => {
        const { phone } = await launchLiveSession();
        await toggleVoice();

        await restartApp(phone, '/profile');

        expect(screen.getByRole('switch', { name: 'Voice feedback' })).toBeChecked();
    });
});

it('announces a new putt to a screen reader', async () => {
    const { fakeBall } = await launchLiveSession({ mode: 'startLine' });

    await rollPutts(fakeBall, [{ startLineDeg: -0.8 }]);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        '0.8 degrees left, 7 points',
    );
});

it('plays distinct haptics for a mishit, a putt and the end of a drill', async () => {
    const { fakeBall, services } = await launchLiveSession({ mode: 'startLine' });

    await rollPutts(fakeBall, [{ speedMs: 7 }, ...repeatValue(10, {})]);

    expect(services.handsFree.playHaptic.mock.calls.flat()).toEqual([
        'warning',
        ...repeatValue(9, 'impact'),
        'success',
    ]);
});

describe('the display', () => {
    function countWakeLocks({ mock }: jest.Mock) {
        return mock.results.filter(({ value: releaseLock }) => releaseLock.mock.calls.length === 0)
            .length;
    }

    it('stays on while Live Putting is focused', async () => {
        const { services } = await launchLiveSession();

        expect(countWakeLocks(services.handsFree.keepScreenAwake)).toBe(1);
    });

    it.each(['End session', 'Leave and keep recording'])(
        'may sleep after "%s"',
        async (buttonName) => {
            const { services } = await launchLiveSession();

            await pressButton(buttonName);

            expect(countWakeLocks(services.handsFree.keepScreenAwake)).toBe(0);
        },
    );
});
