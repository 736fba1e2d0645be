import { isPastDue, type LocalDate, type PlanItem } from '@/domain';
import { t } from '@/locale';

import { formatRelativeDay } from './format-dates';

export function formatRounds({ completedRoundCount, reps }: PlanItem): string {
    return t('plans.rounds', { completed: completedRoundCount, count: reps });
}

export function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
    const day = formatRelativeDay(dueDate, today);
    return t(isPastDue(dueDate, today) ? 'plans.overdue' : 'plans.due', { day });
}
