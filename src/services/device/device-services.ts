import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { createMMKV } from 'react-native-mmkv';

import type { Units } from '@/domain';

import type { Services } from '../services';
import { secureTokenStore } from './secure-token-store';
import { SystemDatePicker } from './system-date-picker';
import { systemEvents } from './system-events';
import { systemHandsFree } from './system-hands-free';
import { systemSharing } from './system-sharing';

function getRegionUnits(): Units {
    const { measurementSystem } = getLocales()[0];
    return measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric';
}

/** The native adapters. Each entry point supplies the omitted services. */
export const deviceServices: Omit<Services, 'ballTransport' | 'createApiClient' | 'crashReporter'> =
    {
        deviceEvents: systemEvents,
        handsFree: systemHandsFree,
        sharing: systemSharing,
        tokenStore: secureTokenStore,
        DatePicker: SystemDatePicker,
        createUuid: randomUUID,
        getRegionUnits,
        // Without a recovery strategy MMKV discards the whole store when one checksum fails.
        openKeyValueStore: (id) => createMMKV({ id, recoveryStrategy: 'recover-on-error' }),
        openSystemSettings: () => void openSettings(),
    };
