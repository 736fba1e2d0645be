import { Fragment } from 'react';
import { Line } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { TrendPoint } from '@/domain';
import { formatDayAndMonth } from '@/helpers/format-dates';

import { AxisLabel } from './axis-label';
import type { TrendLayout } from './trend-layout';

const WEEK_LABEL_OFFSET = 15;

const WEEK_LABELS = [
    { fraction: 0, anchor: 'start' },
    { fraction: 0.5, anchor: 'middle' },
    { fraction: 1, anchor: 'end' },
] as const;

interface TrendAxesProps {
    points: TrendPoint[];
    unit: string;
    layout: TrendLayout;
    width: number;
}

export function TrendAxes({ points, unit, layout, width }: TrendAxesProps) {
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
