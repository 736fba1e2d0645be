import { useEffect } from 'react';

import { useAppStores } from '@/hooks/use-services';

import type { Simulator } from './simulator';

/** The simulator exists before the app's stores do, so it is connected to them after mounting. */
export function useActiveSetupBinding(simulator: Simulator): void {
    const { auth } = useAppStores();
    useEffect(() => {
        simulator.setActiveSetupGetter(
            () => auth.store.getState().account?.storage.activeSession.getValue() ?? null,
        );
    }, [auth, simulator]);
}
