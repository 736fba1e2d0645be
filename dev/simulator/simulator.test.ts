import { calculateMean, decodeStrokePacket, estimateRollDistance, type Stroke } from '@/domain';
import { FAKE_BALL_ID } from '@test/fake-ball';
import { FakeDeviceEvents } from '@test/fake-device-events';
import { createMemoryStoreOpener } from '@test/memory-key-value-store';

import { FakeApi } from '../fake-api';
import { Simulator } from './simulator';
import { openSimulatorStorage } from './simulator-storage';

function createSimulator(openStore = createMemoryStoreOpener()) {
    return new Simulator(openSimulatorStorage(openStore('simulator')));
}

async function recordStrokes({ fakeBall }: Simulator) {
    const strokes: (Stroke | null)[] = [];
    await fakeBall.connectBall(FAKE_BALL_ID, {
        timeoutMs: 1000,
        onPacket: (bytes) => strokes.push(decodeStrokePacket(bytes)),
        onLinkLost: jest.fn(),
    });
    return strokes;
}

it('continues the stroke counter after a reload', async () => {
    const openStore = createMemoryStoreOpener();
    createSimulator(openStore).rollRealisticPutt();
    const reloadedSimulator = createSimulator(openStore);
    const strokes = await recordStrokes(reloadedSimulator);

    reloadedSimulator.rollRealisticPutt();

    expect(strokes).toMatchObject([{ strokeId: 2 }]);
});

it('rolls realistic putts around the target of the active drill', async () => {
    const simulator = createSimulator();
    simulator.setActiveSetupGetter(() => ({ mode: 'distance', targetDistanceM: 8, stimp: 13 }));
    const strokes = await recordStrokes(simulator);

    for (let index = 0; index < 200; index += 1) simulator.rollRealisticPutt();

    const meanSpeedMs = calculateMean(strokes.map((stroke) => stroke?.speedMs ?? 0));
    expect(estimateRollDistance(meanSpeedMs, 13)).toBeCloseTo(8, 0);
});

it('sends a packet that the decoder refuses', async () => {
    const simulator = createSimulator();
    const strokes = await recordStrokes(simulator);

    simulator.sendInvalidPacket();

    expect(strokes).toEqual([null]);
});

it('fails requests while offline', async () => {
    const simulator = createSimulator();
    const api = simulator.wrapApiClient(new FakeApi().createClient(null));

    simulator.setOffline(true);

    await expect(api.getUser()).rejects.toMatchObject({ code: 'no_connection' });
});

it('reports a network once on going back online', () => {
    const simulator = createSimulator();
    const listener = jest.fn();
    simulator.wrapDeviceEvents(new FakeDeviceEvents()).onNetworkAvailable(listener);
    simulator.setOffline(true);

    simulator.setOffline(false);

    expect(listener).toHaveBeenCalledTimes(1);
});
