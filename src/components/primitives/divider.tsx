import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';

export function Divider({ color = 'border', inset = 0 }: { color?: ColorName; inset?: number }) {
    return <View style={styles.line(color, inset)} />;
}

const styles = StyleSheet.create((theme) => ({
    line: (color: ColorName, inset: number) => ({
        height: 1,
        marginLeft: inset,
        backgroundColor: theme.colors[color],
    }),
}));
