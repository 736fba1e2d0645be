import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { Fill } from '../primitives/row';

export function Footer({ children }: PropsWithChildren) {
    return <View style={styles.footer}>{children}</View>;
}

/** A full screen whose `footer` stays above the home indicator and the keyboard. */
export function ScreenFrame({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
    const insets = useSafeAreaInsets();
    return (
        <View style={styles.screen(insets.bottom)}>
            <Fill>{children}</Fill>
            {footer && (
                <KeyboardStickyView offset={{ opened: insets.bottom }}>
                    <Footer>{footer}</Footer>
                </KeyboardStickyView>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    screen: (bottomInset: number) => ({
        flex: 1,
        paddingBottom: bottomInset,
        backgroundColor: theme.colors.background,
    }),
    footer: {
        gap: theme.spacing.smallGap,
        paddingHorizontal: theme.spacing.page,
        paddingTop: theme.spacing.smallGap,
        paddingBottom: theme.spacing.gap,
        backgroundColor: theme.colors.background,
    },
}));
