import { createApiError } from './errors';

const MAX_FAILURE_COUNT = 10;
const MS_PER_MINUTE = 60_000;

/** Refuses attempts for a key that has failed too often within a moving window. */
export class FailureLimiter {
    private readonly failureTimesByKey = new Map<string, number[]>();

    constructor(private readonly windowMinutes: number) {}

    limitAttempt<Result>(key: string, now: Date, runAttempt: () => Result): Result {
        const windowStart = now.getTime() - this.windowMinutes * MS_PER_MINUTE;
        const failureTimes = (this.failureTimesByKey.get(key) ?? []).filter(
            (time) => time > windowStart,
        );
        if (failureTimes.length >= MAX_FAILURE_COUNT) throw createApiError('too_many_attempts');

        try {
            return runAttempt();
        } catch (error) {
            this.failureTimesByKey.set(key, [...failureTimes, now.getTime()]);
            throw error;
        }
    }
}
