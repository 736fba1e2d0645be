import { Ellipse, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { t } from '@/locale';

import { AxisLabel } from '../axis-label';
import { createDotsPath, type Point } from '../dots-path';
import { type PlotGeometry, type PlottedPutt, projectPutt } from './geometry';
import { fitSpreadEllipse } from './spread-ellipse';

/** Above this many putts the dots shrink, so that the pattern stays readable. */
const DENSE_PUTT_COUNT = 40;

function SpreadOutline({ points }: { points: Point[] }) {
    const { colors } = useUnistyles().theme;
    const ellipse = fitSpreadEllipse(points);
    if (!ellipse) return null;

    const { center, majorRadius, minorRadius, rotationDeg } = ellipse;
    return (
        <Ellipse
            rx={majorRadius}
            ry={minorRadius}
            transform={`translate(${center.x} ${center.y}) rotate(${rotationDeg.toFixed(2)})`}
            fill={colors.accent}
            fillOpacity={0.14}
            stroke={colors.accent}
            strokeWidth={1.5}
        />
    );
}

interface PuttMarksProps {
    geometry: PlotGeometry;
    putts: readonly PlottedPutt[];
    /** Draws the spread ellipse and bright dots; otherwise the dots are a faint background. */
    showsSpread: boolean;
}

export function PuttMarks({ geometry, putts, showsSpread }: PuttMarksProps) {
    const { colors } = useUnistyles().theme;
    const points = putts.map((putt) => projectPutt(geometry, putt));
    const pinnedPoints = points.filter((point) => point.isPinned);
    const unpinnedPoints = points.filter((point) => !point.isPinned);
    const dotRadius = putts.length > DENSE_PUTT_COUNT ? 1.6 : 3.75;
    return (
        <>
            <Path
                d={createDotsPath(unpinnedPoints, dotRadius)}
                fill={colors.white}
                opacity={showsSpread ? 1 : 0.5}
            />
            {showsSpread && <SpreadOutline points={unpinnedPoints} />}
            {pinnedPoints.length > 0 && (
                <>
                    <Path
                        d={createDotsPath(pinnedPoints, 4)}
                        fill="none"
                        stroke={colors.white}
                        strokeWidth={1.5}
                    />
                    <AxisLabel
                        x={geometry.width - 20}
                        y={geometry.origin.y}
                        anchor="end"
                        color={colors.plotLabel}
                    >
                        {t('plot.pinned', { count: pinnedPoints.length })}
                    </AxisLabel>
                </>
            )}
        </>
    );
}
