import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { DEFAULT_STIMP, getDefaultTargetM, type SessionSetup, STROKE_PACKET } from '@/domain';
import type { DeviceEvents } from '@/services/device-events';
import { FakeBall, STROKE_ID_COUNT } from '@test/fake-ball';

import { generateStroke } from '../generate-stroke';
import { interceptApiClient } from '../intercept-api-client';
import type { SimulatorStorage } from './simulator-storage';

const CHARGED_BATTERY_PCT = 82;
const DRAINED_BATTERY_PCT = 9;

/** Controls the simulated ball, radio and network. The panel and the browser tests drive it. */
export class Simulator {
    readonly fakeBall = new FakeBall({ nextStrokeId: () => this.allocateStrokeId() });
    readonly store = createStore(() => ({
        isOffline: false,
        isOutOfRange: false,
        isBatteryLow: false,
        isBluetoothOff: false,
        isPermissionDenied: false,
    }));
    private getActiveSetup: () => SessionSetup | null = () => null;

    constructor(readonly storage: SimulatorStorage) {}

    /** Lets `rollRealisticPutt` aim at the target of the app's active session. */
    setActiveSetupGetter(getActiveSetup: () => SessionSetup | null): void {
        this.getActiveSetup = getActiveSetup;
    }

    rollRealisticPutt(): void {
        const setup = this.getActiveSetup();
        const options = {
            distanceM: setup?.targetDistanceM ?? getDefaultTargetM('metric'),
            stimp: setup?.stimp ?? DEFAULT_STIMP,
        };
        this.fakeBall.sendStroke(generateStroke(options, Math.random));
    }

    /** Sends zeros, so the valid flag is clear. */
    sendInvalidPacket(): void {
        this.fakeBall.sendPacket(new Uint8Array(STROKE_PACKET.byteLength));
    }

    setOffline(isOffline: boolean): void {
        this.store.setState({ isOffline });
    }

    setOutOfRange(isOutOfRange: boolean): void {
        this.fakeBall.setInRange(!isOutOfRange);
        this.store.setState({ isOutOfRange });
    }

    /** A connected app learns the level from the next stroke. */
    setBatteryLow(isBatteryLow: boolean): void {
        this.fakeBall.setBattery(isBatteryLow ? DRAINED_BATTERY_PCT : CHARGED_BATTERY_PCT);
        this.store.setState({ isBatteryLow });
    }

    setBluetoothOff(isBluetoothOff: boolean): void {
        this.fakeBall.setBluetoothState(isBluetoothOff ? 'off' : 'on');
        this.store.setState({ isBluetoothOff });
    }

    setPermissionDenied(isPermissionDenied: boolean): void {
        this.fakeBall.setPermissionGranted(!isPermissionDenied);
        this.store.setState({ isPermissionDenied });
    }

    /** Returns a client that fails while the simulator is offline. */
    wrapApiClient(client: ApiClient): ApiClient {
        return interceptApiClient(client, async (_methodName, sendRequest) => {
            if (this.store.getState().isOffline) throw new ApiError('no_connection');
            return sendRequest();
        });
    }

    /** Returns events that also report a network when the simulator goes back online. */
    wrapDeviceEvents(events: DeviceEvents): DeviceEvents {
        return {
            onForeground: (listener) => events.onForeground(listener),
            onNetworkAvailable: (listener) => {
                const subscriptions = [
                    events.onNetworkAvailable(listener),
                    this.store.subscribe((state, previousState) => {
                        if (previousState.isOffline && !state.isOffline) listener();
                    }),
                ];
                return () => subscriptions.forEach((unsubscribe) => unsubscribe());
            },
        };
    }

    private allocateStrokeId(): number {
        const { lastStrokeId } = this.storage;
        lastStrokeId.setValue((lastStrokeId.getValue() + 1) % STROKE_ID_COUNT);
        return lastStrokeId.getValue();
    }
}
