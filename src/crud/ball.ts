import type { Ball } from '@/domain';

import type { LocalData } from './local-data';

export function forgetBall({ storage, syncQueue }: LocalData): void {
    const ball = storage.ball.getValue();
    if (!ball) return;

    syncQueue.enqueueChange({ entity: 'ballDeletion', payload: { id: ball.id } });
    storage.ball.resetValue();
}

/** Only one ball is stored: a different `fields.id` deletes the previous ball. */
export function saveBall(localData: LocalData, fields: Omit<Ball, 'ownerId' | 'lastSeen'>): void {
    const { storage, syncQueue } = localData;
    if (storage.ball.getValue()?.id !== fields.id) forgetBall(localData);

    const ball = { ...fields, ownerId: storage.userId, lastSeen: new Date().toISOString() };
    syncQueue.enqueueChange({ entity: 'ball', payload: ball });
    storage.ball.setValue(ball);
}
