import { router } from 'expo-router';

import { useIsHistoryComplete } from '@/hooks/use-sessions';
import { useSyncErrorCode } from '@/hooks/use-sync';
import { t } from '@/locale';

import { Banner } from './banner';

export function SyncFailedBanner({ message }: { message: string }) {
    return (
        <Banner
            tone="error"
            icon="cloudAlert"
            title={t('sync.failed')}
            message={message}
            action={{ title: t('sync.review'), onPress: () => router.navigate('/settings/sync') }}
        />
    );
}

export function SyncPendingBanner({ message }: { message: string }) {
    return <Banner tone="warning" icon="cloudOff" title={t('sync.pending')} message={message} />;
}

/** Shows the progress of the first download, and nothing once it is complete. */
export function RestoreBanner({ sessionCount }: { sessionCount: number }) {
    const isHistoryComplete = useIsHistoryComplete();
    const syncErrorCode = useSyncErrorCode();
    if (isHistoryComplete) return null;

    const messageKey = syncErrorCode ? 'sync.restoringPaused' : 'sync.restoringMessage';
    return (
        <Banner
            tone="neutral"
            icon="cloudDownload"
            title={t('sync.restoringTitle')}
            message={t(messageKey, { count: sessionCount })}
        />
    );
}
