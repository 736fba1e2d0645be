import { createApiError } from './errors';

const MAX_FAILURE_COUNT = 10;
const MS_PER_MINUTE = 60_000;

/** Counts failures per key. As on the server, a window starts at its first failure. */
export class FailureLimiter {
    private readonly windowsByKey = new Map<string, { endTimeMs: number; failureCount: number }>();

    constructor(private readonly windowMinutes: number) {}

    limitAttempt<Result>(key: string, now: Date, runAttempt: () => Result): Result {
        const storedWindow = this.windowsByKey.get(key);
        const { endTimeMs, failureCount } =
            storedWindow && now.getTime() < storedWindow.endTimeMs
                ? storedWindow
                : {
                      endTimeMs: now.getTime() + this.windowMinutes * MS_PER_MINUTE,
                      failureCount: 0,
                  };
        if (failureCount >= MAX_FAILURE_COUNT) throw createApiError('too_many_attempts');

        try {
            return runAttempt();
        } catch (error) {
            this.windowsByKey.set(key, { endTimeMs, failureCount: failureCount + 1 });
            throw error;
        }
    }
}
