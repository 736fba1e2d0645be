import {
    type AdviceCode,
    calculateMissDistance,
    estimateDistanceSpread,
    estimateRollDistance,
    getBiasDirection,
    MIN_RELIABLE_PUTT_COUNT,
    type SessionSetup,
    type SessionSummary,
    type Units,
} from '@/domain';
import { t } from '@/locale';

import {
    formatAngle,
    formatApproximateDistance,
    formatLength,
    formatPercent,
    formatTarget,
} from './format-measurements';
import { joinSentences } from './format-text';

export type AdvisedSession = SessionSetup & SessionSummary;

function describeStartLineError({ avgStartLineDeg, avgAbsStartLineDeg }: AdvisedSession): string {
    const angle = formatAngle(avgAbsStartLineDeg);
    const direction = getBiasDirection(avgStartLineDeg);
    if (direction === 'both') return t('advice.startLineBothSides', { angle });

    const side = t(`sides.${direction}`);
    const isOneSided = formatAngle(Math.abs(avgStartLineDeg)) === angle;
    return t(isOneSided ? 'advice.startLineOneSide' : 'advice.startLineBiased', { angle, side });
}

function explainStartLine(session: AdvisedSession, units: Units): string {
    const missDistanceM = calculateMissDistance(session.avgAbsStartLineDeg);
    return joinSentences(
        describeStartLineError(session),
        t('advice.startLineCost', { distance: formatApproximateDistance(missDistanceM, units) }),
    );
}

function explainSpeedControl(
    { avgSpeed, speedSdPct, stimp }: AdvisedSession,
    units: Units,
): string {
    const distanceM = estimateRollDistance(avgSpeed, stimp);
    return joinSentences(
        t('advice.speedEvidence', { spread: formatPercent(speedSdPct) }),
        t('advice.speedCost', {
            error: formatLength(estimateDistanceSpread(speedSdPct, distanceM), units),
            distance: formatApproximateDistance(distanceM, units),
        }),
    );
}

function explainDistanceControl(session: AdvisedSession, units: Units): string {
    const { avgDistanceErrorPct, targetDistanceM } = session;
    if (avgDistanceErrorPct === null || targetDistanceM === null) return '';

    return joinSentences(
        t('advice.distanceEvidence', { error: formatPercent(avgDistanceErrorPct) }),
        t('advice.distanceCost', {
            error: formatLength((avgDistanceErrorPct / 100) * targetDistanceM, units),
            distance: formatTarget(targetDistanceM, units),
        }),
    );
}

function explainWithinThresholds(session: AdvisedSession): string {
    const angle = formatAngle(session.avgAbsStartLineDeg);
    if (session.puttCount === 1) return t('advice.singlePuttEvidence', { angle });
    return t('advice.withinThresholdsEvidence', {
        angle,
        spread: formatPercent(session.speedSdPct),
    });
}

function describeEvidence(code: AdviceCode, session: AdvisedSession, units: Units): string {
    switch (code) {
        case 'startLine':
            return explainStartLine(session, units);
        case 'speedControl':
            return explainSpeedControl(session, units);
        case 'distanceControl':
            return explainDistanceControl(session, units);
        case 'withinThresholds':
            return explainWithinThresholds(session);
    }
}

/** Returns the statistic of `session` that triggered `code`, its effect, and any caveats. */
export function explainAdvice(code: AdviceCode, session: AdvisedSession, units: Units): string {
    const { mode, puttCount } = session;
    return joinSentences(
        describeEvidence(code, session, units),
        code === 'speedControl' && mode === 'free' && t('advice.freePracticeCaveat'),
        puttCount < MIN_RELIABLE_PUTT_COUNT && t('advice.smallSample', { count: puttCount }),
    );
}
