import { minIndex } from 'd3-array';
import { type GestureResponderEvent, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import type { LocalDate, TrendPoint } from '@/domain';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { TrendAxes } from './trend-axes';
import { createTrendLayout, TREND_CHART_HEIGHT } from './trend-layout';
import { TrendSeries } from './trend-series';

interface TrendChartProps {
    points: TrendPoint[];
    unit: string;
    /** The accessibility label of the chart. */
    summary: string;
    highlightedIndex: number;
    /** Called with null when a scroll view takes over the touch. */
    onSelectWeek(weekStart: LocalDate | null): void;
}

export function TrendChart({
    points,
    unit,
    summary,
    highlightedIndex,
    onSelectWeek,
}: TrendChartProps) {
    const { width, onLayout } = useLayoutSize();
    const layout = createTrendLayout(points, width);

    function selectNearestWeek(event: GestureResponderEvent): void {
        const position = layout.getWeekPosition(event.nativeEvent.locationX);
        const nearestIndex = minIndex(points, ({ value }, weekIndex) =>
            value === null ? null : Math.abs(weekIndex - position),
        );
        onSelectWeek(points[nearestIndex]?.weekStart ?? null);
    }

    return (
        <View
            accessible
            role="img"
            aria-label={summary}
            onLayout={onLayout}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectNearestWeek}
            onResponderMove={selectNearestWeek}
            onResponderTerminate={() => onSelectWeek(null)}
        >
            <View style={styles.drawing}>
                {width > 0 && (
                    <Svg width={width} height={TREND_CHART_HEIGHT}>
                        <TrendAxes points={points} unit={unit} layout={layout} width={width} />
                        <TrendSeries
                            points={points}
                            highlightedIndex={highlightedIndex}
                            layout={layout}
                        />
                    </Svg>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // Touches go to the parent, so that `locationX` is relative to the whole chart.
    drawing: { height: TREND_CHART_HEIGHT, pointerEvents: 'none' },
});
