import { range } from 'd3-array';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import {
    calculateRunningScore,
    DRILL_PUTT_COUNT,
    type Putt,
    selectIncludedPutts,
    type SessionMode,
} from '@/domain';
import { NO_VALUE } from '@/helpers/format-text';
import { t } from '@/locale';

export function SessionProgress({ putts, mode }: { putts: readonly Putt[]; mode: SessionMode }) {
    const count = selectIncludedPutts(putts).length;
    if (mode === 'free') {
        return (
            <Row isWrapping style={styles.row}>
                <Text variant="captionStrong">{t('counts.putts', { count })}</Text>
                {putts.length > 0 && (
                    <Text variant="label" color="textSecondary">
                        {t('live.swipeHint')}
                    </Text>
                )}
            </Row>
        );
    }

    const score = calculateRunningScore(putts, mode) ?? NO_VALUE;
    return (
        <Row style={styles.row}>
            <Text variant="captionStrong" isTabular>
                {t('live.progress', { count, total: DRILL_PUTT_COUNT })}
            </Text>
            <Row gap={3} style={styles.segments}>
                {range(DRILL_PUTT_COUNT).map((puttIndex) => (
                    <View key={puttIndex} style={styles.segment(puttIndex < count)} />
                ))}
            </Row>
            <Text variant="captionStrong" isTabular>
                {t(mode === 'consistency' ? 'live.provisionalScore' : 'live.total', { score })}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { justifyContent: 'space-between', paddingHorizontal: 4 },
    segments: { flex: 1 },
    segment: (isFilled: boolean) => ({
        flex: 1,
        height: 6,
        borderRadius: theme.radii.pill,
        backgroundColor: isFilled ? theme.colors.accentText : theme.colors.surfaceRaised,
    }),
}));
