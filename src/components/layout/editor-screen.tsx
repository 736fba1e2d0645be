import { router } from 'expo-router';
import { type PropsWithChildren, useEffect } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { FormBody } from './scroll-body';
import { StackScreen } from './stack-screen';
import { SubmitButton } from '../forms/submit-button';
import { UnsavedChangesGuard } from '../overlays/unsaved-changes-guard';

interface EditorScreenProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    title: string;
    submitTitle: string;
    /** The route to open after a successful submit. */
    exitHref: string;
    onSubmit(): void;
}

export function EditorScreen<Values extends FieldValues, Output>({
    control,
    title,
    submitTitle,
    exitHref,
    onSubmit,
    children,
}: PropsWithChildren<EditorScreenProps<Values, Output>>) {
    const { isDirty, isSubmitSuccessful } = useFormState({ control });

    useEffect(() => {
        if (isSubmitSuccessful) router.dismissTo(exitHref);
    }, [isSubmitSuccessful, exitHref]);

    return (
        <StackScreen
            title={title}
            isEditor
            footer={<SubmitButton control={control} title={submitTitle} onPress={onSubmit} />}
        >
            <FormBody>{children}</FormBody>
            <UnsavedChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
        </StackScreen>
    );
}
