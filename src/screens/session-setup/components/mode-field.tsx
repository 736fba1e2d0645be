import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { MODE_ICONS } from '@/components/sessions/session-options';
import { SESSION_MODES } from '@/domain';
import { formatShortMode } from '@/helpers/format-sessions';
import { t } from '@/locale';

import type { SetupControl } from '../setup-schema';

export function ModeField({ control }: { control: SetupControl }) {
    const { value: selectedMode, onChange } = useController({ control, name: 'mode' }).field;
    return (
        <Row role="radiogroup" aria-label={t('setup.mode')} gap={8} isWrapping style={styles.tiles}>
            {SESSION_MODES.map((mode) => {
                const isSelected = mode === selectedMode;
                const color = isSelected ? 'onAccent' : 'textPrimary';
                return (
                    <Touchable
                        key={mode}
                        role="radio"
                        label={t(`modes.${mode}`)}
                        aria-checked={isSelected}
                        onPress={() => onChange(mode)}
                        style={styles.tile(isSelected)}
                    >
                        <Icon name={MODE_ICONS[mode]} color={color} size={22} />
                        <Text variant="labelStrong" color={color} isCentered style={styles.name}>
                            {formatShortMode(mode)}
                        </Text>
                    </Touchable>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    tiles: { rowGap: theme.spacing.smallGap },
    tile: (isSelected: boolean) => ({
        flexGrow: 1,
        alignItems: 'center',
        gap: theme.spacing.smallGap,
        paddingHorizontal: 4,
        paddingVertical: theme.spacing.page,
        borderRadius: theme.radii.field,
        backgroundColor: isSelected ? theme.colors.accent : theme.colors.surface,
    }),
    name: { minWidth: 50 },
}));
