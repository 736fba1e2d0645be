import { router } from 'expo-router';
import { StyleSheet } from 'react-native-unistyles';

import { BALL_STATUS_COLORS, BallStatusIcon } from '@/components/ball/ball-status-icon';
import { formatBallStatus, formatLiveBattery } from '@/components/ball/format-ball-status';
import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { useAccount } from '@/hooks/use-account';
import { useBall } from '@/hooks/use-ball';
import { t } from '@/locale';
import type { ActiveSession } from '@/storage/local-records';

import { useStopReason } from '../hooks/use-stop-reason';

function BallButton() {
    const ballState = useBall();
    const battery = formatLiveBattery(ballState);
    return (
        <Touchable
            label={t('ball.statusLabel', { status: formatBallStatus(ballState) })}
            onPress={() => router.navigate('/settings/ball')}
            style={[styles.control, styles.ballButton]}
        >
            <BallStatusIcon status={ballState.status} />
            {battery && (
                <Text variant="captionStrong" color={BALL_STATUS_COLORS[ballState.status]}>
                    {battery}
                </Text>
            )}
        </Touchable>
    );
}

export function LiveControls({ session }: { session: ActiveSession }) {
    const { liveSession } = useAccount();
    const { mode, isPaused } = session;
    const stopReason = useStopReason(mode);
    return (
        <Row gap={10}>
            <BallButton />
            {!stopReason && (
                <IconButton
                    icon={isPaused ? 'play' : 'pause'}
                    label={t(isPaused ? 'live.resume' : 'live.pause')}
                    variant={isPaused ? 'accent' : 'secondary'}
                    onPress={() => liveSession.setPaused(!isPaused)}
                    style={styles.control}
                />
            )}
            <Button
                title={t(stopReason ? 'live.seeSummary' : 'live.endSession')}
                isFlexible
                onPress={() => router.navigate('/practice/summary')}
            />
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    control: { minWidth: theme.sizes.button, minHeight: theme.sizes.button },
    ballButton: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing.smallGap,
        paddingHorizontal: theme.spacing.page,
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors.surfaceRaised,
    },
}));
