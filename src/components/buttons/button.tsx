import { ActivityIndicator } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';

import { BUTTON_COLORS, type ButtonVariant } from './button-colors';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

interface ButtonProps {
    title: string;
    /** Replaces `title` for a screen reader. */
    label?: string;
    icon?: IconName;
    trailingIcon?: IconName;
    variant?: ButtonVariant;
    isCompact?: boolean;
    isLoading?: boolean;
    isDisabled?: boolean;
    /** Shares the width of a row with its siblings. */
    isFlexible?: boolean;
    onPress(): void;
}

export function Button({
    title,
    label = title,
    icon,
    trailingIcon,
    variant = 'primary',
    isCompact = false,
    isLoading = false,
    isDisabled = false,
    isFlexible = false,
    onPress,
}: ButtonProps) {
    const { theme } = useUnistyles();
    const { background, content } = BUTTON_COLORS[variant];
    const iconSize = isCompact ? 16 : 18;
    return (
        <Touchable
            label={label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={onPress}
            style={[styles.button(background, isCompact), isFlexible && styles.flexible]}
        >
            {isLoading && <ActivityIndicator color={theme.colors[content]} />}
            {icon && !isLoading && <Icon name={icon} color={content} size={iconSize} />}
            <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={content} isCentered>
                {title}
            </Text>
            {trailingIcon && <Icon name={trailingIcon} color={content} size={iconSize} />}
        </Touchable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: (background: ColorName, isCompact: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing.smallGap,
        minWidth: isCompact ? theme.sizes.touchTarget : 120,
        minHeight: isCompact ? theme.sizes.touchTarget : theme.sizes.button,
        paddingHorizontal: theme.spacing.page,
        paddingVertical: 4,
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors[background],
    }),
    flexible: { flexGrow: 1, flexShrink: 1, minWidth: '35%' },
}));
