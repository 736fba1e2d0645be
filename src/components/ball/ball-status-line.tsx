import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/helpers/format-text';
import { useBall } from '@/hooks/use-ball';
import { t } from '@/locale';

import { BallStatusIcon, formatBallStatus } from './ball-status';
import { Row } from '../primitives/row';
import { Text } from '../primitives/text';

export function BallStatusLine() {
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

const styles = StyleSheet.create({
    line: { justifyContent: 'center', paddingBottom: 4 },
});
