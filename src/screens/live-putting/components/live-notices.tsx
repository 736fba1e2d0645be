import { useStore } from 'zustand';

import { Banner, type BannerProps } from '@/components/feedback/banner';
import { Toolbar } from '@/components/layout/toolbar';
import type { SessionMode } from '@/domain';
import { openPairBall } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useBall } from '@/hooks/use-ball';
import { t } from '@/locale';

import { useStopReason } from '../hooks/use-stop-reason';

const NOTICES = {
    writeFailed: { tone: 'error', icon: 'circleAlert' },
    drillComplete: { tone: 'success', icon: 'circleCheck' },
    puttLimit: { tone: 'success', icon: 'flag' },

    connecting: { tone: 'warning', icon: 'bluetoothSearching' },
    disconnected: {
        tone: 'error',
        icon: 'bluetoothOff',
        action: { title: t('live.pairAgain'), onPress: openPairBall },
    },
    lowBattery: { tone: 'warning', icon: 'batteryLow' },
} satisfies Record<string, Omit<BannerProps, 'title' | 'message'>>;

function useNoticeNames(mode: SessionMode): (keyof typeof NOTICES)[] {
    const hasWriteFailed = useStore(
        useAccount().liveSession.store,
        (state) => state.hasWriteFailed,
    );
    const ballStatus = useBall().status;
    const stopReason = useStopReason(mode);
    if (stopReason) return [stopReason];

    const names: (keyof typeof NOTICES)[] = [];
    if (hasWriteFailed) names.push('writeFailed');

    if (ballStatus !== 'connected') names.push(ballStatus);
    return names;
}

export function LiveNotices({ mode }: { mode: SessionMode }) {
    const names = useNoticeNames(mode);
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
