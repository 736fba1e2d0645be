import { router } from 'expo-router';

import type { Exercise, PlanItem } from '@/domain';

interface SetupPrefill extends Partial<Exercise> {
    planItemId?: string;
    studentId?: string;
}

/** A screen opened from a link has nothing behind it. */
export function goBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

export function goHome(): void {
    router.dismissTo('/');
}

export function openPairBall(): void {
    router.navigate('/pair-ball');
}

export function openSessionSetup({ targetDistanceM, ...params }: SetupPrefill): void {
    router.navigate({
        pathname: '/practice/setup',
        params: targetDistanceM ? { ...params, targetDistanceM } : params,
    });
}

export function startPlanItem({ id, mode, targetDistanceM }: PlanItem): void {
    openSessionSetup({ mode, targetDistanceM, planItemId: id });
}

export function openLivePutting(): void {
    router.navigate('/practice/live');
}
