import type { ApiClient } from '@/api/api-client';
import type { CrashReporter } from '@/services/crash-reporter';
import type { UserStorage } from '@/storage/user-storage';

import type { SyncQueue } from './sync-queue';

export interface SyncContext {
    api: ApiClient;
    storage: UserStorage;
    syncQueue: SyncQueue;
    crashReporter: CrashReporter;
    /** Aborted at sign-out. A response that arrives later must not be stored. */
    signal: AbortSignal;
}
