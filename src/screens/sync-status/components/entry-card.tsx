import { Button } from '@/components/buttons/button';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { IconBadge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Fill, Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { formatErrorCode } from '@/helpers/error-message';
import { formatDateAndTime } from '@/helpers/format-dates';
import { formatModeAndTarget } from '@/helpers/format-sessions';
import { joinDetails } from '@/helpers/format-text';
import { useAccount } from '@/hooks/use-account';
import { useLocalWrite } from '@/hooks/use-local-write';
import { useSheet } from '@/hooks/use-sheet';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';
import type { QueueEntry } from '@/storage/queue-entry';

function EntryDescription({ entry }: { entry: QueueEntry }) {
    const units = useUnits();
    if (entry.entity !== 'session') {
        return <Text variant="rowTitle">{t(`sync.changes.${entry.entity}`)}</Text>;
    }

    const { payload: session, studentName } = entry;
    return (
        <>
            <Text variant="rowTitle">{formatModeAndTarget(session, units)}</Text>
            <Text variant="caption" color="textSecondary">
                {joinDetails(
                    formatDateAndTime(session.startedAt),
                    t('counts.putts', { count: session.puttCount }),
                    studentName && t('sync.forStudent', { name: studentName }),
                )}
            </Text>
        </>
    );
}

function FailedEntryActions({ entry }: { entry: QueueEntry }) {
    const { syncQueue } = useAccount();
    const attemptWrite = useLocalWrite();
    const deleteSheet = useSheet();
    return (
        <Row>
            <Button
                title={t('actions.delete')}
                variant="secondary"
                isCompact
                isFlexible
                onPress={deleteSheet.openSheet}
            />
            <Button
                title={t('actions.retry')}
                isCompact
                isFlexible
                onPress={() => attemptWrite(() => syncQueue.retryEntry(entry))}
            />
            {deleteSheet.isOpen && (
                <ConfirmSheet
                    title={t('sync.deleteTitle')}
                    message={t('sync.deleteMessage')}
                    confirmTitle={t('sync.deleteConfirm')}
                    onConfirm={() => attemptWrite(() => syncQueue.removeEntry(entry))}
                    onClose={deleteSheet.closeSheet}
                />
            )}
        </Row>
    );
}

function describeStatus({ errorCode, attempts }: QueueEntry): string {
    if (errorCode) return formatErrorCode(errorCode);
    return joinDetails(t('sync.pending'), attempts > 0 && t('sync.attempts', { count: attempts }));
}

export function EntryCard({ entry }: { entry: QueueEntry }) {
    const hasFailed = entry.errorCode !== null;
    return (
        <Card>
            <Row>
                <IconBadge icon={hasFailed ? 'cloudAlert' : 'cloudOff'} />
                <Fill>
                    <EntryDescription entry={entry} />
                    <Text variant="caption" color={hasFailed ? 'error' : 'warning'}>
                        {describeStatus(entry)}
                    </Text>
                </Fill>
            </Row>
            {hasFailed && <FailedEntryActions key={entry.id} entry={entry} />}
        </Card>
    );
}
