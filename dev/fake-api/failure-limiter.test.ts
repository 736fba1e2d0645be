import { createApiError } from './errors';
import { FailureLimiter } from './failure-limiter';

function createTimeAtMinute(minute: number) {
    return new Date(Date.UTC(2027, 0, 1, 0, minute));
}

function failAttempt() {
    throw createApiError('wrong_password');
}

/** One failure at minute 0 and nine at minute 10 of a 15-minute window. */
function createExhaustedLimiter() {
    const limiter = new FailureLimiter(15);
    for (const time of [0, ...Array(9).fill(10)].map(createTimeAtMinute)) {
        expect(() => limiter.limitAttempt('key', time, failAttempt)).toThrow('wrong_password');
    }
    return limiter;
}

it('refuses an attempt until the window ends', () => {
    const limiter = createExhaustedLimiter();

    const runAttempt = () => limiter.limitAttempt('key', createTimeAtMinute(14), () => 'accepted');

    expect(runAttempt).toThrow('too_many_attempts');
});

it('counts no failure of an ended window in the next one', () => {
    const limiter = createExhaustedLimiter();
    const time = createTimeAtMinute(15);
    expect(() => limiter.limitAttempt('key', time, failAttempt)).toThrow('wrong_password');

    const result = limiter.limitAttempt('key', time, () => 'accepted');

    expect(result).toBe('accepted');
});
