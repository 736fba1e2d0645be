import { useState } from 'react';

import { QueryPlaceholder } from '@/components/feedback/query-placeholder';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Fill, Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { TrendCards } from '@/components/progress/trend-cards';
import { TrendFilter } from '@/components/progress/trend-filter';
import { CurrentAdviceCard } from '@/components/sessions/current-advice-card';
import type { SessionFilter } from '@/domain';
import { useStudentSessionsQuery } from '@/hooks/use-coaching';
import { t } from '@/locale';

export function StudentProgress({ studentId }: { studentId: string }) {
    const sessionsQuery = useStudentSessionsQuery(studentId);
    const [filter, setFilter] = useState<SessionFilter>({});
    if (!sessionsQuery.data) return <QueryPlaceholder query={sessionsQuery} />;

    const latestSession = sessionsQuery.data[0];
    return (
        <ScrollBody>
            {latestSession && (
                <CurrentAdviceCard caption={t('advice.current')} latestSession={latestSession} />
            )}
            <Row>
                <Fill>
                    <Text role="heading" variant="section">
                        {t('student.trends')}
                    </Text>
                </Fill>
                <TrendFilter filter={filter} onChange={setFilter} />
            </Row>
            <TrendCards sessions={sessionsQuery.data} filter={filter} />
        </ScrollBody>
    );
}
