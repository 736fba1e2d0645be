import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';

import type { SelectionProps } from './option';
import type { IconName } from '../primitives/icons';
import { Pill, PILL_GAP } from '../primitives/pill';
import { Row } from '../primitives/row';
import { Touchable } from '../primitives/touchable';

interface ChipProps {
    title: string;
    /** Replaces `title` for a screen reader. */
    label?: string;
    icon?: IconName;
    background?: ColorName;
    /** Makes the chip a radio button; without it the chip is a plain button. */
    isSelected?: boolean;
    onPress(): void;
}

export function Chip({ title, label = title, icon, background, isSelected, onPress }: ChipProps) {
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.target}
        >
            <Pill
                title={title}
                icon={icon}
                background={isSelected ? 'textPrimary' : background}
                color={isSelected ? 'background' : 'textPrimary'}
            />
        </Touchable>
    );
}

interface ChipGroupProps<Value> extends SelectionProps<Value> {
    background?: ColorName;
    isWrapping?: boolean;
}

/** `children` follow the options. */
export function ChipGroup<Value>({
    label,
    options,
    selectedValue,
    onSelect,
    background,
    isWrapping = true,
    children,
}: PropsWithChildren<ChipGroupProps<Value>>) {
    return (
        <Row role="radiogroup" aria-label={label} gap={PILL_GAP} isWrapping={isWrapping}>
            {options.map((option) => (
                <Chip
                    key={option.label}
                    title={option.label}
                    background={background}
                    isSelected={option.value === selectedValue}
                    onPress={() => onSelect(option.value)}
                />
            ))}
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center', flexShrink: 1 },
});
