import { type Putt, type Session, summarizeSession } from '@/domain';
import { getSessionRecordKey } from '@/storage/queue-entry';
import { applySessionChanges } from '@/sync/apply-changes';

import type { LocalData } from './local-data';

/** Removes the session before its putts. After an interruption, `startSession` removes orphans. */
export function removeActiveSession({ storage }: LocalData): void {
    storage.activeSession.resetValue();
    storage.activePutts.removeAllItems();
}

export function saveActiveSession(localData: LocalData): void {
    const { storage, syncQueue } = localData;
    const activeSession = storage.activeSession.getValue();
    if (!activeSession) return;

    const { studentName, isPaused: _isPaused, ...session } = activeSession;
    // A corrupt putt leaves a gap, which could take the last `seq` past the server's limit.
    const putts = storage.activePutts
        .getItems()
        .map((putt, index) => ({ ...putt, seq: index + 1 }));
    const summary = summarizeSession(putts, session);
    if (summary.puttCount === 0) throw new Error('puttCount must be at least 1, received 0');

    const endedAt = putts.at(-1)?.at ?? session.startedAt;
    const runById = storage.userId;
    syncQueue.enqueueChange({
        entity: 'session',
        payload: { ...session, ...summary, runById, endedAt, status: 'saved', putts },
        studentName,
    });
    removeActiveSession(localData);
}

/** Completes a save if the app was killed after its queue entry was written. */
export function finishInterruptedSave(localData: LocalData): void {
    const activeSession = localData.storage.activeSession.getValue();
    if (activeSession && localData.syncQueue.findEntry(getSessionRecordKey(activeSession.id))) {
        removeActiveSession(localData);
    }
}

export function deleteSession({ syncQueue }: LocalData, sessionId: string): void {
    syncQueue.enqueueChange({ entity: 'sessionDeletion', payload: { id: sessionId } });
}

/** Returns the saved sessions, newest first. */
export function listSessions({ storage }: LocalData): Session[] {
    const { syncedSessions, queueEntries, userId } = storage;
    return applySessionChanges(
        syncedSessions.summaries.getItems(),
        queueEntries.getItems(),
        userId,
    );
}

export function readSessionPutts({ storage, syncQueue }: LocalData, sessionId: string): Putt[] {
    const entry = syncQueue.findEntry(getSessionRecordKey(sessionId));
    if (entry?.entity === 'session') return entry.payload.putts;
    return storage.syncedSessions.readPutts(sessionId);
}
