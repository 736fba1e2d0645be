import '@/theme/configure';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';

import { ServicesProvider } from '@/hooks/use-services';
import type { Services } from '@/services/services';

const routeContext = require.context('./routes', true, /\.tsx$/);

void preventAutoHideAsync();

interface AppRootProps {
    services: Services;
    /** Surrounds the screens, with access to the services and stores. */
    wrapper?: ComponentType<PropsWithChildren>;
}

export function AppRoot({ services, wrapper: Wrapper = Fragment }: AppRootProps) {
    return (
        <ServicesProvider services={services}>
            <Wrapper>
                <ExpoRoot context={routeContext} />
            </Wrapper>
        </ServicesProvider>
    );
}
