import { Line, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { TrendPoint } from '@/domain';

import { createDotsPath } from './dots-path';
import type { TrendLayout } from './trend-layout';

const DENSE_WEEK_COUNT = 12;

interface TrendSeriesProps {
    points: TrendPoint[];
    highlightedIndex: number;
    layout: TrendLayout;
}

export function TrendSeries({ points, highlightedIndex, layout }: TrendSeriesProps) {
    const color = useUnistyles().theme.colors.accentText;
    const { getX, top, bottom, areaPath, bridgePath, linePath, dots } = layout;
    const highlightX = getX(highlightedIndex);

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
                d={bridgePath}
                fill="none"
                stroke={color}
                strokeOpacity={0.6}
                strokeDasharray="2 3"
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
