import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { type ApiErrorCode, getErrorCode } from '@/api/api-error';

import { type QueryOptions, STUDENT_DATA_KEY } from './query-options';

/** The error codes of a request for a student whose coach link has ended. */
const ENDED_LINK_CODES: ApiErrorCode[] = ['not_found', 'coach_link_inactive'];

export function createQueryClient(queries: QueryOptions, onUnauthorized: () => void): QueryClient {
    function handleError(error: Error, isStudentRelated: boolean): void {
        const errorCode = getErrorCode(error);
        if (errorCode === 'unauthorized') onUnauthorized();
        if (isStudentRelated && ENDED_LINK_CODES.includes(errorCode)) {
            void queryClient.invalidateQueries(queries.students);
        }
    }

    // The cache lasts until sign-out. The sync worker triggers retries and refreshes.
    const commonOptions = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
    const queryClient = new QueryClient({
        queryCache: new QueryCache({
            onError: (error, { queryKey }) => handleError(error, queryKey[0] === STUDENT_DATA_KEY),
        }),
        mutationCache: new MutationCache({ onError: (error) => handleError(error, true) }),
        defaultOptions: {
            queries: { ...commonOptions, refetchOnWindowFocus: false },
            mutations: commonOptions,
        },
    });
    return queryClient;
}
