import { useSyncErrorCode, useSyncQueue } from '@/hooks/use-sync';
import { t } from '@/locale';

import { SyncFailedBanner, SyncPendingBanner } from './sync-banners';

/** Pending entries are shown only after a failed run, so a normal upload causes no layout shift. */
export function SyncNotice() {
    const { pendingEntries, failedEntries } = useSyncQueue();
    const syncErrorCode = useSyncErrorCode();

    if (failedEntries.length > 0) {
        return (
            <SyncFailedBanner message={t('sync.failedMessage', { count: failedEntries.length })} />
        );
    }
    if (syncErrorCode && pendingEntries.length > 0) {
        return (
            <SyncPendingBanner
                message={t('sync.pendingMessage', { count: pendingEntries.length })}
            />
        );
    }
    return null;
}
