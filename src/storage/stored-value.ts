import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JsonStore } from './json-store';

/** One stored value. Subscribers of `store` see a change only after it is written. */
export class StoredValue<Value> {
    readonly store: StoreApi<Value>;
    private isStored: boolean;

    constructor(
        private readonly jsonStore: JsonStore,
        private readonly key: string,
        schema: z.ZodType<Value>,
        private readonly defaultValue: Value,
    ) {
        const storedValue = jsonStore.readValue(key, schema);
        this.isStored = storedValue !== undefined;
        this.store = createStore(() => storedValue ?? defaultValue);
    }

    getValue(): Value {
        return this.store.getState();
    }

    /** Ignores a `value` already stored, so that a download without changes renders nothing. */
    setValue(value: Value): void {
        if (this.isStored && JSON.stringify(value) === JSON.stringify(this.getValue())) return;

        this.jsonStore.writeValue(this.key, value);
        this.isStored = true;
        this.store.setState(value, true);
    }

    resetValue(): void {
        this.jsonStore.removeValue(this.key);
        this.isStored = false;
        this.store.setState(this.defaultValue, true);
    }
}
