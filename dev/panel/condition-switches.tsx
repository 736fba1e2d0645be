import { useStore } from 'zustand';

import { SettingsGroup } from '@/components/layout/settings-group';

import type { PanelProps } from './panel-props';
import { SwitchRow } from './switch-row';

export function ConditionSwitches({ simulator }: PanelProps) {
    const conditions = useStore(simulator.store);
    return (
        <SettingsGroup>
            <SwitchRow
                icon="unlink"
                title="Ball out of range"
                isOn={conditions.isOutOfRange}
                onChange={(isOn) => simulator.setOutOfRange(isOn)}
            />
            <SwitchRow
                icon="batteryLow"
                title="Low battery"
                hint="Next putt"
                isOn={conditions.isBatteryLow}
                onChange={(isOn) => simulator.setBatteryLow(isOn)}
            />
            <SwitchRow
                icon="bluetoothOff"
                title="Bluetooth off"
                isOn={conditions.isBluetoothOff}
                onChange={(isOn) => simulator.setBluetoothOff(isOn)}
            />
            <SwitchRow
                icon="ban"
                title="Permission denied"
                isOn={conditions.isPermissionDenied}
                onChange={(isOn) => simulator.setPermissionDenied(isOn)}
            />
            <SwitchRow
                icon="cloudOff"
                title="Offline"
                isOn={conditions.isOffline}
                onChange={(isOn) => simulator.setOffline(isOn)}
            />
        </SettingsGroup>
    );
}
