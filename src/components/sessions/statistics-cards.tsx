import { StyleSheet } from 'react-native-unistyles';

import type { PuttStatistics, Units } from '@/domain';
import type { AdvisedSession } from '@/helpers/explain-advice';
import {
    formatAngle,
    formatLength,
    formatLengthError,
    formatQuantity,
    getDistanceQuantity,
    getSpeedQuantity,
    getSpinQuantity,
    getStartLineQuantity,
} from '@/helpers/format-measurements';
import { NO_VALUE } from '@/helpers/format-text';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { listTrendFigures } from './trend-figures';
import { Card } from '../primitives/card';
import { FigureGrid, type LabelledQuantity } from '../primitives/figure';
import { Text } from '../primitives/text';

interface StatisticsCardProps {
    session: AdvisedSession;
    puttStatistics: PuttStatistics;
}

/** The first figures stand above the plot, so that they show without scrolling. */
const KEY_FIGURE_COUNT = 3;

function listFigures(
    { session, puttStatistics }: StatisticsCardProps,
    units: Units,
): LabelledQuantity[] {
    const { avgDistanceM, avgLaunchDeg, avgSpinRpm, mishitCount } = puttStatistics;
    return [
        ...listTrendFigures(session),
        { label: t('statistics.avgSpeed'), ...getSpeedQuantity(session.avgSpeed, units) },
        { label: t('statistics.avgDistance'), ...getDistanceQuantity(avgDistanceM, units) },
        { label: t('putt.startLine'), ...getStartLineQuantity(session.avgStartLineDeg) },
        { label: t('putt.launch'), value: formatAngle(avgLaunchDeg) },
        { label: t('putt.spin'), ...getSpinQuantity(avgSpinRpm) },
        { label: t('statistics.mishitCount'), value: String(mishitCount) },
    ];
}

export function KeyFigures(props: StatisticsCardProps) {
    const figures = listFigures(props, useUnits()).slice(0, KEY_FIGURE_COUNT);
    return (
        <Card style={styles.keyFigures}>
            <FigureGrid figures={figures} />
        </Card>
    );
}

export function AveragesCard(props: StatisticsCardProps) {
    const figures = listFigures(props, useUnits()).slice(KEY_FIGURE_COUNT);
    return (
        <Card>
            <FigureGrid figures={figures} />
            <Text variant="label" color="textSecondary">
                {t('statistics.estimateNote')}
            </Text>
        </Card>
    );
}

export function DispersionCard({ session, puttStatistics }: StatisticsCardProps) {
    const units = useUnits();
    const { avgStartLineDeg, puttCount, targetDistanceM } = session;
    const { avgDistanceM, distanceSdM, startLineSdDeg } = puttStatistics;
    const formatSpread = (spread: string) => (puttCount > 1 ? `±${spread}` : NO_VALUE);
    const lineBias = formatQuantity(getStartLineQuantity(avgStartLineDeg, 'sides'));
    const lengthBias =
        targetDistanceM === null
            ? t('dispersion.noTarget')
            : formatLengthError(avgDistanceM - targetDistanceM, units);
    const figures = [
        { label: t('dispersion.lineBias'), value: lineBias },
        { label: t('dispersion.lineSpread'), value: formatSpread(formatAngle(startLineSdDeg)) },
        { label: t('dispersion.lengthBias'), value: lengthBias },
        {
            label: t('dispersion.lengthSpread'),
            value: formatSpread(formatLength(distanceSdM, units)),
        },
    ];
    return (
        <Card>
            <FigureGrid figures={figures} columnCount={2} />
            <Text variant="label" color="textSecondary">
                {t('dispersion.explanation')}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    keyFigures: { paddingVertical: 14 },
});
