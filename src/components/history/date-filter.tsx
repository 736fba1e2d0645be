import { addDays, type DateRange, type LocalDate } from '@/domain';
import { formatDateRange } from '@/helpers/format-dates';
import { joinPhrases } from '@/helpers/format-text';
import { useSheet } from '@/hooks/use-sheet';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locale';

import { CustomDateRange } from './custom-date-range';
import { Chip, ChipGroup } from '../forms/chip';
import { createOptions } from '../forms/option';
import { Sheet } from '../overlays/sheet';
import type { FilterControlProps } from '../sessions/session-options';

const PRESET_DAY_COUNTS = [7, 30, 90];
const DEFAULT_CUSTOM_DAY_COUNT = 14;

function listPresets(today: LocalDate): { label: string; startDate?: LocalDate }[] {
    return [
        { label: t('history.allTime') },
        ...PRESET_DAY_COUNTS.map((count) => ({
            startDate: addDays(today, 1 - count),
            label: t('history.lastDays', { count }),
        })),
    ];
}

export function DateFilter({ filter, onChange }: FilterControlProps) {
    const today = useToday();
    const { isOpen, openSheet, closeSheet } = useSheet();
    const presets = listPresets(today);
    const preset = filter.endDate
        ? undefined
        : presets.find(({ startDate }) => startDate === filter.startDate);
    const { startDate = addDays(today, 1 - DEFAULT_CUSTOM_DAY_COUNT), endDate = today } = filter;
    const title = preset?.label ?? formatDateRange(startDate, endDate, today);

    function applyRange(range: DateRange): void {
        onChange({ ...filter, startDate: range.startDate, endDate: range.endDate });
        closeSheet();
    }

    return (
        <>
            <Chip
                title={title}
                label={joinPhrases(t('history.dateRange'), title)}
                icon="calendar"
                background="surface"
                onPress={openSheet}
            />
            {isOpen && (
                <Sheet title={t('history.dateRange')} onClose={closeSheet}>
                    <ChipGroup
                        label={t('history.dateRange')}
                        options={createOptions(presets, ({ label }) => label)}
                        selectedValue={preset}
                        onSelect={applyRange}
                    />
                    <CustomDateRange initialRange={{ startDate, endDate }} onApply={applyRange} />
                </Sheet>
            )}
        </>
    );
}
