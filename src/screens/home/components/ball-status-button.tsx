import { router } from 'expo-router';
import { StyleSheet } from 'react-native-unistyles';

import { BALL_STATUS_COLORS, BallStatusIcon } from '@/components/ball/ball-status-icon';
import { formatBallStatus } from '@/components/ball/format-ball-status';
import { Pill } from '@/components/primitives/pill';
import { Touchable } from '@/components/primitives/touchable';
import { useBall } from '@/hooks/use-ball';
import { t } from '@/locale';

export function BallStatusButton() {
    const ballState = useBall();
    const { ball, status } = ballState;
    const statusText = formatBallStatus(ballState);
    return (
        <Touchable
            label={t('ball.statusLabel', { status: statusText })}
            onPress={() => router.navigate(ball ? '/settings/ball' : '/pair-ball')}
            style={styles.target}
        >
            <Pill title={statusText} background="surface" color={BALL_STATUS_COLORS[status]}>
                <BallStatusIcon status={status} />
            </Pill>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center', flexShrink: 1 },
});
