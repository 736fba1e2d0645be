import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';

import { flushPromises } from '@test/test-phone';

import { systemHandsFree } from './system-hands-free';

jest.mock('expo-haptics', () => ({
    impactAsync: jest.fn(),
    ImpactFeedbackStyle: { Heavy: 'heavy' },
}));
jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(),
    deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.useFakeTimers();

/** Models the native queue of utterances, which `stop` empties. */
function mockSpeechQueue() {
    const utterances: string[] = [];
    jest.mocked(Speech.speak).mockImplementation((text) => void utterances.push(text));
    jest.mocked(Speech.stop).mockImplementation(async () => void utterances.splice(0));
    return utterances;
}

/** Models the native set of tags. The screen stays on while it is not empty. */
function mockKeepAwakeTags() {
    const tags = new Set<string | undefined>();
    jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void tags.add(tag));
    jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void tags.delete(tag));
    return tags;
}

describe('speech', () => {
    it('interrupts the previous sentence', async () => {
        const utterances = mockSpeechQueue();
        systemHandsFree.speakText('8 points');
        await flushPromises();

        systemHandsFree.speakText('10 points');
        await flushPromises();

        expect(utterances).toEqual(['10 points']);
    });

    it('speaks only the last of two sentences that arrive together', async () => {
        const utterances = mockSpeechQueue();

        systemHandsFree.speakText('8 points');
        systemHandsFree.speakText('10 points');
        await flushPromises();

        expect(utterances).toEqual(['10 points']);
    });

    it('stops a sentence that has not started yet', async () => {
        const utterances = mockSpeechQueue();

        systemHandsFree.speakText('8 points');
        systemHandsFree.stopSpeaking();
        await flushPromises();

        expect(utterances).toEqual([]);
    });
});

describe('the screen', () => {
    it('may sleep after the release', async () => {
        const tags = mockKeepAwakeTags();
        const releaseScreen = systemHandsFree.keepScreenAwake();

        releaseScreen();
        await flushPromises();

        expect(tags.size).toBe(0);
    });

    it('stays on for a request that directly follows a release', async () => {
        const tags = mockKeepAwakeTags();
        const releaseScreen = systemHandsFree.keepScreenAwake();

        releaseScreen();
        systemHandsFree.keepScreenAwake();
        await flushPromises();

        expect(tags.size).toBe(1);
    });
});

it('plays an impact as a heavy haptic', () => {
    jest.mocked(Haptics.impactAsync).mockResolvedValue();

    systemHandsFree.playHaptic('impact');

    expect(Haptics.impactAsync).toHaveBeenCalledWith('heavy');
});
