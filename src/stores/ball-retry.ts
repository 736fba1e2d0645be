export interface RetryPolicy {
    connectTimeoutMs: number;
    /** From the start of one attempt to the start of the next, unless the attempt takes longer. */
    intervalMs: number;
    maxAttemptCount: number;
    /** No attempt starts after this. `connectTimeoutMs` does not limit service discovery. */
    maxDurationMs: number;
}

/** Android often fails a first connection with GATT status 133, and accepts the next. */
export const PAIRING_POLICY: RetryPolicy = {
    connectTimeoutMs: 5000,
    intervalMs: 1000,
    maxAttemptCount: 3,
    maxDurationMs: 20_000,
};

export const RECONNECT_POLICY: RetryPolicy = {
    connectTimeoutMs: 4000,
    intervalMs: 5000,
    maxAttemptCount: 12,
    maxDurationMs: 60_000,
};

/** Resolves when `performance.now()` reaches `timeMs`, or as soon as `signal` aborts. */
async function waitUntil(timeMs: number, signal: AbortSignal): Promise<void> {
    const delayMs = timeMs - performance.now();
    if (delayMs <= 0 || signal.aborted) return;
    await new Promise<void>((resolve) => {
        const endWait = (): void => {
            clearTimeout(timer);
            signal.removeEventListener('abort', endWait);
            resolve();
        };
        const timer = setTimeout(endWait, delayMs);
        signal.addEventListener('abort', endWait);
    });
}

/** Returns true when `runAttempt` does, and false when `policy` is exhausted or `signal` aborts. */
export async function retryUntilConnected(
    runAttempt: () => Promise<boolean>,
    policy: RetryPolicy,
    signal: AbortSignal,
): Promise<boolean> {
    const deadlineMs = performance.now() + policy.maxDurationMs;
    for (let attemptIndex = 0; attemptIndex < policy.maxAttemptCount; attemptIndex += 1) {
        const startTimeMs = performance.now();
        if (signal.aborted || startTimeMs >= deadlineMs) return false;
        if (await runAttempt()) return true;
        await waitUntil(startTimeMs + policy.intervalMs, signal);
    }
    return false;
}
