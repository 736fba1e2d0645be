import { createStore } from 'zustand/vanilla';

import { type ApiErrorCode, getErrorCode } from '@/api/api-error';
import { reportFailure } from '@/services/crash-reporter';

import { calculateRetryDelay } from './backoff';
import {
    downloadProfileAndPlans,
    downloadSessionChanges,
    replaceCorruptSessions,
} from './download';
import type { SyncContext } from './sync-context';
import { uploadPendingEntries } from './upload';

interface SyncStatus {
    isRunning: boolean;
    /** The error code of the last run; null if it succeeded. */
    errorCode: ApiErrorCode | null;
}

interface SyncCallbacks {
    onSynced(): void;
    onUnauthorized(): void;
}

/** Uploads the queue, then downloads changes: one run at a time, with backoff after a failure. */
export class SyncWorker {
    readonly store = createStore<SyncStatus>(() => ({ isRunning: false, errorCode: null }));
    private runningLoop: Promise<void> = Promise.resolve();
    private isRunRequested = false;
    private failureCount = 0;
    private retryTimer: ReturnType<typeof setTimeout> | undefined;

    constructor(
        private readonly context: SyncContext,
        private readonly callbacks: SyncCallbacks,
    ) {
        context.signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
    }

    /** Resolves after a run that started no earlier than this call. It never rejects. */
    requestSync(): Promise<void> {
        this.isRunRequested = true;
        if (!this.store.getState().isRunning) this.runningLoop = this.runWhileRequested();
        return this.runningLoop;
    }

    private async runWhileRequested(): Promise<void> {
        this.store.setState({ isRunning: true });
        while (this.isRunRequested && !this.context.signal.aborted) {
            this.isRunRequested = false;
            clearTimeout(this.retryTimer);
            await this.runSync().catch((error: unknown) => this.handleFailure(error));
        }
        this.store.setState({ isRunning: false });
    }

    private async runSync(): Promise<void> {
        await uploadPendingEntries(this.context);
        await downloadProfileAndPlans(this.context);
        await downloadSessionChanges(this.context);
        await replaceCorruptSessions(this.context);
        if (this.context.signal.aborted) return;

        this.failureCount = 0;
        this.store.setState({ errorCode: null });
        this.callbacks.onSynced();
    }

    private handleFailure(error: unknown): void {
        if (this.context.signal.aborted) return;

        const errorCode = getErrorCode(error);
        if (errorCode === 'unauthorized') return this.callbacks.onUnauthorized();

        const isNewFailure = errorCode !== this.store.getState().errorCode;
        if (isNewFailure && errorCode !== 'no_connection') {
            reportFailure(this.context.crashReporter, 'sync', error);
        }
        this.store.setState({ errorCode });
        this.failureCount += 1;
        const delayMs = calculateRetryDelay(this.failureCount, Math.random());
        this.retryTimer = setTimeout(() => void this.requestSync(), delayMs);
    }
}
