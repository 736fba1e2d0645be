import { repeatValue } from '@test/factories';

import { fitSpreadEllipse } from './spread-ellipse';

it('fits no ellipse to one point', () => {
    expect(fitSpreadEllipse([{ x: 50, y: 80 }])).toBeNull();
});

it('draws a small circle around 10 identical points', () => {
    expect(fitSpreadEllipse(repeatValue(10, { x: 50, y: 80 }))).toEqual({
        center: { x: 50, y: 80 },
        majorRadius: 9,
        minorRadius: 9,
        rotationDeg: 0,
    });
});

it.each([
    [0, 20, 0],
    [90, 0, 20],
    [53.13, 12, 16],
    [-53.13, 12, -16],
])(
    'spans two standard deviations along a line of points at %d°',
    (expectedRotationDeg, stepX, stepY) => {
        const points = [0, 1, 2].map((index) => ({ x: index * stepX, y: index * stepY }));

        expect(fitSpreadEllipse(points)).toMatchObject({
            majorRadius: 40,
            minorRadius: 9,
            rotationDeg: expect.closeTo(expectedRotationDeg),
        });
    },
);

it('gives 200 points a radius for each axis', () => {
    const points = Array.from({ length: 200 }, (_, index) => ({
        x: 60 * Math.cos((index * Math.PI) / 100),
        y: 20 * Math.sin((index * Math.PI) / 100),
    }));

    expect(fitSpreadEllipse(points)).toMatchObject({
        majorRadius: expect.closeTo(85.07),
        minorRadius: expect.closeTo(28.36),
    });
});
