import { createSession } from '@test/factories';

import {
    compareWithEarlierDrills,
    findBestScore,
    findBestScoreAtTarget,
    findBestSessionIds,
} from './best-scores';

function createDistanceDrill(day: number, score: number | null, targetDistanceM = 3) {
    const startedAt = `2027-01-0${day}T12:00:00.000Z`;
    return createSession({ id: `day-${day}`, mode: 'distance', startedAt, score, targetDistanceM });
}

const SESSIONS = [
    createDistanceDrill(5, null),
    createDistanceDrill(4, 80, 6),
    createDistanceDrill(3, 60),
    createDistanceDrill(2, 80, 6),
    createDistanceDrill(1, 70),
    createSession({ id: 'start-line', mode: 'startLine', score: 0 }),
];

it.each([
    ['distance', 80],
    ['startLine', 0],
    ['consistency', null],
] as const)('finds the best %s score to be %s', (mode, expectedScore) => {
    expect(findBestScore(SESSIONS, mode)).toBe(expectedScore);
});

it.each([
    [3, 70],
    [10, null],
])('finds the best score at %d m to be %s', (targetDistanceM, expectedScore) => {
    expect(findBestScoreAtTarget(SESSIONS, targetDistanceM)).toBe(expectedScore);
});

it('returns the earlier session for a tied best score', () => {
    expect(findBestSessionIds(SESSIONS)).toEqual(['day-2', 'start-line']);
});

describe('compareWithEarlierDrills', () => {
    it('takes the change from the last scored drill at the same target', () => {
        expect(compareWithEarlierDrills(createDistanceDrill(9, 55), SESSIONS).scoreChange).toBe(-5);
    });

    it('has no change at a new target', () => {
        const drill = createDistanceDrill(9, 55, 10);

        expect(compareWithEarlierDrills(drill, SESSIONS).scoreChange).toBeNull();
    });

    it.each([
        [80, false],
        [81, true],
    ])(
        'for a score of %d after a best of 80 sets isPersonalBest to %s',
        (score, expectedResult) => {
            const drill = createDistanceDrill(9, score);

            expect(compareWithEarlierDrills(drill, SESSIONS).isPersonalBest).toBe(expectedResult);
        },
    );

    it.each([
        ['the first drill', createDistanceDrill(1, 70)],
        ['a drill ended early', createDistanceDrill(9, null)],
    ])('has no comparison for %s', (_description, drill) => {
        expect(compareWithEarlierDrills(drill, SESSIONS)).toEqual({
            scoreChange: null,
            isPersonalBest: false,
        });
    });
});
