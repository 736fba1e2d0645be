import { sort } from 'd3-array';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JsonStore } from './json-store';

interface CollectionOptions<Item> {
    keyPrefix: string;
    schema: z.ZodType<Item>;
    getId(item: Item): string;
    /** Keeps the items in ascending order of this value. */
    getSortKey(item: Item): number | string;
}

/**
 * Items stored under one key each, so that a write costs the same at any size and a corrupt value
 * loses one item. Subscribers of `store` see a change only after it is written.
 */
export class StoredCollection<Item> {
    readonly store: StoreApi<readonly Item[]> = createStore<readonly Item[]>(() => []);
    private readonly itemsById = new Map<string, Item>();
    private readonly corruptIds = new Set<string>();

    constructor(
        private readonly jsonStore: JsonStore,
        private readonly options: CollectionOptions<Item>,
    ) {
        const items: Item[] = [];
        for (const key of jsonStore.listKeys(options.keyPrefix)) {
            const item = jsonStore.readValue(key, options.schema);
            if (item) items.push(item);
            else this.markCorrupt(key.slice(options.keyPrefix.length));
        }
        // Inserted in order, so that every later sort finds the items almost sorted.
        for (const item of sort(items, options.getSortKey)) {
            this.itemsById.set(options.getId(item), item);
        }
        this.publishItems();
    }

    getItems(): readonly Item[] {
        return this.store.getState();
    }

    findItem(id: string): Item | undefined {
        return this.itemsById.get(id);
    }

    /** An id stays marked until its item is written or removed. */
    markCorrupt(id: string): void {
        this.corruptIds.add(id);
    }

    listCorruptIds(): string[] {
        return [...this.corruptIds];
    }

    putItems(items: readonly Item[]): void {
        for (const item of items) {
            const id = this.options.getId(item);
            this.jsonStore.writeValue(this.options.keyPrefix + id, item);
            this.itemsById.set(id, item);
            this.corruptIds.delete(id);
        }
        if (items.length > 0) this.publishItems();
    }

    removeItems(ids: readonly string[]): void {
        for (const id of ids) {
            this.jsonStore.removeValue(this.options.keyPrefix + id);
            this.itemsById.delete(id);
            this.corruptIds.delete(id);
        }
        if (ids.length > 0) this.publishItems();
    }

    removeAllItems(): void {
        this.removeItems([...this.itemsById.keys(), ...this.corruptIds]);
    }

    private publishItems(): void {
        this.store.setState(sort(this.itemsById.values(), this.options.getSortKey), true);
    }
}
