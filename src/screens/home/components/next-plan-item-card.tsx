import { SummaryRowCard } from '@/components/buttons/summary-row-card';
import { IconBadge } from '@/components/primitives/badge';
import { findNextPlanItem, isPastDue } from '@/domain';
import { formatDueDate, formatRounds } from '@/helpers/format-plans';
import { formatModeAndTarget } from '@/helpers/format-sessions';
import { joinDetails } from '@/helpers/format-text';
import { startPlanItem } from '@/helpers/navigation';
import { usePlans } from '@/hooks/use-plans';
import { useUnits } from '@/hooks/use-signed-in-user';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locale';

export function NextPlanItemCard() {
    const item = findNextPlanItem(usePlans());
    const today = useToday();
    const units = useUnits();
    if (!item) return null;

    return (
        <SummaryRowCard
            caption={joinDetails(
                t('home.fromCoach'),
                item.dueDate && formatDueDate(item.dueDate, today),
            )}
            captionColor={isPastDue(item.dueDate, today) ? 'error' : 'textSecondary'}
            title={formatModeAndTarget(item, units)}
            detail={formatRounds(item)}
            leading={<IconBadge icon="clipboardList" />}
            onPress={() => startPlanItem(item)}
        />
    );
}
