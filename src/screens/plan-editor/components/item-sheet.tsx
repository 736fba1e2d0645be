import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/buttons/button';
import { ChipGroup } from '@/components/forms/chip';
import { createOptions } from '@/components/forms/option';
import { StepperField } from '@/components/forms/stepper-field';
import { TargetField } from '@/components/forms/target-field';
import { Sheet } from '@/components/overlays/sheet';
import {
    convertToDisplayDistance,
    DEFAULT_PLAN_REPS,
    DRILL_MODES,
    getDefaultTargetM,
    PLAN_REPS_RANGE,
    type PlanItemCreate,
} from '@/domain';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { createItemFormSchema } from '../plan-schemas';
import { DueDateField } from './due-date-field';

const DRILL_OPTIONS = createOptions(DRILL_MODES, (mode) => t(`modes.${mode}`));

interface ItemSheetProps {
    /** The item to edit; without one, the sheet adds an item. */
    item: PlanItemCreate | undefined;
    onSubmit(item: PlanItemCreate): void;
    onClose(): void;
}

export function ItemSheet({ item, onSubmit, onClose }: ItemSheetProps) {
    const units = useUnits();
    const prefilledTargetM = item?.targetDistanceM ?? getDefaultTargetM(units);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(createItemFormSchema(units, prefilledTargetM)),
        defaultValues: {
            mode: item?.mode ?? 'distance',
            targetDistanceM: String(convertToDisplayDistance(prefilledTargetM, units)),
            reps: String(item?.reps ?? DEFAULT_PLAN_REPS),
            dueDate: item?.dueDate ?? null,
        },
    });
    const modeField = useController({ control, name: 'mode' }).field;
    const dueDateField = useController({ control, name: 'dueDate' }).field;

    return (
        <Sheet title={t(item ? 'planEditor.editDrill' : 'planEditor.addDrill')} onClose={onClose}>
            <ChipGroup
                label={t('planEditor.drill')}
                options={DRILL_OPTIONS}
                selectedValue={modeField.value}
                onSelect={modeField.onChange}
            />
            {modeField.value === 'distance' && (
                <TargetField control={control} name="targetDistanceM" />
            )}
            <StepperField
                control={control}
                name="reps"
                label={t('planEditor.reps')}
                hint={t('planEditor.repsHint')}
                range={PLAN_REPS_RANGE}
            />
            <DueDateField dueDate={dueDateField.value} onChange={dueDateField.onChange} />
            <Button
                title={t(item ? 'planEditor.updateItem' : 'planEditor.addToPlan')}
                onPress={handleSubmit(onSubmit)}
            />
        </Sheet>
    );
}
