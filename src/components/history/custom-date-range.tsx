import { useState } from 'react';

import type { DateRange } from '@/domain';
import { formatFullDate } from '@/helpers/format-dates';
import { joinPhrases } from '@/helpers/format-text';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locale';

import { Button } from '../buttons/button';
import { Chip } from '../forms/chip';
import { Fill, Row } from '../primitives/row';
import { Text } from '../primitives/text';

const BOUNDS = ['startDate', 'endDate'] as const;

interface CustomDateRangeProps {
    initialRange: Required<DateRange>;
    onApply(range: DateRange): void;
}

export function CustomDateRange({ initialRange, onApply }: CustomDateRangeProps) {
    const { DatePicker } = useServices();
    const today = useToday();
    const [range, setRange] = useState(initialRange);
    const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

    function applySortedRange(): void {
        const [startDate, endDate] = [range.startDate, range.endDate].sort();
        onApply({ startDate, endDate });
    }

    return (
        <>
            <Text variant="bodyStrong">{t('history.customDates')}</Text>
            {BOUNDS.map((bound) => (
                <Row key={bound}>
                    <Fill>
                        <Text color="textSecondary">{t(`history.${bound}`)}</Text>
                    </Fill>
                    <Chip
                        title={formatFullDate(range[bound])}
                        label={joinPhrases(t(`history.${bound}`), formatFullDate(range[bound]))}
                        icon="calendar"
                        isSelected={bound === editedBound}
                        onPress={() => setEditedBound(bound === editedBound ? null : bound)}
                    />
                </Row>
            ))}
            {editedBound && (
                <DatePicker
                    key={editedBound}
                    date={range[editedBound]}
                    maxDate={today}
                    onSelect={(date) => setRange({ ...range, [editedBound]: date })}
                    onClose={() => setEditedBound(null)}
                />
            )}
            <Button title={t('history.applyDates')} onPress={applySortedRange} />
        </>
    );
}
