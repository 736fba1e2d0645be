import { useEffect } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useFeedback } from '@/hooks/use-feedback';
import { t } from '@/locale';

/** Tells a golfer who is not looking at the phone when strokes stop arriving, and start again. */
export function useConnectionFeedback(): void {
    const { ballConnection } = useAccount();
    const playFeedback = useFeedback();

    useEffect(
        () =>
            ballConnection.store.subscribe(({ status }, { status: previousStatus }) => {
                if (status === previousStatus) return;
                if (status === 'connected') playFeedback('success', t('speech.ballConnected'));
                if (previousStatus === 'connected')
                    playFeedback('warning', t('speech.ballDisconnected'));
            }),
        [ballConnection, playFeedback],
    );
}
