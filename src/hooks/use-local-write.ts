import { createContext } from 'react';

import { reportFailure } from '@/services/crash-reporter';

import { useRequiredContext } from './use-required-context';
import { useServices } from './use-services';

/** Holds the function that tells the user about a failed write. */
export const WriteFailureContext = createContext<(() => void) | null>(null);

/** Returns a function that runs `write`, and returns false if it threw, as on a full phone. */
export function useLocalWrite(): (write: () => void) => boolean {
    const { crashReporter } = useServices();
    const showFailure = useRequiredContext(WriteFailureContext, 'WriteFailureContext');
    return (write) => {
        try {
            write();
            return true;
        } catch (error) {
            reportFailure(crashReporter, 'storage', error);
            showFailure();
            return false;
        }
    };
}
