import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { DeviceEvents } from '../device-events';

export const systemEvents: DeviceEvents = {
    onForeground(listener) {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') listener();
        });
        return () => subscription.remove();
    },
    onNetworkAvailable(listener) {
        const subscription = addNetworkStateListener((state) => {
            if (state.isConnected) listener();
        });
        return () => subscription.remove();
    },
};
