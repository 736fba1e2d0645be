import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../primitives/text';

export interface MessageProps {
    title: string;
    message?: string;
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

const styles = StyleSheet.create((theme) => ({
    message: { alignSelf: 'center', maxWidth: 310, gap: theme.spacing.smallGap },
}));
