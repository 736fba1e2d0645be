import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';

import { Touchable, type TouchableProps } from './touchable';

export function Card({
    color = 'surface',
    style,
    ...viewProps
}: ViewProps & { color?: ColorName }) {
    return <View style={[styles.card(color), style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: PropsWithChildren<TouchableProps>) {
    return <Touchable style={[styles.card('surface'), style]} {...touchableProps} />;
}

const styles = StyleSheet.create((theme) => ({
    card: (color: ColorName) => ({
        backgroundColor: theme.colors[color],
        borderRadius: theme.radii.card,
        paddingHorizontal: theme.spacing.card,
        paddingVertical: theme.spacing.card,
        gap: theme.spacing.gap,
    }),
}));
