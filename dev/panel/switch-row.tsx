import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SettingsButton } from '@/components/layout/settings-group';
import type { IconName } from '@/components/primitives/icons';

const THUMB_SIZE = 20;

interface SwitchRowProps {
    icon: IconName;
    title: string;
    hint?: string;
    isOn: boolean;
    onChange(isOn: boolean): void;
}

export function SwitchRow({ icon, title, hint, isOn, onChange }: SwitchRowProps) {
    return (
        <SettingsButton
            role="switch"
            aria-checked={isOn}
            icon={icon}
            title={title}
            value={hint}
            trailing={
                <View style={styles.track(isOn)}>
                    <View style={styles.thumb} />
                </View>
            }
            onPress={() => onChange(!isOn)}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    track: (isOn: boolean) => ({
        width: 44,
        padding: 3,
        alignItems: isOn ? 'flex-end' : 'flex-start',
        borderRadius: theme.radii.pill,
        backgroundColor: isOn ? theme.colors.accent : theme.colors.border,
    }),
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors.white,
    },
}));
