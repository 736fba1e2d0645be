import { addDays } from '@/domain';

import { createTrendLayout } from './trend-layout';

function createLayout(values: (number | null)[]) {
    const points = values.map((value, weekIndex) => ({
        weekStart: addDays('2026-12-07', weekIndex * 7),
        value,
    }));
    return createTrendLayout(points, 320);
}

const listCommands = (path: string) => path.replace(/[^MLZ]/g, '');

it('joins consecutive weeks in one line', () => {
    expect(listCommands(createLayout([1, 2, 3]).linePath)).toBe('MLL');
});

it('breaks the line and its area at a week without data', () => {
    const { linePath, areaPath } = createLayout([1, 2, null, 3, 4]);

    expect(listCommands(linePath)).toBe('MLML');
    expect(listCommands(areaPath)).toBe('MLLLZMLLLZ');
});

it('draws a week with the value 0 as data', () => {
    expect(listCommands(createLayout([1, 0, 1]).linePath)).toBe('MLL');
});

it('keeps a series of zeros on the baseline', () => {
    const { getY, bottom } = createLayout([0, 0]);

    expect(getY(0)).toBe(bottom);
});

it('labels the axis from 0 to a round value above the largest', () => {
    expect(createLayout([0.6, 1.7]).valueTicks).toEqual([0, 0.5, 1, 1.5, 2]);
});

it('converts the position of a week back to its index', () => {
    const { getX, getWeekPosition } = createLayout([1, null, 3, 4]);

    expect(getWeekPosition(getX(2))).toBeCloseTo(2);
});
