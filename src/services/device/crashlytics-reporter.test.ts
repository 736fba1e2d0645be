import { setUserId } from '@react-native-firebase/crashlytics';

import { crashlyticsReporter } from './crashlytics-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => 'instance',
    setUserId: jest.fn(),
}));

it('clears the user with an empty id', () => {
    crashlyticsReporter.setUserId(null);

    expect(setUserId).toHaveBeenCalledWith('instance', '');
});
