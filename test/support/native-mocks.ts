import 'react-native-unistyles/mocks';
import '@/theme/configure';

import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottom-sheet-mock'));
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);

// expo-router's test library swaps Reanimated for this mock, which cannot run a swipe.
jest.mock('react-native-reanimated/mock', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    measure: () => ({ pageX: 0 }),
}));

// FlashList's own `jestSetup.js` replaces the list with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
    consoleMessages.push(format(...values));
}

console.error = recordConsoleMessage;
console.warn = recordConsoleMessage;

// Checked after the test, because the app would catch an error thrown by the console call.
afterEach(() => {
    const messages = consoleMessages.splice(0);
    if (messages.length > 0) throw new Error(`unexpected console output:\n${messages.join('\n')}`);
});
