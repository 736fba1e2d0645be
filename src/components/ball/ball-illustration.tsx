import { range } from 'd3-array';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

const VIEW_BOX = '-100 -100 200 200';
const BALL_RADIUS = 41;
const INNER_RING_RADIUS = 58;
const DIMPLE_SPACING = 10.5;
const PULSE_SCALE = 0.86;
const PULSE_DURATION_MS = 900;

const RINGS = [
    { radius: 100, opacity: 0.1 },
    { radius: 78, opacity: 0.18 },
];

/** A hexagonal grid whose dimples shrink toward the edge, which makes the disc look round. */
const DIMPLES = range(-4, 5)
    .flatMap((row) =>
        range(-4, 5).map((column) => {
            const x = (column + (row % 2) / 2) * DIMPLE_SPACING;
            const y = row * DIMPLE_SPACING * Math.sin(Math.PI / 3);
            const edgeRatio = Math.hypot(x, y) / BALL_RADIUS;
            return { x, y, edgeRatio, radius: 3.6 - 2 * edgeRatio ** 2 };
        }),
    )
    .filter((dimple) => dimple.edgeRatio < 0.94);

export function BallIllustration({
    size,
    isPulsing = false,
}: {
    size: number;
    isPulsing?: boolean;
}) {
    const { colors } = useUnistyles().theme;
    const ringScale = useSharedValue(1);
    const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: ringScale.get() }] }));

    useEffect(() => {
        if (!isPulsing) return;
        ringScale.set(
            withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true),
        );
        return () => ringScale.set(1);
    }, [isPulsing, ringScale]);

    return (
        <View aria-hidden style={styles.container}>
            <Animated.View style={ringStyle}>
                <Svg width={size} height={size} viewBox={VIEW_BOX}>
                    {RINGS.map(({ radius, opacity }) => (
                        <Circle key={radius} r={radius} fill={colors.accent} opacity={opacity} />
                    ))}
                    <Circle r={INNER_RING_RADIUS} fill={colors.ballRing} />
                </Svg>
            </Animated.View>
            <View style={styles.ball}>
                <Svg width={size} height={size} viewBox={VIEW_BOX}>
                    <Circle r={BALL_RADIUS} fill={colors.white} />
                    {DIMPLES.map(({ x, y, radius }) => (
                        <Circle
                            key={`${x},${y}`}
                            cx={x}
                            cy={y}
                            r={radius}
                            fill={colors.ballDimple}
                        />
                    ))}
                </Svg>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignSelf: 'center' },
    ball: { position: 'absolute' },
});
