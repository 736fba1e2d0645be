import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { t } from '@/locale';

import { ConfirmSheet } from './confirm-sheet';

/** While `hasChanges` is true, any navigation action that removes the screen needs confirmation. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

    if (!blockedAction) return null;
    return (
        <ConfirmSheet
            title={t('unsavedChanges.title')}
            message={t('unsavedChanges.message')}
            confirmTitle={t('actions.discard')}
            cancelTitle={t('unsavedChanges.keepEditing')}
            onConfirm={() => navigation.dispatch(blockedAction)}
            onClose={() => setBlockedAction(null)}
        />
    );
}
