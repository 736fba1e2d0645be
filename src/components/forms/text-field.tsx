import { type ReactNode, useState } from 'react';
import {
    type Control,
    type FieldPathByValue,
    type FieldValues,
    useController,
} from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';

import { FieldError } from './field-error';
import { Fill } from '../primitives/row';
import { Text } from '../primitives/text';
import { TextEntry } from '../primitives/text-entry';

/** The input extends this far up behind its label, so that a tap on the label focuses it. */
const LABEL_OVERLAP = 26;

/** Binds a control to a text value of a react-hook-form form. */
export interface TextBinding<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
}

export interface TextFieldProps<Values extends FieldValues, Output>
    extends TextBinding<Values, Output>, TextInputProps {
    label: string;
    trailing?: ReactNode;
}

function getBorderColor(isInvalid: boolean, isFocused: boolean): ColorName {
    if (isInvalid) return 'error';
    return isFocused ? 'textSecondary' : 'surface';
}

export function TextField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    trailing,
    onSubmitEditing,
    ...inputProps
}: TextFieldProps<Values, Output>) {
    const { field, fieldState, formState } = useController({ control, name });
    const { ref, value, onChange, onBlur } = field;
    const [isFocused, setIsFocused] = useState(false);

    function handleBlur(): void {
        setIsFocused(false);
        onBlur();
    }

    return (
        <View style={styles.container}>
            <View style={styles.frame(getBorderColor(fieldState.invalid, isFocused))}>
                <Fill>
                    <Text variant="label" color="textSecondary" aria-hidden style={styles.label}>
                        {label}
                    </Text>
                    <TextEntry
                        ref={ref}
                        aria-label={label}
                        value={value}
                        onChangeText={onChange}
                        onFocus={() => setIsFocused(true)}
                        onBlur={handleBlur}
                        onSubmitEditing={formState.isSubmitting ? undefined : onSubmitEditing}
                        style={styles.input}
                        {...inputProps}
                    />
                </Fill>
                {trailing}
            </View>
            <FieldError message={fieldState.error?.message} isInset />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { gap: 6 },
    frame: (borderColor: ColorName) => ({
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: theme.spacing.card - 1,
        paddingRight: theme.spacing.smallGap,
        borderRadius: theme.radii.field,
        borderWidth: 1,
        borderColor: theme.colors[borderColor],
        backgroundColor: theme.colors.surface,
    }),
    label: { paddingTop: 10 },
    input: {
        minHeight: 58,
        maxHeight: 160,
        marginTop: -LABEL_OVERLAP,
        paddingTop: LABEL_OVERLAP + 1,
        paddingBottom: 10,
    },
}));
