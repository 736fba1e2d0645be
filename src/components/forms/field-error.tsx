import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../primitives/text';

interface FieldErrorProps {
    message: string | null | undefined;
    /** Aligns the message with the text inside a field. */
    isInset?: boolean;
}

export function FieldError({ message, isInset = false }: FieldErrorProps) {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    if (!message) return null;
    return (
        <Text role="alert" variant="caption" color="error" style={isInset && styles.inset}>
            {message}
        </Text>
    );
}

const styles = StyleSheet.create((theme) => ({
    inset: { paddingHorizontal: theme.spacing.card },
}));
