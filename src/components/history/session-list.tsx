import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import {
    filterSessions,
    findBestSessionIds,
    groupSessionsByWeek,
    type LocalDate,
    type Session,
    type SessionFilter,
    type SessionWeek,
} from '@/domain';
import { formatWeek } from '@/helpers/format-dates';
import { joinDetails } from '@/helpers/format-text';
import { useUnits } from '@/hooks/use-signed-in-user';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locale';

import { SessionCard } from './session-card';
import { Button } from '../buttons/button';
import { StatusPanel } from '../feedback/status-panel';
import { CardList } from '../layout/card-list';
import { SectionHeader } from '../layout/section-header';

type ListRow = SessionWeek | Session;

function isWeekRow(row: ListRow): row is SessionWeek {
    return 'weekStart' in row;
}

function WeekHeader({ week, today }: { week: SessionWeek; today: LocalDate }) {
    const totals = joinDetails(
        t('counts.sessions', { count: week.sessions.length }),
        t('counts.putts', { count: sum(week.sessions, (session) => session.puttCount) }),
    );
    return <SectionHeader title={formatWeek(week.weekStart, today)} detail={totals} />;
}

function NoMatch({ onClearFilter }: { onClearFilter(): void }) {
    return (
        <StatusPanel
            icon="search"
            title={t('history.noMatchTitle')}
            message={t('history.noMatchMessage')}
        >
            <Button
                title={t('history.clearFilters')}
                variant="secondary"
                isCompact
                onPress={onClearFilter}
            />
        </StatusPanel>
    );
}

interface SessionListProps {
    /** Newest first. */
    sessions: Session[];
    filter: SessionFilter;
    /** Shown when there are no sessions at all. */
    emptyState: ReactElement;
    onClearFilter(): void;
    onOpenSession(sessionId: string): void;
    onRefresh(): Promise<unknown>;
}

export function SessionList({
    sessions,
    filter,
    emptyState,
    onClearFilter,
    onOpenSession,
    onRefresh,
}: SessionListProps) {
    const today = useToday();
    const units = useUnits();
    const bestSessionIds = findBestSessionIds(sessions);
    const weeks = groupSessionsByWeek(filterSessions(sessions, filter));
    const rows = weeks.flatMap<ListRow>((week) => [week, ...week.sessions]);

    function renderRow({ item: row }: { item: ListRow }) {
        if (isWeekRow(row)) return <WeekHeader week={row} today={today} />;

        const isBest = bestSessionIds.includes(row.id);
        return <SessionCard session={row} units={units} isBest={isBest} onOpen={onOpenSession} />;
    }

    return (
        <CardList
            data={rows}
            renderItem={renderRow}
            keyExtractor={(row) => (isWeekRow(row) ? row.weekStart : row.id)}
            getItemType={(row) => (isWeekRow(row) ? 'week' : 'session')}
            emptyState={
                sessions.length === 0 ? emptyState : <NoMatch onClearFilter={onClearFilter} />
            }
            onRefresh={onRefresh}
        />
    );
}
