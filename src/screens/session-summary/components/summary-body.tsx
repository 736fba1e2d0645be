import { useState } from 'react';

import { StatusPanel } from '@/components/feedback/status-panel';
import { PersonTag } from '@/components/sessions/person-tag';
import { SessionReport } from '@/components/sessions/session-report';
import { listSessions } from '@/crud/sessions';
import { type ModeAndTarget, type Putt, type Session, summarizeSession } from '@/domain';
import { useAccount } from '@/hooks/use-account';
import { useStudentSessionsQuery } from '@/hooks/use-coaching';
import { t } from '@/locale';
import type { ActiveSession } from '@/storage/local-records';

interface SummaryBodyProps {
    session: ActiveSession;
    putts: readonly Putt[];
    onOpenDrill(drill: ModeAndTarget): void;
}

function UnsavedReport({
    session,
    ...reportProps
}: SummaryBodyProps & { golferSessions: Session[] }) {
    return (
        <SessionReport
            {...reportProps}
            session={{ ...session, ...summarizeSession(reportProps.putts, session) }}
            formatTitle={(drill) => t('summary.saveThenDrill', { drill: drill.toLowerCase() })}
        />
    );
}

function OwnReport(props: SummaryBodyProps) {
    const account = useAccount();
    const [sessionsAtOpen] = useState(() => listSessions(account));
    return <UnsavedReport {...props} golferSessions={sessionsAtOpen} />;
}

/** Compares with the student's sessions, when they can be fetched, and never with the coach's. */
function StudentReport({ studentName, ...props }: SummaryBodyProps & { studentName: string }) {
    const sessionsQuery = useStudentSessionsQuery(props.session.golferId);
    return (
        <>
            <PersonTag text={studentName} />
            <UnsavedReport {...props} golferSessions={sessionsQuery.data ?? []} />
        </>
    );
}

export function SummaryBody(props: SummaryBodyProps) {
    const { studentName } = props.session;
    if (props.putts.every((putt) => putt.excluded)) {
        return (
            <StatusPanel
                icon="flag"
                title={t('summary.noPuttsTitle')}
                message={t('summary.noPuttsMessage')}
            />
        );
    }
    return studentName === null ? (
        <OwnReport {...props} />
    ) : (
        <StudentReport {...props} studentName={studentName} />
    );
}
