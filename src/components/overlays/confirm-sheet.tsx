import { StyleSheet } from 'react-native-unistyles';

import { formatError } from '@/helpers/error-message';
import { t } from '@/locale';

import { Sheet, type SheetProps } from './sheet';
import { Button } from '../buttons/button';
import { FieldError } from '../forms/field-error';
import { Text } from '../primitives/text';

interface ConfirmSheetProps extends SheetProps {
    message: string;
    confirmTitle: string;
    cancelTitle?: string;
    isDestructive?: boolean;
    /** The request that confirming sends, if any. */
    mutation?: { isPending: boolean; error: Error | null };
    onConfirm(): void;
}

export function ConfirmSheet({
    title,
    message,
    confirmTitle,
    cancelTitle,
    isDestructive = true,
    mutation,
    onConfirm,
    onClose,
}: ConfirmSheetProps) {
    return (
        <Sheet title={title} onClose={onClose}>
            <Text color="textSecondary" style={styles.message}>
                {message}
            </Text>
            <FieldError message={mutation?.error && formatError(mutation.error)} />
            <Button
                title={confirmTitle}
                variant={isDestructive ? 'danger' : 'primary'}
                isLoading={mutation?.isPending}
                onPress={onConfirm}
            />
            <Button
                title={cancelTitle ?? t('actions.cancel')}
                variant="secondary"
                onPress={onClose}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create((theme) => ({
    message: { paddingBottom: theme.spacing.smallGap },
}));
