import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { TrendPoint } from '@/domain';

import type { Point } from './dots-path';

export const TREND_CHART_HEIGHT = 120;

const MARGIN = { top: 12, right: 42, bottom: 24, left: 6 };
const VALUE_TICK_COUNT = 3;

export interface TrendLayout {
    top: number;
    bottom: number;
    right: number;
    /** Both paths break at a week without data. */
    linePath: string;
    areaPath: string;
    /** Joins the weeks with data across the gaps. */
    bridgePath: string;
    dots: Point[];
    valueTicks: number[];
    getX(weekIndex: number): number;
    getY(value: number): number;
    /** Returns the position of `x` in weeks, with a fraction. */
    getWeekPosition(x: number): number;
}

export function createTrendLayout(points: TrendPoint[], width: number): TrendLayout {
    const right = width - MARGIN.right;
    const bottom = TREND_CHART_HEIGHT - MARGIN.bottom;
    const maxValue = max(points, (point) => point.value) || 1;
    const xScale = scaleLinear([0, points.length - 1], [MARGIN.left, right]);
    const yScale = scaleLinear([0, maxValue], [bottom, MARGIN.top]).nice(VALUE_TICK_COUNT);

    const hasValue = (point: TrendPoint) => point.value !== null;
    const getPointX = (_point: TrendPoint, weekIndex: number) => xScale(weekIndex);
    const getPointY = (point: TrendPoint) => yScale(point.value ?? 0);
    const dots = points.flatMap(({ value }, weekIndex) =>
        value === null ? [] : { x: xScale(weekIndex), y: yScale(value) },
    );
    return {
        top: MARGIN.top,
        bottom,
        right,
        linePath: line(getPointX, getPointY).defined(hasValue)(points) ?? '',
        areaPath: area(getPointX, bottom, getPointY).defined(hasValue)(points) ?? '',
        bridgePath:
            line(
                ({ x }: Point) => x,
                ({ y }) => y,
            )(dots) ?? '',
        dots,
        valueTicks: yScale.ticks(VALUE_TICK_COUNT),
        getX: xScale,
        getY: yScale,
        getWeekPosition: xScale.invert,
    };
}
