import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useBundledFonts } from '@/hooks/use-bundled-fonts';

import type { PanelProps } from './panel-props';
import { SimulatorBar } from './simulator-bar';
import { SimulatorSidebar } from './simulator-sidebar';

const MIN_WIDE_WINDOW_WIDTH = 860;
const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 6;

/** `children` keep their position in the tree at every width, so resizing never remounts the app. */
export function SimulatorLayout({ simulator, children }: PropsWithChildren<PanelProps>) {
    const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
    const areFontsLoaded = useBundledFonts();
    return (
        <SafeAreaProvider>
            <View style={styles.page(isWide)}>
                <View style={isWide ? styles.wideContent : styles.fill}>
                    {areFontsLoaded && !isWide && <SimulatorBar simulator={simulator} />}
                    <View style={isWide ? styles.phoneFrame : styles.fill}>{children}</View>
                    {areFontsLoaded && isWide && <SimulatorSidebar simulator={simulator} />}
                </View>
            </View>
        </SafeAreaProvider>
    );
}

const styles = StyleSheet.create((theme) => ({
    page: (isWide: boolean) => ({
        flex: 1,
        justifyContent: 'center',
        padding: isWide ? theme.spacing.page : 0,
        backgroundColor: theme.colors.background,
    }),
    fill: { flex: 1, overflow: 'hidden' },
    wideContent: {
        flex: 1,
        flexDirection: 'row',
        justifyContent: 'center',
        gap: 40,
        maxHeight: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    },
    phoneFrame: {
        width: PHONE_SIZE.width + 2 * BEZEL_WIDTH,
        overflow: 'hidden',
        borderRadius: theme.radii.card + BEZEL_WIDTH,
        borderWidth: BEZEL_WIDTH,
        borderColor: theme.colors.border,
    },
}));
