import { formatBattery } from '@/helpers/format-measurements';
import { joinDetails } from '@/helpers/format-text';
import type { BallState } from '@/hooks/use-ball';
import { t } from '@/locale';

/** Returns null unless the ball is connected and has reported its battery. */
export function formatLiveBattery({ isConnected, batteryPct }: BallState): string | null {
    return isConnected && batteryPct !== null ? formatBattery(batteryPct) : null;
}

/** Returns "Connected · 82%". */
export function formatBallStatus(ballState: BallState): string {
    return joinDetails(t(`ball.statuses.${ballState.status}`), formatLiveBattery(ballState));
}
