import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../primitives/icon';

export function DoneMark({ isDone }: { isDone: boolean }) {
    return (
        <View style={styles.markArea}>
            <View style={styles.mark(isDone)}>
                {isDone && <Icon name="check" color="onAccent" size={16} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    markArea: {
        width: theme.sizes.touchTarget,
        height: theme.sizes.touchTarget,
        justifyContent: 'center',
    },
    mark: (isDone: boolean) => ({
        width: 28,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.pill,
        borderWidth: 2,
        borderColor: isDone ? theme.colors.accent : theme.colors.textSecondary,
        backgroundColor: isDone ? theme.colors.accent : theme.colors.surface,
    }),
}));
