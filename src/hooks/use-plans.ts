import { useStore } from 'zustand';

import type { Plan } from '@/domain';
import { applyPlanChanges } from '@/sync/apply-changes';

import { useAccount } from './use-account';
import { useQueueEntries } from './use-sync';

/** Returns the plans written for the user, newest first. */
export function usePlans(): Plan[] {
    const storedPlans = useStore(useAccount().storage.plans.store);
    return applyPlanChanges(storedPlans, useQueueEntries());
}
