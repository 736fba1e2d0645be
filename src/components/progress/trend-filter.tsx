import { formatShortMode } from '@/helpers/format-sessions';
import { joinDetails, joinPhrases } from '@/helpers/format-text';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locale';

import { Button } from '../buttons/button';
import { Chip, ChipGroup } from '../forms/chip';
import { Sheet } from '../overlays/sheet';
import { Text } from '../primitives/text';
import {
    type FilterControlProps,
    MODE_FILTER_OPTIONS,
    SURFACE_OPTIONS,
} from '../sessions/session-options';

const SURFACE_FILTER_OPTIONS = [
    { value: undefined, label: t('progress.anySurface') },
    ...SURFACE_OPTIONS,
];

export function TrendFilter({ filter, onChange }: FilterControlProps) {
    const { isOpen, openSheet, closeSheet } = useSheet();
    const title =
        joinDetails(
            filter.mode && formatShortMode(filter.mode),
            filter.surface && t(`surfaces.${filter.surface}`),
        ) || t('progress.allSessions');

    return (
        <>
            <Chip
                title={title}
                label={joinPhrases(t('progress.filterLabel'), title)}
                icon="slidersHorizontal"
                background="surface"
                onPress={openSheet}
            />
            {isOpen && (
                <Sheet title={t('progress.filter')} onClose={closeSheet}>
                    <Text variant="bodyStrong">{t('setup.mode')}</Text>
                    <ChipGroup
                        label={t('setup.mode')}
                        options={MODE_FILTER_OPTIONS}
                        selectedValue={filter.mode}
                        onSelect={(mode) => onChange({ ...filter, mode })}
                    />
                    <Text variant="bodyStrong">{t('setup.surface')}</Text>
                    <ChipGroup
                        label={t('setup.surface')}
                        options={SURFACE_FILTER_OPTIONS}
                        selectedValue={filter.surface}
                        onSelect={(surface) => onChange({ ...filter, surface })}
                    />
                    <Button title={t('actions.done')} onPress={closeSheet} />
                </Sheet>
            )}
        </>
    );
}
