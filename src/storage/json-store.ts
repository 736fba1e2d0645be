import type { z } from 'zod';

import type { KeyValueStore } from '@/services/services';

/** Increment this, and migrate in the constructor, when the schema of a stored value changes. */
const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

/** Validated JSON values in a key-value store that carries a format version. */
export class JsonStore {
    constructor(
        private readonly keyValueStore: KeyValueStore,
        private readonly onCorruptValue: (error: unknown) => void,
    ) {
        const storedVersion = Number(keyValueStore.getString(FORMAT_VERSION_KEY));
        if (storedVersion > FORMAT_VERSION) {
            throw new Error(
                `formatVersion must be at most ${FORMAT_VERSION}, found ${storedVersion}`,
            );
        }
        if (storedVersion !== FORMAT_VERSION) this.writeValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
    }

    /** Returns undefined for a missing value, and for a corrupt one, which stays in the store. */
    readValue<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
        const json = this.keyValueStore.getString(key);
        if (json === undefined) return undefined;

        try {
            return schema.parse(JSON.parse(json));
        } catch (error) {
            this.onCorruptValue(error);
            return undefined;
        }
    }

    writeValue(key: string, value: unknown): void {
        this.keyValueStore.set(key, JSON.stringify(value));
    }

    removeValue(key: string): void {
        this.keyValueStore.remove(key);
    }

    listKeys(prefix: string): string[] {
        return this.keyValueStore.getAllKeys().filter((key) => key.startsWith(prefix));
    }

    removeAllValues(): void {
        this.keyValueStore.clearAll();
    }
}
