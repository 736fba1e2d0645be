import { useUnlinkMutation } from '@/hooks/use-coaching';
import { t } from '@/locale';

import { ConfirmSheet } from '../overlays/confirm-sheet';

interface UnlinkSheetProps {
    linkId: string;
    /** The person at the other end of the link. */
    name: string;
    message: string;
    onClose(): void;
}

export function UnlinkSheet({ linkId, name, message, onClose }: UnlinkSheetProps) {
    const unlinkMutation = useUnlinkMutation(linkId);
    return (
        <ConfirmSheet
            title={t('myCoach.unlinkTitle', { name })}
            message={message}
            confirmTitle={t('myCoach.unlinkConfirm')}
            mutation={unlinkMutation}
            onConfirm={unlinkMutation.mutate}
            onClose={onClose}
        />
    );
}
