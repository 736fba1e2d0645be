import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatQuantity, type Quantity } from '@/helpers/format-measurements';
import { joinPhrases } from '@/helpers/format-text';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';

import { Text } from './text';

interface QuantityTextProps {
    quantity: Quantity;
    variant?: TextVariant;
    unitVariant?: TextVariant;
    color?: ColorName;
}

export function QuantityText({
    quantity,
    variant = 'metric',
    unitVariant = 'labelStrong',
    color,
}: QuantityTextProps) {
    return (
        <Text variant={variant} color={color} isTabular>
            {quantity.value}
            {quantity.unit && (
                <Text variant={unitVariant} color={color}>{` ${quantity.unit}`}</Text>
            )}
        </Text>
    );
}

export interface LabelledQuantity extends Quantity {
    label: string;
}

export function Figure({ label, color, ...quantity }: LabelledQuantity & { color?: ColorName }) {
    const variant = useIsSmallScreen() ? 'smallMetric' : 'metric';
    return (
        <View
            accessible
            aria-label={joinPhrases(label, formatQuantity(quantity))}
            style={styles.figure}
        >
            <QuantityText quantity={quantity} variant={variant} color={color} />
            <Text variant="label" color={color ?? 'textSecondary'}>
                {label}
            </Text>
        </View>
    );
}

interface FigureGridProps {
    figures: LabelledQuantity[];
    columnCount?: number;
}

export function FigureGrid({ figures, columnCount = 3 }: FigureGridProps) {
    return (
        <View style={styles.grid}>
            {figures.map((figure) => (
                <View key={figure.label} style={styles.cell(columnCount)}>
                    <Figure {...figure} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    figure: { gap: 1 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: theme.spacing.page },
    cell: (columnCount: number) => ({
        width: `${Math.floor(100 / columnCount)}%`,
        paddingRight: 2,
    }),
}));
