import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { SelectionProps } from './option';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

export function SegmentedControl<Value>({
    label,
    options,
    selectedValue,
    onSelect,
}: SelectionProps<Value>) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === selectedValue;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onSelect(option.value)}
                        style={styles.target}
                    >
                        <View style={styles.segment(isSelected)}>
                            <Text
                                variant="captionStrong"
                                color={isSelected ? 'background' : 'textSecondary'}
                                isCentered
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: {
        flexDirection: 'row',
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors.surface,
    },
    target: { flex: 1, padding: 4 },
    segment: (isSelected: boolean) => ({
        flexGrow: 1,
        minHeight: 38,
        justifyContent: 'center',
        borderRadius: theme.radii.pill,
        backgroundColor: isSelected ? theme.colors.textPrimary : theme.colors.surface,
    }),
}));
