import {
    calculatePaceDifferencePct,
    type ModeAndTarget,
    ON_LINE_LIMIT_DEG,
    type Putt,
    type SessionMode,
    type Units,
} from '@/domain';
import {
    formatLengthError,
    formatPaceDifference,
    getStartLineQuantity,
    type Quantity,
} from '@/helpers/format-measurements';
import { getPuttQuantities, type PuttReading } from '@/helpers/format-sessions';
import { joinDetails } from '@/helpers/format-text';
import { t } from '@/locale';

/** The reading that `LatestPuttCard` displays as its primary value in each mode. */
export const LEAD_READINGS: Record<SessionMode, PuttReading> = {
    free: 'distance',
    distance: 'distance',
    startLine: 'startLine',
    consistency: 'speed',
};

export function getLeadQuantity(putt: Putt, mode: SessionMode, units: Units): Quantity {
    if (mode === 'startLine') return getStartLineQuantity(putt.startLineDeg, 'sides');
    return getPuttQuantities(putt, units)[LEAD_READINGS[mode]];
}

export function describeLeadReading(
    putt: Putt,
    earlierPutts: readonly Putt[],
    { mode, targetDistanceM }: ModeAndTarget,
    units: Units,
): string {
    if (putt.excluded) return t('live.notCounted');
    if (targetDistanceM !== null) {
        return joinDetails(
            t('putt.distance'),
            formatLengthError(putt.estDistanceM - targetDistanceM, units),
        );
    }
    if (mode === 'startLine') {
        return t(Math.abs(putt.startLineDeg) <= ON_LINE_LIMIT_DEG ? 'live.onLine' : 'live.offLine');
    }
    if (mode === 'consistency') {
        const differencePct = calculatePaceDifferencePct(putt, earlierPutts);
        return differencePct === null ? t('live.paceSet') : formatPaceDifference(differencePct);
    }
    return t('live.levelGreenEstimate');
}
