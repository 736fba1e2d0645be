import { createSession } from '@test/factories';

import { explainAdvice } from './explain-advice';

describe('start-line advice', () => {
    it.each([
        ['metric', 'Putts start 1.1° right on average. That misses the hole from 2.8 m.'],
        ['imperial', 'Putts start 1.1° right on average. That misses the hole from 9.2 ft.'],
    ] as const)('gives the %s distance from which the putt misses', (units, expectedText) => {
        const session = createSession({ avgStartLineDeg: 1.1, avgAbsStartLineDeg: 1.1 });

        expect(explainAdvice('startLine', session, units)).toBe(expectedText);
    });

    it.each([
        [-1.5, '1.5° left on average.'],
        [-0.26, '1.5° off line on average, with a bias to the left.'],
        [0.25, '1.5° off line on average, on both sides.'],
    ])('describes a bias of %d°', (avgStartLineDeg, expectedText) => {
        const session = createSession({ avgStartLineDeg, avgAbsStartLineDeg: 1.5 });

        expect(explainAdvice('startLine', session, 'metric')).toContain(expectedText);
    });
});

describe('speed advice', () => {
    it('converts the spread into a length', () => {
        const session = createSession({ mode: 'consistency', avgSpeed: 1.83, speedSdPct: 6 });

        expect(explainAdvice('speedControl', session, 'metric')).toBe(
            'Speed varies by 6.0% from putt to putt. That is about 37 cm long or short on a 3 m putt.',
        );
    });

    it('adds the caveat about changing distance in free practice', () => {
        const session = createSession({ mode: 'free', speedSdPct: 6 });

        expect(explainAdvice('speedControl', session, 'metric')).toContain(
            'Changing distance on purpose also raises the spread.',
        );
    });
});

it('converts the distance error into a length', () => {
    const session = createSession({
        mode: 'distance',
        targetDistanceM: 3,
        avgDistanceErrorPct: 15,
    });

    expect(explainAdvice('distanceControl', session, 'metric')).toBe(
        'Putts stop 15.0% from the target on average. That is 45 cm on a 3 m putt.',
    );
});

it('omits the speed spread for a single putt', () => {
    const session = createSession({ puttCount: 1, avgAbsStartLineDeg: 0.3 });

    expect(explainAdvice('withinThresholds', session, 'metric')).toBe(
        'The putt started 0.3° off line. With 1 putt, this is a small sample.',
    );
});

it.each([
    [4, true],
    [5, false],
])('calls %d putts a small sample: %p', (puttCount, isSmallSample) => {
    const explanation = explainAdvice('withinThresholds', createSession({ puttCount }), 'metric');

    expect(explanation.includes('small sample')).toBe(isSmallSample);
});
