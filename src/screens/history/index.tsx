import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/buttons/button';
import { ListSkeleton } from '@/components/feedback/list-skeleton';
import { RestoreBanner } from '@/components/feedback/sync-banners';
import { DateFilter } from '@/components/history/date-filter';
import { ModeFilter } from '@/components/history/mode-filter';
import { NoSessions } from '@/components/history/no-sessions';
import { SessionList } from '@/components/history/session-list';
import { TabScreen } from '@/components/layout/tab-screen';
import { Toolbar } from '@/components/layout/toolbar';
import type { SessionFilter } from '@/domain';
import { openSessionSetup } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useIsHistoryComplete, useSessions } from '@/hooks/use-sessions';
import { t } from '@/locale';

function NoOwnSessions() {
    return (
        <NoSessions message={t('history.emptyMessage')}>
            <Button
                title={t('history.startPractice')}
                isCompact
                onPress={() => openSessionSetup({ mode: 'free' })}
            />
        </NoSessions>
    );
}

export function HistoryScreen() {
    const { syncWorker } = useAccount();
    const sessions = useSessions();
    const isHistoryComplete = useIsHistoryComplete();
    const [filter, setFilter] = useState<SessionFilter>({});
    const hasSessions = sessions.length > 0;

    return (
        <TabScreen
            title={t('tabs.history')}
            action={hasSessions && <DateFilter filter={filter} onChange={setFilter} />}
        >
            {hasSessions && <ModeFilter filter={filter} onChange={setFilter} />}
            {!isHistoryComplete && (
                <Toolbar>
                    <RestoreBanner sessionCount={sessions.length} />
                </Toolbar>
            )}
            <SessionList
                sessions={sessions}
                filter={filter}
                emptyState={isHistoryComplete ? <NoOwnSessions /> : <ListSkeleton />}
                onClearFilter={() => setFilter({})}
                onOpenSession={(sessionId) => router.navigate(`/sessions/${sessionId}`)}
                onRefresh={() => syncWorker.requestSync()}
            />
        </TabScreen>
    );
}
