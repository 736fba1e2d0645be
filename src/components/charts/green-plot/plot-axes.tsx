import { Fragment } from 'react';
import { Line, Polygon, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { ON_LINE_LIMIT_DEG, type Units } from '@/domain';
import { formatTarget } from '@/helpers/format-measurements';
import { t } from '@/locale';

import { AxisLabel } from '../axis-label';
import { listDistanceTicks, type PlotGeometry, projectPosition } from './geometry';

const STRIPE_COUNT = 7;
const LIGHT_STRIPE_INDEXES = [0, 2, 4, 6];
const GUIDE_FRACTIONS = [-1, -0.5, 0, 0.5, 1];
const ANGLE_LABEL_Y = 17;
const DISTANCE_LABEL_X = 14;
const GRID_LINE_START_X = 50;

function formatGuideAngle(angleDeg: number): string {
    if (angleDeg === 0) return '0°';
    return `${Math.abs(angleDeg)}° ${t(angleDeg < 0 ? 'sideInitials.left' : 'sideInitials.right')}`;
}

export function MowingStripes({ width, height }: { width: number; height: number }) {
    const { colors } = useUnistyles().theme;
    const stripeWidth = width / STRIPE_COUNT;
    return LIGHT_STRIPE_INDEXES.map((stripeIndex) => (
        <Rect
            key={stripeIndex}
            x={stripeIndex * stripeWidth}
            width={stripeWidth}
            height={height}
            fill={colors.white}
            opacity={0.03}
        />
    ));
}

export function AngleAxis({ geometry }: { geometry: PlotGeometry }) {
    const { colors } = useUnistyles().theme;
    const { origin, rangeM, outerAngleDeg } = geometry;
    const onLineCorners = [
        origin,
        projectPosition(geometry, -ON_LINE_LIMIT_DEG, rangeM),
        projectPosition(geometry, ON_LINE_LIMIT_DEG, rangeM),
    ];
    return (
        <>
            <Polygon
                points={onLineCorners.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill={colors.accent}
                opacity={0.14}
            />
            {GUIDE_FRACTIONS.map((fraction) => {
                const end = projectPosition(geometry, fraction * outerAngleDeg, rangeM);
                return (
                    <Fragment key={fraction}>
                        <Line
                            x1={origin.x}
                            y1={origin.y}
                            x2={end.x}
                            y2={end.y}
                            stroke={colors.white}
                            strokeOpacity={fraction === 0 ? 0.35 : 0.14}
                            strokeDasharray="3 5"
                        />
                        <AxisLabel
                            x={end.x}
                            y={ANGLE_LABEL_Y}
                            anchor="middle"
                            color={colors.plotLabel}
                        >
                            {formatGuideAngle(fraction * outerAngleDeg)}
                        </AxisLabel>
                    </Fragment>
                );
            })}
        </>
    );
}

export function DistanceAxis({ geometry, units }: { geometry: PlotGeometry; units: Units }) {
    const { colors } = useUnistyles().theme;
    return listDistanceTicks(geometry, units).map((distanceM) => {
        const { y } = projectPosition(geometry, 0, distanceM);
        return (
            <Fragment key={distanceM}>
                <Line
                    x1={GRID_LINE_START_X}
                    x2={geometry.width}
                    y1={y}
                    y2={y}
                    stroke={colors.white}
                    strokeOpacity={0.1}
                />
                <AxisLabel x={DISTANCE_LABEL_X} y={y} anchor="start" color={colors.plotLabel}>
                    {formatTarget(distanceM, units)}
                </AxisLabel>
            </Fragment>
        );
    });
}
