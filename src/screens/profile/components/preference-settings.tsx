import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { unitsValues } from '@/api/generated';
import { createOptions } from '@/components/forms/option';
import { SettingsButton, SettingsGroup } from '@/components/layout/settings-group';
import { updateProfile } from '@/crud/profile';
import { useAccount } from '@/hooks/use-account';
import { useAppearance } from '@/hooks/use-appearance';
import { useLocalWrite } from '@/hooks/use-local-write';
import { useAppStores } from '@/hooks/use-services';
import { useUnits } from '@/hooks/use-signed-in-user';
import { useVoiceSetting } from '@/hooks/use-voice-setting';
import { t } from '@/locale';
import { appearanceSchema } from '@/storage/local-records';

import { ChoiceSetting } from './choice-setting';

const UNITS_OPTIONS = unitsValues.map((units) => ({
    value: units,
    label: t(`profile.unitNames.${units}`),
    description: t(`profile.unitExamples.${units}`),
}));

const APPEARANCE_OPTIONS = createOptions(appearanceSchema.options, (appearance) =>
    t(`profile.appearanceNames.${appearance}`),
);

/** The whole row is the switch, so its target is larger than the drawn track. */
function VoiceSetting() {
    const { isVoiceEnabled, toggleVoice } = useVoiceSetting();
    return (
        <SettingsButton
            role="switch"
            aria-checked={isVoiceEnabled}
            icon="volume"
            title={t('profile.voiceFeedback')}
            hint={isVoiceEnabled ? t('profile.voiceHint') : undefined}
            trailing={
                <View style={styles.track(isVoiceEnabled)}>
                    <View style={styles.thumb(isVoiceEnabled)} />
                </View>
            }
            onPress={toggleVoice}
        />
    );
}

export function PreferenceSettings() {
    const account = useAccount();
    const attemptWrite = useLocalWrite();
    const appStores = useAppStores();
    const appearance = useAppearance();
    const units = useUnits();
    return (
        <SettingsGroup>
            <ChoiceSetting
                icon="ruler"
                label={t('profile.units')}
                options={UNITS_OPTIONS}
                selectedValue={units}
                onSelect={(value) => attemptWrite(() => updateProfile(account, { units: value }))}
            />
            <ChoiceSetting
                icon="sun"
                label={t('profile.appearance')}
                options={APPEARANCE_OPTIONS}
                selectedValue={appearance}
                onSelect={(value) => attemptWrite(() => appStores.appearance.setValue(value))}
            />
            <VoiceSetting />
        </SettingsGroup>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: (isOn: boolean) => ({
        width: 46,
        padding: 4,
        alignItems: isOn ? 'flex-end' : 'flex-start',
        borderRadius: theme.radii.pill,
        backgroundColor: isOn ? theme.colors.accent : theme.colors.border,
    }),
    thumb: (isOn: boolean) => ({
        width: 20,
        height: 20,
        borderRadius: theme.radii.pill,
        backgroundColor: isOn ? theme.colors.onAccent : theme.colors.textSecondary,
    }),
}));
