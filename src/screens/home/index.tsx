import { router } from 'expo-router';

import { Button } from '@/components/buttons/button';
import { ListSkeleton } from '@/components/feedback/list-skeleton';
import { StatusPanel } from '@/components/feedback/status-panel';
import { RestoreBanner } from '@/components/feedback/sync-banners';
import { SyncNotice } from '@/components/feedback/sync-notice';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TabScreen } from '@/components/layout/tab-screen';
import { Row } from '@/components/primitives/row';
import { CurrentAdviceCard } from '@/components/sessions/current-advice-card';
import type { Session } from '@/domain';
import { openLivePutting, openSessionSetup } from '@/helpers/navigation';
import { useActiveSession } from '@/hooks/use-active-session';
import { useIsHistoryComplete, useSessions } from '@/hooks/use-sessions';
import { useSyncOnFocus } from '@/hooks/use-sync';
import { t } from '@/locale';

import { ActiveSessionCard } from './components/active-session-card';
import { BallStatusButton } from './components/ball-status-button';
import { FirstPuttCard } from './components/first-putt-card';
import { LastSessionCard } from './components/last-session-card';
import { NextPlanItemCard } from './components/next-plan-item-card';
import { WeekStrip } from './components/week-strip';

function PracticeButtons({ isMainAction }: { isMainAction: boolean }) {
    return (
        <Row>
            <Button
                title={t('modes.free')}
                icon="play"
                variant={isMainAction ? 'primary' : 'secondary'}
                isFlexible
                onPress={() => openSessionSetup({ mode: 'free' })}
            />
            <Button
                title={t('home.drills')}
                icon="target"
                variant="secondary"
                isFlexible
                onPress={() => router.navigate('/drills')}
            />
        </Row>
    );
}

function LatestResult({ session }: { session: Session }) {
    return (
        <>
            <CurrentAdviceCard
                caption={t('home.upNext')}
                latestSession={session}
                onOpenDrill={openSessionSetup}
            />
            <LastSessionCard session={session} />
        </>
    );
}

function NoSessions({ hasActiveSession }: { hasActiveSession: boolean }) {
    const isHistoryComplete = useIsHistoryComplete();
    if (!isHistoryComplete) return <ListSkeleton />;
    if (!hasActiveSession) return <FirstPuttCard />;
    return (
        <StatusPanel
            icon="flag"
            title={t('home.firstSessionTitle')}
            message={t('home.firstSessionMessage')}
        />
    );
}

export function HomeScreen() {
    const sessions = useSessions();
    const activeSession = useActiveSession();
    const latestSession = sessions[0];
    useSyncOnFocus();

    const footer = activeSession ? (
        <Button title={t('home.resumeSession')} icon="play" onPress={openLivePutting} />
    ) : (
        <PracticeButtons isMainAction={latestSession !== undefined} />
    );
    return (
        <TabScreen title={t('tabs.home')} action={<BallStatusButton />} footer={footer}>
            <ScrollBody>
                <WeekStrip sessions={sessions} />
                <SyncNotice />
                <RestoreBanner sessionCount={sessions.length} />
                {activeSession && <ActiveSessionCard session={activeSession} />}
                {latestSession && <LatestResult session={latestSession} />}
                <NextPlanItemCard />
                {!latestSession && <NoSessions hasActiveSession={activeSession !== null} />}
            </ScrollBody>
        </TabScreen>
    );
}
