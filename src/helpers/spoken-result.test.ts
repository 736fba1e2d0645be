import type { Putt, SessionMode, Units } from '@/domain';
import { createPutt, createPutts, repeatValue } from '@test/factories';

import { createSpokenResult } from './spoken-result';

function describePutt(
    mode: SessionMode,
    readings: Partial<Putt>,
    earlierReadings: Partial<Putt>[] = [],
    units: Units = 'metric',
) {
    const session = { mode, stimp: 10, targetDistanceM: mode === 'distance' ? 3 : null };
    const earlierPutts = createPutts(earlierReadings, session);
    return createSpokenResult(
        { putt: createPutt(readings, session), earlierPutts, session },
        units,
    );
}

it.each([
    ['free', 'metric', '3.1 metres, 0.8 degrees right'],
    ['free', 'imperial', '10.2 feet, 0.8 degrees right'],
    ['distance', 'metric', '12 centimetres long, 8 points'],
    ['distance', 'imperial', '5 inches long, 8 points'],
    ['startLine', 'metric', '0.8 degrees right, 7 points'],
    ['consistency', 'metric', 'Pace set, 1.9 metres per second'],
    ['consistency', 'imperial', 'Pace set, 4.1 miles per hour'],
] as const)('says what the %s mode trains in %s units', (mode, units, expectedSentence) => {
    const readings = { speedMs: 1.851, startLineDeg: 0.8 };

    expect(describePutt(mode, readings, [], units)).toBe(expectedSentence);
});

it.each([
    [-0.02, 'Dead straight, 10 points'],
    [0.54, '0.54 degrees right, 7 points'],
    [-1, '1 degree left, 7 points'],
])('says a start line of %d° as "%s"', (startLineDeg, expectedSentence) => {
    expect(describePutt('startLine', { startLineDeg })).toBe(expectedSentence);
});

it('compares pace with the earlier putts that count', () => {
    const earlierReadings = [{ speedMs: 2 }, { speedMs: 4, excluded: true }];

    expect(describePutt('consistency', { speedMs: 2.1 }, earlierReadings)).toBe('5% faster');
});

it('gives the score after the tenth putt of a consistency drill', () => {
    expect(describePutt('consistency', {}, repeatValue(9, {}))).toBe(
        'On pace. Drill complete, 100 out of 100',
    );
});

it('says that the session is full after putt 200', () => {
    expect(describePutt('free', {}, repeatValue(199, {}))).toMatch(/\. Session full$/);
});
