import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinPhrases } from '@/helpers/format-text';
import type { ColorName } from '@/theme/colors';

import { Card } from '../primitives/card';
import { Chevron } from '../primitives/chevron';
import { Divider } from '../primitives/divider';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { Fill, Row } from '../primitives/row';
import { Text } from '../primitives/text';
import { Touchable, type TouchableProps } from '../primitives/touchable';

const DIVIDER_INSET = 44;

export function SettingsGroup({ children }: PropsWithChildren) {
    return (
        <Card style={styles.group}>
            {Children.toArray(children).map((row, rowIndex) => (
                <Fragment key={rowIndex}>
                    {rowIndex > 0 && <Divider inset={DIVIDER_INSET} />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

interface SettingsValueProps {
    icon: IconName;
    title: string;
    hint?: string;
    value?: string;
    color?: ColorName;
    trailing?: ReactNode;
}

export function SettingsValue({ icon, title, hint, value, color, trailing }: SettingsValueProps) {
    return (
        <Row gap={8} style={styles.row}>
            <View style={styles.iconTile}>
                <Icon name={icon} color={color} size={18} />
            </View>
            <Fill>
                <Text variant="bodyMedium" color={color}>
                    {title}
                </Text>
                {hint && (
                    <Text variant="label" color="textSecondary">
                        {hint}
                    </Text>
                )}
            </Fill>
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.value}>
                {value}
            </Text>
            {trailing}
        </Row>
    );
}

type SettingsButtonProps = SettingsValueProps & Omit<TouchableProps, 'label'>;

export function SettingsButton({
    icon,
    title,
    hint,
    value,
    color,
    trailing,
    ...touchableProps
}: SettingsButtonProps) {
    return (
        <Touchable label={joinPhrases(title, value)} accessibilityHint={hint} {...touchableProps}>
            <SettingsValue
                icon={icon}
                title={title}
                hint={hint}
                value={value}
                color={color}
                trailing={trailing ?? <Chevron />}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create((theme) => ({
    group: { gap: 0, paddingVertical: theme.spacing.smallGap },
    row: { minHeight: 48, paddingVertical: 4 },
    iconTile: {
        width: 32,
        height: 32,
        marginRight: 4,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 8,
        backgroundColor: theme.colors.surfaceRaised,
    },

    value: { maxWidth: '45%' },
}));
