import { createUser } from '@test/factories';
import storesById from '@test/fixtures/storage-format-1.json';
import { createTestServices } from '@test/test-services';

import { openDeviceStorage } from './device-storage';
import { openUserStorage } from './user-storage';

// The fixture is a snapshot of storage format version 1. When a test here fails, add a migration
// and leave the fixture unchanged.

const { device: deviceValues, 'user-user-1': userValues } = storesById;

function openFixture() {
    const { services } = createTestServices();
    for (const [storeId, values] of Object.entries(storesById)) {
        const store = services.openKeyValueStore(storeId);
        Object.entries(values).forEach(([key, value]) => store.set(key, JSON.stringify(value)));
    }
    return {
        deviceStorage: openDeviceStorage(services),
        userStorage: openUserStorage(services, createUser({ id: 'user-1' })),
    };
}

it.each(['signedInUser', 'unauthorizedEmail', 'appearance'] as const)(
    'opens the device value %s',
    (key) => {
        expect(openFixture().deviceStorage[key].getValue()).toEqual(deviceValues[key]);
    },
);

it.each([
    'activeSession',
    'ball',
    'lastGreen',
    'isVoiceEnabled',
    'isDeletionRequested',
    'downloadState',
    'user',
    'plans',
    'coachLinks',
    'students',
    'authoredPlans',
] as const)('opens the user value %s', (key) => {
    expect(openFixture().userStorage[key].getValue()).toEqual(userValues[key]);
});

it('opens a queue entry of every entity, in order', () => {
    expect(openFixture().userStorage.queueEntries.getItems()).toEqual([
        userValues['queue:session:session-2'],
        userValues['queue:session:session-4'],
        userValues['queue:ball:C4:7F:51:0B:91:C7'],
        userValues['queue:ball:C4:7F:51:0B:4F:2A'],
        userValues['queue:planItem:item-1'],
        userValues['queue:profile'],
    ]);
});

it('opens the putts of the active session', () => {
    const { activePutts } = openFixture().userStorage;

    expect(activePutts.getItems()).toEqual([userValues['activePutt:putt-3']]);
});

it('opens a synced session with its putts', () => {
    const { syncedSessions } = openFixture().userStorage;

    expect(syncedSessions.summaries.getItems()).toEqual([userValues['session:session-1']]);
    expect(syncedSessions.readPutts('session-1')).toEqual(userValues['putts:session-1']);
});
