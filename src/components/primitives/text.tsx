import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';
import { getMaxFontScale, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
    /** Gives digits equal widths, for figures that change. */
    isTabular?: boolean;
}

export function Text({
    variant = 'body',
    color = 'textPrimary',
    isCentered = false,
    isTabular = false,
    style,
    ...textProps
}: TextProps) {
    return (
        <NativeText
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={[styles.text(variant, color, isCentered, isTabular), style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, color: ColorName, isCentered: boolean, isTabular: boolean) => ({
        ...theme.typography[variant],
        color: theme.colors[color],
        flexShrink: 1,
        textAlign: isCentered ? 'center' : undefined,
        fontVariant: isTabular ? ['tabular-nums'] : undefined,
    }),
}));
