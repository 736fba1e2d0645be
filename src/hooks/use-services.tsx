import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import { type AppStores, createAppStores } from '@/stores/app-stores';

import { useRequiredContext } from './use-required-context';

const ServicesContext = createContext<Services | null>(null);
const AppStoresContext = createContext<AppStores | null>(null);

export function ServicesProvider({
    services,
    children,
}: PropsWithChildren<{ services: Services }>) {
    const [appStores] = useState(() => createAppStores(services));

    useEffect(() => {
        void appStores.auth.restoreSignIn();
        return () => appStores.auth.dispose();
    }, [appStores]);

    return (
        <ServicesContext value={services}>
            <AppStoresContext value={appStores}>{children}</AppStoresContext>
        </ServicesContext>
    );
}

export function useServices(): Services {
    return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAppStores(): AppStores {
    return useRequiredContext(AppStoresContext, 'AppStoresContext');
}
