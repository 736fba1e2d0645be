import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useUnistyles } from 'react-native-unistyles';

/** Applies the theme to the status bar and to the background of screen transitions. */
export function NavigationTheme({ children }: PropsWithChildren) {
    const { scheme, colors } = useUnistyles().theme;
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return (
        <ThemeProvider
            value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
        >
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
        </ThemeProvider>
    );
}
