import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconBadge } from '../primitives/badge';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/text';

interface MessageProps {
    title: string;
    message?: string;
}

export interface EmptyStateProps extends MessageProps {
    icon: IconName;
    /** Gives the icon the accent, for a success or an invitation to begin. */
    isPositive?: boolean;
}

export function CenteredMessage({ title, message }: MessageProps) {
    return (
        <View style={styles.message}>
            <Text role="heading" variant="metric" isCentered>
                {title}
            </Text>
            {message && (
                <Text color="textSecondary" isCentered>
                    {message}
                </Text>
            )}
        </View>
    );
}

/** `children` are the actions that lead on. */
export function EmptyState({
    icon,
    title,
    message,
    isPositive = false,
    children,
}: PropsWithChildren<EmptyStateProps>) {
    return (
        <View style={styles.container}>
            <View style={styles.halo(isPositive)}>
                <IconBadge icon={icon} tone={isPositive ? 'accent' : 'neutral'} size={68} />
            </View>
            <CenteredMessage title={title} message={message} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing.page,
        padding: theme.spacing.card,
    },
    halo: (isPositive: boolean) => ({
        padding: 14,
        borderRadius: theme.radii.pill,
        backgroundColor: isPositive ? theme.colors.accentSurface : theme.colors.surface,
    }),
    message: { alignSelf: 'center', maxWidth: 310, gap: theme.spacing.smallGap },
}));
