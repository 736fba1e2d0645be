import type { UserUpdate } from '@/api/api-client';
import { PROFILE_RECORD_KEY } from '@/storage/queue-entry';

import type { LocalData } from './local-data';

export function updateProfile({ syncQueue }: LocalData, update: UserUpdate): void {
    const queuedEntry = syncQueue.findEntry(PROFILE_RECORD_KEY);
    const queuedUpdate = queuedEntry?.entity === 'profile' ? queuedEntry.payload : {};
    syncQueue.enqueueChange({ entity: 'profile', payload: { ...queuedUpdate, ...update } });
}
