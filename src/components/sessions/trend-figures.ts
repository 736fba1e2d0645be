import type { LabelledQuantity } from '@/components/primitives/figure';
import { getMetricValue, type SessionStatistics, TREND_METRICS } from '@/domain';
import { formatMetricValue } from '@/helpers/format-sessions';
import { t } from '@/locale';

/** Returns the figures that Progress charts, less those that `session` does not measure. */
export function listTrendFigures(session: SessionStatistics): LabelledQuantity[] {
    return TREND_METRICS.flatMap((metric) => {
        const value = getMetricValue(session, metric);
        if (value === null) return [];
        return { label: t(`statistics.${metric}`), value: formatMetricValue(metric, value) };
    });
}
