import { router } from 'expo-router';
import { useState } from 'react';

import { QueryPlaceholder } from '@/components/feedback/query-placeholder';
import { DateFilter } from '@/components/history/date-filter';
import { ModeFilter } from '@/components/history/mode-filter';
import { NoSessions } from '@/components/history/no-sessions';
import { SessionList } from '@/components/history/session-list';
import type { SessionFilter } from '@/domain';
import { useStudentSessionsQuery } from '@/hooks/use-coaching';
import { t } from '@/locale';

export function StudentHistory({ studentId }: { studentId: string }) {
    const sessionsQuery = useStudentSessionsQuery(studentId);
    const [filter, setFilter] = useState<SessionFilter>({});
    if (!sessionsQuery.data) return <QueryPlaceholder query={sessionsQuery} />;

    return (
        <>
            {sessionsQuery.data.length > 0 && (
                <ModeFilter filter={filter} onChange={setFilter}>
                    <DateFilter filter={filter} onChange={setFilter} />
                </ModeFilter>
            )}
            <SessionList
                sessions={sessionsQuery.data}
                filter={filter}
                emptyState={<NoSessions message={t('student.noSessionsMessage')} />}
                onClearFilter={() => setFilter({})}
                onOpenSession={(sessionId) =>
                    router.navigate(`/students/${studentId}/sessions/${sessionId}`)
                }
                onRefresh={sessionsQuery.refetch}
            />
        </>
    );
}
