import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JsonStore } from './json-store';

/** One stored value. Subscribers of `store` see a change only after it is written. */
export class StoredValue<Value> {
    readonly store: StoreApi<Value>;

    constructor(
        private readonly jsonStore: JsonStore,
        private readonly key: string,
        schema: z.ZodType<Value>,
        private readonly defaultValue: Value,
    ) {
        this.store = createStore(() => jsonStore.readValue(key, schema) ?? defaultValue);
    }

    getValue(): Value {
        return this.store.getState();
    }

    /** An equal `value` is ignored, so that a download without changes renders nothing. */
    setValue(value: Value): void {
        if (JSON.stringify(value) === JSON.stringify(this.getValue())) return;

        this.jsonStore.writeValue(this.key, value);
        this.store.setState(value, true);
    }

    resetValue(): void {
        this.jsonStore.removeValue(this.key);
        this.store.setState(this.defaultValue, true);
    }
}
