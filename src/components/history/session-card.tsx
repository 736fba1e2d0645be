import type { Session, Units } from '@/domain';
import { formatDateAndTime } from '@/helpers/format-dates';
import { formatAngle, formatPercent } from '@/helpers/format-measurements';
import { formatModeAndTarget } from '@/helpers/format-sessions';
import { joinDetails, joinPhrases } from '@/helpers/format-text';
import { useSessionQueueEntry } from '@/hooks/use-sync';
import { t } from '@/locale';
import type { QueueEntry } from '@/storage/queue-entry';
import type { ColorName } from '@/theme/colors';

import { RowCard } from '../buttons/row-card';
import { IconBadge } from '../primitives/badge';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { Row } from '../primitives/row';
import { Text } from '../primitives/text';
import { MODE_ICONS } from '../sessions/session-options';

function describeResult(session: Session): string {
    if (session.runByDisplayName) return t('history.withCoach', { name: session.runByDisplayName });
    if (session.avgDistanceErrorPct !== null) {
        return t('history.error', { percent: formatPercent(session.avgDistanceErrorPct) });
    }
    if (session.mode === 'consistency' && session.puttCount > 1) {
        return t('history.spread', { percent: formatPercent(session.speedSdPct) });
    }
    return t('history.offLine', { angle: formatAngle(session.avgAbsStartLineDeg) });
}

function getStatusLine(
    session: Session,
    queueEntry: QueueEntry | undefined,
): { text: string; color: ColorName; icon?: IconName } {
    if (queueEntry?.errorCode) {
        return { text: t('sync.failed'), color: 'error', icon: 'cloudAlert' };
    }
    if (queueEntry) return { text: t('sync.pending'), color: 'warning', icon: 'cloudOff' };

    const puttCount = t('counts.putts', { count: session.puttCount });
    return { text: joinDetails(puttCount, describeResult(session)), color: 'textSecondary' };
}

function SessionScore({ score, isBest }: { score: number; isBest: boolean }) {
    return (
        <Row gap={5}>
            {isBest && <Icon name="trophy" color="accentText" size={17} />}
            <Text variant="metric" color={isBest ? 'accentText' : 'textPrimary'}>
                {score}
            </Text>
        </Row>
    );
}

interface SessionCardProps {
    session: Session;
    units: Units;
    isBest: boolean;
    onOpen(sessionId: string): void;
}

export function SessionCard({ session, units, isBest, onOpen }: SessionCardProps) {
    const { id, mode, score, startedAt } = session;
    const status = getStatusLine(session, useSessionQueueEntry(id));
    const title = formatModeAndTarget(session, units);
    const startTime = formatDateAndTime(startedAt);
    const scoreLabel = score !== null && t('summary.scoreLabel', { score });
    return (
        <RowCard
            label={joinPhrases(
                title,
                startTime,
                status.text,
                scoreLabel,
                isBest && t('summary.personalBest'),
            )}
            testID="session-card"
            leading={<IconBadge icon={MODE_ICONS[mode]} />}
            trailing={score !== null && <SessionScore score={score} isBest={isBest} />}
            onPress={() => onOpen(id)}
        >
            <Text variant="label" color="textSecondary">
                {startTime}
            </Text>
            <Text variant="rowTitle">{title}</Text>
            <Row gap={5}>
                {status.icon && <Icon name={status.icon} color={status.color} size={14} />}
                <Text variant="caption" color={status.color} numberOfLines={2}>
                    {status.text}
                </Text>
            </Row>
        </RowCard>
    );
}
