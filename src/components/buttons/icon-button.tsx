import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';

import { BUTTON_COLORS, type ButtonVariant } from './button-colors';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { Touchable, type TouchableProps } from '../primitives/touchable';

interface IconButtonProps extends TouchableProps {
    icon: IconName;
    variant?: ButtonVariant;
}

export function IconButton({
    icon,
    variant = 'surface',
    style,
    ...touchableProps
}: IconButtonProps) {
    const { background, content } = BUTTON_COLORS[variant];
    return (
        <Touchable style={[styles.button(background), style]} {...touchableProps}>
            <Icon name={icon} color={content} />
        </Touchable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: (background: ColorName) => ({
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors[background],
    }),
}));
