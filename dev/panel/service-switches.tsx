import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

import { SettingsGroup } from '@/components/layout/settings-group';
import type { StoredValue } from '@/storage/stored-value';

import type { PanelProps } from './panel-props';
import { SwitchRow } from './switch-row';

/** The services are built once at launch, so a change takes a reload. */
function bindSetting(setting: StoredValue<boolean>) {
    return {
        hint: 'Reloads',
        isOn: setting.getValue(),
        onChange(isOn: boolean) {
            setting.setValue(isOn);
            void reloadAppAsync();
        },
    };
}

export function ServiceSwitches({ simulator: { storage } }: PanelProps) {
    return (
        <SettingsGroup>
            <SwitchRow icon="cpu" title="In-memory API" {...bindSetting(storage.usesFakeApi)} />
            {Platform.OS !== 'web' && (
                <SwitchRow
                    icon="bluetooth"
                    title="Real ball"
                    {...bindSetting(storage.usesBluetooth)}
                />
            )}
        </SettingsGroup>
    );
}
