import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient, AuthResponse } from '@/api/api-client';
import { saveBall } from '@/crud/ball';
import type { LocalData } from '@/crud/local-data';
import { finishInterruptedSave } from '@/crud/sessions';
import { startPersistedQueries } from '@/queries/persisted-queries';
import { createQueryClient } from '@/queries/query-client';
import { createQueryOptions, type QueryOptions } from '@/queries/query-options';
import type { Services } from '@/services/services';
import { openUserStorage } from '@/storage/user-storage';
import { SyncQueue } from '@/sync/sync-queue';
import { SyncWorker } from '@/sync/sync-worker';

import { BallConnection } from './ball-connection';
import { LiveSession } from './live-session';

/** The user-scoped objects: created at sign-in and disposed at sign-out. */
export interface Account extends LocalData {
    api: ApiClient;
    syncWorker: SyncWorker;
    queries: QueryOptions;
    queryClient: QueryClient;
    ballConnection: BallConnection;
    liveSession: LiveSession;
    dispose(): void;
}

function createBallConnection(services: Services, localData: LocalData): BallConnection {
    return new BallConnection({
        ...services,
        getSavedBall: () => localData.storage.ball.getValue(),
        onBallSeen: ({ batteryPct, ...ball }) =>
            saveBall(localData, { ...ball, lastBattery: batteryPct }),
    });
}

/** `onUnauthorized` is never called after `dispose`, so a late 401 cannot affect the next user. */
export function openAccount(
    services: Services,
    { token, user }: AuthResponse,
    onUnauthorized: () => void,
): Account {
    const { crashReporter, deviceEvents } = services;
    const abortController = new AbortController();
    const { signal } = abortController;
    const handleUnauthorized = () => {
        if (!signal.aborted) onUnauthorized();
    };

    const storage = openUserStorage(services, user);
    const syncQueue = new SyncQueue(storage.queueEntries, services.createUuid);
    const localData = { storage, syncQueue };
    finishInterruptedSave(localData);

    const api = services.createApiClient(token);
    const queries = createQueryOptions(api);
    const queryClient = createQueryClient(queries, handleUnauthorized);
    const syncWorker = new SyncWorker(
        { ...localData, api, crashReporter, signal },
        {
            onSynced() {
                storage.isDeletionRequested.resetValue();
                void queryClient.invalidateQueries();
            },
            onUnauthorized: handleUnauthorized,
        },
    );
    const ballConnection = createBallConnection(services, localData);
    const liveSession = new LiveSession(storage, services);

    const requestSync = () => void syncWorker.requestSync();
    const subscriptions = [
        syncQueue.pendingEntryAdded.addListener(requestSync),
        deviceEvents.onForeground(requestSync),
        deviceEvents.onNetworkAvailable(requestSync),
        ballConnection.strokes.addListener((stroke) => liveSession.recordStroke(stroke)),
        ...startPersistedQueries(queryClient, queries, storage),
    ];
    requestSync();
    ballConnection.connectSavedBall();

    return {
        ...localData,
        api,
        syncWorker,
        queries,
        queryClient,
        ballConnection,
        liveSession,
        dispose() {
            abortController.abort();
            subscriptions.forEach((unsubscribe) => unsubscribe());
            ballConnection.dispose();
            queryClient.clear();
        },
    };
}
