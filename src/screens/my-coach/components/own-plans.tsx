import { Button } from '@/components/buttons/button';
import { DoneMark } from '@/components/coaching/done-mark';
import { PlanCard } from '@/components/coaching/plan-card';
import { PlanItemRow } from '@/components/coaching/plan-item-row';
import { SectionHeader } from '@/components/layout/section-header';
import { Touchable } from '@/components/primitives/touchable';
import { updatePlanItem } from '@/crud/plans';
import type { Plan, PlanItem } from '@/domain';
import { formatModeAndTarget } from '@/helpers/format-sessions';
import { startPlanItem } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useLocalWrite } from '@/hooks/use-local-write';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

function OwnPlanItem({ item }: { item: PlanItem }) {
    const account = useAccount();
    const attemptWrite = useLocalWrite();
    const drill = formatModeAndTarget(item, useUnits());
    const checkbox = (
        <Touchable
            role="checkbox"
            aria-checked={item.done}
            label={t('plans.markDone', { drill })}
            onPress={() => attemptWrite(() => updatePlanItem(account, item.id, !item.done))}
        >
            <DoneMark isDone={item.done} />
        </Touchable>
    );
    return (
        <PlanItemRow item={item} mark={checkbox}>
            {!item.done && (
                <Button
                    title={t('plans.start')}
                    label={t('plans.startItem', { drill })}
                    isCompact
                    onPress={() => startPlanItem(item)}
                />
            )}
        </PlanItemRow>
    );
}

export function OwnPlans({ plans }: { plans: Plan[] }) {
    if (plans.length === 0) return null;
    return (
        <>
            <SectionHeader title={t('plans.title')} />
            {plans.map((plan) => (
                <PlanCard
                    key={plan.id}
                    plan={plan}
                    renderItem={(item) => <OwnPlanItem item={item} />}
                />
            ))}
        </>
    );
}
