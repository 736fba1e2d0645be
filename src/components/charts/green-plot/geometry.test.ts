import { HOLE_RADIUS_M } from '@/domain';
import { repeatValue } from '@test/factories';

import { createPlotGeometry, listDistanceTicks, projectPosition, projectPutt } from './geometry';

const SIZE = { width: 358, height: 236 };
const TYPICAL_PUTT = { estDistanceM: 3, startLineDeg: 0.5 };
const SCATTERED_PUTTS = Array.from({ length: 200 }, (_, index) => ({
    estDistanceM: 5 + 4 * Math.sin(index),
    startLineDeg: 5 * Math.cos(index * 7),
}));

it.each([
    ['1 putt', [TYPICAL_PUTT]],
    ['10 identical putts', repeatValue(10, TYPICAL_PUTT)],
    ['200 scattered putts', SCATTERED_PUTTS],
])('fits %s inside the plot without pinning', (_description, putts) => {
    const geometry = createPlotGeometry(SIZE, putts, null);

    const fittingPoints = putts
        .map((putt) => projectPutt(geometry, putt))
        .filter(({ x, y, isPinned }) => !isPinned && x > 0 && x < 358 && y > 0 && y < 236);

    expect(fittingPoints).toHaveLength(putts.length);
});

it('draws one degree left at least 30 points left of the centre', () => {
    const geometry = createPlotGeometry(SIZE, [TYPICAL_PUTT], null);

    expect(projectPosition(geometry, -1, 3).x).toBeLessThan(149);
});

describe('a 30° outlier', () => {
    const outlier = { estDistanceM: 3, startLineDeg: 30 };
    const geometry = createPlotGeometry(SIZE, [TYPICAL_PUTT, outlier], null);

    it('is pinned to the edge', () => {
        expect(projectPutt(geometry, outlier)).toMatchObject({ x: 346, isPinned: true });
    });

    it('does not change the scale', () => {
        expect(geometry).toEqual(createPlotGeometry(SIZE, [TYPICAL_PUTT], null));
    });
});

it('pins a putt that rolls far beyond the target', () => {
    const putt = { estDistanceM: 12, startLineDeg: 0 };

    expect(projectPutt(createPlotGeometry(SIZE, [putt], 3), putt).isPinned).toBe(true);
});

// The hole's edge is 3.10° off line at 1 m, 1.03° at 3 m and 0.155° at 20 m.
it.each([
    [1, 3.09, true],
    [1, 3.11, false],
    [3, -1.03, true],
    [3, -1.04, false],
    [20, 0.15, true],
    [20, 0.16, false],
])('draws a putt of %d m at %d° inside the hole: %p', (estDistanceM, startLineDeg, isInside) => {
    const putt = { estDistanceM, startLineDeg };
    const geometry = createPlotGeometry(SIZE, [putt], estDistanceM);

    const hole = projectPosition(geometry, 0, estDistanceM);
    const { x, y } = projectPutt(geometry, putt);

    expect(y).toBe(hole.y);
    expect(Math.abs(x - hole.x) <= HOLE_RADIUS_M * geometry.lateralPixelsPerMeter).toBe(isInside);
});

it.each([
    [0.02, 0.3],
    [45.9, 40],
])('limits the range for a putt of %d m to %d m', (estDistanceM, expectedRangeM) => {
    const { rangeM } = createPlotGeometry(SIZE, [{ estDistanceM, startLineDeg: 0 }], null);

    expect(rangeM).toBe(expectedRangeM);
});

it.each([
    ['metric', [1, 2, 3]],
    ['imperial', [0.6096, 1.2192, 1.8288, 2.4384, 3.048]],
] as const)('puts distance ticks at round %s values', (units, expectedTicksM) => {
    expect(listDistanceTicks(createPlotGeometry(SIZE, [], null), units)).toEqual(expectedTicksM);
});
