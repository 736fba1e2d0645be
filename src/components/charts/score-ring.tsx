import { useEffect } from 'react';
import { View } from 'react-native';
import {
    createAnimatedComponent,
    useAnimatedProps,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { Circle, G, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { MAX_DRILL_SCORE } from '@/domain';
import { t } from '@/locale';

import { Text } from '../primitives/text';

const SIZE = 96;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const FILL_DURATION_MS = 600;

const AnimatedCircle = createAnimatedComponent(Circle);

export function ScoreRing({ score }: { score: number }) {
    const { colors } = useUnistyles().theme;
    const filledFraction = useSharedValue(0);
    const arcProps = useAnimatedProps(() => ({
        strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()),
    }));

    useEffect(() => {
        filledFraction.set(withTiming(score / MAX_DRILL_SCORE, { duration: FILL_DURATION_MS }));
    }, [filledFraction, score]);

    return (
        <View
            accessible
            role="img"
            aria-label={t('summary.scoreLabel', { score })}
            style={styles.ring}
        >
            <View style={styles.drawing}>
                <Svg width={SIZE} height={SIZE}>
                    <G
                        transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(-90)`}
                        fill="none"
                        strokeWidth={STROKE_WIDTH}
                    >
                        <Circle r={RADIUS} stroke={colors.surfaceRaised} />
                        <AnimatedCircle
                            r={RADIUS}
                            stroke={colors.accentText}
                            strokeLinecap="round"
                            strokeDasharray={CIRCUMFERENCE}
                            animatedProps={arcProps}
                        />
                    </G>
                </Svg>
            </View>
            <Text variant="tabTitle" allowFontScaling={false}>
                {score}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute' },
});
