import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { NumberRange } from '@/domain';
import { parseDecimal, stepNumber } from '@/helpers/number-input';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { t } from '@/locale';

import { FieldError } from './field-error';
import type { TextBinding } from './text-field';
import { IconButton } from '../buttons/icon-button';
import { Fill, Row } from '../primitives/row';
import { Text } from '../primitives/text';
import { TextEntry } from '../primitives/text-entry';

const INPUT_WIDTH = 54;
const CHARACTER_WIDTH = 13.5;

interface StepperFieldProps<Values extends FieldValues, Output> extends TextBinding<
    Values,
    Output
> {
    label: string;
    hint: string;
    range: NumberRange;
    unit?: string;
}

export function StepperField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    range,
    unit,
}: StepperFieldProps<Values, Output>) {
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onChange, onBlur } = field;
    const isSmallScreen = useIsSmallScreen();
    const textWidth = Math.min(INPUT_WIDTH, value.length * CHARACTER_WIDTH);
    const currentValue = parseDecimal(value) ?? range.min;

    return (
        <View style={styles.container}>
            <Row gap={0}>
                <Fill>
                    <Text variant="rowTitle">{label}</Text>
                    <Text variant="caption" color="textSecondary">
                        {hint}
                    </Text>
                </Fill>
                <IconButton
                    icon="minus"
                    variant="secondary"
                    label={t('actions.decrease', { label })}
                    onPress={() => onChange(String(stepNumber(currentValue, -1, range)))}
                />
                <View style={styles.value(isSmallScreen)}>
                    <TextEntry
                        variant="metric"
                        ref={ref}
                        aria-label={label}
                        value={value}
                        onChangeText={onChange}
                        onBlur={onBlur}
                        inputMode="decimal"
                        enterKeyHint="done"
                        selectTextOnFocus
                        style={styles.input(textWidth)}
                    />
                    {unit && (
                        <Text variant="labelStrong" allowFontScaling={false} style={styles.unit}>
                            {unit}
                        </Text>
                    )}
                </View>
                <IconButton
                    icon="plus"
                    variant="secondary"
                    label={t('actions.increase', { label })}
                    onPress={() => onChange(String(stepNumber(currentValue, 1, range)))}
                />
            </Row>
            <FieldError message={fieldState.error?.message} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { gap: 4 },
    value: (isSmallScreen: boolean) => ({
        minWidth: isSmallScreen ? 54 : 76,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
    }),
    // `INPUT_WIDTH` is the touch target. Negative margins reduce the layout width to `textWidth`.
    input: (textWidth: number) => ({
        width: INPUT_WIDTH,
        height: theme.sizes.touchTarget,
        marginHorizontal: (textWidth - INPUT_WIDTH) / 2,
        textAlign: 'center',
    }),
    unit: { paddingLeft: 3, paddingTop: 7, pointerEvents: 'none' },
}));
