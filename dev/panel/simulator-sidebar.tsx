import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { Text } from '@/components/primitives/text';

import type { PanelProps } from './panel-props';
import { SimulatorControls } from './simulator-controls';

export function SimulatorSidebar({ simulator }: PanelProps) {
    return (
        <View role="complementary" aria-label="Simulator" style={styles.sidebar}>
            <ScrollView>
                <View style={styles.content}>
                    <View style={styles.heading}>
                        <Text role="heading" variant="title">
                            Simulator
                        </Text>
                        <Text variant="caption" color="textSecondary">
                            Pair the ball and start a session, then roll.
                        </Text>
                    </View>
                    <Button
                        title="Roll a putt"
                        icon="play"
                        onPress={() => simulator.rollRealisticPutt()}
                    />
                    <SimulatorControls simulator={simulator} />
                </View>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    sidebar: { width: 380 },
    content: { gap: theme.spacing.gap, paddingVertical: theme.spacing.gap },
    heading: { gap: 2, paddingHorizontal: 4 },
}));
