import {
    calculatePaceDifferencePct,
    calculateRunningScore,
    convertFromMeters,
    convertSpeed,
    type EvaluatedStroke,
    type ModeAndTarget,
    getStopReason,
    roundHalfUp,
    type Units,
} from '@/domain';
import { t } from '@/locale';

import {
    formatLengthError,
    formatPaceDifference,
    roundLength,
    roundStartLine,
} from './format-measurements';
import { joinPhrases } from './format-text';

interface PuttInSession {
    putt: EvaluatedStroke;
    earlierPutts: readonly EvaluatedStroke[];
    session: ModeAndTarget;
}

function describeLength(lengthM: number, units: Units): string {
    const { amount, scale } = roundLength(lengthM, units);
    return t(`speech.${scale}.${units}`, { count: amount });
}

function describeDistance(distanceM: number, units: Units): string {
    const count = roundHalfUp(convertFromMeters(distanceM, units), 1);
    return t(`speech.distance.${units}`, { count });
}

function describeStartLine(startLineDeg: number): string {
    const { angleDeg, side } = roundStartLine(startLineDeg);
    if (!side) return t('speech.straight');
    return t('speech.startLine', { count: angleDeg, side: t(`sides.${side}`) });
}

function describePace({ putt, earlierPutts }: PuttInSession, units: Units): string {
    const differencePct = calculatePaceDifferencePct(putt, earlierPutts);
    if (differencePct !== null) return formatPaceDifference(differencePct);

    const count = roundHalfUp(convertSpeed(putt.speedMs, units), 1);
    return joinPhrases(t('live.paceSet'), t(`speech.speed.${units}`, { count }));
}

function describePutt(puttInSession: PuttInSession, units: Units): string {
    const { putt, session } = puttInSession;
    if (putt.excluded) return t('live.notCounted');
    if (session.mode === 'consistency') return describePace(puttInSession, units);

    const startLine = describeStartLine(putt.startLineDeg);
    if (putt.score === null) {
        return joinPhrases(describeDistance(putt.estDistanceM, units), startLine);
    }

    const trainedValue =
        session.targetDistanceM === null
            ? startLine
            : formatLengthError(putt.estDistanceM - session.targetDistanceM, units, describeLength);
    return joinPhrases(trainedValue, t('counts.points', { count: putt.score }));
}

/** Returns the utterance for a putt: the mode's primary value, then the stop reason, if any. */
export function createSpokenResult(puttInSession: PuttInSession, units: Units): string {
    const { putt, earlierPutts, session } = puttInSession;
    const putts = [...earlierPutts, putt];
    const result = describePutt(puttInSession, units);
    const stopReason = getStopReason(putts, session.mode);
    if (!stopReason) return result;

    const score = calculateRunningScore(putts, session.mode) ?? 0;
    return `${result}. ${t(`speech.${stopReason}`, { score })}`;
}
