import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';

import { Fill, Row } from '../primitives/row';
import { Text } from '../primitives/text';

interface TitleBarProps {
    title?: string;
    subtitle?: string | null;
    color?: ColorName;
    leading: ReactNode;
    trailing?: ReactNode;
}

export function TitleBar({ title, subtitle, color, leading, trailing }: TitleBarProps) {
    const insets = useSafeAreaInsets();
    return (
        <Row style={styles.bar(insets.top)}>
            {leading}
            <Fill>
                {title && (
                    <Text
                        role="heading"
                        variant="rowTitle"
                        color={color}
                        isCentered
                        numberOfLines={1}
                    >
                        {title}
                    </Text>
                )}
                {subtitle && (
                    <Text variant="caption" color={color} isCentered numberOfLines={1}>
                        {subtitle}
                    </Text>
                )}
            </Fill>
            <View style={styles.trailing}>{trailing}</View>
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: (topInset: number) => ({
        paddingTop: topInset + theme.spacing.smallGap,
        paddingBottom: theme.spacing.smallGap,
        paddingHorizontal: theme.spacing.page,
    }),
    trailing: { minWidth: theme.sizes.touchTarget },
}));
