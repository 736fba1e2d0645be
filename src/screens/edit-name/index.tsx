import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createSubmitKeyProps, NAME_INPUT } from '@/components/forms/input-presets';
import { TextField } from '@/components/forms/text-field';
import { EditorScreen } from '@/components/layout/editor-screen';
import { updateProfile } from '@/crud/profile';
import { displayNameSchema } from '@/helpers/field-schemas';
import { useAccount } from '@/hooks/use-account';
import { useLocalWrite } from '@/hooks/use-local-write';
import { useSignedInUser } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

const nameFormSchema = z.object({ displayName: displayNameSchema });

export function EditNameScreen() {
    const account = useAccount();
    const attemptWrite = useLocalWrite();
    const { displayName } = useSignedInUser();
    const { control, handleSubmit, setError } = useForm({
        resolver: zodResolver(nameFormSchema),
        defaultValues: { displayName },
    });
    const submitForm = handleSubmit((update) => {
        if (!attemptWrite(() => updateProfile(account, update))) {
            setError('root', { message: t('writeFailure.title') });
        }
    });

    return (
        <EditorScreen
            control={control}
            title={t('profile.editName')}
            submitTitle={t('actions.save')}
            exitHref="/profile"
            onSubmit={submitForm}
        >
            <TextField
                control={control}
                name="displayName"
                label={t('auth.name')}
                autoFocus
                {...NAME_INPUT}
                {...createSubmitKeyProps(submitForm)}
            />
        </EditorScreen>
    );
}
