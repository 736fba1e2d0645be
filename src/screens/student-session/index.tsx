import { useQuery } from '@tanstack/react-query';

import { getErrorCode } from '@/api/api-error';
import { LinkedStudent } from '@/components/coaching/linked-student';
import { QueryPlaceholder } from '@/components/feedback/query-placeholder';
import { StackScreen } from '@/components/layout/stack-screen';
import { SavedSession } from '@/components/sessions/saved-session';
import { SessionNotFound } from '@/components/sessions/session-not-found';
import type { Student } from '@/domain';
import { formatDateAndTime } from '@/helpers/format-dates';
import { openSessionSetup } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useStudentSessionsQuery } from '@/hooks/use-coaching';

function StudentSession({ student, sessionId }: { student: Student; sessionId: string }) {
    const sessionQuery = useQuery(useAccount().queries.getStudentSession(student.id, sessionId));
    const sessionsQuery = useStudentSessionsQuery(student.id);
    if (getErrorCode(sessionQuery.error) === 'not_found') return <SessionNotFound />;

    const session = sessionQuery.data;
    return (
        <StackScreen
            title={student.displayName}
            subtitle={session && formatDateAndTime(session.startedAt)}
        >
            {session ? (
                <SavedSession
                    session={session}
                    putts={session.putts}
                    golferSessions={sessionsQuery.data ?? []}
                    onOpenDrill={(drill) => openSessionSetup({ ...drill, studentId: student.id })}
                />
            ) : (
                <QueryPlaceholder query={sessionQuery} />
            )}
        </StackScreen>
    );
}

export function StudentSessionScreen({
    studentId,
    sessionId,
}: {
    studentId: string;
    sessionId: string;
}) {
    return (
        <LinkedStudent studentId={studentId}>
            {(student) => <StudentSession student={student} sessionId={sessionId} />}
        </LinkedStudent>
    );
}
