import { router } from 'expo-router';

import { FieldError } from '@/components/forms/field-error';
import { SettingsButton, SettingsGroup } from '@/components/layout/settings-group';
import { useCsvExport } from '@/hooks/use-csv-export';
import { useIsHistoryComplete, useSessions } from '@/hooks/use-sessions';
import { useSyncErrorCode, useSyncQueue } from '@/hooks/use-sync';
import { t } from '@/locale';

function useSyncSummary(): string {
    const { pendingEntries, failedEntries } = useSyncQueue();
    const syncErrorCode = useSyncErrorCode();
    if (failedEntries.length > 0) return t('sync.failedCount', { count: failedEntries.length });
    if (pendingEntries.length > 0) return t('sync.pendingCount', { count: pendingEntries.length });
    return t(syncErrorCode ? 'sync.offline' : 'sync.upToDate');
}

/** Returns the text that explains a disabled export, or undefined if the export is enabled. */
function getExportBlocker(sessionCount: number, isHistoryComplete: boolean): string | undefined {
    if (!isHistoryComplete) return t('profile.stillRestoring');
    return sessionCount === 0 ? t('profile.nothingToExport') : undefined;
}

export function DataSettings() {
    const sessions = useSessions();
    const syncSummary = useSyncSummary();
    const exportBlocker = getExportBlocker(sessions.length, useIsHistoryComplete());
    const csvExport = useCsvExport('rollmark-putts.csv');
    return (
        <>
            <SettingsGroup>
                <SettingsButton
                    icon="refreshCw"
                    title={t('sync.title')}
                    value={syncSummary}
                    onPress={() => router.navigate('/settings/sync')}
                />
                <SettingsButton
                    icon="share"
                    title={t('profile.exportPutts')}
                    value={exportBlocker}
                    disabled={exportBlocker !== undefined || csvExport.isPending}
                    onPress={() => csvExport.mutate(sessions)}
                />
            </SettingsGroup>
            <FieldError message={csvExport.error && t('sessionDetail.exportFailed')} isInset />
        </>
    );
}
