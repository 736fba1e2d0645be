import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BallIllustration } from '@/components/ball/ball-illustration';
import { CenteredMessage } from '@/components/feedback/centered-message';
import { StatusPanel } from '@/components/feedback/status-panel';
import type { IconName } from '@/components/primitives/icons';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { t } from '@/locale';

import type { PairingStatus } from '../hooks/use-pairing';

/** The statuses in which the ball list is empty. */
const EMPTY_STATUS_ICONS: Partial<Record<PairingStatus, IconName>> = {
    permissionDenied: 'lock',
    bluetoothOff: 'bluetoothOff',
    unsupported: 'ban',
    locationOff: 'mapPinOff',
    finished: 'search',
    failed: 'circleAlert',
};

export function PairingHero({
    status,
    remainingSeconds,
}: {
    status: PairingStatus;
    remainingSeconds: number;
}) {
    const isSmallScreen = useIsSmallScreen();
    const title = t(`pairing.${status}.title`);
    const message = t(`pairing.${status}.message`, { seconds: remainingSeconds });
    const emptyStatusIcon = EMPTY_STATUS_ICONS[status];
    if (emptyStatusIcon) {
        return <StatusPanel icon={emptyStatusIcon} title={title} message={message} />;
    }

    return (
        <View style={styles.hero}>
            <BallIllustration
                size={isSmallScreen ? 130 : 234}
                isPulsing={status === 'scanning' || status === 'connecting'}
            />
            <CenteredMessage title={title} message={message} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    hero: { gap: theme.spacing.card, paddingVertical: theme.spacing.page },
}));
