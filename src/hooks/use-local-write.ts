import { createContext } from 'react';

import { reportFailure } from '@/services/crash-reporter';

import { useRequiredContext } from './use-required-context';
import { useServices } from './use-services';

/** Provides the callback that opens the write-failure sheet. */
export const WriteFailureContext = createContext<(() => void) | null>(null);

/** The returned function runs `write`. If that throws, it shows an error and returns false. */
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
