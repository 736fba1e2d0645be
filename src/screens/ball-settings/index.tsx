import { Button } from '@/components/buttons/button';
import { MessageScreen } from '@/components/feedback/message-screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { StackScreen } from '@/components/layout/stack-screen';
import { openPairBall } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useBall } from '@/hooks/use-ball';
import { t } from '@/locale';

import { BallDetails } from './components/ball-details';

export function BallSettingsScreen() {
    const { ballConnection } = useAccount();
    const { ball, status, isConnected } = useBall();

    if (!ball) {
        return (
            <MessageScreen
                icon="bluetooth"
                isPositive
                title={t('ball.noBallTitle')}
                message={t('ball.noBallMessage')}
                actionTitle={t('pairing.title')}
                onAction={openPairBall}
            />
        );
    }

    const footer = !isConnected && (
        <Button
            title={t('ball.reconnect')}
            isLoading={status === 'connecting'}
            onPress={() => ballConnection.connectSavedBall()}
        />
    );
    return (
        <StackScreen title={t('profile.myBall')} footer={footer}>
            <ScrollBody>
                <BallDetails ball={ball} />
            </ScrollBody>
        </StackScreen>
    );
}
