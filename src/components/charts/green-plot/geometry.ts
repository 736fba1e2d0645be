import { max, ticks } from 'd3-array';

import {
    calculateLateralOffset,
    clampToRange,
    convertFromMeters,
    convertToMeters,
    type EvaluatedStroke,
    HOLE_RADIUS_M,
    type Units,
} from '@/domain';

import type { Point } from '../dots-path';

const MIN_RANGE_M = 0.3;
const MAX_RANGE_M = 40;
const EMPTY_RANGE_M = 3;
const RANGE_HEADROOM = 1.15;
/** In a distance drill, a putt beyond this multiple of the target is an outlier. */
const MAX_TARGET_MULTIPLE = 2;

const MAX_OUTER_ANGLE_DEG = 6;
/** Choices for the outermost labelled angle. */
const OUTER_ANGLES_DEG = [2, 4, MAX_OUTER_ANGLE_DEG];
/** The outermost labelled angle ends this fraction of the width from the centre. */
const OUTER_ANGLE_WIDTH_FRACTION = 0.36;
/** A putt this far beyond the outermost labelled angle still fits. */
const LATERAL_HEADROOM = 1.15;

const TOP_MARGIN = 32;
const BOTTOM_MARGIN = 22;
const SIDE_MARGIN = 12;
const DISTANCE_TICK_SPACING = 45;
const MIN_DISTANCE_TICK_COUNT = 3;

export type PlottedPutt = Pick<EvaluatedStroke, 'estDistanceM' | 'startLineDeg'>;

export interface PlotGeometry {
    width: number;
    height: number;
    origin: Point;
    rangeM: number;
    outerAngleDeg: number;
    pixelsPerMeter: number;
    /** Much larger than `pixelsPerMeter`, so that one degree is visible. */
    lateralPixelsPerMeter: number;
}

function selectRange(putts: readonly PlottedPutt[], targetDistanceM: number | null): number {
    const limitM = targetDistanceM === null ? Infinity : targetDistanceM * MAX_TARGET_MULTIPLE;
    const distances = putts.map((putt) => putt.estDistanceM).filter((value) => value <= limitM);
    const farthestM = max([...distances, targetDistanceM], (value) => value) ?? EMPTY_RANGE_M;
    return clampToRange(farthestM * RANGE_HEADROOM, MIN_RANGE_M, MAX_RANGE_M);
}

function selectOuterAngle(putts: readonly PlottedPutt[], rangeM: number, hasHole: boolean): number {
    const offsetsM = putts
        .filter((putt) => Math.abs(putt.startLineDeg) <= MAX_OUTER_ANGLE_DEG * LATERAL_HEADROOM)
        .filter((putt) => putt.estDistanceM <= rangeM)
        .map((putt) => Math.abs(calculateLateralOffset(putt.startLineDeg, putt.estDistanceM)));
    const widestOffsetM = Math.max(hasHole ? HOLE_RADIUS_M : 0, ...offsetsM);
    const fittingAngleDeg = OUTER_ANGLES_DEG.find(
        (angleDeg) => widestOffsetM <= calculateLateralOffset(angleDeg, rangeM) * LATERAL_HEADROOM,
    );
    return fittingAngleDeg ?? MAX_OUTER_ANGLE_DEG;
}

export function createPlotGeometry(
    { width, height }: { width: number; height: number },
    putts: readonly PlottedPutt[],
    targetDistanceM: number | null,
): PlotGeometry {
    const rangeM = selectRange(putts, targetDistanceM);
    const outerAngleDeg = selectOuterAngle(putts, rangeM, targetDistanceM !== null);
    const outerOffsetM = calculateLateralOffset(outerAngleDeg, rangeM);
    return {
        width,
        height,
        origin: { x: width / 2, y: height - BOTTOM_MARGIN },
        rangeM,
        outerAngleDeg,
        pixelsPerMeter: (height - TOP_MARGIN - BOTTOM_MARGIN) / rangeM,
        lateralPixelsPerMeter: (width * OUTER_ANGLE_WIDTH_FRACTION) / outerOffsetM,
    };
}

export function projectPosition(
    geometry: PlotGeometry,
    angleDeg: number,
    distanceM: number,
): Point {
    const { origin, pixelsPerMeter, lateralPixelsPerMeter } = geometry;
    return {
        x: origin.x + calculateLateralOffset(angleDeg, distanceM) * lateralPixelsPerMeter,
        y: origin.y - distanceM * pixelsPerMeter,
    };
}

/** A putt outside the plot is pinned to its edge. */
export function projectPutt(
    geometry: PlotGeometry,
    putt: PlottedPutt,
): Point & { isPinned: boolean } {
    const distanceM = Math.min(putt.estDistanceM, geometry.rangeM);
    const point = projectPosition(geometry, putt.startLineDeg, distanceM);
    const x = clampToRange(point.x, SIDE_MARGIN, geometry.width - SIDE_MARGIN);
    return { x, y: point.y, isPinned: x !== point.x || distanceM !== putt.estDistanceM };
}

/** Returns distances in metres that are round numbers in `units`. */
export function listDistanceTicks(
    { rangeM, pixelsPerMeter }: PlotGeometry,
    units: Units,
): number[] {
    const tickCount = Math.max(
        MIN_DISTANCE_TICK_COUNT,
        Math.round((rangeM * pixelsPerMeter) / DISTANCE_TICK_SPACING),
    );
    return ticks(0, convertFromMeters(rangeM, units), tickCount)
        .slice(1)
        .map((distance) => convertToMeters(distance, units));
}
