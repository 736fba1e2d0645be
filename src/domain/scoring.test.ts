import { createPutts, createStroke } from '@test/factories';

import { calculateRunningScore, evaluateStroke } from './scoring';
import type { SessionSetup } from './types';

const FREE: SessionSetup = { mode: 'free', stimp: 10, targetDistanceM: null };
const START_LINE: SessionSetup = { ...FREE, mode: 'startLine' };

describe('evaluateStroke', () => {
    it.each([
        [0.199, true],
        [0.2, false],
        [6, false],
        [6.001, true],
    ])('at %d m/s sets excluded to %s', (speedMs, expectedExcluded) => {
        expect(evaluateStroke(createStroke({ speedMs }), FREE).excluded).toBe(expectedExcluded);
    });

    it('gives no score to a stroke whose speed is out of range', () => {
        expect(evaluateStroke(createStroke({ speedMs: 7 }), START_LINE).score).toBeNull();
    });

    it.each(['free', 'consistency'] as const)('gives no putt score in mode %s', (mode) => {
        expect(evaluateStroke(createStroke(), { ...FREE, mode }).score).toBeNull();
    });

    it.each([
        [0, 10],
        [0.5, 10],
        [-0.5, 10],
        [0.51, 7],
        [-1, 7],
        [1.01, 3],
        [2, 3],
        [-2.01, 0],
    ])('scores a start line of %d° as %d', (startLineDeg, expectedScore) => {
        const putt = evaluateStroke(createStroke({ startLineDeg }), START_LINE);

        expect(putt.score).toBe(expectedScore);
    });

    // At stimp 10, 1.83 m/s rolls exactly 3.048 m and 1.647 m/s exactly 2.46888 m.
    it.each([
        ['on target', 1.83, 3.048, 10],
        ['1.13% long', 1.646, 2.4384, 10],
        ['exactly 1.25% long', 1.647, 2.4384, 9],
        ['20% long', 1.83, 2.54, 2],
        ['20% short', 1.83, 3.81, 2],
        ['25% short', 1.83, 4.064, 0],
        ['200% long', 1.83, 1.016, 0],
    ])('scores a distance putt that is %s', (_error, speedMs, targetDistanceM, expectedScore) => {
        const setup: SessionSetup = { mode: 'distance', stimp: 10, targetDistanceM };

        expect(evaluateStroke(createStroke({ speedMs }), setup).score).toBe(expectedScore);
    });
});

describe('calculateRunningScore', () => {
    it('sums the scores of the included putts', () => {
        const putts = createPutts([{}, { startLineDeg: 0.8 }, { excluded: true }], START_LINE);

        expect(calculateRunningScore(putts, 'startLine')).toBe(17);
    });

    it('returns null in free practice', () => {
        expect(calculateRunningScore(createPutts([{}, {}]), 'free')).toBeNull();
    });

    it.each([
        [[1.5], null],
        [[1.5, 1.5], 100],
        [[1.999, 2, 2.001], 99],
        [[1.9, 2, 2.1], 50],
        [[1, 2, 3], 0],
    ])('scores the consistency of speeds %j as %s', (speeds, expectedScore) => {
        const putts = createPutts(speeds.map((speedMs) => ({ speedMs })));

        expect(calculateRunningScore(putts, 'consistency')).toBe(expectedScore);
    });
});
