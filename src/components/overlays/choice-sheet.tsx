import { Fragment, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinPhrases } from '@/helpers/format-text';

import { Sheet } from './sheet';
import type { SelectionProps } from '../forms/option';
import { Divider } from '../primitives/divider';
import { Icon } from '../primitives/icon';
import { Fill } from '../primitives/row';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

/** Closes when an option is chosen. `children` follow the options. */
export function ChoiceSheet<Value>({
    label,
    options,
    selectedValue,
    onSelect,
    onClose,
    children,
}: PropsWithChildren<SelectionProps<Value> & { onClose(): void }>) {
    function handleSelect(value: Value): void {
        onClose();
        onSelect(value);
    }

    return (
        <Sheet title={label} onClose={onClose}>
            <View role="radiogroup">
                {options.map((option, optionIndex) => (
                    <Fragment key={optionIndex}>
                        {optionIndex > 0 && <Divider />}
                        <Touchable
                            role="radio"
                            label={joinPhrases(option.label, option.description)}
                            aria-checked={option.value === selectedValue}
                            onPress={() => handleSelect(option.value)}
                            style={styles.option}
                        >
                            <Fill>
                                <Text variant="bodyMedium">{option.label}</Text>
                                {option.description && (
                                    <Text variant="caption" color="textSecondary">
                                        {option.description}
                                    </Text>
                                )}
                            </Fill>
                            {option.value === selectedValue && (
                                <Icon name="check" color="accentText" />
                            )}
                        </Touchable>
                    </Fragment>
                ))}
            </View>
            {children}
        </Sheet>
    );
}

const styles = StyleSheet.create((theme) => ({
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.gap,
        paddingVertical: 14,
    },
}));
