import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { FieldError } from './field-error';
import { Button } from '../buttons/button';

interface SubmitButtonProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    title: string;
    onPress(): void;
}

/** Shows the form's `root` error above the button, where the keyboard cannot hide it. */
export function SubmitButton<Values extends FieldValues, Output>({
    control,
    title,
    onPress,
}: SubmitButtonProps<Values, Output>) {
    const { errors, isSubmitting } = useFormState({ control });
    return (
        <>
            <FieldError message={errors.root?.message} isInset />
            <Button title={title} isLoading={isSubmitting} onPress={onPress} />
        </>
    );
}
