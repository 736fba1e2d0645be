import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';

import type { HandsFree, HapticKind } from '../services';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Haptics, speech and wake locks can be unavailable, and recording does not depend on them. */
function ignoreFailure(): void {}

let speechRequestCount = 0;
let keepAwakeRequestCount = 0;

/** expo-speech queues utterances, so it is stopped first and only the latest request speaks. */
async function replaceUtterance(text: string | null): Promise<void> {
    speechRequestCount += 1;
    const requestNumber = speechRequestCount;
    await Speech.stop();
    if (text !== null && requestNumber === speechRequestCount) {
        // With a separate audio session, iOS ducks other audio instead of interrupting it.
        Speech.speak(text, { language: 'en', useApplicationAudioSession: false });
    }
}

function keepScreenAwake(): () => void {
    // A release is asynchronous, so with a shared tag it would cancel the request that follows it.
    keepAwakeRequestCount += 1;
    const tag = `putting-${keepAwakeRequestCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(ignoreFailure);
    return () => {
        activation.then(() => deactivateKeepAwake(tag)).catch(ignoreFailure);
    };
}

export const systemHandsFree: HandsFree = {
    playHaptic: (kind) => void HAPTIC_PLAYERS[kind]().catch(ignoreFailure),
    speakText: (text) => void replaceUtterance(text).catch(ignoreFailure),
    stopSpeaking: () => void replaceUtterance(null).catch(ignoreFailure),
    keepScreenAwake,
};
