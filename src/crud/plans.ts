import type { LocalData } from './local-data';

export function updatePlanItem({ syncQueue }: LocalData, itemId: string, done: boolean): void {
    syncQueue.enqueueChange({ entity: 'planItem', payload: { id: itemId, done } });
}
