import { act, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';

import type { SignUpRequest } from '@/api/api-client';
import { ServicesProvider } from '@/hooks/use-services';
import type { SessionOptions } from '@/stores/live-session';

import { FAKE_BALL_ID } from './fake-ball';
import { setUpPhone, type TestPhone } from './test-phone';

const ROUTES_DIRECTORY = 'src/routes';

/** Longer than an animation frame, and far shorter than any timeout of the app. */
const UPDATE_DURATION_MS = 20;

/** A render can start a request, whose result is rendered in the next pass. */
const UPDATE_PASS_COUNT = 3;

// With a cold Babel cache, loading the routes inside the first test could exceed its timeout.
const routeContext = getMockContext(ROUTES_DIRECTORY);
routeContext.keys().forEach((routePath) => routeContext(routePath));

/** Friday 8 January 2027, 10:00 in the machine's time zone. */
export function installFakeClock() {
    jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00') });
}

export async function advanceTime(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the renders, effects and requests that follow from it. */
export async function performAction(action: () => unknown) {
    await act(async () => void action());
    await flushUpdates();
}

export async function flushUpdates() {
    for (let passIndex = 0; passIndex < UPDATE_PASS_COUNT; passIndex += 1) {
        await advanceTime(UPDATE_DURATION_MS);
    }
}

/** Starts the real routes on what `phone` has stored. `phone.account` is stale from then on. */
export async function launchApp(phone: TestPhone, initialUrl = '/') {
    phone.auth.dispose();
    renderRouter(ROUTES_DIRECTORY, {
        initialUrl,
        wrapper: ({ children }) => (
            <ServicesProvider services={phone.device.services}>{children}</ServicesProvider>
        ),
    });
    await flushUpdates();
}

export async function restartApp(phone: TestPhone, initialUrl = '/') {
    screen.unmount();
    await launchApp(phone, initialUrl);
}

export async function pairFakeBall(phone: TestPhone) {
    await phone.account.ballConnection.pairBall({
        id: FAKE_BALL_ID,
        name: 'Ball 4F2A',
        batteryPct: 82,
    });
    await phone.runSync();
}

export async function setUpPairedPhone(userOverrides: Partial<SignUpRequest> = {}) {
    const { user, phone } = await setUpPhone(userOverrides);
    await pairFakeBall(phone);
    return { user, phone, ...phone.device };
}

export async function launchPairedApp(
    initialUrl = '/',
    userOverrides: Partial<SignUpRequest> = {},
) {
    const fixture = await setUpPairedPhone(userOverrides);
    await launchApp(fixture.phone, initialUrl);
    return fixture;
}

/** Opens Live Putting on a session without putts. */
export async function launchLiveSession(
    options: Partial<SessionOptions> = {},
    userOverrides: Partial<SignUpRequest> = {},
) {
    const fixture = await setUpPairedPhone(userOverrides);
    fixture.phone.recordSession(0, options);
    await launchApp(fixture.phone, '/practice/live');
    return fixture;
}
