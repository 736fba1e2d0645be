import { useStore } from 'zustand';

import { useAccount } from './use-account';
import { useLocalWrite } from './use-local-write';
import { useServices } from './use-services';

export function useVoiceSetting(): { isVoiceEnabled: boolean; toggleVoice(): void } {
    const { storage } = useAccount();
    const { handsFree } = useServices();
    const attemptWrite = useLocalWrite();
    const isVoiceEnabled = useStore(storage.isVoiceEnabled.store);

    function toggleVoice(): void {
        if (isVoiceEnabled) handsFree.stopSpeaking();
        attemptWrite(() => storage.isVoiceEnabled.setValue(!isVoiceEnabled));
    }

    return { isVoiceEnabled, toggleVoice };
}
