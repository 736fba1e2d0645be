import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';

import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';

export const PILL_GAP = 6;

interface PillProps {
    title: string;
    icon?: IconName;
    background?: ColorName;
    color?: ColorName;
}

/** `children` come before the title. */
export function Pill({
    title,
    icon,
    background = 'surfaceRaised',
    color,
    children,
}: PropsWithChildren<PillProps>) {
    return (
        <View style={styles.pill(background)}>
            {children}
            {icon && <Icon name={icon} color={color} size={16} />}
            {title !== '' && (
                <Text variant="captionStrong" color={color} numberOfLines={1}>
                    {title}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    pill: (background: ColorName) => ({
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: PILL_GAP,
        minHeight: 36,
        paddingHorizontal: 14,
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors[background],
    }),
}));
