import { minIndex } from 'd3-array';
import { Fragment } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { Line, Path, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { LocalDate, TrendPoint } from '@/domain';
import { formatDayAndMonth } from '@/helpers/format-dates';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { AxisLabel } from './axis-label';
import { createDotsPath } from './dots-path';
import { createTrendLayout, TREND_CHART_HEIGHT, type TrendLayout } from './trend-layout';

const DENSE_WEEK_COUNT = 12;
const WEEK_LABEL_OFFSET = 15;
const WEEK_LABELS = [
    { fraction: 0, anchor: 'start' },
    { fraction: 0.5, anchor: 'middle' },
    { fraction: 1, anchor: 'end' },
] as const;

interface TrendChartProps {
    points: TrendPoint[];
    unit: string;
    /** What a screen reader says in place of the drawing. */
    summary: string;
    highlightedIndex: number;
    /** Called with null when the touch turns out to be a scroll. */
    onSelectWeek(weekStart: LocalDate | null): void;
}

interface TrendAxesProps extends Pick<TrendChartProps, 'points' | 'unit'> {
    layout: TrendLayout;
    width: number;
}

function TrendAxes({ points, unit, layout, width }: TrendAxesProps) {
    const { colors } = useUnistyles().theme;
    const { getX, getY, right, bottom, valueTicks } = layout;
    return (
        <>
            {valueTicks.map((value) => (
                <Fragment key={value}>
                    <Line
                        x2={right}
                        y1={getY(value)}
                        y2={getY(value)}
                        stroke={colors.border}
                        strokeDasharray="2 4"
                    />
                    <AxisLabel x={width} y={getY(value)} anchor="end" color={colors.textSecondary}>
                        {`${value}${unit}`}
                    </AxisLabel>
                </Fragment>
            ))}
            {WEEK_LABELS.map(({ fraction, anchor }) => {
                const weekIndex = Math.floor(fraction * (points.length - 1));
                const point = points[weekIndex];
                if (!point) return null;
                return (
                    <AxisLabel
                        key={anchor}
                        x={getX(weekIndex)}
                        y={bottom + WEEK_LABEL_OFFSET}
                        anchor={anchor}
                        color={colors.textSecondary}
                    >
                        {formatDayAndMonth(point.weekStart)}
                    </AxisLabel>
                );
            })}
        </>
    );
}

interface TrendSeriesProps extends Pick<TrendChartProps, 'points' | 'highlightedIndex'> {
    layout: TrendLayout;
}

function TrendSeries({ points, highlightedIndex, layout }: TrendSeriesProps) {
    const color = useUnistyles().theme.colors.accentText;
    const { getX, getY, top, bottom, areaPath, linePath } = layout;
    const highlightX = getX(highlightedIndex);
    const dots = points.flatMap(({ value }, weekIndex) =>
        value === null ? [] : { x: getX(weekIndex), y: getY(value) },
    );
    const highlightedDots = dots.filter((dot) => dot.x === highlightX);
    const dotRadius = points.length > DENSE_WEEK_COUNT ? 1.75 : 2.5;
    return (
        <>
            <Path d={areaPath} fill={color} opacity={0.12} />
            <Line
                x1={highlightX}
                x2={highlightX}
                y1={top}
                y2={bottom}
                stroke={color}
                strokeOpacity={0.3}
            />
            <Path
                d={linePath}
                fill="none"
                stroke={color}
                strokeWidth={2.25}
                strokeLinejoin="round"
            />
            <Path
                d={createDotsPath(dots, dotRadius) + createDotsPath(highlightedDots, 5)}
                fill={color}
            />
        </>
    );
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
