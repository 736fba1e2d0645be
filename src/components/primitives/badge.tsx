import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getInitials } from '@/helpers/names';
import type { ColorName } from '@/theme/colors';

import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';

const DEFAULT_SIZE = 44;
const ICON_SIZE_RATIO = 0.46;

const TONES = {
    neutral: { background: 'surfaceRaised', content: 'textPrimary' },
    accent: { background: 'accent', content: 'onAccent' },
    onAccent: { background: 'accentRaised', content: 'onAccent' },
} as const;

interface BadgeProps {
    tone?: keyof typeof TONES;
    size?: number;
}

function BadgeCircle({ tone, size, children }: PropsWithChildren<Required<BadgeProps>>) {
    return (
        <View aria-hidden style={styles.circle(TONES[tone].background, size)}>
            {children}
        </View>
    );
}

export function IconBadge({
    icon,
    tone = 'neutral',
    size = DEFAULT_SIZE,
}: BadgeProps & { icon: IconName }) {
    return (
        <BadgeCircle tone={tone} size={size}>
            <Icon
                name={icon}
                color={TONES[tone].content}
                size={Math.round(size * ICON_SIZE_RATIO)}
            />
        </BadgeCircle>
    );
}

export function Avatar({
    name,
    tone = 'neutral',
    size = DEFAULT_SIZE,
}: BadgeProps & { name: string }) {
    return (
        <BadgeCircle tone={tone} size={size}>
            <Text
                variant={size > DEFAULT_SIZE ? 'section' : 'bodyStrong'}
                color={TONES[tone].content}
                allowFontScaling={false}
            >
                {getInitials(name)}
            </Text>
        </BadgeCircle>
    );
}

const styles = StyleSheet.create((theme) => ({
    circle: (color: ColorName, size: number) => ({
        width: size,
        height: size,
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors[color],
        alignItems: 'center',
        justifyContent: 'center',
    }),
}));
