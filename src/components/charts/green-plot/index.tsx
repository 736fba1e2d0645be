import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { calculateMean, type Putt, selectIncludedPutts, type Units } from '@/domain';
import {
    formatApproximateDistance,
    formatQuantity,
    getStartLineQuantity,
} from '@/helpers/format-measurements';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { createPlotGeometry, projectPutt } from './geometry';
import { AngleAxis, DistanceAxis, MowingStripes } from './plot-axes';
import { PuttLine } from './putt-line';
import { PuttMarks } from './putt-marks';
import { TargetHole } from './target-hole';

interface GreenPlotProps {
    putts: readonly Putt[];
    targetDistanceM: number | null;
    /** Draws the line of the latest putt, or the spread ellipse of them all. */
    emphasis: 'latestPutt' | 'spread';
    height: number;
}

function describePlot(putts: Putt[], units: Units): string {
    if (putts.length === 0) return t('plot.empty');

    const avgDistanceM = calculateMean(putts.map((putt) => putt.estDistanceM));
    const avgStartLineDeg = calculateMean(putts.map((putt) => putt.startLineDeg));
    return t('plot.summary', {
        putts: t('counts.putts', { count: putts.length }),
        distance: formatApproximateDistance(avgDistanceM, units),
        startLine: formatQuantity(getStartLineQuantity(avgStartLineDeg, 'sides')),
    });
}

/** A top-down plot of the estimated end position of each included putt. */
export function GreenPlot({ putts, targetDistanceM, emphasis, height }: GreenPlotProps) {
    const { colors } = useUnistyles().theme;
    const units = useUnits();
    const { width, onLayout } = useLayoutSize();
    const includedPutts = selectIncludedPutts(putts);
    const latestPutt = emphasis === 'latestPutt' ? putts.at(-1) : undefined;
    const geometry = createPlotGeometry({ width, height }, includedPutts, targetDistanceM);
    const isBiasedLeft = calculateMean(includedPutts.map((putt) => putt.startLineDeg)) < 0;
    const { origin } = geometry;

    return (
        <View
            accessible
            role="img"
            aria-label={describePlot(includedPutts, units)}
            onLayout={onLayout}
            style={styles.green(height)}
        >
            {width > 0 && (
                <Svg width={width} height={height}>
                    <MowingStripes width={width} height={height} />
                    <AngleAxis geometry={geometry} />
                    <DistanceAxis geometry={geometry} units={units} />
                    {targetDistanceM !== null && (
                        <TargetHole
                            geometry={geometry}
                            distanceM={targetDistanceM}
                            labelDirection={isBiasedLeft ? 1 : -1}
                        />
                    )}
                    <PuttMarks
                        geometry={geometry}
                        putts={includedPutts}
                        showsSpread={emphasis === 'spread'}
                    />
                    {latestPutt && !latestPutt.excluded && (
                        <PuttLine
                            key={latestPutt.id}
                            start={origin}
                            end={projectPutt(geometry, latestPutt)}
                        />
                    )}
                    <Circle cx={origin.x} cy={origin.y} r={4} fill={colors.white} />
                </Svg>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    green: (height: number) => ({
        height,
        overflow: 'hidden',
        borderRadius: theme.radii.card,
        backgroundColor: theme.colors.plotBackground,
    }),
}));
