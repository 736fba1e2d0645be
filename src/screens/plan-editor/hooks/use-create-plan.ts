import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { ignoreNotFound } from '@/api/api-error';
import type { Plan } from '@/domain';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';

import type { PlanDraft } from '../plan-schemas';

export function useCreatePlan(golferId: string): (draft: PlanDraft) => Promise<Plan> {
    const { api, queries, queryClient } = useAccount();
    const { createUuid } = useServices();
    const lastAttemptRef = useRef<{ planId: string; draftJson: string } | null>(null);

    /**
     * A failed attempt may have reached the server. The same draft is replayed under the same id;
     * an edited draft replaces that attempt, because a replay would keep the old content.
     */
    async function sendDraft(draft: PlanDraft): Promise<Plan> {
        const draftJson = JSON.stringify(draft);
        if (lastAttemptRef.current?.draftJson !== draftJson) {
            if (lastAttemptRef.current) {
                await ignoreNotFound(api.deletePlan(lastAttemptRef.current.planId));
            }
            lastAttemptRef.current = { planId: createUuid(), draftJson };
        }
        return api.createPlan({ ...draft, id: lastAttemptRef.current.planId, golferId });
    }

    return useMutation({
        mutationFn: sendDraft,
        onSuccess(createdPlan) {
            queryClient.setQueryData(queries.authoredPlans.queryKey, (plans = []) => [
                createdPlan,
                ...plans.filter((plan) => plan.id !== createdPlan.id),
            ]);
            void queryClient.invalidateQueries();
        },
    }).mutateAsync;
}
