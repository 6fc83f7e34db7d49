import type {GridPosition} from '@/domain/geodesy';

import {ORIGIN} from '../traverse';
import type {LotComputation} from '../types';
import {type CollisionIndex, createCircleCapsule} from './CollisionIndex';
import {
  type Point,
  type Segment,
  type Size,
  clipSegment,
  createSegments,
  isInsideFrame,
} from './geometry';
import {
  formatCirclePath,
  formatPolylinePath,
  formatSegmentPath,
  simplifyPolyline,
} from './pathData';
import type {PlotPaths} from './types';
import {type Viewport, projectPosition} from './viewport';

export type LotShape = Pick<LotComputation, 'corners' | 'endPoint' | 'verdict'>;

/** 1 is the left of a line and -1 its right, looking along it. */
export type Side = 1 | -1;

export interface ProjectedBoundary {
  /** The corners, then the end of the last course. */
  points: Point[];
  /** `points` without the repeat of corner 1 that ends a closed boundary. */
  vertices: Point[];
  /** How many `vertices` are numbered. Until there are three courses, the last end point is a corner too. */
  cornerCount: number;
  /** One for each course. */
  segments: Segment[];
  outerSide: Side;
  /** The visible part of the line back to corner 1, if the lot does not close. */
  gap: Segment | null;
}

const DRAWING_TOLERANCE = 0.4;
const COLLISION_TOLERANCE = 2;
export const LINE_CLEARANCE = 2;
const GAP_END_RADIUS = 4;

/** An adjusted lot keeps its verdict, but its `endPoint` is corner 1. */
export function hasGap({verdict, endPoint}: LotShape): boolean {
  return (
    verdict === 'doesNotClose' &&
    (endPoint.easting !== 0 || endPoint.northing !== 0)
  );
}

function isBoundaryOpen(shape: LotShape): boolean {
  return shape.verdict === null || hasGap(shape);
}

/** Returns the corners, then the end of the last course: corner 1 unless the boundary is open. */
export function getOutline(shape: LotShape): GridPosition[] {
  return shape.corners.concat(isBoundaryOpen(shape) ? shape.endPoint : ORIGIN);
}

function projectOutline(
  shape: LotShape,
  viewport: Viewport,
  frame: Size,
): Point[] {
  return getOutline(shape).map(position =>
    projectPosition(position, viewport, frame),
  );
}

function formatVisiblePath(points: readonly Point[], frame: Size): string {
  return formatPolylinePath(simplifyPolyline(points, frame, DRAWING_TOLERANCE));
}

export function formatOutlinePath(
  shape: LotShape,
  viewport: Viewport,
  frame: Size,
): string {
  return formatVisiblePath(projectOutline(shape, viewport, frame), frame);
}

export function projectBoundary(
  shape: LotShape,
  viewport: Viewport,
  frame: Size,
): ProjectedBoundary {
  const points = projectOutline(shape, viewport, frame);
  const segments = createSegments(points);
  const firstCorner = projectPosition(ORIGIN, viewport, frame);
  const clockwiseArea = segments.reduce(
    (sum, {start, end}) =>
      sum + ((start.x + end.x) / 2 - firstCorner.x) * (end.y - start.y),
    0,
  );
  return {
    points,
    vertices: isBoundaryOpen(shape) ? points : points.slice(0, -1),
    cornerCount: shape.verdict === null ? points.length : shape.corners.length,
    segments,
    outerSide: clockwiseArea >= 0 ? 1 : -1,
    gap: hasGap(shape)
      ? clipSegment(
          {
            start: projectPosition(shape.endPoint, viewport, frame),
            end: firstCorner,
          },
          frame,
        )
      : null,
  };
}

function reservePolyline(
  points: readonly Point[],
  frame: Size,
  collisions: CollisionIndex,
): void {
  for (const {start, end} of createSegments(
    simplifyPolyline(points, frame, COLLISION_TOLERANCE),
  )) {
    collisions.addCapsule({start, end, radius: LINE_CLEARANCE});
  }
}

/** Returns the path data of a second outline, and adds it to `collisions`. */
export function drawProposedBoundary(
  shape: LotShape,
  viewport: Viewport,
  frame: Size,
  collisions: CollisionIndex,
): string {
  const points = projectOutline(shape, viewport, frame);
  reservePolyline(points, frame, collisions);
  return formatVisiblePath(points, frame);
}

/** Draws the courses and the gap, and adds them to `collisions`. */
export function drawBoundary(
  {closingCourse, verdict}: LotComputation,
  {points, segments, gap}: ProjectedBoundary,
  frame: Size,
  collisions: CollisionIndex,
): PlotPaths {
  reservePolyline(points, frame, collisions);
  if (gap) {
    collisions.addCapsule({...gap, radius: LINE_CLEARANCE});
  }

  const outlinePath = formatVisiblePath(points, frame);
  const paths: PlotPaths = {boundary: outlinePath};
  if (verdict !== null) {
    paths.lotFill = outlinePath;
  }

  const lastSegment = segments[segments.length - 1];
  if (lastSegment && closingCourse) {
    const visiblePart = clipSegment(lastSegment, frame);
    paths.boundary = formatVisiblePath(points.slice(0, -1), frame);
    paths.closingCourse = visiblePart ? formatSegmentPath(visiblePart) : '';
  }
  if (lastSegment && gap) {
    paths.gap = formatSegmentPath(gap);
    if (isInsideFrame(lastSegment.end, frame)) {
      paths.gapEnd = formatCirclePath(lastSegment.end, GAP_END_RADIUS);
      collisions.addCapsule(
        createCircleCapsule(lastSegment.end, GAP_END_RADIUS),
      );
    }
  }
  return paths;
}
