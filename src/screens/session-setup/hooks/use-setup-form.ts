import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
    convertToDisplayDistance,
    getDefaultTargetM,
    listOpenPlanItems,
    type PlanItem,
} from '@/domain';
import { measuredStimps } from '@/helpers/measured-stimps';
import { parseDecimal } from '@/helpers/number-input';
import { useAccount } from '@/hooks/use-account';
import { useLocalWrite } from '@/hooks/use-local-write';
import { usePlans } from '@/hooks/use-plans';
import { useUnits } from '@/hooks/use-signed-in-user';

import { createSetupSchema, type SetupControl } from '../setup-schema';
import { useSetupPrefill } from './use-setup-prefill';

interface SetupForm {
    control: SetupControl;
    planItem: PlanItem | undefined;
    submitForm(): void;
}

/** Returns undefined once the form's `mode`, target or `student` differs from the plan item's. */
function usePrefilledPlanItem(
    control: SetupControl,
    prefilledTarget: number,
): PlanItem | undefined {
    const prefill = useSetupPrefill();
    const planItems = listOpenPlanItems(usePlans());
    const [student, mode, target] = useWatch({
        control,
        name: ['student', 'mode', 'targetDistanceM'],
    });
    const matchesPrefill =
        student === null &&
        mode === prefill.mode &&
        (mode !== 'distance' || parseDecimal(target) === prefilledTarget);
    return matchesPrefill ? planItems.find(({ id }) => id === prefill.planItemId) : undefined;
}

export function useSetupForm(): SetupForm {
    const { storage, liveSession } = useAccount();
    const attemptWrite = useLocalWrite();
    const units = useUnits();
    const prefill = useSetupPrefill();
    const prefilledTargetM = prefill.targetDistanceM ?? getDefaultTargetM(units);
    const prefilledTarget = convertToDisplayDistance(prefilledTargetM, units);
    const { stimp, surface } = storage.lastGreen.getValue();

    const { control, handleSubmit, setValue } = useForm({
        resolver: zodResolver(createSetupSchema(units, prefilledTargetM)),
        mode: 'onTouched',
        defaultValues: {
            student:
                storage.students.getValue()?.find(({ id }) => id === prefill.studentId) ?? null,
            mode: prefill.mode,
            targetDistanceM: String(prefilledTarget),
            stimp: String(stimp),
            surface,
            note: '',
        },
    });

    useEffect(
        () =>
            measuredStimps.addListener((value) =>
                setValue('stimp', String(value), { shouldValidate: true }),
            ),
        [setValue],
    );

    const planItem = usePrefilledPlanItem(control, prefilledTarget);

    const submitForm = handleSubmit(({ student: golfer, ...setup }) => {
        const options = {
            ...setup,
            golferId: golfer?.id ?? storage.userId,
            studentName: golfer?.displayName ?? null,
            planItemId: planItem?.id ?? null,
        };
        attemptWrite(() => liveSession.startSession(options));
    });
    return { control, planItem, submitForm };
}
