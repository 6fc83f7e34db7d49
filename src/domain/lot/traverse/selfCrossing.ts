import type {GridPosition} from '@/domain/geodesy';

import {type Segment, hasMatchingPair} from './segmentTree';

interface PathSegment extends Segment {
  /** The vertex before `start`; undefined at the start of an open path. */
  previous: GridPosition | undefined;
}

function computeDistance(from: GridPosition, to: GridPosition): number {
  return Math.hypot(to.easting - from.easting, to.northing - from.northing);
}

/** Returns the offsets of `point` along the segment and to its left, in metres. */
function projectPoint(point: GridPosition, {start, end}: Segment) {
  const length = computeDistance(start, end);
  const unitEast = (end.easting - start.easting) / length;
  const unitNorth = (end.northing - start.northing) / length;
  const east = point.easting - start.easting;
  const north = point.northing - start.northing;
  return {
    length,
    along: east * unitEast + north * unitNorth,
    left: north * unitEast - east * unitNorth,
  };
}

function isOnSegment(
  point: GridPosition,
  segment: Segment,
  tolerance: number,
): boolean {
  const {length, along, left} = projectPoint(point, segment);
  return (
    Math.abs(left) <= tolerance &&
    along >= -tolerance &&
    along <= length + tolerance
  );
}

function straddlesLine(segment: Segment, line: Segment, tolerance: number) {
  const startOffset = projectPoint(segment.start, line).left;
  const endOffset = projectPoint(segment.end, line).left;
  return (
    Math.min(startOffset, endOffset) < -tolerance &&
    Math.max(startOffset, endOffset) > tolerance
  );
}

/** Returns whether `segment.start` lies on `other` and the path changes sides there. */
function crossesAtVertex(
  segment: PathSegment,
  other: PathSegment,
  tolerance: number,
): boolean {
  const {previous, start: vertex, end: next} = segment;
  if (!previous || !isOnSegment(vertex, other, tolerance)) {
    return false;
  }
  const isSharedVertex = computeDistance(vertex, other.start) <= 2 * tolerance;
  const otherPrevious = isSharedVertex ? other.previous : other.start;
  // A contact at `other.end` is tested with the segment that starts there.
  if (!otherPrevious || computeDistance(vertex, other.end) <= 2 * tolerance) {
    return false;
  }

  const hasOverlap = [previous, next].some(neighbor =>
    [otherPrevious, other.end].some(
      otherNeighbor =>
        isOnSegment(
          neighbor,
          {start: vertex, end: otherNeighbor},
          2 * tolerance,
        ) ||
        isOnSegment(
          otherNeighbor,
          {start: vertex, end: neighbor},
          2 * tolerance,
        ),
    ),
  );
  const getAngle = ({easting, northing}: GridPosition) =>
    Math.atan2(easting - vertex.easting, northing - vertex.northing);
  const isInSector = (point: GridPosition) =>
    getAngle(point) > getAngle(previous) !== getAngle(point) > getAngle(next);
  return !hasOverlap && isInSector(otherPrevious) !== isInSector(other.end);
}

/** A boundary entered twice closes, with double the area, and has no other intersection. */
function isRetraced(
  first: Segment,
  second: Segment,
  tolerance: number,
): boolean {
  return (
    computeDistance(first.start, second.start) <= tolerance &&
    computeDistance(first.end, second.end) <= tolerance &&
    computeDistance(first.start, first.end) > 2 * tolerance
  );
}

/**
 * Returns whether the polyline `path` passes through itself by more than
 * `tolerance` metres, or runs along one line twice in the same direction.
 * Touching, or running out and back, is not a crossing. A closed path ends with
 * its first element.
 */
export function hasSelfCrossing(
  path: readonly GridPosition[],
  tolerance: number,
): boolean {
  const vertexBeforeFirst = path.at(-1) === path[0] ? path.at(-2) : undefined;
  const segments = path.flatMap((start, index): PathSegment[] => {
    const end = path[index + 1];
    return end
      ? [{previous: path[index - 1] ?? vertexBeforeFirst, start, end}]
      : [];
  });

  return hasMatchingPair(segments, tolerance, (first, second) => {
    const areAdjacent =
      first.end === second.start || second.end === first.start;
    return (
      !areAdjacent &&
      ((straddlesLine(first, second, tolerance) &&
        straddlesLine(second, first, tolerance)) ||
        isRetraced(first, second, tolerance) ||
        crossesAtVertex(first, second, tolerance) ||
        crossesAtVertex(second, first, tolerance))
    );
  });
}
