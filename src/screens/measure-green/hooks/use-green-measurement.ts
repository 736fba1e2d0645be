import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type Control, useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
    convertToMeters,
    type GreenMeasurement,
    isSpeedInRange,
    measureGreen,
    MEASUREMENT_PUTT_COUNT,
    type Stroke,
} from '@/domain';
import { decimalSchema } from '@/helpers/number-input';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

const rollSchema = z.object({
    speedMs: z.number(),
    distance: decimalSchema.pipe(z.number().positive(t('measure.distanceRequired'))),
});
const formSchema = z.object({ rolls: z.array(rollSchema) });

export type MeasurementControl = Control<
    z.input<typeof formSchema>,
    unknown,
    z.output<typeof formSchema>
>;

export interface GreenMeasurementForm {
    control: MeasurementControl;
    rolls: { id: string; speedMs: number }[];
    result: GreenMeasurement | null;
    removeRoll(rollIndex: number): void;
    calculateResult(): void;
    clearResult(): void;
    restartMeasurement(): void;
}

/** Collects three strokes from the ball, outside any session, and the distance typed for each. */
export function useGreenMeasurement(): GreenMeasurementForm {
    const { ballConnection } = useAccount();
    const { handsFree } = useServices();
    const units = useUnits();
    const [result, setResult] = useState<GreenMeasurement | null>(null);
    const seenStrokeIdsRef = useRef(new Set<number>());
    const { control, getValues, handleSubmit, reset } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { rolls: [] },
    });
    const { fields, append, remove } = useFieldArray({ control, name: 'rolls' });

    const addStroke = useEffectEvent(({ strokeId, speedMs }: Stroke) => {
        if (seenStrokeIdsRef.current.has(strokeId)) return;
        seenStrokeIdsRef.current.add(strokeId);
        if (!isSpeedInRange(speedMs) || getValues('rolls').length >= MEASUREMENT_PUTT_COUNT) return;

        append({ speedMs, distance: '' }, { shouldFocus: false });
        handsFree.playHaptic('impact');
    });
    useEffect(
        () => ballConnection.strokes.addListener((stroke) => addStroke(stroke)),
        [ballConnection],
    );

    return {
        control,
        rolls: fields,
        result,
        removeRoll: remove,
        calculateResult: handleSubmit(({ rolls }) => {
            const measuredRolls = rolls.map(({ speedMs, distance }) => ({
                speedMs,
                distanceM: convertToMeters(distance, units),
            }));
            setResult(measureGreen(measuredRolls));
        }),
        clearResult: () => setResult(null),
        restartMeasurement() {
            reset();
            setResult(null);
        },
    };
}
