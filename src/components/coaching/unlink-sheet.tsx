import { useUnlinkMutation } from '@/hooks/use-coaching';
import { t } from '@/locale';

import { ConfirmSheet } from '../overlays/confirm-sheet';

interface UnlinkSheetProps {
    linkId: string;
    /** The display name of the link's other user. */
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
