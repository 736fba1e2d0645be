import { randomUUID } from 'node:crypto';

import type { DatePickerProps, HapticKind, Services } from '@/services/services';
import { FakeApi } from '@dev/fake-api';

import { FakeBall } from './fake-ball';
import { FakeDeviceEvents } from './fake-device-events';
import { FakeNetwork } from './fake-network';
import { FakeStorage } from './fake-storage';
import { RecordingCrashReporter } from './recording-crash-reporter';

/** Returns one simulated phone. Phones that share `fakeApi` talk to the same server. */
export function createTestServices(fakeApi = new FakeApi()) {
    const fakeBall = new FakeBall();
    const fakeStorage = new FakeStorage();
    const deviceEvents = new FakeDeviceEvents();
    const crashReporter = new RecordingCrashReporter();
    const network = new FakeNetwork(deviceEvents);

    const services = {
        ballTransport: fakeBall,
        crashReporter,
        deviceEvents,
        handsFree: {
            playHaptic: jest.fn<void, [HapticKind]>(),
            speakText: jest.fn<void, [string]>(),
            stopSpeaking: jest.fn(),
            keepScreenAwake: jest.fn(() => jest.fn()),
        },
        sharing: {
            deleteSharedFiles: jest.fn(),
            copyText: jest.fn<void, [string]>(),
            shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
            shareCsvFile: jest.fn<Promise<void>, [string, string]>().mockResolvedValue(),
        },
        tokenStore: fakeStorage.tokenStore,
        DatePicker: jest.fn<null, [DatePickerProps]>(() => null),
        createApiClient: (token) => network.connectClient(fakeApi.createClient(token)),
        createUuid: (): string => randomUUID(),
        getRegionUnits: jest.fn<ReturnType<Services['getRegionUnits']>, []>(() => 'metric'),
        openKeyValueStore: fakeStorage.openKeyValueStore,
        openSystemSettings: jest.fn(),
    } satisfies Services;

    return { services, fakeApi, fakeBall, fakeStorage, deviceEvents, crashReporter, network };
}

export type TestServices = ReturnType<typeof createTestServices>;
