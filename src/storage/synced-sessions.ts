import { z } from 'zod';

import { puttSchema, sessionSchema } from '@/api/record-schemas';
import type { Putt, Session, SessionWithPutts } from '@/domain';

import type { JsonStore } from './json-store';
import { StoredCollection } from './stored-collection';

const PUTTS_KEY_PREFIX = 'putts:';
const puttListSchema = z.array(puttSchema);

/** The sessions that the server holds. Summaries stay in memory; putts are read on demand. */
export class SyncedSessions {
    readonly summaries: StoredCollection<Session>;

    constructor(private readonly jsonStore: JsonStore) {
        this.summaries = new StoredCollection<Session>(jsonStore, {
            keyPrefix: 'session:',
            schema: sessionSchema,
            getId: (session) => session.id,
            getSortKey: (session) => session.startedAt,
        });
    }

    /** Marks a listed session whose putts are unreadable, so that the next sync replaces it. */
    readPutts(sessionId: string): Putt[] {
        const putts = this.jsonStore.readValue(PUTTS_KEY_PREFIX + sessionId, puttListSchema);
        if (!putts && this.summaries.findItem(sessionId)) this.summaries.markCorrupt(sessionId);
        return putts ?? [];
    }

    /** Putts are written first and removed last, so that a listed session always has them. */
    putSessions(sessions: SessionWithPutts[]): void {
        const summaries: Session[] = [];
        for (const { putts, ...summary } of sessions) {
            this.jsonStore.writeValue(PUTTS_KEY_PREFIX + summary.id, putts);
            summaries.push(summary);
        }
        this.summaries.putItems(summaries);
    }

    removeSessions(sessionIds: string[]): void {
        this.summaries.removeItems(sessionIds);
        sessionIds.forEach((id) => this.jsonStore.removeValue(PUTTS_KEY_PREFIX + id));
    }

    removeAllSessions(): void {
        this.summaries.removeAllItems();
        this.jsonStore.listKeys(PUTTS_KEY_PREFIX).forEach((key) => this.jsonStore.removeValue(key));
    }
}
