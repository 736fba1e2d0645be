import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { SettingsButton, SettingsGroup } from '@/components/layout/settings-group';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { joinSentences } from '@/helpers/format-text';
import { useAccount } from '@/hooks/use-account';
import { useActiveSession } from '@/hooks/use-active-session';
import { useAppStores } from '@/hooks/use-services';
import { useSheet } from '@/hooks/use-sheet';
import { useQueueEntries } from '@/hooks/use-sync';
import { t } from '@/locale';

function SignOutSheet({ onClose }: { onClose(): void }) {
    const account = useAccount();
    const { auth } = useAppStores();
    const unsyncedCount = useQueueEntries().length;
    const activeSession = useActiveSession();
    const warning = joinSentences(
        unsyncedCount > 0 && t('profile.signOutUnsynced', { count: unsyncedCount }),
        activeSession && t('profile.signOutActiveSession'),
    );
    return (
        <ConfirmSheet
            title={t('profile.signOutTitle')}
            message={warning || t('profile.signOutMessage')}
            confirmTitle={t(warning ? 'profile.signOutAnyway' : 'profile.signOutConfirm')}
            isDestructive={warning !== ''}
            onConfirm={() => void auth.signOut(account)}
            onClose={onClose}
        />
    );
}

function DeleteAccountSheet({ onClose }: { onClose(): void }) {
    const account = useAccount();
    const { auth } = useAppStores();
    const deleteMutation = useMutation({ mutationFn: () => auth.deleteAccount(account) });
    return (
        <ConfirmSheet
            title={t('profile.deleteTitle')}
            message={t('profile.deleteMessage')}
            confirmTitle={t('profile.deleteConfirm')}
            mutation={deleteMutation}
            onConfirm={deleteMutation.mutate}
            onClose={onClose}
        />
    );
}

export function AccountSettings() {
    const signOutSheet = useSheet();
    const deleteSheet = useSheet();
    return (
        <>
            <SettingsGroup>
                <SettingsButton
                    icon="lock"
                    title={t('profile.changePassword')}
                    onPress={() => router.navigate('/settings/password')}
                />
                <SettingsButton
                    icon="logOut"
                    title={t('profile.signOut')}
                    onPress={signOutSheet.openSheet}
                />
                <SettingsButton
                    icon="trash"
                    title={t('profile.deleteAccount')}
                    color="error"
                    onPress={deleteSheet.openSheet}
                />
            </SettingsGroup>
            {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.closeSheet} />}
            {deleteSheet.isOpen && <DeleteAccountSheet onClose={deleteSheet.closeSheet} />}
        </>
    );
}
