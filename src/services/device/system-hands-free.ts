import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';

import type { HandsFree, HapticKind } from '../services';

const KEEP_AWAKE_TAG = 'putting';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** A phone may lack a motor or a voice, or refuse a wake lock. Practice goes on without them. */
function ignoreFailure(): void {}

export const systemHandsFree: HandsFree = {
    playHaptic: (kind) => void HAPTIC_PLAYERS[kind]().catch(ignoreFailure),
    speakText(text) {
        // expo-speech queues utterances unless it is stopped first.
        Speech.stop()
            .then(() => Speech.speak(text, { language: 'en' }))
            .catch(ignoreFailure);
    },
    stopSpeaking: () => void Speech.stop().catch(ignoreFailure),
    keepScreenAwake() {
        const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreFailure);
        return () => {
            activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(ignoreFailure);
        };
    },
};
