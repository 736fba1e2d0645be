import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../crash-reporter';

export const crashlyticsReporter: CrashReporter = {
    // Crashlytics rejects null; an empty id clears the user.
    setUserId: (userId) => void setUserId(getCrashlytics(), userId ?? ''),
    recordError: (error) => recordError(getCrashlytics(), error),
};
