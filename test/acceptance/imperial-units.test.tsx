import { fireEvent, screen } from '@testing-library/react-native';

import { createPutts } from '@test/factories';
import {
    installFakeClock,
    launchApp,
    launchLiveSession,
    launchPairedApp,
    performAction,
    setUpPairedPhone,
} from '@test/test-app';
import { createTestUser } from '@test/test-user';
import { enterText, layOutCharts, pressButton, pressControl, rollPutts } from '@test/user-actions';

beforeEach(installFakeClock);

const METRIC_UNIT_PATTERN = /(?<!['’])\b(m|cm|mm|(centi)?metres?)\b/;
const DISTANCE_DRILL = { mode: 'distance', targetDistanceM: 3.048, stimp: 10 } as const;

/** Includes accessibility labels, chart text and unfocused screens. */
function listRenderedTexts(): string[] {
    return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
        .flatMap(({ children, props }) => [
            ...children,
            props.content,
            props.placeholder,
            props['aria-label'],
            props.accessibilityLabel,
            props.accessibilityHint,
        ])
        .filter((text) => typeof text === 'string');
}

/** The user is both a coach and a student, so that every screen has data and every advice code. */
async function setUpImperialPhone() {
    const { user, phone, fakeApi } = await setUpPairedPhone({ role: 'coach', units: 'imperial' });
    const student = await createTestUser(fakeApi, { displayName: 'Jo Park' });
    const ownCoach = await createTestUser(fakeApi, { role: 'coach' });
    await user.linkStudent(student);
    await user.assignPlanItem(student);
    await ownCoach.linkStudent(user);
    await ownCoach.assignPlanItem(user);
    for (const golfer of [user, user, student, student]) {
        const putts = createPutts(
            [{ speedMs: 1.6, startLineDeg: 3 }, { speedMs: 1.9 }],
            DISTANCE_DRILL,
        );
        await golfer.uploadSession({
            ...DISTANCE_DRILL,
            putts,
            startedAt: new Date().toISOString(),
        });
        jest.advanceTimersByTime(60_000);
    }
    return phone;
}

async function listTextsAfterPressing(controlLabels: RegExp[]) {
    for (const label of controlLabels) {
        await performAction(() => fireEvent.press(screen.getByLabelText(label)));
    }
    await layOutCharts();
    return listRenderedTexts();
}

describe('with imperial units', () => {
    it.each([
        ['Home', '/', [], 'Distance · 10 ft'],
        ['Drill Library', '/drills', [], '10 ft'],
        ['Session Setup', '/practice/setup?mode=distance', [], '3.3 to 65.6 ft'],
        ['History', '/history', [], 'Distance · 10 ft'],
        ['Session Detail', '/', [/^Last session/, /^Putt 1,/], 'Speed, 3.58 mph'],
        ['Progress', '/progress', [], '1.5°'],
        ['Profile', '/profile', [], 'Imperial'],
        ['My coach', '/my-coach', [], 'Distance · 9.8 ft'],
        ['Student', '/coach', [/^Jo Park/], 'Distance · 10 ft'],
        ["a student's session", '/coach', [/^Jo Park/, /10:03/], 'Average speed, 3.91 mph'],
        ["a student's progress", '/coach', [/^Jo Park/, /^Progress$/], 'Current advice'],
        ["a student's plans", '/coach', [/^Jo Park/, /^Plans$/], 'Distance · 9.8 ft'],
        [
            'Plan Editor',
            '/coach',
            [/^Jo Park/, /^New plan/, /^Suggested/, /^Edit Distance/],
            '3.3 to 65.6 ft',
        ],
    ])('%s shows no metric unit', async (_screenName, url, controlLabels, expectedText) => {
        await launchApp(await setUpImperialPhone(), url);

        const texts = await listTextsAfterPressing(controlLabels);

        expect(texts).toContain(expectedText);
        expect(texts.filter((text) => METRIC_UNIT_PATTERN.test(text))).toEqual([]);
    });

    it.each(['free', 'distance', 'startLine', 'consistency'])(
        'Live Putting and the summary of a %s session neither show nor speak a metric unit',
        async (mode) => {
            const { fakeBall, services } = await launchPairedApp(`/practice/setup?mode=${mode}`, {
                units: 'imperial',
            });
            await pressButton('Start putting');
            await pressControl('switch', 'Voice feedback');
            await rollPutts(fakeBall, [{ speedMs: 1.5, startLineDeg: 3 }, { speedMs: 1.85 }]);
            await layOutCharts();

            const texts = await listTextsAfterPressing([/^End session/]);
            texts.push(...services.handsFree.speakText.mock.calls.flat());

            expect(texts).toContain('3.36 mph');
            expect(texts.filter((text) => METRIC_UNIT_PATTERN.test(text))).toEqual([]);
        },
    );

    it('Measure this green shows no metric unit', async () => {
        const { fakeBall } = await launchPairedApp('/practice/measure-green', {
            units: 'imperial',
        });

        await rollPutts(fakeBall, [{}]);

        const texts = listRenderedTexts();
        expect(texts).toContain('3.36 mph');
        expect(texts.filter((text) => METRIC_UNIT_PATTERN.test(text))).toEqual([]);
    });

    it('the distance axis of the plot is in feet', async () => {
        await launchLiveSession({}, { units: 'imperial' });

        await layOutCharts();

        expect(listRenderedTexts()).toContainEqual(expect.stringMatching(/^\d+ ft$/));
    });

    it.each(['3.3', '10', '65.6'])('a target typed as %s ft is shown as typed', async (target) => {
        await launchPairedApp('/practice/setup?mode=distance', { units: 'imperial' });

        await enterText('Target', target);
        await pressButton('Start putting');

        expect(screen.getByText(`Target ${target} ft`)).toBeOnTheScreen();
    });
});
