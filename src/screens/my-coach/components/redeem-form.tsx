import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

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
import { t } from '@/locale';

const redeemSchema = z.object({ code: inviteCodeSchema });

/** The My Coach screen without an active link. `children` are rendered after the form. */
export function RedeemForm({
    onRedeem,
    children,
}: PropsWithChildren<{ onRedeem(code: string): Promise<unknown> }>) {
    const { control, handleSubmit, setError } = useForm({
        resolver: zodResolver(redeemSchema),
        defaultValues: { code: '' },
    });
    const submitForm = handleSubmit(({ code }) =>
        onRedeem(code).catch((error) => setError('code', { message: formatError(error) })),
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
