import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Chip } from '@/components/forms/chip';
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
            <Row gap={4} style={styles.header}>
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
                <IconButton
                    label="Simulator controls"
                    aria-expanded={isExpanded}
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
    header: {
        paddingLeft: theme.spacing.card,
        paddingRight: theme.spacing.smallGap,
        paddingVertical: 2,
    },
    controls: {
        gap: theme.spacing.gap,
        paddingHorizontal: theme.spacing.page,
        paddingTop: 4,
        paddingBottom: theme.spacing.page,
    },
}));
