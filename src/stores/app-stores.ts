import type { Services } from '@/services/services';
import { openDeviceStorage } from '@/storage/device-storage';
import type { Appearance } from '@/storage/local-records';
import type { StoredValue } from '@/storage/stored-value';

import { Auth } from './auth';
import { BallScanner } from './ball-scanner';

/** Stores that are created once per launch and are not scoped to a user. */
export interface AppStores {
    auth: Auth;
    appearance: StoredValue<Appearance>;
    ballScanner: BallScanner;
}

export function createAppStores(services: Services): AppStores {
    const deviceStorage = openDeviceStorage(services);
    return {
        auth: new Auth(services, deviceStorage),
        appearance: deviceStorage.appearance,
        ballScanner: new BallScanner(services),
    };
}
