import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { LocalDate, TrendMetric, TrendPoint } from '@/domain';
import { formatWeek } from '@/helpers/format-dates';
import { formatTrendValue } from '@/helpers/format-sessions';
import { t } from '@/locale';

import { TrendChart } from '../charts/trend-chart';
import { Card } from '../primitives/card';
import { Pill } from '../primitives/pill';
import { Row } from '../primitives/row';
import { Text } from '../primitives/text';

interface ChangePillProps {
    metric: TrendMetric;
    firstValue: number;
    value: number;
}

/** Every `metric` measures an error, so a `value` below `firstValue` is an improvement. */
function ChangePill({ metric, firstValue, value }: ChangePillProps) {
    const firstValueText = formatTrendValue(metric, firstValue);
    const title = t('progress.change', { value: firstValueText });
    if (firstValueText === formatTrendValue(metric, value)) {
        return <Pill title={t('progress.noChange')} />;
    }
    if (value < firstValue) return <Pill title={title} icon="trendingDown" color="accentText" />;
    return <Pill title={title} icon="trendingUp" color="warning" />;
}

function EmptyTrendCard({ metric }: { metric: TrendMetric }) {
    return (
        <Card style={styles.card}>
            <Text variant="caption" color="textSecondary">
                {t(`statistics.${metric}`)}
            </Text>
            <Text>{t(`progress.noValues.${metric}`)}</Text>
        </Card>
    );
}

interface TrendCardProps {
    metric: TrendMetric;
    points: TrendPoint[];
    today: LocalDate;
}

export function TrendCard({ metric, points, today }: TrendCardProps) {
    const [selectedWeekStart, setSelectedWeekStart] = useState<LocalDate | null>(null);
    const title = t(`statistics.${metric}`);
    const weeks = points.flatMap(({ weekStart, value }, index) =>
        value === null ? [] : { weekStart, value, index },
    );
    const firstWeek = weeks[0];
    const lastWeek = weeks.at(-1);

    if (!firstWeek || !lastWeek) return <EmptyTrendCard metric={metric} />;

    const displayedWeek = weeks.find((week) => week.weekStart === selectedWeekStart) ?? lastWeek;
    const summary = t('progress.chartSummary', {
        metric: title,
        first: formatTrendValue(metric, firstWeek.value),
        last: formatTrendValue(metric, lastWeek.value),
        count: points.length,
    });
    return (
        <Card style={styles.card}>
            <Row style={styles.heading}>
                <Text variant="caption" color="textSecondary">
                    {title}
                </Text>
                <Text variant="label" color="textSecondary">
                    {formatWeek(displayedWeek.weekStart, today)}
                </Text>
            </Row>
            <Row style={styles.headline}>
                <Text variant="title" isTabular>
                    {formatTrendValue(metric, displayedWeek.value)}
                </Text>
                {displayedWeek !== firstWeek && (
                    <ChangePill
                        metric={metric}
                        firstValue={firstWeek.value}
                        value={displayedWeek.value}
                    />
                )}
            </Row>
            <TrendChart
                points={points}
                unit={metric === 'startLineError' ? '°' : '%'}
                summary={summary}
                highlightedIndex={displayedWeek.index}
                onSelectWeek={setSelectedWeekStart}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 4, paddingVertical: 16 },
    heading: { justifyContent: 'space-between' },
    headline: { minHeight: 36, justifyContent: 'space-between' },
});
