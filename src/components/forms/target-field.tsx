import type { FieldValues } from 'react-hook-form';

import { TARGET_RANGES } from '@/domain';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { StepperField } from './stepper-field';
import type { TextBinding } from './text-field';

export function TargetField<Values extends FieldValues, Output>(
    binding: TextBinding<Values, Output>,
) {
    const units = useUnits();
    const range = TARGET_RANGES[units];
    const unit = t(`units.distance.${units}`);
    return (
        <StepperField
            {...binding}
            label={t('setup.target')}
            hint={t('setup.targetRange', { min: range.min, max: range.max, unit })}
            range={range}
            unit={unit}
        />
    );
}
