import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/api/api-client';
import { getStartTimestamp, getMondayOfWeek, type Session } from '@/domain';

/** Key prefix of the queries for one student's sessions. The second element is `studentId`. */
export const STUDENT_DATA_KEY = 'studentData';

async function fetchAllStudentSessions(api: ApiClient, studentId: string): Promise<Session[]> {
    let page = await api.listStudentSessions(studentId, null);
    const sessions = [...page.sessions];
    while (page.hasMore) {
        page = await api.listStudentSessions(studentId, page.nextCursor);
        sessions.push(...page.sessions);
    }
    return sessions;
}

export function createQueryOptions(api: ApiClient) {
    return {
        coachLinks: queryOptions({ queryKey: ['coachLinks'], queryFn: () => api.listCoachLinks() }),
        students: queryOptions({
            queryKey: ['students'],
            queryFn: () => api.listStudents(getStartTimestamp(getMondayOfWeek(new Date()))),
        }),
        authoredPlans: queryOptions({
            queryKey: ['authoredPlans'],
            queryFn: () => api.listAuthoredPlans(),
        }),
        getStudentSessions: (studentId: string) =>
            queryOptions({
                queryKey: [STUDENT_DATA_KEY, studentId],
                queryFn: () => fetchAllStudentSessions(api, studentId),
            }),
        getStudentSession: (studentId: string, sessionId: string) =>
            queryOptions({
                queryKey: [STUDENT_DATA_KEY, studentId, sessionId],
                queryFn: () => api.getSession(sessionId),
            }),
    };
}

export type QueryOptions = ReturnType<typeof createQueryOptions>;
