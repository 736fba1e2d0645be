import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';
import { StatusPanel } from '@/components/feedback/status-panel';
import { FieldError } from '@/components/forms/field-error';
import { CardList } from '@/components/layout/card-list';
import { StackScreen } from '@/components/layout/stack-screen';
import { formatErrorCode } from '@/helpers/error-message';
import { useAccount } from '@/hooks/use-account';
import { useSyncQueue } from '@/hooks/use-sync';
import { t } from '@/locale';

import { EntryCard } from './components/entry-card';

export function SyncStatusScreen() {
    const { syncWorker } = useAccount();
    const { isRunning, errorCode } = useStore(syncWorker.store);
    const { pendingEntries, failedEntries } = useSyncQueue();
    const requestSync = () => syncWorker.requestSync();

    const footer = (
        <>
            <FieldError message={errorCode && formatErrorCode(errorCode)} isInset />
            <Button
                title={t('sync.syncNow')}
                icon="refreshCw"
                isLoading={isRunning}
                onPress={requestSync}
            />
        </>
    );
    return (
        <StackScreen title={t('sync.title')} footer={footer}>
            <CardList
                data={[...failedEntries, ...pendingEntries]}
                keyExtractor={(entry) => entry.id}
                renderItem={({ item: entry }) => <EntryCard entry={entry} />}
                emptyState={
                    <StatusPanel
                        icon="cloudCheck"
                        isPositive
                        title={t('sync.syncedTitle')}
                        message={t('sync.syncedMessage')}
                    />
                }
                onRefresh={requestSync}
            />
        </StackScreen>
    );
}
