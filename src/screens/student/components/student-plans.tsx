import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { ignoreNotFound } from '@/api/api-error';
import { Button } from '@/components/buttons/button';
import { DoneMark } from '@/components/coaching/done-mark';
import { NoPlans } from '@/components/coaching/no-plans';
import { PlanCard } from '@/components/coaching/plan-card';
import { PlanItemRow } from '@/components/coaching/plan-item-row';
import { QueryPlaceholder } from '@/components/feedback/query-placeholder';
import { CardList } from '@/components/layout/card-list';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import type { PlanItem } from '@/domain';
import { useAccount } from '@/hooks/use-account';
import { useAuthoredPlansQuery } from '@/hooks/use-coaching';
import { t } from '@/locale';

function renderReadOnlyItem(item: PlanItem) {
    const mark = (
        <View accessible role="img" aria-label={t(item.done ? 'plans.done' : 'plans.notDone')}>
            <DoneMark isDone={item.done} />
        </View>
    );
    return <PlanItemRow item={item} mark={mark} />;
}

function DeletePlanSheet({ planId, onClose }: { planId: string; onClose(): void }) {
    const { api, queries, queryClient } = useAccount();
    const deleteMutation = useMutation({
        mutationFn: () => ignoreNotFound(api.deletePlan(planId)),
        onSuccess() {
            queryClient.setQueryData(queries.authoredPlans.queryKey, (plans) =>
                plans?.filter((plan) => plan.id !== planId),
            );
            void queryClient.invalidateQueries();
            onClose();
        },
    });
    return (
        <ConfirmSheet
            title={t('plans.deleteTitle')}
            message={t('plans.deleteMessage')}
            confirmTitle={t('sync.deleteConfirm')}
            mutation={deleteMutation}
            onConfirm={deleteMutation.mutate}
            onClose={onClose}
        />
    );
}

export function StudentPlans({ studentId }: { studentId: string }) {
    const plansQuery = useAuthoredPlansQuery();
    const [planIdToDelete, setPlanIdToDelete] = useState<string | null>(null);
    if (!plansQuery.data) return <QueryPlaceholder query={plansQuery} />;

    return (
        <>
            <CardList
                data={plansQuery.data.filter((plan) => plan.golferId === studentId)}
                keyExtractor={(plan) => plan.id}
                renderItem={({ item: plan }) => (
                    <PlanCard plan={plan} renderItem={renderReadOnlyItem}>
                        <Button
                            title={t('plans.delete')}
                            icon="trash"
                            variant="secondary"
                            isCompact
                            onPress={() => setPlanIdToDelete(plan.id)}
                        />
                    </PlanCard>
                )}
                emptyState={<NoPlans message={t('student.noPlansMessage')} />}
                onRefresh={plansQuery.refetch}
            />
            {planIdToDelete && (
                <DeletePlanSheet planId={planIdToDelete} onClose={() => setPlanIdToDelete(null)} />
            )}
        </>
    );
}
