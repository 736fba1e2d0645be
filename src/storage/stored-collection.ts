import { sort } from 'd3-array';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JsonStore } from './json-store';

interface CollectionOptions<Item> {
    keyPrefix: string;
    schema: z.ZodType<Item>;
    getId(item: Item): string;
    /** Keeps the items in ascending order of this value. */
    getSortKey?(item: Item): number;
}

/**
 * Items stored under one key each, so that a write costs the same at any size and a corrupt value
 * loses one item. Subscribers of `store` see a change only after it is written.
 */
export class StoredCollection<Item> {
    readonly store: StoreApi<readonly Item[]> = createStore<readonly Item[]>(() => []);
    private readonly itemsById = new Map<string, Item>();

    constructor(
        private readonly jsonStore: JsonStore,
        private readonly options: CollectionOptions<Item>,
    ) {
        for (const key of jsonStore.listKeys(options.keyPrefix)) {
            const item = jsonStore.readValue(key, options.schema);
            if (item) this.itemsById.set(options.getId(item), item);
        }
        this.publishItems();
    }

    getItems(): readonly Item[] {
        return this.store.getState();
    }

    findItem(id: string): Item | undefined {
        return this.itemsById.get(id);
    }

    putItems(items: readonly Item[]): void {
        for (const item of items) {
            const id = this.options.getId(item);
            this.jsonStore.writeValue(this.options.keyPrefix + id, item);
            this.itemsById.set(id, item);
        }
        if (items.length > 0) this.publishItems();
    }

    removeItems(ids: readonly string[]): void {
        for (const id of ids) {
            this.jsonStore.removeValue(this.options.keyPrefix + id);
            this.itemsById.delete(id);
        }
        if (ids.length > 0) this.publishItems();
    }

    removeAllItems(): void {
        this.removeItems([...this.itemsById.keys()]);
    }

    private publishItems(): void {
        const items = [...this.itemsById.values()];
        const { getSortKey } = this.options;
        this.store.setState(getSortKey ? sort(items, getSortKey) : items, true);
    }
}
