import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { PasswordChange } from '@/api/api-client';
import { getErrorCode } from '@/api/api-error';
import { MessageScreen } from '@/components/feedback/message-screen';
import { createNextKeyProps, createSubmitKeyProps } from '@/components/forms/input-presets';
import { PasswordField } from '@/components/forms/password-field';
import { SubmitButton } from '@/components/forms/submit-button';
import { FormBody } from '@/components/layout/scroll-body';
import { StackScreen } from '@/components/layout/stack-screen';
import { Text } from '@/components/primitives/text';
import { formatError } from '@/helpers/error-message';
import { currentPasswordSchema, newPasswordSchema } from '@/helpers/field-schemas';
import { goBack } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { t } from '@/locale';

const passwordChangeSchema = z.object({
    currentPassword: currentPasswordSchema,
    newPassword: newPasswordSchema,
});

function PasswordChanged() {
    return (
        <MessageScreen
            icon="circleCheck"
            isPositive
            title={t('profile.passwordChangedTitle')}
            message={t('profile.passwordChangedMessage')}
            actionTitle={t('actions.done')}
            onAction={goBack}
        />
    );
}

export function ChangePasswordScreen() {
    const { api } = useAccount();
    const passwordMutation = useMutation({
        mutationFn: (change: PasswordChange) => api.changePassword(change),
        // The cache would otherwise hold both passwords until sign-out.
        gcTime: 0,
    });
    const { control, handleSubmit, setError, setFocus } = useForm({
        resolver: zodResolver(passwordChangeSchema),
        defaultValues: { currentPassword: '', newPassword: '' },
    });
    const submitForm = handleSubmit((change) =>
        passwordMutation.mutateAsync(change).catch((error) => {
            const fieldName = getErrorCode(error) === 'wrong_password' ? 'currentPassword' : 'root';
            setError(fieldName, { message: formatError(error) });
        }),
    );

    if (passwordMutation.isSuccess) return <PasswordChanged />;
    return (
        <StackScreen
            title={t('profile.changePassword')}
            footer={
                <SubmitButton control={control} title={t('actions.save')} onPress={submitForm} />
            }
        >
            <FormBody>
                <PasswordField
                    control={control}
                    name="currentPassword"
                    label={t('profile.currentPassword')}
                    autoComplete="current-password"
                    {...createNextKeyProps(() => setFocus('newPassword'))}
                />
                <PasswordField
                    control={control}
                    name="newPassword"
                    label={t('profile.newPassword')}
                    autoComplete="new-password"
                    {...createSubmitKeyProps(submitForm)}
                />
                <Text variant="caption" color="textSecondary" isCentered>
                    {t('profile.passwordHint')}
                </Text>
            </FormBody>
        </StackScreen>
    );
}
