import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorCode } from '@/api/api-error';
import { roleValues } from '@/api/generated';
import {
    createNextKeyProps,
    createSubmitKeyProps,
    EMAIL_INPUT,
    NAME_INPUT,
} from '@/components/forms/input-presets';
import { createOptions } from '@/components/forms/option';
import { PasswordField } from '@/components/forms/password-field';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { SubmitButton } from '@/components/forms/submit-button';
import { TextField } from '@/components/forms/text-field';
import { formatError } from '@/helpers/error-message';
import { displayNameSchema, emailSchema, newPasswordSchema } from '@/helpers/field-schemas';
import { useAppStores } from '@/hooks/use-services';
import { t } from '@/locale';

import { AuthFrame } from './components/auth-frame';

const ROLE_OPTIONS = createOptions(roleValues, (role) => t(`auth.roles.${role}`));

const signUpSchema = z.object({
    role: z.enum(roleValues),
    displayName: displayNameSchema,
    email: emailSchema,
    password: newPasswordSchema,
});

export function SignUpScreen() {
    const { auth } = useAppStores();
    const { control, handleSubmit, setError, setFocus } = useForm<z.infer<typeof signUpSchema>>({
        resolver: zodResolver(signUpSchema),
        defaultValues: { role: 'golfer', displayName: '', email: '', password: '' },
    });
    const roleField = useController({ control, name: 'role' }).field;
    const submitForm = handleSubmit((request) =>
        auth.signUp(request).catch((error) => {
            const fieldName = getErrorCode(error) === 'email_taken' ? 'email' : 'root';
            setError(fieldName, { message: formatError(error) }, { shouldFocus: true });
        }),
    );

    return (
        <AuthFrame
            headline={t('auth.signUpHeadline')}
            footer={
                <SubmitButton
                    control={control}
                    title={t('auth.createAccount')}
                    onPress={submitForm}
                />
            }
            alternative={{
                question: t('auth.hasAccount'),
                title: t('auth.signIn'),
                href: '/sign-in',
            }}
        >
            <SegmentedControl
                label={t('auth.role')}
                options={ROLE_OPTIONS}
                selectedValue={roleField.value}
                onSelect={roleField.onChange}
            />
            <TextField
                control={control}
                name="displayName"
                label={t('auth.name')}
                {...NAME_INPUT}
                {...createNextKeyProps(() => setFocus('email'))}
            />
            <TextField
                control={control}
                name="email"
                label={t('auth.email')}
                {...EMAIL_INPUT}
                {...createNextKeyProps(() => setFocus('password'))}
            />
            <PasswordField
                control={control}
                name="password"
                label={t('auth.password')}
                autoComplete="new-password"
                {...createSubmitKeyProps(submitForm)}
            />
        </AuthFrame>
    );
}
