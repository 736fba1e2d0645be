import { least } from 'd3-array';

import { ADVICE_DRILL_MODES } from './advice';
import { addDays, DAYS_PER_WEEK, type LocalDate } from './calendar';
import { DRILL_MODES } from './drills';
import type { Plan, PlanItem, PlanItemCreate, Session } from './types';

export const DEFAULT_PLAN_REPS = 2;

const RECENT_ADVICE_SESSION_COUNT = 5;

export function listOpenPlanItems(plans: readonly Plan[]): PlanItem[] {
    return plans.flatMap((plan) => plan.items).filter((item) => !item.done);
}

/** Returns the open item with the earliest due date, or else the first open item. */
export function findNextPlanItem(plans: readonly Plan[]): PlanItem | undefined {
    const openItems = listOpenPlanItems(plans);
    const datedItems = openItems.filter((item) => item.dueDate !== null);
    return least(datedItems, (item) => item.dueDate) ?? openItems[0];
}

export function isPastDue(dueDate: LocalDate | null, today: LocalDate): boolean {
    return dueDate !== null && dueDate < today;
}

/** Returns `item` after one more complete round. The round that reaches `reps` marks it done. */
export function addCompletedRound(item: PlanItem, score: number): PlanItem {
    const completedRoundCount = item.completedRoundCount + 1;
    return {
        ...item,
        completedRoundCount,
        bestScore: Math.max(score, item.bestScore ?? 0),
        done: item.done || completedRoundCount === item.reps,
    };
}

/** Returns one item per drill mode in the recent advice. `sessions` must be newest first. */
export function suggestPlanItems(sessions: readonly Session[], today: LocalDate): PlanItemCreate[] {
    const recentSessions = sessions.slice(0, RECENT_ADVICE_SESSION_COUNT);
    return DRILL_MODES.flatMap((mode) => {
        const session = recentSessions.find(({ advice }) =>
            advice.some((code) => code !== 'withinThresholds' && ADVICE_DRILL_MODES[code] === mode),
        );
        if (!session) return [];

        return {
            mode,
            targetDistanceM: mode === 'distance' ? session.targetDistanceM : null,
            reps: DEFAULT_PLAN_REPS,
            dueDate: addDays(today, DAYS_PER_WEEK),
        };
    });
}
