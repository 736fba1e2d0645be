import { useMutation } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { goBack } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useAppStores } from '@/hooks/use-services';
import { t } from '@/locale';
import type { DiscoveredBall } from '@/services/ball/ball-transport';
import type { ScanStatus } from '@/stores/ball-scanner';

export type PairingStatus = ScanStatus | 'found' | 'connecting' | 'connectionFailed';

interface Pairing {
    status: PairingStatus;
    balls: DiscoveredBall[];
    remainingSeconds: number;
    connectingBallId: string | null;
    restartScan(): void;
    pairBall(ball: DiscoveredBall): void;
}

/** Scans while the screen is mounted, and leaves the screen once a ball is paired. */
export function usePairing(): Pairing {
    const { ballScanner } = useAppStores();
    const { ballConnection } = useAccount();
    const scan = useStore(ballScanner.store);
    const pairMutation = useMutation({
        mutationFn: (ball: DiscoveredBall) =>
            ballConnection.pairBall({ ...ball, name: ball.name ?? t('ball.unnamed') }),
    });

    // Before paint, so that the result of the previous scan never shows.
    useLayoutEffect(() => {
        ballScanner.startScan();
        return () => ballScanner.stopScan();
    }, [ballScanner]);

    function getStatus(): PairingStatus {
        if (pairMutation.data === false) return 'connectionFailed';
        if (!pairMutation.isIdle) return 'connecting';
        return scan.status === 'finished' && scan.balls.length > 0 ? 'found' : scan.status;
    }

    return {
        ...scan,
        status: getStatus(),
        connectingBallId: pairMutation.isPending ? pairMutation.variables.id : null,
        restartScan() {
            pairMutation.reset();
            ballScanner.startScan();
        },
        pairBall(ball) {
            ballScanner.stopScan();
            pairMutation.mutate(ball, {
                onSuccess(isPaired) {
                    if (isPaired) goBack();
                },
            });
        },
    };
}
