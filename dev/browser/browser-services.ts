import { deviceServices } from '@/services/device/device-services';
import type { KeyValueStore, Services, TokenStore } from '@/services/services';
import { createMemoryStoreOpener } from '@test/memory-key-value-store';

import type { PreviewOptions } from '../preview-globals';
import { BrowserDatePicker } from './browser-date-picker';
import { browserSharing } from './browser-sharing';

const TOKEN_KEY = 'authToken';
const SETTINGS_MESSAGE =
    'A phone opens its Settings here. Turn off "Permission denied" in the simulator to allow Bluetooth.';

function createTokenStore(store: KeyValueStore): TokenStore {
    return {
        readToken: async () => store.getString(TOKEN_KEY) ?? null,
        writeToken: async (token) => store.set(TOKEN_KEY, token),
        deleteToken: async () => store.remove(TOKEN_KEY),
    };
}

function createPopulatedStoreOpener(
    valuesByStoreId: NonNullable<PreviewOptions['memoryStorage']>,
): Services['openKeyValueStore'] {
    const openStore = createMemoryStoreOpener();
    for (const [storeId, values] of Object.entries(valuesByStoreId)) {
        Object.entries(values).forEach(([key, value]) => openStore(storeId).set(key, value));
    }
    return (storeId) => {
        // The launch benchmark starts at this mark.
        performance.mark(`open:${storeId}`);
        return openStore(storeId);
    };
}

/** The phone's services, with stand-ins for those that a browser lacks. */
export function createBrowserServices(options: PreviewOptions): typeof deviceServices {
    const openKeyValueStore = options.memoryStorage
        ? createPopulatedStoreOpener(options.memoryStorage)
        : deviceServices.openKeyValueStore;
    return {
        ...deviceServices,
        sharing: browserSharing,
        tokenStore: createTokenStore(openKeyValueStore('token')),
        DatePicker: BrowserDatePicker,
        openKeyValueStore,
        openSystemSettings: () => window.alert(SETTINGS_MESSAGE),
    };
}
