import { Ellipse, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { DISTANCE_ERROR_THRESHOLD_PCT, HOLE_RADIUS_M } from '@/domain';
import { t } from '@/locale';

import { AxisLabel } from '../axis-label';
import { type PlotGeometry, projectPosition } from './geometry';

const MIN_HOLE_RADIUS = 4.5;
/** Keeps the label of a wide hole clear of the distance labels. */
const MIN_LABEL_END_X = 80;
const LABEL_RISE = 10;

/** The hole, stretched like the putts, in the band of lengths that need no advice. */
export function TargetHole({ geometry, distanceM }: { geometry: PlotGeometry; distanceM: number }) {
    const { colors } = useUnistyles().theme;
    const { width, pixelsPerMeter, lateralPixelsPerMeter } = geometry;
    const { x, y } = projectPosition(geometry, 0, distanceM);
    const bandRadius = distanceM * (DISTANCE_ERROR_THRESHOLD_PCT / 100) * pixelsPerMeter;
    const radiusX = HOLE_RADIUS_M * lateralPixelsPerMeter;
    const radiusY = Math.max(MIN_HOLE_RADIUS, HOLE_RADIUS_M * pixelsPerMeter);
    const labelEndX = Math.max(MIN_LABEL_END_X, x - radiusX - 4);
    return (
        <>
            <Rect
                y={y - bandRadius}
                width={width}
                height={2 * bandRadius}
                fill={colors.accent}
                opacity={0.1}
            />
            <Ellipse
                cx={x}
                cy={y}
                rx={radiusX}
                ry={radiusY}
                fill={colors.onAccent}
                stroke={colors.plotLabel}
                strokeOpacity={0.7}
            />
            <AxisLabel x={labelEndX} y={y - LABEL_RISE} anchor="end" color={colors.plotLabel}>
                {t('plot.hole')}
            </AxisLabel>
        </>
    );
}
