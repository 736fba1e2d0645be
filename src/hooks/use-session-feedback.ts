import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getStopReason } from '@/domain';
import { createSpokenResult } from '@/helpers/spoken-result';
import { t } from '@/locale';
import type { HapticKind } from '@/services/services';
import type { ConnectionStatus } from '@/stores/ball-connection';
import type { RecordedPutt } from '@/stores/live-session';

import { useAccount } from './use-account';
import { useServices } from './use-services';
import { useUnits } from './use-signed-in-user';

function selectHaptic({ putt, earlierPutts, session }: RecordedPutt): HapticKind {
    if (putt.excluded) return 'warning';
    return getStopReason([...earlierPutts, putt], session.mode) ? 'success' : 'impact';
}

/** Plays a haptic and an announcement for each putt, failed write and connection change. */
export function useSessionFeedback(): void {
    const { ballConnection, liveSession, storage } = useAccount();
    const { handsFree } = useServices();
    const units = useUnits();

    function playFeedback(haptic: HapticKind, sentence: string): void {
        handsFree.playHaptic(haptic);
        if (storage.isVoiceEnabled.getValue()) handsFree.speakText(sentence);
        else AccessibilityInfo.announceForAccessibility(sentence);
    }

    const handlePutt = useEffectEvent((recordedPutt: RecordedPutt) =>
        playFeedback(selectHaptic(recordedPutt), createSpokenResult(recordedPutt, units)),
    );
    const handleWrite = useEffectEvent((hasWriteFailed: boolean) => {
        if (hasWriteFailed) playFeedback('warning', t('live.notices.writeFailed.title'));
    });
    const handleConnection = useEffectEvent(
        (status: ConnectionStatus, previousStatus: ConnectionStatus) => {
            if (status === previousStatus || !storage.activeSession.getValue()) return;
            if (status === 'connected') playFeedback('success', t('speech.ballConnected'));
            if (previousStatus === 'connected') {
                playFeedback('warning', t('speech.ballDisconnected'));
            }
        },
    );

    useEffect(() => {
        const subscriptions = [
            liveSession.recordedPutts.addListener((recordedPutt) => handlePutt(recordedPutt)),
            liveSession.store.subscribe((state) => handleWrite(state.hasWriteFailed)),
            ballConnection.store.subscribe((state, previousState) =>
                handleConnection(state.status, previousState.status),
            ),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [ballConnection, liveSession]);
}
