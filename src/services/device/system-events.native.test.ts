import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { systemEvents } from './system-events';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
] as const)('on app state %s emits %d foreground events', (appState, expectedCount) => {
    const listener = jest.fn();
    systemEvents.onForeground(listener);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it.each([
    [true, 1],
    [false, 0],
])('on isConnected %s emits %d network events', (isConnected, expectedCount) => {
    const listener = jest.fn();
    systemEvents.onNetworkAvailable(listener);

    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });

    expect(listener).toHaveBeenCalledTimes(expectedCount);
});
