import { Button } from '@/components/buttons/button';
import { Text } from '@/components/primitives/text';
import { PuttSheet } from '@/components/sessions/putt-sheet';
import { getRestoreBlocker, type Putt } from '@/domain';
import { useAccount } from '@/hooks/use-account';
import { t } from '@/locale';

import { formatToggleTitle } from '../format-titles';

interface ActivePuttSheetProps {
    putt: Putt;
    isDrillComplete: boolean;
    onClose(): void;
}

export function ActivePuttSheet({ putt, isDrillComplete, onClose }: ActivePuttSheetProps) {
    const { liveSession } = useAccount();
    const restoreBlocker = getRestoreBlocker(putt, isDrillComplete);

    function toggleExclusion(): void {
        liveSession.toggleExclusion(putt.id);
        onClose();
    }

    return (
        <PuttSheet putt={putt} onClose={onClose}>
            {restoreBlocker ? (
                <Text color="textSecondary">{t(`putt.restoreBlockers.${restoreBlocker}`)}</Text>
            ) : (
                <Button
                    title={formatToggleTitle(putt)}
                    icon={putt.excluded ? 'rotateCcw' : 'ban'}
                    onPress={toggleExclusion}
                />
            )}
        </PuttSheet>
    );
}
