import { useState } from 'react';

import { StatusPanel } from '@/components/feedback/status-panel';
import { SyncFailedBanner, SyncPendingBanner } from '@/components/feedback/sync-banners';
import { StackScreen } from '@/components/layout/stack-screen';
import { SavedSession } from '@/components/sessions/saved-session';
import { SessionNotFound } from '@/components/sessions/session-not-found';
import { readSessionPutts } from '@/crud/sessions';
import { formatErrorCode } from '@/helpers/error-message';
import { formatDateAndTime } from '@/helpers/format-dates';
import { goBack, openSessionSetup } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useSessions } from '@/hooks/use-sessions';
import { useSessionQueueEntry } from '@/hooks/use-sync';
import { t } from '@/locale';

import { SessionActions } from './components/session-actions';

function SyncBanner({ sessionId }: { sessionId: string }) {
    const queueEntry = useSessionQueueEntry(sessionId);
    if (!queueEntry) return null;
    if (queueEntry.errorCode) {
        return <SyncFailedBanner message={formatErrorCode(queueEntry.errorCode)} />;
    }
    return <SyncPendingBanner message={t('sync.pendingSession')} />;
}

export function SessionDetailScreen({ sessionId }: { sessionId: string }) {
    const account = useAccount();
    const sessions = useSessions();
    const [isDeleted, setIsDeleted] = useState(false);
    const session = sessions.find(({ id }) => id === sessionId);
    if (!session) return isDeleted ? <StackScreen /> : <SessionNotFound />;

    function leaveDeletedSession(): void {
        setIsDeleted(true);
        goBack();
    }

    const putts = readSessionPutts(account, session.id);
    return (
        <StackScreen
            title={formatDateAndTime(session.startedAt)}
            footer={<SessionActions session={session} onDeleted={leaveDeletedSession} />}
        >
            {putts.length > 0 ? (
                <SavedSession
                    session={session}
                    putts={putts}
                    golferSessions={sessions}
                    banner={<SyncBanner sessionId={sessionId} />}
                    onOpenDrill={openSessionSetup}
                />
            ) : (
                <StatusPanel
                    icon="cloudDownload"
                    title={t('requestFailed')}
                    message={t('sessionDetail.puttsUnavailable')}
                />
            )}
        </StackScreen>
    );
}
