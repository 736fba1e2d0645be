import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** The `accent` background is light in both themes, so the status bar style is always dark. */
export function AccentHeader({ children }: PropsWithChildren) {
    const isFocused = useIsFocused();
    return (
        <View style={styles.header}>
            {isFocused && <StatusBar style="dark" />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: {
        backgroundColor: theme.colors.accent,
        borderBottomLeftRadius: theme.radii.card,
        borderBottomRightRadius: theme.radii.card,
    },
}));
