import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorCode } from '@/api/api-error';
import { createSubmitKeyProps } from '@/components/forms/input-presets';
import { SubmitButton } from '@/components/forms/submit-button';
import { TextField } from '@/components/forms/text-field';
import { FormBody } from '@/components/layout/scroll-body';
import { StackScreen } from '@/components/layout/stack-screen';
import { IconBadge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { formatError } from '@/helpers/error-message';
import { inviteCodeSchema } from '@/helpers/field-schemas';
import { useAccount } from '@/hooks/use-account';
import { t } from '@/locale';

const redeemSchema = z.object({ code: inviteCodeSchema });

/** My Coach for a golfer without a coach. `children` follow the form. */
export function RedeemForm({ children }: PropsWithChildren) {
    const { api, queries, queryClient } = useAccount();
    const redeemMutation = useMutation({
        mutationFn: (code: string) => api.redeemInvite(code),
        onSuccess: (link) => queryClient.setQueryData(queries.coachLinks.queryKey, [link]),
        // A request whose response was lost may still have created the link.
        onError(error) {
            if (getErrorCode(error) === 'no_connection')
                void queryClient.invalidateQueries(queries.coachLinks);
        },
    });
    const { control, handleSubmit, setError } = useForm({
        resolver: zodResolver(redeemSchema),
        defaultValues: { code: '' },
    });
    const submitForm = handleSubmit(({ code }) =>
        redeemMutation
            .mutateAsync(code)
            .catch((error) => setError('code', { message: formatError(error) })),
    );

    return (
        <StackScreen
            title={t('myCoach.title')}
            footer={
                <SubmitButton control={control} title={t('myCoach.link')} onPress={submitForm} />
            }
        >
            <FormBody>
                <Card color="accent">
                    <Row>
                        <IconBadge icon="users" tone="onAccent" />
                        <Text role="heading" variant="metric" color="onAccent">
                            {t('myCoach.linkTitle')}
                        </Text>
                    </Row>
                    <Text variant="bodyMedium" color="onAccent">
                        {t('myCoach.disclosure')}
                    </Text>
                </Card>
                <TextField
                    control={control}
                    name="code"
                    label={t('myCoach.code')}
                    placeholder={t('myCoach.codePlaceholder')}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    {...createSubmitKeyProps(submitForm)}
                />
                {children}
            </FormBody>
        </StackScreen>
    );
}
