import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { createHttpApiClient } from '@/api/http-api-client';
import { AppRoot } from '@/app-root';
import { BleBallTransport } from '@/services/ball/ble-ball-transport';
import { crashlyticsReporter } from '@/services/device/crashlytics-reporter';
import { deviceServices } from '@/services/device/device-services';
import type { Services } from '@/services/services';

// metro.config.js refuses to bundle this entry without a valid API_URL.
const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

const services: Services = {
    ...deviceServices,
    ballTransport: new BleBallTransport(),
    crashReporter: crashlyticsReporter,
    createApiClient: (token) => createHttpApiClient(apiUrl, token),
};

function ProductionApp() {
    return createElement(AppRoot, { services });
}

registerRootComponent(ProductionApp);
