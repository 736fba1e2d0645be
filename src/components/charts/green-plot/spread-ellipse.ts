import { sum } from 'd3-array';

import { calculateMean } from '@/domain';

import type { Point } from '../dots-path';

const STANDARD_DEVIATION_COUNT = 2;
/** Keeps a ring visible around identical putts. */
const MIN_RADIUS = 9;

export interface SpreadEllipse {
    center: Point;
    majorRadius: number;
    minorRadius: number;
    rotationDeg: number;
}

function calculateRadius(variance: number): number {
    return Math.max(MIN_RADIUS, STANDARD_DEVIATION_COUNT * Math.sqrt(Math.max(0, variance)));
}

/** Returns the ellipse of two standard deviations along the principal axes; null for one point. */
export function fitSpreadEllipse(points: Point[]): SpreadEllipse | null {
    if (points.length < 2) return null;

    const center = {
        x: calculateMean(points.map((point) => point.x)),
        y: calculateMean(points.map((point) => point.y)),
    };
    const offsets = points.map((point) => ({ x: point.x - center.x, y: point.y - center.y }));
    const degreesOfFreedom = points.length - 1;
    const varianceX = sum(offsets, ({ x }) => x * x) / degreesOfFreedom;
    const varianceY = sum(offsets, ({ y }) => y * y) / degreesOfFreedom;
    const covariance = sum(offsets, ({ x, y }) => x * y) / degreesOfFreedom;

    // The eigenvalues of the covariance matrix are meanVariance ± varianceOffset.
    const meanVariance = (varianceX + varianceY) / 2;
    const varianceOffset = Math.hypot((varianceX - varianceY) / 2, covariance);
    const rotationRad = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
    return {
        center,
        majorRadius: calculateRadius(meanVariance + varianceOffset),
        minorRadius: calculateRadius(meanVariance - varianceOffset),
        rotationDeg: (rotationRad * 180) / Math.PI,
    };
}
