import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';

import { Banner } from '@/components/feedback/banner';
import {
    createNextKeyProps,
    createSubmitKeyProps,
    EMAIL_INPUT,
} from '@/components/forms/input-presets';
import { PasswordField } from '@/components/forms/password-field';
import { SubmitButton } from '@/components/forms/submit-button';
import { TextField } from '@/components/forms/text-field';
import { formatError } from '@/helpers/error-message';
import { currentPasswordSchema, emailSchema } from '@/helpers/field-schemas';
import { useAppStores } from '@/hooks/use-services';
import { t } from '@/locale';

import { AuthFrame } from './components/auth-frame';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen() {
    const { auth } = useAppStores();
    const lastSignOut = useStore(auth.store, (state) => state.lastSignOut);
    const wasUnauthorized = lastSignOut?.reason === 'unauthorized';
    const { control, handleSubmit, setError, setFocus } = useForm({
        resolver: zodResolver(signInSchema),
        defaultValues: { email: wasUnauthorized ? lastSignOut.email : '', password: '' },
    });
    const submitForm = handleSubmit((request) =>
        auth.signIn(request).catch((error) => setError('root', { message: formatError(error) })),
    );

    return (
        <AuthFrame
            headline={t('auth.signInHeadline')}
            footer={
                <SubmitButton control={control} title={t('auth.signIn')} onPress={submitForm} />
            }
            alternative={{
                question: t('auth.hasNoAccount'),
                title: t('auth.signUp'),
                href: '/sign-up',
            }}
        >
            {wasUnauthorized && (
                <Banner
                    tone="warning"
                    icon="lock"
                    title={t('auth.signedOutTitle')}
                    message={t('auth.signedOutMessage')}
                />
            )}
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
                autoComplete="current-password"
                {...createSubmitKeyProps(submitForm)}
            />
        </AuthFrame>
    );
}
