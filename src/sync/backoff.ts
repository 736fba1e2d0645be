const BASE_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const JITTER_FRACTION = 0.25;

/** `failureCount` starts at 1. `randomFraction`, in [0, 1), shortens the delay by up to 25%. */
export function calculateRetryDelay(failureCount: number, randomFraction: number): number {
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1));
    return delayMs * (1 - JITTER_FRACTION * randomFraction);
}
