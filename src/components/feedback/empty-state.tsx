import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconBadge } from '../primitives/badge';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/text';

interface MessageProps {
    title: string;
    message: string;
}

export interface EmptyStateProps extends MessageProps {
    icon: IconName;
}

export function CenteredMessage({ title, message }: MessageProps) {
    return (
        <View style={styles.message}>
            <Text role="heading" variant="metric" isCentered>
                {title}
            </Text>
            <Text color="textSecondary" isCentered>
                {message}
            </Text>
        </View>
    );
}

/** `children` are the actions that lead on. */
export function EmptyState({ icon, title, message, children }: PropsWithChildren<EmptyStateProps>) {
    return (
        <View style={styles.container}>
            <View style={styles.halo}>
                <IconBadge icon={icon} size={68} />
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
    halo: { padding: 14, borderRadius: theme.radii.pill, backgroundColor: theme.colors.surface },
    message: { alignSelf: 'center', maxWidth: 310, gap: theme.spacing.smallGap },
}));
