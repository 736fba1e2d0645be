import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { countDaysBetween, type LocalDate, type PlanItem } from '@/domain';
import { formatDueDate, formatRounds } from '@/helpers/format-plans';
import { formatModeAndTarget } from '@/helpers/format-sessions';
import { capitalizeText, joinDetails } from '@/helpers/format-text';
import { useUnits } from '@/hooks/use-signed-in-user';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locale';
import type { ColorName } from '@/theme/colors';

import { Fill, Row } from '../primitives/row';
import { Text } from '../primitives/text';

const DUE_SOON_DAY_COUNT = 2;

function getUrgencyColor(dueDate: LocalDate, today: LocalDate): ColorName {
    const remainingDayCount = countDaysBetween(today, dueDate);
    if (remainingDayCount < 0) return 'error';
    return remainingDayCount <= DUE_SOON_DAY_COUNT ? 'warning' : 'textSecondary';
}

/** `children` are the item's action. */
export function PlanItemRow({
    item,
    mark,
    children,
}: PropsWithChildren<{ item: PlanItem; mark: ReactNode }>) {
    const today = useToday();
    const units = useUnits();
    const details = joinDetails(
        item.done && item.completedRoundCount === 0 ? t('plans.markedDone') : formatRounds(item),
        item.bestScore !== null && t('plans.best', { score: item.bestScore }),
    );
    return (
        <Row gap={0} style={styles.row}>
            {mark}
            <Fill style={styles.text}>
                <Text variant="rowTitle">{formatModeAndTarget(item, units)}</Text>
                <Text variant="caption" color="textSecondary">
                    {details}
                </Text>
                {!item.done && item.dueDate && (
                    <Text variant="caption" color={getUrgencyColor(item.dueDate, today)}>
                        {capitalizeText(formatDueDate(item.dueDate, today))}
                    </Text>
                )}
            </Fill>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { paddingVertical: 10 },
    text: { paddingRight: theme.spacing.smallGap },
}));
