import dayjs from 'dayjs';

import { Button } from '@/components/buttons/button';
import { FieldError } from '@/components/forms/field-error';
import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { Row } from '@/components/primitives/row';
import { deleteSession } from '@/crud/sessions';
import type { Session } from '@/domain';
import { useAccount } from '@/hooks/use-account';
import { useCsvExport } from '@/hooks/use-csv-export';
import { useLocalWrite } from '@/hooks/use-local-write';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locale';

export function SessionActions({ session, onDeleted }: { session: Session; onDeleted(): void }) {
    const account = useAccount();
    const attemptWrite = useLocalWrite();
    const deleteSheet = useSheet();
    const csvExport = useCsvExport(
        `rollmark-${dayjs(session.startedAt).format('YYYY-MM-DD-HHmm')}.csv`,
    );

    function confirmDeletion(): void {
        if (attemptWrite(() => deleteSession(account, session.id))) onDeleted();
    }

    return (
        <>
            <FieldError message={csvExport.error && t('sessionDetail.exportFailed')} isInset />
            <Row>
                <Button
                    title={t('actions.delete')}
                    icon="trash"
                    variant="secondary"
                    isFlexible
                    onPress={deleteSheet.openSheet}
                />
                <Button
                    title={t('sessionDetail.export')}
                    icon="share"
                    isFlexible
                    isLoading={csvExport.isPending}
                    onPress={() => csvExport.mutate([session])}
                />
            </Row>
            {deleteSheet.isOpen && (
                <ConfirmSheet
                    title={t('sessionDetail.deleteTitle')}
                    message={t('sessionDetail.deleteMessage')}
                    confirmTitle={t('sessionDetail.deleteConfirm')}
                    onConfirm={confirmDeletion}
                    onClose={deleteSheet.closeSheet}
                />
            )}
        </>
    );
}
