import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CenteredMessage, type MessageProps } from './centered-message';
import { IconBadge } from '../primitives/badge';
import type { IconName } from '../primitives/icons';

export interface StatusPanelProps extends MessageProps {
    icon: IconName;
    /** Renders `icon` in the accent colour. */
    isPositive?: boolean;
}

/** `children` are action buttons, rendered below `message`. */
export function StatusPanel({
    icon,
    title,
    message,
    isPositive = false,
    children,
}: PropsWithChildren<StatusPanelProps>) {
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
}));
