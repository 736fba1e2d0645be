import { addDays, getLocalDate, type Plan } from '@/domain';

import type { PuttingSkill } from '../generate-stroke';
import { assignPlan, type DemoAccount, uploadSessions } from './demo-account';
import { schedulePractice, type ScheduledSession } from './practice-schedule';

const INITIAL_SKILL: PuttingSkill = { startLineBiasDeg: 1.7, startLineSdDeg: 1.5, speedSdPct: 8.5 };
const PRE_PLAN_SKILL: PuttingSkill = {
    startLineBiasDeg: 0.9,
    startLineSdDeg: 0.7,
    speedSdPct: 4.2,
};
const CURRENT_SKILL: PuttingSkill = { startLineBiasDeg: 0.7, startLineSdDeg: 0.6, speedSdPct: 3.6 };
const START_LINE_DRILL_SKILL = { ...CURRENT_SKILL, startLineBiasDeg: 0.25, startLineSdDeg: 0.45 };
/** The bias exceeds the 1° threshold, so that the latest session has start-line advice. */
const DISTANCE_DRILL_SKILL = { ...CURRENT_SKILL, startLineBiasDeg: 1.1, startLineSdDeg: 0.45 };

const COACH_RUN_SESSIONS: ScheduledSession[] = [
    {
        daysAgo: 4,
        seed: 121,
        puttCount: 34,
        skill: CURRENT_SKILL,
        note: 'Shoulders open at address. Square them up before the takeaway.',
    },
    { daysAgo: 27, seed: 30, puttCount: 26, skill: PRE_PLAN_SKILL, surface: 'indoor', stimp: 11 },
];

function assignWinterPlan(coach: DemoAccount, golfer: DemoAccount): Promise<Plan> {
    const today = getLocalDate(new Date());
    return assignPlan(coach, golfer, {
        title: 'Winter pace work',
        note: 'Same tempo, longer backswing.',
        items: [
            { mode: 'startLine', targetDistanceM: null, reps: 2, dueDate: addDays(today, -2) },
            { mode: 'consistency', targetDistanceM: null, reps: 3, dueDate: addDays(today, 2) },
            { mode: 'distance', targetDistanceM: 3, reps: 2, dueDate: addDays(today, 7) },
        ],
    });
}

function scheduleLastWeek({ items: [startLineItem, consistencyItem] }: Plan): ScheduledSession[] {
    const startLineRound = {
        mode: 'startLine',
        skill: START_LINE_DRILL_SKILL,
        planItemId: startLineItem?.id,
    } as const;
    return [
        { daysAgo: 1, seed: 112, mode: 'distance', distanceM: 3, skill: DISTANCE_DRILL_SKILL },
        { daysAgo: 3, seed: 3, ...startLineRound },
        {
            daysAgo: 6,
            seed: 31,
            mode: 'consistency',
            skill: CURRENT_SKILL,
            planItemId: consistencyItem?.id,
        },
        { daysAgo: 7, seed: 98, ...startLineRound, skill: PRE_PLAN_SKILL },
    ];
}

/** Loads a year of improving practice, and a plan with a done, a started and an open item. */
export async function loadDemoGolfer(coach: DemoAccount, golfer: DemoAccount): Promise<void> {
    const plan = await assignWinterPlan(coach, golfer);
    const earlierSessions = schedulePractice({
        seed: 1,
        weekCount: 51,
        endDaysAgo: 9,
        gapWeeks: [16, 27, 28, 41],
        initialSkill: INITIAL_SKILL,
        finalSkill: PRE_PLAN_SKILL,
    });
    await uploadSessions(golfer, [...scheduleLastWeek(plan), ...earlierSessions]);
    await uploadSessions(coach, COACH_RUN_SESSIONS, golfer);
}
