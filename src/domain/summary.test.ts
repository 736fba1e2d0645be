import * as fc from 'fast-check';

import { createPutts, repeatValue } from '@test/factories';

import { calculatePuttStatistics } from './statistics';
import { summarizeSession } from './summary';
import type { Putt, SessionSetup } from './types';

const SEED = 2;
const FREE: SessionSetup = { mode: 'free', stimp: 10, targetDistanceM: null };
const START_LINE: SessionSetup = { ...FREE, mode: 'startLine' };
const DISTANCE: SessionSetup = { ...FREE, mode: 'distance', targetDistanceM: 3 };

function summarizePutts(overridesList: Partial<Putt>[], setup = FREE) {
    return summarizeSession(createPutts(overridesList, setup), setup);
}

describe('statistics', () => {
    it('summarizes the included putts only', () => {
        const summary = summarizePutts([
            { speedMs: 1, startLineDeg: -0.9 },
            { speedMs: 2, startLineDeg: 0.3 },
            { speedMs: 3, startLineDeg: -0.3 },
            { speedMs: 5, startLineDeg: 30, excluded: true },
        ]);

        expect(summary).toEqual({
            puttCount: 3,
            avgSpeed: 2,
            avgStartLineDeg: -0.3,
            avgAbsStartLineDeg: 0.5,
            speedSdPct: 50,
            avgDistanceErrorPct: null,
            score: null,
            advice: ['speedControl'],
        });
    });

    it('gives one putt a spread of 0', () => {
        expect(summarizePutts([{}]).speedSdPct).toBe(0);
    });

    it('gives zeros when every putt is excluded', () => {
        expect(summarizePutts([{ excluded: true }], DISTANCE)).toMatchObject({
            puttCount: 0,
            avgSpeed: 0,
            speedSdPct: 0,
            avgDistanceErrorPct: 0,
        });
    });

    it('does not let long and short putts cancel out', () => {
        const summary = summarizePutts([{ estDistanceM: 3.6 }, { estDistanceM: 2.7 }], DISTANCE);

        expect(summary.avgDistanceErrorPct).toBe(15);
    });

    it('computes the figures shown beside the putts', () => {
        const putts = createPutts([
            { estDistanceM: 1, launchDeg: 1, spinRpm: -10, startLineDeg: -2 },
            { estDistanceM: 2, launchDeg: 2, spinRpm: 20, startLineDeg: 0 },
            { estDistanceM: 3, launchDeg: 6, spinRpm: 50, startLineDeg: 2 },
            { speedMs: 9 },
        ]);

        expect(calculatePuttStatistics(putts)).toEqual({
            avgDistanceM: 2,
            avgLaunchDeg: 3,
            avgSpinRpm: 20,
            distanceSdM: 1,
            startLineSdDeg: 2,
            mishitCount: 1,
        });
    });
});

describe('score', () => {
    it('is the total of a complete drill', () => {
        expect(summarizePutts(repeatValue(10, { startLineDeg: 0.8 }), START_LINE).score).toBe(70);
    });

    it('is null for a drill with nine included putts', () => {
        const putts = [...repeatValue(9, {}), { excluded: true }];

        expect(summarizePutts(putts, START_LINE).score).toBeNull();
    });

    it('is null for ten putts of free practice', () => {
        expect(summarizePutts(repeatValue(10, {})).score).toBeNull();
    });

    it('is an integer from 0 to 100 for any complete drill', () => {
        const drills = fc.record({
            mode: fc.constantFrom('distance', 'startLine', 'consistency'),
            stimp: fc.integer({ min: 12, max: 28 }).map((halfCount) => halfCount / 2),
            targetDistanceM: fc.double({ min: 1, max: 20, noNaN: true }),
        });
        const readings = fc.record({
            speedMs: fc.integer({ min: 200, max: 6000 }).map((count) => count / 1000),
            startLineDeg: fc.integer({ min: -300, max: 300 }).map((count) => count / 100),
        });
        const rounds = fc.array(readings, { minLength: 10, maxLength: 10 });

        const property = fc.property(rounds, drills, (round, setup) => {
            const { score } = summarizePutts(round, setup);
            expect(Number.isInteger(score)).toBe(true);
            expect(score).toBeGreaterThanOrEqual(0);
            expect(score).toBeLessThanOrEqual(100);
        });

        fc.assert(property, { seed: SEED, numRuns: 300 });
    });
});

describe('advice', () => {
    it.each([
        [[0.1, -2.7, 0.2], ['withinThresholds']],
        [[1, -1.01], ['startLine']],
    ])('for start lines %j is %j', (startLines, expectedAdvice) => {
        const summary = summarizePutts(startLines.map((startLineDeg) => ({ startLineDeg })));

        expect(summary.advice).toEqual(expectedAdvice);
    });

    it.each([
        [[1.9, 2, 2.1], ['withinThresholds']],
        [[1.899, 2, 2.101], ['speedControl']],
    ])('for speeds %j is %j', (speeds, expectedAdvice) => {
        const summary = summarizePutts(speeds.map((speedMs) => ({ speedMs })));

        expect(summary.advice).toEqual(expectedAdvice);
    });

    it.each([
        [2.2, ['withinThresholds']],
        [2.201, ['distanceControl']],
    ])('for %d m at a target of 2 m is %j', (estDistanceM, expectedAdvice) => {
        const summary = summarizePutts([{ estDistanceM }], { ...DISTANCE, targetDistanceM: 2 });

        expect(summary.advice).toEqual(expectedAdvice);
    });

    it('lists start line, speed and distance in that order', () => {
        const summary = summarizePutts([{ speedMs: 1, startLineDeg: 3 }, { speedMs: 2 }], DISTANCE);

        expect(summary.advice).toEqual(['startLine', 'speedControl', 'distanceControl']);
    });
});
