import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/forms/chip';
import { PILL_GAP } from '@/components/primitives/pill';
import { Fill, Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';

import type { PanelProps } from './panel-props';
import { SimulatorControls } from './simulator-controls';

/** Takes its own space above the app, also when expanded, so that it covers no control. */
export function SimulatorBar({ simulator }: PanelProps) {
    const [isExpanded, setIsExpanded] = useState(false);
    const insets = useSafeAreaInsets();
    return (
        <View role="complementary" aria-label="Simulator" style={styles.bar(insets.top)}>
            <Row gap={PILL_GAP} style={styles.header}>
                <Fill>
                    <Text variant="captionStrong" color="textSecondary">
                        Simulator
                    </Text>
                </Fill>
                <Chip
                    title="Roll"
                    label="Roll a putt"
                    icon="play"
                    onPress={() => simulator.rollRealisticPutt()}
                />
                <Chip
                    title={isExpanded ? 'Close' : 'More'}
                    label={isExpanded ? 'Hide simulator controls' : 'Show simulator controls'}
                    icon={isExpanded ? 'x' : 'slidersHorizontal'}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            </Row>
            {isExpanded && (
                <ScrollView keyboardShouldPersistTaps="handled">
                    <View style={styles.controls}>
                        <SimulatorControls simulator={simulator} />
                    </View>
                </ScrollView>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: (topInset: number) => ({
        maxHeight: '45%',
        paddingTop: topInset,
        borderBottomWidth: 1,
        borderColor: theme.colors.border,
    }),
    header: { paddingHorizontal: theme.spacing.page, paddingVertical: 2 },
    controls: {
        gap: theme.spacing.gap,
        paddingHorizontal: theme.spacing.page,
        paddingTop: 4,
        paddingBottom: theme.spacing.page,
    },
}));
