import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/forms/chip';
import { Text } from '@/components/primitives/text';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/domain';
import { formatWeekdayDate } from '@/helpers/format-dates';
import { joinPhrases } from '@/helpers/format-text';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locale';

interface DueDateFieldProps {
    dueDate: LocalDate | null;
    onChange(dueDate: LocalDate | null): void;
}

export function DueDateField({ dueDate, onChange }: DueDateFieldProps) {
    const { DatePicker } = useServices();
    const today = useToday();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const presets = [
        { value: null, label: t('planEditor.noDueDate') },
        { value: addDays(today, 1), label: t('planEditor.tomorrow') },
        { value: addDays(today, DAYS_PER_WEEK), label: t('planEditor.inAWeek') },
    ];
    const isCustom = dueDate !== null && presets.every((preset) => preset.value !== dueDate);
    const customTitle = isCustom ? formatWeekdayDate(dueDate) : '';

    function selectPreset(date: LocalDate | null): void {
        setIsPickerOpen(false);
        onChange(date);
    }

    return (
        <View>
            <Text variant="rowTitle">{t('planEditor.dueDate')}</Text>
            <ChipGroup
                label={t('planEditor.dueDate')}
                options={presets}
                selectedValue={dueDate}
                onSelect={selectPreset}
            >
                <Chip
                    title={customTitle}
                    label={joinPhrases(t('planEditor.pickDate'), customTitle)}
                    icon="calendar"
                    isSelected={isCustom}
                    onPress={() => setIsPickerOpen(!isPickerOpen)}
                />
            </ChipGroup>
            {isPickerOpen && (
                <DatePicker
                    date={dueDate ?? today}
                    minDate={today}
                    onSelect={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
}
