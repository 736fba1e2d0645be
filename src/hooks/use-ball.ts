import { useStore } from 'zustand';

import { type Ball, isBatteryLow } from '@/domain';
import type { ConnectionStatus } from '@/stores/ball-connection';

import { useAccount } from './use-account';

export type BallStatus = ConnectionStatus | 'lowBattery';

export interface BallState {
    ball: Ball | null;
    status: BallStatus;
    isConnected: boolean;
    /** The live level while connected, otherwise the last one seen. */
    batteryPct: number | null;
}

export function useBall(): BallState {
    const { storage, ballConnection } = useAccount();
    const ball = useStore(storage.ball.store);
    const { status, batteryPct } = useStore(ballConnection.store);

    if (status !== 'connected') {
        return { ball, status, isConnected: false, batteryPct: ball?.lastBattery ?? null };
    }
    return {
        ball,
        status: isBatteryLow(batteryPct) ? 'lowBattery' : 'connected',
        isConnected: true,
        batteryPct,
    };
}
