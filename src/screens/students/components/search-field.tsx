import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Row } from '@/components/primitives/row';
import { TextEntry } from '@/components/primitives/text-entry';
import { t } from '@/locale';

export function SearchField({ value, onChange }: { value: string; onChange(value: string): void }) {
    return (
        <Row style={styles.field}>
            <Icon name="search" color="textSecondary" size={18} />
            <TextEntry
                aria-label={t('students.search')}
                placeholder={t('students.search')}
                value={value}
                onChangeText={onChange}
                autoCorrect={false}
                clearButtonMode="while-editing"
                enterKeyHint="search"
                style={styles.input}
            />
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    field: {
        paddingHorizontal: theme.spacing.card,
        borderRadius: theme.radii.field,
        backgroundColor: theme.colors.surface,
    },
    input: { flex: 1, minHeight: 48 },
}));
