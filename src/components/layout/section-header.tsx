import { StyleSheet } from 'react-native-unistyles';

import { Row } from '../primitives/row';
import { Text } from '../primitives/text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
    return (
        <Row isWrapping style={styles.header}>
            <Text role="heading" variant="section">
                {title}
            </Text>
            {detail && (
                <Text variant="caption" color="textSecondary">
                    {detail}
                </Text>
            )}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: {
        justifyContent: 'space-between',
        paddingTop: theme.spacing.smallGap,
        paddingHorizontal: 4,
    },
}));
