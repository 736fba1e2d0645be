import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native-unistyles';
import { z } from 'zod';

import { IconButton } from '@/components/buttons/icon-button';
import { createSubmitKeyProps } from '@/components/forms/input-presets';
import { TextField } from '@/components/forms/text-field';
import { Fill, Row } from '@/components/primitives/row';
import { decimalSchema } from '@/helpers/number-input';
import { spacing } from '@/theme/themes';

import type { PanelProps } from './panel-props';

const FIELD_HEIGHT = 60;

function createReadingSchema(min: number, max: number) {
    const message = `Use ${min} to ${max}`;
    return decimalSchema.pipe(z.number().min(min, message).max(max, message));
}

/** The limits are those of the packet's 16-bit fields, so a mishit can be rolled too. */
const readingsSchema = z.object({
    speedMs: createReadingSchema(0, 65),
    startLineDeg: createReadingSchema(-327, 327),
});

export function ExactPuttForm({ simulator }: PanelProps) {
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(readingsSchema),
        defaultValues: { speedMs: '1.5', startLineDeg: '0.3' },
    });
    const rollPutt = handleSubmit((readings) => simulator.fakeBall.sendStroke(readings));

    return (
        <Row gap={spacing.smallGap} style={styles.form}>
            <Fill>
                <TextField
                    control={control}
                    name="speedMs"
                    label="Speed, m/s"
                    inputMode="decimal"
                    {...createSubmitKeyProps(rollPutt)}
                />
            </Fill>
            <Fill>
                <TextField
                    control={control}
                    name="startLineDeg"
                    label="Line, ° right"
                    // The decimal keypad of iOS has no minus sign.
                    keyboardType="numbers-and-punctuation"
                    {...createSubmitKeyProps(rollPutt)}
                />
            </Fill>
            <IconButton
                label="Roll this exact putt"
                icon="play"
                variant="secondary"
                style={styles.submitButton}
                onPress={rollPutt}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    form: { alignItems: 'flex-start' },
    submitButton: { width: FIELD_HEIGHT, height: FIELD_HEIGHT },
});
