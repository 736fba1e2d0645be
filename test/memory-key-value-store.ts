import type { KeyValueStore } from '@/services/services';

class MemoryKeyValueStore implements KeyValueStore {
    private readonly values = new Map<string, string>();

    getString(key: string): string | undefined {
        return this.values.get(key);
    }

    getAllKeys(): string[] {
        return [...this.values.keys()];
    }

    set(key: string, value: string): void {
        this.values.set(key, value);
    }

    remove(key: string): void {
        this.values.delete(key);
    }

    clearAll(): void {
        this.values.clear();
    }
}

/** Returns an `openKeyValueStore` service whose stores outlive a restart of the app. */
export function createMemoryStoreOpener(): (storeId: string) => KeyValueStore {
    const storesById = new Map<string, KeyValueStore>();
    return (storeId) => {
        const store = storesById.get(storeId) ?? new MemoryKeyValueStore();
        storesById.set(storeId, store);
        return store;
    };
}
