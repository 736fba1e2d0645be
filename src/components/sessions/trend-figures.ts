import { getTrendValue, type SessionStatistics, TREND_METRICS } from '@/domain';
import { formatTrendValue } from '@/helpers/format-sessions';
import { t } from '@/locale';

import type { LabelledQuantity } from '../primitives/figure';

/** Omits each metric that is undefined for `session`. */
export function listTrendFigures(session: SessionStatistics): LabelledQuantity[] {
    return TREND_METRICS.flatMap((metric) => {
        const value = getTrendValue(session, metric);
        if (value === null) return [];
        return { label: t(`statistics.${metric}`), value: formatTrendValue(metric, value) };
    });
}
