import { userSchema } from '@/api/record-schemas';
import type { User } from '@/domain';
import { reportFailure } from '@/services/crash-reporter';
import type { StorageServices } from '@/services/services';

import { JsonStore } from './json-store';
import { type Appearance, appearanceSchema } from './local-records';
import { StoredValue } from './stored-value';

/** Stored values that are not scoped to a user. */
export interface DeviceStorage {
    /** The owner of the stored token, as of sign-in. */
    signedInUser: StoredValue<User | null>;
    /** The e-mail of a user who was signed out by a 401, until the next sign-in. */
    unauthorizedEmail: StoredValue<string | null>;
    appearance: StoredValue<Appearance>;
}

export function openDeviceStorage(services: StorageServices): DeviceStorage {
    const store = new JsonStore(services.openKeyValueStore('device'), (error) =>
        reportFailure(services.crashReporter, 'storage', error),
    );
    return {
        signedInUser: new StoredValue(store, 'signedInUser', userSchema.nullable(), null),
        unauthorizedEmail: new StoredValue(
            store,
            'unauthorizedEmail',
            userSchema.shape.email.nullable(),
            null,
        ),
        appearance: new StoredValue(store, 'appearance', appearanceSchema, 'system'),
    };
}
