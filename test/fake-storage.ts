import type { KeyValueStore, TokenStore } from '@/services/services';

import { createMemoryStoreOpener } from './memory-key-value-store';

/** A phone's key-value stores and keychain, which can fill up or stop taking writes. */
export class FakeStorage {
    private readonly openMemoryStore = createMemoryStoreOpener();
    private token: string | null = null;
    private isFull = false;
    private remainingWriteCount = Infinity;
    private onWritesStopped: (() => void) | null = null;

    readonly tokenStore: TokenStore = {
        readToken: async () => this.token,
        writeToken: async (token) => this.applyWrite(() => (this.token = token)),
        deleteToken: async () => this.applyWrite(() => (this.token = null)),
    };

    readonly openKeyValueStore = (storeId: string): KeyValueStore => {
        const store = this.openMemoryStore(storeId);
        return {
            getString: (key) => store.getString(key),
            getAllKeys: () => store.getAllKeys(),
            set: (key, value) => {
                if (this.isFull) throw new Error(`No space left to write ${key}=${value}`);
                this.applyWrite(() => store.set(key, value));
            },
            remove: (key) => this.applyWrite(() => store.remove(key)),
            clearAll: () => this.applyWrite(() => store.clearAll()),
        };
    };

    setFull(isFull: boolean): void {
        this.isFull = isFull;
    }

    /** Discards every write after the next `writeCount`. The first one calls `onStopped`. */
    stopWritesAfter(writeCount: number, onStopped: () => void): void {
        this.remainingWriteCount = writeCount;
        this.onWritesStopped = onStopped;
    }

    resumeWrites(): void {
        this.remainingWriteCount = Infinity;
    }

    private applyWrite(write: () => void): void {
        const { remainingWriteCount } = this;
        this.remainingWriteCount -= 1;
        if (remainingWriteCount > 0) write();
        if (remainingWriteCount === 0) this.onWritesStopped?.();
    }
}
