import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    /** The accessibility label. */
    label: string;
    style?: StyleProp<ViewStyle>;
    onPress(): void;
}

/** The base of every control: it has a role, a label, a pressed state and a 44 pt target. */
export function Touchable({ label, style, disabled, onPress, ...pressableProps }: TouchableProps) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    target: { minWidth: theme.sizes.touchTarget, minHeight: theme.sizes.touchTarget },
    dimmed: { opacity: 0.55 },
}));
