import { z } from 'zod';

import type { KeyValueStore } from '@/services/services';
import { JsonStore } from '@/storage/json-store';
import { StoredValue } from '@/storage/stored-value';

/** What the simulator keeps across a reload. */
export interface SimulatorStorage {
    usesBluetooth: StoredValue<boolean>;
    usesFakeApi: StoredValue<boolean>;
    /** A session drops a repeated `strokeId`, so the counter must not restart. */
    lastStrokeId: StoredValue<number>;
}

export function openSimulatorStorage(keyValueStore: KeyValueStore): SimulatorStorage {
    const store = new JsonStore(keyValueStore, console.error);
    return {
        usesBluetooth: new StoredValue(store, 'usesBluetooth', z.boolean(), false),
        usesFakeApi: new StoredValue(store, 'usesFakeApi', z.boolean(), false),
        lastStrokeId: new StoredValue(store, 'lastStrokeId', z.number(), 0),
    };
}
