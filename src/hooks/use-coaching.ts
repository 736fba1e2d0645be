import {
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/api-error';
import type { Plan, Session, Student } from '@/domain';

import { useAccount } from './use-account';

export function useStudentsQuery(): UseQueryResult<Student[]> {
    return useQuery(useAccount().queries.students);
}

export function useStudentSessionsQuery(studentId: string): UseQueryResult<Session[]> {
    return useQuery(useAccount().queries.getStudentSessions(studentId));
}

export function useAuthoredPlansQuery(): UseQueryResult<Plan[]> {
    return useQuery(useAccount().queries.authoredPlans);
}

/** Ends a coach link from either side. */
export function useUnlinkMutation(linkId: string): UseMutationResult<void, Error, void> {
    const { api, queries, queryClient } = useAccount();
    return useMutation({
        mutationFn: () => ignoreNotFound(api.deleteCoachLink(linkId)),
        onSuccess() {
            queryClient.setQueryData(queries.coachLinks.queryKey, (links) =>
                links?.filter((link) => link.id !== linkId),
            );
            queryClient.setQueryData(queries.students.queryKey, (students) =>
                students?.filter((student) => student.linkId !== linkId),
            );
            void queryClient.invalidateQueries();
        },
    });
}
