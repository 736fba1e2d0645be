import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { Footer } from './screen-frame';
import { Fill, Row } from '../primitives/row';
import { Text } from '../primitives/text';

interface TabScreenProps {
    title: string;
    action?: ReactNode;
    footer?: ReactNode;
}

export function TabScreen({ title, action, footer, children }: PropsWithChildren<TabScreenProps>) {
    const insets = useSafeAreaInsets();
    return (
        <View style={styles.screen(insets.top)}>
            <Row style={styles.header}>
                <Text role="heading" variant="tabTitle" style={styles.title}>
                    {title}
                </Text>
                {action}
            </Row>
            <Fill>{children}</Fill>
            {footer && <Footer>{footer}</Footer>}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    screen: (topInset: number) => ({
        flex: 1,
        paddingTop: topInset + theme.spacing.gap,
        backgroundColor: theme.colors.background,
    }),
    header: {
        minHeight: 52,
        paddingBottom: 4,
        justifyContent: 'space-between',
        paddingHorizontal: theme.spacing.page,
    },
    title: { flexShrink: 0 },
}));
