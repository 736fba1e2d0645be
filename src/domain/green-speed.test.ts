import { classifyGreenSpeed, measureGreen } from './green-speed';
import { convertToMeters } from './units';

/** At the Stimpmeter's release speed, the roll in feet is the stimp. */
function measureStimps(stimps: number[]) {
    return measureGreen(
        stimps.map((stimp) => ({ speedMs: 1.83, distanceM: convertToMeters(stimp, 'imperial') })),
    );
}

describe('measureGreen', () => {
    // Rolls of 1.4, 1.8 and 2.2 m/s, rounded to 0.1 m or to half a foot.
    it.each([
        [7.5, 'metric', 1.3, 2.2, 3.3],
        [10, 'metric', 1.8, 2.9, 4.4],
        [13, 'metric', 2.3, 3.8, 5.7],
        [7.5, 'imperial', 4.5, 7.5, 11],
        [10, 'imperial', 6, 9.5, 14.5],
        [13, 'imperial', 7.5, 12.5, 19],
    ] as const)('finds stimp %d from %s distances', (stimp, units, first, second, third) => {
        const measurement = measureGreen([
            { speedMs: 1.4, distanceM: convertToMeters(first, units) },
            { speedMs: 1.8, distanceM: convertToMeters(second, units) },
            { speedMs: 2.2, distanceM: convertToMeters(third, units) },
        ]);

        expect(measurement).toEqual({ status: 'measured', stimp });
    });

    it.each([
        [5.74, 'outOfRange', 5.5],
        [5.75, 'measured', 6],
        [14.24, 'measured', 14],
        [14.25, 'outOfRange', 14.5],
    ])('reports a mean of %d as %s at stimp %d', (meanStimp, status, stimp) => {
        expect(measureStimps([meanStimp, meanStimp, meanStimp])).toEqual({ status, stimp });
    });

    it.each([
        [[6.3, 7, 7.7], 7],
        [[7.2, 8, 8.8], 8],
        [[9, 10, 11], 10],
        [[11.7, 13, 14.3], 13],
    ])('accepts stimps %j, which differ by exactly a fifth of their mean', (stimps, stimp) => {
        expect(measureStimps(stimps)).toEqual({ status: 'measured', stimp });
    });

    it('reports the extremes of stimps that differ by more', () => {
        expect(measureStimps([8.9, 10, 11.1])).toEqual({
            status: 'inconsistent',
            minStimp: expect.closeTo(8.9),
            maxStimp: expect.closeTo(11.1),
        });
    });
});

it.each([
    [8, 'slow'],
    [8.5, 'medium'],
    [10.5, 'medium'],
    [11, 'fast'],
])('classifies stimp %d as %s', (stimp, expectedClass) => {
    expect(classifyGreenSpeed(stimp)).toBe(expectedClass);
});
