import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { NavigationTheme } from '@/components/layout/navigation-theme';
import { useThemeSelection } from '@/hooks/use-appearance';
import { useBundledFonts } from '@/hooks/use-bundled-fonts';
import { useAppStores } from '@/hooks/use-services';

export { CrashScreen as ErrorBoundary } from '@/screens/crash';

export default function AppLayout() {
    const { isRestoring } = useStore(useAppStores().auth.store);
    const isReady = useBundledFonts() && !isRestoring;
    useThemeSelection();

    useEffect(() => {
        if (isReady) hideSplashScreen();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <NavigationTheme>
                    <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
                </NavigationTheme>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
