import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { spacing } from '@/theme/themes';

interface RowProps extends ViewProps {
    gap?: number;
    isWrapping?: boolean;
}

export function Row({ gap = spacing.gap, isWrapping = false, style, ...viewProps }: RowProps) {
    return <View style={[styles.row(gap, isWrapping), style]} {...viewProps} />;
}

export function Fill({ style, ...viewProps }: ViewProps) {
    return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    row: (gap: number, isWrapping: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        columnGap: gap,
        flexWrap: isWrapping ? 'wrap' : 'nowrap',
    }),
    fill: { flex: 1 },
});
