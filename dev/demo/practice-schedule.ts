import { range } from 'd3-array';
import { randomInt, randomLcg } from 'd3-random';

import { DAYS_PER_WEEK, DRILL_PUTT_COUNT, type SessionMode } from '@/domain';

import type { PuttingSkill } from '../generate-stroke';
import type { RandomSource } from '../random-uuid';
import type { SessionOptions } from './generate-session';

/** A session dated relative to today, for a golfer who may not have an id yet. */
export type ScheduledSession = Omit<SessionOptions, 'golferId' | 'startedAt'> & { daysAgo: number };

interface PracticePeriod {
    seed: number;
    weekCount: number;
    /** The day of the period's last session. */
    endDaysAgo: number;
    /** Weeks without practice, counted back from the last week, which is 0. */
    gapWeeks?: number[];
    initialSkill: PuttingSkill;
    finalSkill: PuttingSkill;
}

/** The sessions of one week, in days before its end. */
const WEEKLY_ROUTINE: { dayOffset: number; mode: SessionMode; probability: number }[] = [
    { dayOffset: 0, mode: 'distance', probability: 1 },
    { dayOffset: 2, mode: 'free', probability: 0.9 },
    { dayOffset: 3, mode: 'startLine', probability: 0.6 },
    { dayOffset: 4, mode: 'distance', probability: 0.5 },
    { dayOffset: 5, mode: 'consistency', probability: 0.5 },
];
const DISTANCES_M = [2, 3, 3, 3, 6, 6, 10];
const GREENS = [
    { surface: 'outdoor', stimp: 9 },
    { surface: 'outdoor', stimp: 9.5 },
    { surface: 'outdoor', stimp: 10 },
    { surface: 'indoor', stimp: 11 },
] as const;
const NOTES = [
    'Lighter grip today.',
    'Ball a little further forward in the stance.',
    'Quick one before work.',
    'Counting one-two through the stroke.',
    'Kept my head still until the ball stopped.',
];
const NOTE_PROBABILITY = 0.12;
const MISHIT_PROBABILITY = 0.15;
const FREE_PUTT_COUNT = { min: 18, max: 42 };
const MAX_SEED = 2 ** 28;

function sampleItem<Item>(items: readonly Item[], randomSource: RandomSource): Item | undefined {
    return items[Math.floor(randomSource() * items.length)];
}

/** Improvement accelerates, so that the short ranges of Progress show it too. */
function interpolateSkill(period: PracticePeriod, weeksAgo: number): PuttingSkill {
    const { initialSkill, finalSkill } = period;
    const progress = (1 - weeksAgo / period.weekCount) ** 2;
    const interpolateField = (field: keyof PuttingSkill) =>
        initialSkill[field] + (finalSkill[field] - initialSkill[field]) * progress;
    return {
        startLineBiasDeg: interpolateField('startLineBiasDeg'),
        startLineSdDeg: interpolateField('startLineSdDeg'),
        speedSdPct: interpolateField('speedSdPct'),
    };
}

function sampleSessionOptions(mode: SessionMode, randomSource: RandomSource) {
    const sampleInteger = (min: number, max: number) => randomInt.source(randomSource)(min, max)();
    return {
        ...sampleItem(GREENS, randomSource),
        mode,
        seed: sampleInteger(1, MAX_SEED),
        distanceM: sampleItem(DISTANCES_M, randomSource),
        puttCount:
            mode === 'free'
                ? sampleInteger(FREE_PUTT_COUNT.min, FREE_PUTT_COUNT.max)
                : DRILL_PUTT_COUNT,
        hasMishit: randomSource() < MISHIT_PROBABILITY,
        note: randomSource() < NOTE_PROBABILITY ? sampleItem(NOTES, randomSource) : '',
    };
}

/** Returns a few sessions a week for the weeks of `period`. */
export function schedulePractice(period: PracticePeriod): ScheduledSession[] {
    const randomSource = randomLcg(period.seed);
    const practiceWeeks = range(period.weekCount).filter(
        (week) => !period.gapWeeks?.includes(week),
    );
    return practiceWeeks.flatMap((weeksAgo) =>
        WEEKLY_ROUTINE.filter(({ probability }) => randomSource() < probability).map(
            ({ dayOffset, mode }) => ({
                ...sampleSessionOptions(mode, randomSource),
                daysAgo: period.endDaysAgo + weeksAgo * DAYS_PER_WEEK + dayOffset,
                skill: interpolateSkill(period, weeksAgo),
            }),
        ),
    );
}
