import { StyleSheet } from 'react-native-unistyles';

import {
    calculatePuttStatistics,
    calculateSessionStatistics,
    type Putt,
    type Units,
} from '@/domain';
import {
    formatQuantity,
    getDistanceQuantity,
    getSpeedQuantity,
    getStartLineQuantity,
} from '@/helpers/format-measurements';
import { joinPhrases } from '@/helpers/format-text';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { t } from '@/locale';

import { Row } from '../primitives/row';
import { Text } from '../primitives/text';
import { Touchable, type TouchableProps } from '../primitives/touchable';

/** `maxFontSizeMultiplier` is below the default, so that five columns fit in a row. */
const CELL_PROPS = {
    isTabular: true,

    maxFontSizeMultiplier: 1.15,
};

type RowReadings = Pick<Putt, 'estDistanceM' | 'speedMs' | 'startLineDeg'>;

function formatCells({ estDistanceM, speedMs, startLineDeg }: RowReadings, units: Units): string[] {
    return [
        getDistanceQuantity(estDistanceM, units),
        getSpeedQuantity(speedMs, units),
        getStartLineQuantity(startLineDeg),
    ].map(formatQuantity);
}

function describeOutcome({ excluded, score }: Putt): string | null {
    if (excluded) return t('putt.mishit');
    return score === null ? null : t('counts.points', { count: score });
}

export function AveragesRow({ putts, units }: { putts: readonly Putt[]; units: Units }) {
    const { puttCount, avgSpeed, avgStartLineDeg } = calculateSessionStatistics(putts, null);
    if (puttCount === 0) return null;

    const { avgDistanceM } = calculatePuttStatistics(putts);
    const averages = {
        estDistanceM: avgDistanceM,
        speedMs: avgSpeed,
        startLineDeg: avgStartLineDeg,
    };
    const cells = formatCells(averages, units);
    return (
        <Row
            accessible
            aria-label={joinPhrases(t('putt.averageLabel'), ...cells)}
            gap={0}
            style={styles.averages}
        >
            <Text {...CELL_PROPS} variant="labelStrong" color="textSecondary" style={styles.number}>
                {t('putt.average')}
            </Text>
            {cells.map((cell, columnIndex) => (
                <Text
                    key={columnIndex}
                    {...CELL_PROPS}
                    variant="captionStrong"
                    color="textSecondary"
                    style={styles.cell(columnIndex)}
                >
                    {cell}
                </Text>
            ))}
        </Row>
    );
}

interface PuttRowProps extends Omit<TouchableProps, 'label'> {
    putt: Putt;
    units: Units;
}

export function PuttRow({ putt, units, ...touchableProps }: PuttRowProps) {
    const cells = formatCells(putt, units);
    const variant = useIsSmallScreen() ? 'captionStrong' : 'bodyStrong';
    const color = putt.excluded ? 'textSecondary' : 'textPrimary';
    return (
        <Touchable
            label={joinPhrases(
                t('putt.title', { number: putt.seq }),
                ...cells,
                describeOutcome(putt),
            )}
            testID="putt-row"
            style={styles.row}
            {...touchableProps}
        >
            <Text
                {...CELL_PROPS}
                variant="captionStrong"
                color="textSecondary"
                style={styles.number}
            >
                {putt.seq}
            </Text>
            {cells.map((cell, columnIndex) => (
                <Text
                    key={columnIndex}
                    {...CELL_PROPS}
                    variant={variant}
                    color={color}
                    style={[styles.cell(columnIndex), putt.excluded && styles.excluded]}
                >
                    {cell}
                </Text>
            ))}
            <Text
                {...CELL_PROPS}
                variant={putt.excluded ? 'labelStrong' : variant}
                color={color}
                style={styles.outcome}
            >
                {putt.excluded ? t('putt.mishit') : putt.score}
            </Text>
        </Touchable>
    );
}

const COLUMN_WEIGHTS = [1, 1.3, 0.9];
const OUTCOME_WIDTH = 42;
const ROW_PADDING = 20;

const styles = StyleSheet.create((theme) => ({
    averages: {
        minHeight: 30,
        paddingLeft: ROW_PADDING,
        paddingRight: ROW_PADDING + OUTCOME_WIDTH,
    },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 46,
        paddingHorizontal: ROW_PADDING,
        borderTopWidth: 1,
        borderColor: theme.colors.surface,
        backgroundColor: theme.colors.background,
    },
    number: { width: 38 },
    cell: (columnIndex: number) => ({ flex: COLUMN_WEIGHTS[columnIndex] }),
    excluded: { textDecorationLine: 'line-through' },
    outcome: { width: OUTCOME_WIDTH, textAlign: 'right' },
}));
