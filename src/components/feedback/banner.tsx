import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';

import { Button } from '../buttons/button';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { Fill, Row } from '../primitives/row';
import { Text } from '../primitives/text';

const TONES = {
    neutral: { background: 'surface', content: 'textPrimary' },
    success: { background: 'accentSurface', content: 'accentText' },
    warning: { background: 'warningSurface', content: 'warning' },
    error: { background: 'errorSurface', content: 'error' },
} as const;

export interface BannerProps {
    tone: keyof typeof TONES;
    icon: IconName;
    title: string;
    message: string;
    action?: { title: string; onPress(): void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps) {
    const { background, content } = TONES[tone];
    return (
        <Row aria-live="polite" style={styles.banner(background)}>
            <Icon name={icon} color={content} />
            <Fill>
                <Text variant="bodyStrong" color={content}>
                    {title}
                </Text>
                <Text variant="caption" color={content}>
                    {message}
                </Text>
            </Fill>
            {action && <Button {...action} isCompact />}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    banner: (background: ColorName) => ({
        paddingLeft: theme.spacing.card,
        paddingRight: theme.spacing.gap,
        paddingVertical: 10,
        borderRadius: theme.radii.field,
        backgroundColor: theme.colors[background],
    }),
}));
