import { ignoreNotFound } from '@/api/api-error';
import { getSessionRecordKey } from '@/storage/queue-entry';

import type { SyncContext } from './sync-context';

export async function downloadProfileAndPlans({
    api,
    storage,
    signal,
}: SyncContext): Promise<void> {
    if (signal.aborted) return;
    const [user, plans] = await Promise.all([api.getUser(), api.listPlans()]);
    if (signal.aborted) return;

    storage.user.setValue(user);
    storage.plans.setValue(plans);
}

export async function downloadSessionChanges({ api, storage, signal }: SyncContext): Promise<void> {
    while (!signal.aborted) {
        const { cursor, isComplete } = storage.downloadState.getValue();
        const page = await api.getSessionChanges(cursor);
        if (signal.aborted) return;

        storage.syncedSessions.putSessions(page.sessions);
        storage.syncedSessions.removeSessions(page.deletedSessionIds);
        // The server accepts the replay of a deleted session, which would restore it on this phone.
        storage.queueEntries.removeItems(page.deletedSessionIds.map(getSessionRecordKey));
        // The cursor is stored last. If the app is killed before that, the page is fetched again.
        storage.downloadState.setValue({
            cursor: page.nextCursor,
            isComplete: isComplete || !page.hasMore,
        });
        if (!page.hasMore) return;
    }
}

async function downloadSession({ api, storage, signal }: SyncContext, id: string): Promise<void> {
    const session = await api.getSession(id);
    if (!signal.aborted) storage.syncedSessions.putSessions([session]);
}

export async function replaceCorruptSessions(context: SyncContext): Promise<void> {
    for (const sessionId of context.storage.syncedSessions.summaries.listCorruptIds()) {
        if (context.signal.aborted) return;
        await ignoreNotFound(downloadSession(context, sessionId));
    }
}
