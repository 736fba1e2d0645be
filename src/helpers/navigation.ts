import { router } from 'expo-router';

import type { ModeAndTarget, PlanItem } from '@/domain';

interface SetupPrefill extends Partial<ModeAndTarget> {
    planItemId?: string;
    studentId?: string;
}

/** Falls back to Home when the back stack is empty, as it can be after a deep link. */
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
