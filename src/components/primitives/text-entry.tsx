import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { getMaxFontScale, type TextVariant } from '@/theme/typography';

interface TextEntryProps extends TextInputProps {
    variant?: TextVariant;
    ref?: Ref<TextInput>;
}

/** A text input in the theme's font and colours, without a frame. */
export function TextEntry({ variant = 'bodyMedium', style, ...inputProps }: TextEntryProps) {
    const { theme } = useUnistyles();
    return (
        <TextInput
            keyboardAppearance={theme.scheme}
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            placeholderTextColor={theme.colors.textSecondary}
            style={[styles.input(variant), style]}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    // No line height: iOS would draw the text below the centre of the input.
    input: (variant: TextVariant) => ({
        padding: 0,
        fontFamily: theme.typography[variant].fontFamily,
        fontSize: theme.typography[variant].fontSize,
        color: theme.colors.textPrimary,
        outlineWidth: 0,
        outlineStyle: 'solid',
    }),
}));
