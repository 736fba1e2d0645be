import type { TextInputProps } from 'react-native';

export const NAME_INPUT = {
    autoComplete: 'name',
    autoCapitalize: 'words',
    autoCorrect: false,
} satisfies TextInputProps;

export const EMAIL_INPUT = {
    inputMode: 'email',
    autoComplete: 'email',
    // iOS pairs a saved password with the `username` field.
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
} satisfies TextInputProps;

/** The return key calls `focusNextField` without dismissing the keyboard. */
export function createNextKeyProps(focusNextField: () => void): TextInputProps {
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}

export function createSubmitKeyProps(submitForm: () => void): TextInputProps {
    return { enterKeyHint: 'done', onSubmitEditing: () => submitForm() };
}
