import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';

import { type IconName, icons } from './icons';

const FIXED_SIZE_STYLE = { flexShrink: 0 };

interface IconProps {
    name: IconName;
    color?: ColorName;
    size?: number;
}

export function Icon({ name, color = 'textPrimary', size = 20 }: IconProps) {
    const { theme } = useUnistyles();
    const LucideIcon = icons[name];
    return (
        <LucideIcon color={theme.colors[color]} size={size} style={FIXED_SIZE_STYLE} aria-hidden />
    );
}
