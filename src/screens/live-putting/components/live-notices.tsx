import { useStore } from 'zustand';

import { Banner, type BannerProps } from '@/components/feedback/banner';
import { Toolbar } from '@/components/layout/toolbar';
import { openPairBall } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useBall } from '@/hooks/use-ball';
import { t } from '@/locale';
import type { ActiveSession } from '@/storage/local-records';

import { useStopReason } from '../hooks/use-stop-reason';

const NOTICES = {
    writeFailed: { tone: 'error', icon: 'circleAlert' },
    drillComplete: { tone: 'success', icon: 'circleCheck' },
    puttLimit: { tone: 'success', icon: 'flag' },
    paused: { tone: 'neutral', icon: 'pause' },
    connecting: { tone: 'warning', icon: 'bluetoothSearching' },
    disconnected: {
        tone: 'error',
        icon: 'bluetoothOff',
        action: { title: t('live.pairAgain'), onPress: openPairBall },
    },
    lowBattery: { tone: 'warning', icon: 'batteryLow' },
} satisfies Record<string, Omit<BannerProps, 'title' | 'message'>>;

function useNoticeNames({ mode, isPaused }: ActiveSession): (keyof typeof NOTICES)[] {
    const hasWriteFailed = useStore(
        useAccount().liveSession.store,
        (state) => state.hasWriteFailed,
    );
    const ballStatus = useBall().status;
    const stopReason = useStopReason(mode);
    if (stopReason) return [stopReason];

    const names: (keyof typeof NOTICES)[] = [];
    if (hasWriteFailed) names.push('writeFailed');
    if (isPaused) names.push('paused');
    if (ballStatus !== 'connected') names.push(ballStatus);
    return names;
}

export function LiveNotices({ session }: { session: ActiveSession }) {
    const names = useNoticeNames(session);
    if (names.length === 0) return null;

    return (
        <Toolbar>
            {names.map((name) => (
                <Banner
                    key={name}
                    title={t(`live.notices.${name}.title`)}
                    message={t(`live.notices.${name}.message`)}
                    {...NOTICES[name]}
                />
            ))}
        </Toolbar>
    );
}
