import { Ellipse, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { DISTANCE_ERROR_THRESHOLD_PCT, HOLE_RADIUS_M } from '@/domain';
import { t } from '@/locale';

import { AxisLabel } from '../axis-label';
import { type PlotGeometry, projectPosition } from './geometry';

const MIN_HOLE_RADIUS = 4.5;
/** Keeps the label of a wide hole clear of the edge and the distance labels. */
const LABEL_EDGE_MARGIN = 66;
const LABEL_OFFSET = 16;
const LABEL_RISE = 10;

interface TargetHoleProps {
    geometry: PlotGeometry;
    distanceM: number;
    /** −1 puts the label left of the hole, and 1 right. */
    labelDirection: 1 | -1;
}

/** Draws the hole at the plot's lateral scale, in a band of ±`DISTANCE_ERROR_THRESHOLD_PCT`. */
export function TargetHole({ geometry, distanceM, labelDirection }: TargetHoleProps) {
    const { colors } = useUnistyles().theme;
    const { width, pixelsPerMeter, lateralPixelsPerMeter } = geometry;
    const { x, y } = projectPosition(geometry, 0, distanceM);
    const bandRadius = distanceM * (DISTANCE_ERROR_THRESHOLD_PCT / 100) * pixelsPerMeter;
    const radiusX = HOLE_RADIUS_M * lateralPixelsPerMeter;
    const radiusY = Math.max(MIN_HOLE_RADIUS, HOLE_RADIUS_M * pixelsPerMeter);
    const labelX = x + labelDirection * Math.min(radiusX + LABEL_OFFSET, x - LABEL_EDGE_MARGIN);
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
            <AxisLabel x={labelX} y={y - LABEL_RISE} anchor="middle" color={colors.plotLabel}>
                {t('plot.hole')}
            </AxisLabel>
        </>
    );
}
