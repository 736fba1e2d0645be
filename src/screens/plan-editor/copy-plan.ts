import { addDays, countDaysBetween, getLocalDate, type LocalDate, type Plan } from '@/domain';

import type { PlanDraft } from './plan-schemas';

/** The offset of each `dueDate` from `plan.createdAt` becomes its offset from `today`. */
export function copyPlan(plan: Plan, today: LocalDate): PlanDraft {
    const createdDate = getLocalDate(plan.createdAt);
    const shiftDate = (date: LocalDate) =>
        addDays(today, Math.max(0, countDaysBetween(createdDate, date)));
    return {
        title: plan.title,
        note: plan.note,
        items: plan.items.map(({ mode, targetDistanceM, reps, dueDate }) => ({
            mode,
            targetDistanceM,
            reps,
            dueDate: dueDate && shiftDate(dueDate),
        })),
    };
}
