import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/helpers/format-text';
import { openPairBall } from '@/helpers/navigation';
import { useBall } from '@/hooks/use-ball';
import { t } from '@/locale';

import { BallStatusIcon } from './ball-status-icon';
import { formatBallStatus } from './format-ball-status';
import { Button } from '../buttons/button';
import { Row } from '../primitives/row';
import { Text } from '../primitives/text';

function BallStatusLine() {
    const ballState = useBall();
    const { ball, status } = ballState;
    return (
        <Row gap={8} style={styles.line}>
            <BallStatusIcon status={status} />
            <Text variant="caption" color={status === 'lowBattery' ? 'warning' : 'textSecondary'}>
                {ball ? joinDetails(ball.name, formatBallStatus(ballState)) : t('ball.noBallTitle')}
            </Text>
        </Row>
    );
}

/** Renders the ball status, then a pairing button if `needsPairing`, otherwise `children`. */
export function BallFooter({
    needsPairing,
    children,
}: PropsWithChildren<{ needsPairing: boolean }>) {
    return (
        <>
            <BallStatusLine />
            {needsPairing ? (
                <Button title={t('setup.pairToStart')} icon="bluetooth" onPress={openPairBall} />
            ) : (
                children
            )}
        </>
    );
}

const styles = StyleSheet.create({
    line: { justifyContent: 'center', paddingBottom: 4 },
});
