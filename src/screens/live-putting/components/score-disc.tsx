import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { calculateSpeedSpread, type Putt, selectIncludedPutts, type SessionMode } from '@/domain';
import { formatPercent, formatQuantity, type Quantity } from '@/helpers/format-measurements';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { t } from '@/locale';

/** A consistency putt has no score of its own, so the disc shows the running spread. */
function getDiscQuantity(putts: readonly Putt[], mode: SessionMode): Quantity | null {
    if (mode === 'consistency') {
        const includedPutts = selectIncludedPutts(putts);
        if (includedPutts.length < 2) return null;
        return {
            value: formatPercent(calculateSpeedSpread(includedPutts)),
            unit: t('live.spread'),
        };
    }

    const putt = putts.at(-1);
    if (!putt || putt.excluded || putt.score === null) return null;
    return { value: String(putt.score), unit: t('live.points', { count: putt.score }) };
}

export function ScoreDisc({ putts, mode }: { putts: readonly Putt[]; mode: SessionMode }) {
    const size = useIsSmallScreen() ? 72 : 84;
    const quantity = getDiscQuantity(putts, mode);
    if (!quantity) return null;

    return (
        <View accessible aria-label={formatQuantity(quantity)} style={styles.disc(size)}>
            <Text
                variant={mode === 'consistency' ? 'section' : 'tabTitle'}
                color="white"
                allowFontScaling={false}
            >
                {quantity.value}
            </Text>
            <Text variant="label" color="white" allowFontScaling={false} style={styles.unit}>
                {quantity.unit}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    disc: (size: number) => ({
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors.onAccent,
    }),
    unit: { marginTop: -4, marginBottom: 4 },
}));
