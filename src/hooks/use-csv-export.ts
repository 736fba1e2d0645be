import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { readSessionPutts } from '@/crud/sessions';
import type { Session } from '@/domain';
import { createPuttsCsv } from '@/helpers/putts-csv';
import { reportFailure } from '@/services/crash-reporter';

import { useAccount } from './use-account';
import { useServices } from './use-services';

export function useCsvExport(fileName: string): UseMutationResult<void, Error, Session[]> {
    const account = useAccount();
    const { sharing, crashReporter } = useServices();
    return useMutation({
        mutationFn(sessions: Session[]) {
            const csv = createPuttsCsv(sessions, (sessionId) =>
                readSessionPutts(account, sessionId),
            );
            return sharing.shareCsvFile(fileName, csv);
        },
        onError: (error) => reportFailure(crashReporter, 'export', error),
    });
}
