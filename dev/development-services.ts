import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createHttpApiClient } from '@/api/http-api-client';
import { BleBallTransport } from '@/services/ball/ble-ball-transport';
import type { CrashReporter } from '@/services/crash-reporter';
import { deviceServices } from '@/services/device/device-services';
import type { Services } from '@/services/services';

import { API_PORT } from './api-port';
import { createBrowserServices } from './browser/browser-services';
import { loadDemoData } from './demo/load-demo-data';
import { FakeApi } from './fake-api';
import { interceptApiClient } from './intercept-api-client';
import type { PreviewOptions } from './preview-globals';
import { Simulator } from './simulator/simulator';
import { openSimulatorStorage } from './simulator/simulator-storage';

type ApiClientFactory = Services['createApiClient'];

const isBrowser = Platform.OS === 'web';

const consoleCrashReporter: CrashReporter = {
    setUserId: () => undefined,
    recordError: (error) => console.error(error),
};

/** The server runs on the computer that serves the bundle, which a phone already reaches. */
function getDefaultApiUrl(): string {
    const bundleHost = isBrowser ? window.location.host : Constants.expoConfig?.hostUri;
    return `http://${new URL(`http://${bundleHost}`).hostname}:${API_PORT}`;
}

function createHttpClientFactory(apiUrl = getDefaultApiUrl()): ApiClientFactory {
    return (token) => createHttpApiClient(apiUrl, token);
}

function createFakeClientFactory(): ApiClientFactory {
    const fakeApi = new FakeApi();
    const demoDataLoad = loadDemoData((token) => fakeApi.createClient(token));
    return (token) =>
        interceptApiClient(fakeApi.createClient(token), (_methodName, sendRequest) =>
            demoDataLoad.then(sendRequest),
        );
}

export function createDevelopmentServices(options: PreviewOptions): {
    services: Services;
    simulator: Simulator;
} {
    const platformServices = isBrowser ? createBrowserServices(options) : deviceServices;
    const storage = openSimulatorStorage(platformServices.openKeyValueStore('simulator'));
    const simulator = new Simulator(storage);
    const createApiClient = storage.usesFakeApi.getValue()
        ? createFakeClientFactory()
        : createHttpClientFactory(options.apiUrl);

    const services: Services = {
        ...platformServices,
        ballTransport: storage.usesBluetooth.getValue()
            ? new BleBallTransport()
            : simulator.fakeBall,
        crashReporter: consoleCrashReporter,
        deviceEvents: simulator.wrapDeviceEvents(platformServices.deviceEvents),
        createApiClient: (token) => simulator.wrapApiClient(createApiClient(token)),
    };
    return { services, simulator };
}
