import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { FieldError } from '@/components/forms/field-error';
import { Sheet } from '@/components/overlays/sheet';
import { Card } from '@/components/primitives/card';
import { Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import type { Invite } from '@/domain';
import { formatError } from '@/helpers/error-message';
import { formatDateAndTime } from '@/helpers/format-dates';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

function InviteCodeCard({ code, expiresAt }: Invite) {
    return (
        <Card color="accent" style={styles.card}>
            <Text
                testID="invite-code"
                aria-label={[...code].join(' ')}
                variant="headline"
                color="onAccent"
                allowFontScaling={false}
                selectable
                style={styles.code}
            >
                {code}
            </Text>
            <Text variant="caption" color="onAccent" isCentered>
                {t('invite.expiry', { date: formatDateAndTime(expiresAt) })}
            </Text>
        </Card>
    );
}

function InviteSheet({ invite, onClose }: { invite: Invite; onClose(): void }) {
    const { code } = invite;
    const { sharing } = useServices();
    const [isCopied, setIsCopied] = useState(false);
    const shareMutation = useMutation({
        mutationFn: () => sharing.shareText(t('invite.shareMessage', { code })),
    });

    function copyCode(): void {
        sharing.copyText(code);
        setIsCopied(true);
    }

    return (
        <Sheet title={t('invite.title')} onClose={onClose}>
            <InviteCodeCard {...invite} />
            <Text color="textSecondary">{t('invite.instructions')}</Text>
            <FieldError message={shareMutation.error && formatError(shareMutation.error)} />
            <Row>
                <Button
                    title={t(isCopied ? 'invite.copied' : 'invite.copy')}
                    icon={isCopied ? 'check' : 'copy'}
                    variant="secondary"
                    isFlexible
                    onPress={copyCode}
                />
                <Button
                    title={t('invite.share')}
                    icon="share"
                    isFlexible
                    onPress={shareMutation.mutate}
                />
            </Row>
        </Sheet>
    );
}

export function InviteButton() {
    const { api, queries, queryClient } = useAccount();
    const inviteMutation = useMutation({ mutationFn: () => api.createInvite() });

    // Refetches the students, because the code can have been redeemed while the sheet was open.
    function closeInvite(): void {
        inviteMutation.reset();
        void queryClient.invalidateQueries(queries.students);
    }

    return (
        <>
            <FieldError
                message={inviteMutation.error && formatError(inviteMutation.error)}
                isInset
            />
            <Button
                title={t('invite.create')}
                icon="userPlus"
                isLoading={inviteMutation.isPending}
                onPress={inviteMutation.mutate}
            />
            {inviteMutation.data && (
                <InviteSheet invite={inviteMutation.data} onClose={closeInvite} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: 6, paddingVertical: 32 },
    code: { letterSpacing: 4 },
});
