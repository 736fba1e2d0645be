import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getStopReason } from '@/domain';
import { createSpokenResult } from '@/helpers/spoken-result';
import type { HapticKind } from '@/services/services';
import type { RecordedPutt } from '@/stores/live-session';

import { useAccount } from './use-account';
import { useServices } from './use-services';
import { useUnits } from './use-user';
import { useVoiceSetting } from './use-voice-setting';

function selectHaptic({ putt, earlierPutts, session }: RecordedPutt): HapticKind {
    if (putt.excluded) return 'warning';
    return getStopReason([...earlierPutts, putt], session.mode) ? 'success' : 'impact';
}

/** Returns a function that plays a haptic, and speaks or tells the screen reader a sentence. */
export function useFeedback(): (haptic: HapticKind, sentence: string) => void {
    const { handsFree } = useServices();
    const { isVoiceEnabled } = useVoiceSetting();
    return (haptic, sentence) => {
        handsFree.playHaptic(haptic);
        if (isVoiceEnabled) handsFree.speakText(sentence);
        else AccessibilityInfo.announceForAccessibility(sentence);
    };
}

export function usePuttFeedback(): void {
    const { liveSession } = useAccount();
    const playFeedback = useFeedback();
    const units = useUnits();

    useEffect(
        () =>
            liveSession.recordedPutts.addListener((recordedPutt) =>
                playFeedback(selectHaptic(recordedPutt), createSpokenResult(recordedPutt, units)),
            ),
        [liveSession, playFeedback, units],
    );
}
