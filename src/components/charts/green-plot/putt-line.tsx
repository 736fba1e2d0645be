import { useEffect } from 'react';
import {
    createAnimatedComponent,
    Easing,
    useAnimatedProps,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { Circle, Line } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { Point } from '../dots-path';

const DRAW_ANIMATION = { duration: 450, easing: Easing.out(Easing.quad) };

const AnimatedLine = createAnimatedComponent(Line);

/** Animates the line from `start` to `end` on mount. The marker at `end` is not animated. */
export function PuttLine({ start, end }: { start: Point; end: Point }) {
    const { colors } = useUnistyles().theme;
    const progress = useSharedValue(0);
    const lineEnd = useAnimatedProps(() => ({
        x2: start.x + (end.x - start.x) * progress.get(),
        y2: start.y + (end.y - start.y) * progress.get(),
    }));

    useEffect(() => {
        progress.set(withTiming(1, DRAW_ANIMATION));
    }, [progress]);

    return (
        <>
            <AnimatedLine
                x1={start.x}
                y1={start.y}
                animatedProps={lineEnd}
                stroke={colors.accent}
                strokeWidth={3.5}
                strokeLinecap="round"
            />
            <Circle cx={end.x} cy={end.y} r={13} fill={colors.accent} opacity={0.3} />
            <Circle cx={end.x} cy={end.y} r={7} fill={colors.white} />
        </>
    );
}
