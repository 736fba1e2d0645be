import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/api/api-error';

import type { QueryOptions } from './query-options';

export function createQueryClient(queries: QueryOptions, onUnauthorized: () => void): QueryClient {
    function handleError(error: Error): void {
        const errorCode = getErrorCode(error);
        if (errorCode === 'unauthorized') onUnauthorized();
        // A student's records answer 404 once the link has ended.
        if (errorCode === 'not_found') void queryClient.invalidateQueries(queries.students);
    }

    // The cache lasts until sign-out. The sync worker triggers retries and refreshes.
    const commonOptions = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
    const queryClient = new QueryClient({
        queryCache: new QueryCache({ onError: handleError }),
        mutationCache: new MutationCache({ onError: handleError }),
        defaultOptions: {
            queries: { ...commonOptions, refetchOnWindowFocus: false },
            mutations: commonOptions,
        },
    });
    return queryClient;
}
