import { createPutt, createPutts, repeatValue } from '@test/factories';

import { calculatePaceDifferencePct, getRestoreBlocker, getStopReason } from './recording';

describe('getStopReason', () => {
    it.each([
        ['distance', 9, 5, null],
        ['distance', 10, 0, 'drillComplete'],
        ['consistency', 9, 191, 'puttLimit'],
        ['startLine', 10, 190, 'drillComplete'],
        ['free', 199, 0, null],
        ['free', 199, 1, 'puttLimit'],
    ] as const)(
        'in mode %s with %d included and %d excluded putts returns %s',
        (mode, includedCount, excludedCount, expectedReason) => {
            const putts = createPutts([
                ...repeatValue(includedCount, {}),
                ...repeatValue(excludedCount, { excluded: true }),
            ]);

            expect(getStopReason(putts, mode)).toBe(expectedReason);
        },
    );
});

describe('getRestoreBlocker', () => {
    it.each([
        [{ excluded: true }, false, null],
        [{ excluded: true }, true, 'drillComplete'],
        [{ speedMs: 6.5 }, false, 'speedOutOfRange'],
        [{ excluded: false }, true, null],
    ])('for putt %j and isComplete %s returns %s', (overrides, isComplete, expectedBlocker) => {
        expect(getRestoreBlocker(createPutt(overrides), isComplete)).toBe(expectedBlocker);
    });
});

describe('calculatePaceDifferencePct', () => {
    it('compares a putt with the mean of the earlier included putts', () => {
        const earlierPutts = createPutts([{ speedMs: 1 }, { speedMs: 3 }, { speedMs: 9 }]);

        expect(calculatePaceDifferencePct(createPutt({ speedMs: 1.5 }), earlierPutts)).toBe(-25);
    });

    it('returns null without an earlier included putt', () => {
        expect(calculatePaceDifferencePct(createPutt(), createPutts([{ speedMs: 9 }]))).toBeNull();
    });
});
