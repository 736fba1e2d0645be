import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { t } from '@/locale';

import { TextField, type TextFieldProps } from './text-field';
import { IconButton } from '../buttons/icon-button';

export function PasswordField<Values extends FieldValues, Output>(
    props: TextFieldProps<Values, Output>,
) {
    const [isVisible, setIsVisible] = useState(false);
    return (
        <TextField
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
                <IconButton
                    icon={isVisible ? 'eyeOff' : 'eye'}
                    label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    );
}
