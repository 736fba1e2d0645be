import { SummaryRowCard } from '@/components/buttons/summary-row-card';
import { SectionHeader } from '@/components/layout/section-header';
import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import { IconBadge } from '@/components/primitives/badge';
import { type Plan, type Student, suggestPlanItems } from '@/domain';
import { joinDetails, joinPhrases } from '@/helpers/format-text';
import {
    useAuthoredPlansQuery,
    useStudentSessionsQuery,
    useStudentsQuery,
} from '@/hooks/use-coaching';
import { useSheet } from '@/hooks/use-sheet';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locale';

import { copyPlan } from '../copy-plan';
import type { PlanDraft } from '../plan-schemas';

function CopyPlanCard({ plans, onSelect }: { plans: Plan[]; onSelect(plan: Plan): void }) {
    const students = useStudentsQuery().data ?? [];
    const { isOpen, openSheet, closeSheet } = useSheet();
    const options = plans.map((plan) => ({
        value: plan,
        label: plan.title,
        description: joinDetails(
            students.find(({ id }) => id === plan.golferId)?.displayName,
            t('counts.drills', { count: plan.items.length }),
        ),
    }));
    return (
        <>
            <SummaryRowCard
                caption={t('planEditor.copyPlanHint')}
                title={t('planEditor.copyPlan')}
                leading={<IconBadge icon="copy" />}
                onPress={openSheet}
            />
            {isOpen && (
                <ChoiceSheet
                    label={t('planEditor.copyPlan')}
                    options={options}
                    selectedValue={undefined}
                    onSelect={onSelect}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}

export function DraftTemplates({
    student,
    onSelect,
}: {
    student: Student;
    onSelect(draft: PlanDraft): void;
}) {
    const today = useToday();
    const plans = useAuthoredPlansQuery().data ?? [];
    // Offline, the stored student list still has the last session.
    const storedSessions = student.lastSession ? [student.lastSession] : [];
    const sessions = useStudentSessionsQuery(student.id).data ?? storedSessions;
    const items = suggestPlanItems(sessions, today);
    if (items.length === 0 && plans.length === 0) return null;

    return (
        <>
            <SectionHeader title={t('planEditor.startFrom')} />
            {items.length > 0 && (
                <SummaryRowCard
                    caption={t('planEditor.suggestions')}
                    title={joinPhrases(...items.map((item) => t(`modes.${item.mode}`)))}
                    leading={<IconBadge icon="lightbulb" tone="accent" />}
                    onPress={() => onSelect({ title: '', note: '', items })}
                />
            )}
            {plans.length > 0 && (
                <CopyPlanCard plans={plans} onSelect={(plan) => onSelect(copyPlan(plan, today))} />
            )}
        </>
    );
}
