import type { EvaluatedStroke, ModeAndTarget, SessionMode, TrendMetric, Units } from '@/domain';
import { t } from '@/locale';

import {
    formatAngle,
    formatPercent,
    formatTarget,
    getDistanceQuantity,
    getSpeedQuantity,
    getSpinQuantity,
    getStartLineQuantity,
    type Quantity,
} from './format-measurements';
import { joinDetails, NO_VALUE } from './format-text';

export const PUTT_READINGS = ['speed', 'distance', 'startLine', 'launch', 'spin'] as const;

export type PuttReading = (typeof PUTT_READINGS)[number];

/** Returns "Distance · 3 m" or "Free practice". */
export function formatModeAndTarget(
    { mode, targetDistanceM }: ModeAndTarget,
    units: Units,
): string {
    const target = targetDistanceM !== null && formatTarget(targetDistanceM, units);
    return joinDetails(t(`modes.${mode}`), target);
}

export function formatShortMode(mode: SessionMode): string {
    return mode === 'free' ? t('freeModeShort') : t(`modes.${mode}`);
}

export function formatTrendValue(metric: TrendMetric, value: number | null): string {
    if (value === null) return NO_VALUE;
    return metric === 'startLineError' ? formatAngle(value) : formatPercent(value);
}

export function getPuttQuantities(
    putt: EvaluatedStroke,
    units: Units,
): Record<PuttReading, Quantity> {
    return {
        speed: getSpeedQuantity(putt.speedMs, units),
        distance: getDistanceQuantity(putt.estDistanceM, units),
        startLine: getStartLineQuantity(putt.startLineDeg),
        launch: { value: formatAngle(putt.launchDeg) },
        spin: getSpinQuantity(putt.spinRpm),
    };
}
