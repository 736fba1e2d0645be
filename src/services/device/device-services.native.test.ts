import { createMMKV } from 'react-native-mmkv';

import { deviceServices } from './device-services';

const mockGetLocales = jest.fn();

jest.mock('expo-localization', () => ({ getLocales: () => mockGetLocales() }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

it.each([
    ['us', 'imperial'],
    ['uk', 'imperial'],
    ['metric', 'metric'],
    [null, 'metric'],
])('maps the measurement system %s to %s units', (measurementSystem, expectedUnits) => {
    mockGetLocales.mockReturnValue([{ measurementSystem }]);

    expect(deviceServices.getRegionUnits()).toBe(expectedUnits);
});

it('opens a store that recovers from a failed checksum', () => {
    deviceServices.openKeyValueStore('device');

    expect(createMMKV).toHaveBeenCalledWith({ id: 'device', recoveryStrategy: 'recover-on-error' });
});
