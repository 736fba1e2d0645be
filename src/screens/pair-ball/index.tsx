import { Button } from '@/components/buttons/button';
import { ScrollBody } from '@/components/layout/scroll-body';
import { StackScreen } from '@/components/layout/stack-screen';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

import { DiscoveredBallCard } from './components/discovered-ball-card';
import { PairingHero } from './components/pairing-hero';
import { type PairingStatus, usePairing } from './hooks/use-pairing';

const RETRYABLE_STATUSES: PairingStatus[] = [
    'found',
    'finished',
    'failed',
    'locationOff',
    'connectionFailed',
];

export function PairBallScreen() {
    const { openSystemSettings } = useServices();
    const { status, balls, remainingSeconds, connectingBallId, restartScan, pairBall } =
        usePairing();

    const footer = (
        <>
            {status === 'permissionDenied' && (
                <Button title={t('pairing.openSettings')} onPress={openSystemSettings} />
            )}
            {RETRYABLE_STATUSES.includes(status) && (
                <Button
                    title={t('actions.retry')}
                    icon="refreshCw"
                    variant={balls.length > 0 ? 'secondary' : 'primary'}
                    onPress={restartScan}
                />
            )}
        </>
    );
    return (
        <StackScreen title={t('pairing.title')} footer={footer}>
            <ScrollBody>
                <PairingHero status={status} remainingSeconds={remainingSeconds} />
                {balls.map((ball) => (
                    <DiscoveredBallCard
                        key={ball.id}
                        ball={ball}
                        isConnecting={ball.id === connectingBallId}
                        isDisabled={connectingBallId !== null && ball.id !== connectingBallId}
                        onPress={() => pairBall(ball)}
                    />
                ))}
            </ScrollBody>
        </StackScreen>
    );
}
