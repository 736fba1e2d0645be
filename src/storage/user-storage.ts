import { z } from 'zod';

import {
    ballSchema,
    coachLinkSchema,
    planSchema,
    puttSchema,
    studentSchema,
    userSchema,
} from '@/api/record-schemas';
import {
    type Ball,
    type CoachLink,
    DEFAULT_STIMP,
    type Plan,
    type Putt,
    type Student,
    type User,
} from '@/domain';
import { reportFailure } from '@/services/crash-reporter';
import type { StorageServices } from '@/services/services';

import { JsonStore } from './json-store';
import {
    type ActiveSession,
    activeSessionSchema,
    type DownloadState,
    downloadStateSchema,
    type Green,
    greenSchema,
} from './local-records';
import { getRecordKey, type QueueEntry, queueEntrySchema } from './queue-entry';
import { StoredCollection } from './stored-collection';
import { StoredValue } from './stored-value';
import { SyncedSessions } from './synced-sessions';

const NO_DOWNLOAD: DownloadState = { cursor: null, isComplete: false };
const DEFAULT_GREEN: Green = { stimp: DEFAULT_STIMP, surface: 'outdoor' };

export interface UserStorage {
    userId: string;

    // Only on this phone; kept at sign-out.
    queueEntries: StoredCollection<QueueEntry>;
    activeSession: StoredValue<ActiveSession | null>;
    activePutts: StoredCollection<Putt>;
    ball: StoredValue<Ball | null>;
    lastGreen: StoredValue<Green>;
    isVoiceEnabled: StoredValue<boolean>;
    /** True from a request to delete the account until the next complete sync or new session. */
    isDeletionRequested: StoredValue<boolean>;

    // Copies of the server's records; null until first fetched.
    downloadState: StoredValue<DownloadState>;
    user: StoredValue<User>;
    syncedSessions: SyncedSessions;
    plans: StoredValue<Plan[]>;
    coachLinks: StoredValue<CoachLink[] | null>;
    students: StoredValue<Student[] | null>;
    authoredPlans: StoredValue<Plan[] | null>;

    removeAllData(): void;
}

export function openUserStorage(services: StorageServices, user: User): UserStorage {
    const store = new JsonStore(services.openKeyValueStore(`user-${user.id}`), (error) =>
        reportFailure(services.crashReporter, 'storage', error),
    );

    return {
        userId: user.id,
        queueEntries: new StoredCollection<QueueEntry>(store, {
            keyPrefix: 'queue:',
            schema: queueEntrySchema,
            getId: getRecordKey,
            getSortKey: (entry) => entry.sequence,
        }),
        activeSession: new StoredValue(
            store,
            'activeSession',
            activeSessionSchema.nullable(),
            null,
        ),
        activePutts: new StoredCollection(store, {
            keyPrefix: 'activePutt:',
            schema: puttSchema,
            getId: (putt) => putt.id,
            getSortKey: (putt) => putt.seq,
        }),
        ball: new StoredValue(store, 'ball', ballSchema.nullable(), null),
        lastGreen: new StoredValue(store, 'lastGreen', greenSchema, DEFAULT_GREEN),
        isVoiceEnabled: new StoredValue(store, 'isVoiceEnabled', z.boolean(), false),
        isDeletionRequested: new StoredValue(store, 'isDeletionRequested', z.boolean(), false),
        user: new StoredValue(store, 'user', userSchema, user),
        syncedSessions: new SyncedSessions(store),
        plans: new StoredValue(store, 'plans', planSchema.array(), []),
        coachLinks: new StoredValue(store, 'coachLinks', coachLinkSchema.array().nullable(), null),
        students: new StoredValue(store, 'students', studentSchema.array().nullable(), null),
        authoredPlans: new StoredValue(store, 'authoredPlans', planSchema.array().nullable(), null),
        downloadState: new StoredValue(store, 'downloadState', downloadStateSchema, NO_DOWNLOAD),
        removeAllData: () => store.removeAllValues(),
    };
}

/** Resets `downloadState` first, so that an interrupted removal still leads to a full download. */
export function removeServerCopies(storage: UserStorage): void {
    storage.downloadState.resetValue();
    storage.syncedSessions.removeAllSessions();
    storage.user.resetValue();
    storage.plans.resetValue();
    storage.coachLinks.resetValue();
    storage.students.resetValue();
    storage.authoredPlans.resetValue();
}
