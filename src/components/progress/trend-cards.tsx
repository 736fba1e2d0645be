import { useState } from 'react';

import {
    calculateTrend,
    filterSessions,
    hasEnoughTrendData,
    selectRecentWeeks,
    type Session,
    type SessionFilter,
    TREND_METRICS,
    TREND_WEEK_COUNTS,
} from '@/domain';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locale';

import { TrendCard } from './trend-card';
import { StatusPanel } from '../feedback/status-panel';
import { createOptions } from '../forms/option';
import { SegmentedControl } from '../forms/segmented-control';

const DEFAULT_WEEK_COUNT = 12;
const RANGE_OPTIONS = createOptions<number>(TREND_WEEK_COUNTS, (count) =>
    t('progress.weekCount', { count }),
);

/** `sessions` must be newest first. */
export function TrendCards({ sessions, filter }: { sessions: Session[]; filter: SessionFilter }) {
    const today = useToday();
    const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
    const weeks = selectRecentWeeks(filterSessions(sessions, filter), weekCount, today);
    return (
        <>
            <SegmentedControl
                label={t('progress.range')}
                options={RANGE_OPTIONS}
                selectedValue={weekCount}
                onSelect={setWeekCount}
            />
            {hasEnoughTrendData(weeks) ? (
                TREND_METRICS.map((metric) => (
                    <TrendCard
                        key={metric}
                        metric={metric}
                        points={calculateTrend(weeks, metric)}
                        today={today}
                    />
                ))
            ) : (
                <StatusPanel
                    icon="chartLine"
                    isPositive
                    title={t('progress.notEnoughTitle')}
                    message={t('progress.notEnoughMessage')}
                />
            )}
        </>
    );
}
