import type { UserStorage } from '@/storage/user-storage';
import type { SyncQueue } from '@/sync/sync-queue';

export interface LocalData {
    storage: UserStorage;
    syncQueue: SyncQueue;
}
