import { calculateRetryDelay } from './backoff';

it.each([
    [1, 2_000],
    [2, 4_000],
    [8, 256_000],
    [9, 300_000],
    [5_000, 300_000],
])('waits after failure %d for at most %d ms', (failureCount, expectedDelayMs) => {
    expect(calculateRetryDelay(failureCount, 0)).toBe(expectedDelayMs);
});

it('applies jitter to the longest delay too', () => {
    expect(calculateRetryDelay(20, 0.5)).toBe(262_500);
});
