import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import type { LocalDate, StrokeReadings } from '@/domain';

import type { FakeBall } from './fake-ball';
import { advanceTime, flushUpdates, performAction } from './test-app';
import type { TestServices } from './test-services';

type AccessibleName = string | RegExp;

const SCREEN_WIDTH = 390;
const SWIPE_ANIMATION_MS = 1000;

/** An open sheet covers the controls of its screen. */
function getFrontLayer() {
    const [sheet] = screen.UNSAFE_queryAllByProps({ role: 'dialog' });
    return sheet ? within(sheet) : screen;
}

export async function pressControl(role: string, name: AccessibleName) {
    // `getByRole` would also match a card that merely contains `name` as text.
    const [control, ...duplicates] = getFrontLayer()
        .getAllByLabelText(name)
        .filter(({ props }) => props.role === role);
    if (!control || duplicates.length > 0) {
        throw new Error(`expected exactly one element with role ${role} and label ${name}`);
    }
    await performAction(() => fireEvent.press(control));
}

export const pressButton = (name: AccessibleName) => pressControl('button', name);
export const selectOption = (name: AccessibleName) => pressControl('radio', name);
export const openTab = (name: string) => pressControl('tab', name);
export const openLink = (href: string) => performAction(() => router.navigate(href));

export async function enterText(label: string, text: string) {
    const input = getFrontLayer().getByLabelText(label);
    await performAction(() => fireEvent.changeText(input, text));
}

/** Unlike `fireEvent`, this never reaches a handler that only a parent component holds. */
export async function pressReturnKey(label: string) {
    const input = getFrontLayer().getByLabelText(label);
    await performAction(() => input.props.onSubmitEditing?.());
}

export async function pickDate({ DatePicker }: TestServices['services'], date: LocalDate) {
    await performAction(() => screen.UNSAFE_getByType(DatePicker).props.onSelect(date));
}

export async function rollPutts(fakeBall: FakeBall, strokes: Partial<StrokeReadings>[]) {
    await performAction(() => strokes.forEach((stroke) => fakeBall.sendStroke(stroke)));
}

/** Jest lays nothing out, and a chart draws nothing until it knows its width. */
export async function layOutCharts() {
    const nativeEvent = { layout: { x: 0, y: 0, width: SCREEN_WIDTH, height: 200 } };
    const charts = screen.queryAllByRole('img');
    await performAction(() => charts.forEach((chart) => chart.props.onLayout?.({ nativeEvent })));
}

/** Drags the row of a putt to the left, across the whole screen. */
export async function swipePutt(seq: number) {
    const swipeable = screen
        .UNSAFE_getAllByType(Swipeable)
        .find(({ props }) => props.children.props.putt.seq === seq);
    if (!swipeable) throw new Error(`no swipeable row has seq ${seq}`);

    const layout = { width: SCREEN_WIDTH };
    act(() =>
        swipeable
            .findAll(({ props }) => props.onLayout !== undefined)
            .forEach(({ props }) => props.onLayout({ nativeEvent: { layout } })),
    );
    const [panDetector] = swipeable.findAllByType(GestureDetector);
    const drag = { translationX: -SCREEN_WIDTH, velocityX: 0 };
    await performAction(() =>
        fireGestureHandler(panDetector?.props.gesture, [
            { state: State.ACTIVE, translationX: 0 },
            { state: State.ACTIVE, ...drag },
            { state: State.END, ...drag },
        ]),
    );
    await advanceTime(SWIPE_ANIMATION_MS);
    await flushUpdates();
}

export async function pullToRefresh() {
    const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
    await performAction(() => refreshControl?.props.onRefresh());
}
