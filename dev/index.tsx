import { registerRootComponent } from 'expo';
import type { PropsWithChildren } from 'react';

import { AppRoot } from '@/app-root';

import { createDevelopmentServices } from './development-services';
import { SimulatorLayout } from './panel/simulator-layout';
import { readPreviewOptions } from './preview-globals';
import { useActiveSetupBinding } from './simulator/use-active-setup-binding';

const previewOptions = readPreviewOptions();
const { services, simulator } = createDevelopmentServices(previewOptions);
globalThis.rollmarkSimulator = simulator;

function SimulatorWrapper({ children }: PropsWithChildren) {
    useActiveSetupBinding(simulator);

    if (previewOptions.isPanelHidden) return children;
    return <SimulatorLayout simulator={simulator}>{children}</SimulatorLayout>;
}

function DevelopmentApp() {
    return <AppRoot services={services} wrapper={SimulatorWrapper} />;
}

registerRootComponent(DevelopmentApp);
