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
        mutationFn(summaries: Session[]) {
            const sessions = summaries.map((summary) => ({
                ...summary,
                putts: readSessionPutts(account, summary.id),
            }));
            if (sessions.some(({ putts }) => putts.length === 0)) {
                // A saved session reads as empty only if its putts are corrupt. A sync replaces them.
                void account.syncWorker.requestSync();
                throw new Error('putts.length must be at least 1 for every session, received 0');
            }
            return sharing.shareCsvFile(fileName, createPuttsCsv(sessions));
        },
        onError: (error) => reportFailure(crashReporter, 'export', error),
    });
}
