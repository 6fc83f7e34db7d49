import {RADIANS_PER_DEGREE} from '@/domain/geodesy';

import {type CollisionIndex, createCircleCapsule} from './CollisionIndex';
import {LINE_CLEARANCE, type ProjectedBoundary} from './boundary';
import {
  type Point,
  type Segment,
  getDirection,
  getLeftNormal,
  measureDistance,
  movePoint,
} from './geometry';
import {createLabel, createLabelCapsule, estimateTextWidth} from './labels';
import type {PlotLabel} from './types';

export interface Corner {
  index: number;
  point: Point;
}

export interface CornerMarker {
  label: PlotLabel;
  /** Null for a number with no circle around it. */
  badgeRadius: number | null;
  leader: Segment | null;
}

export const DOT_RADIUS = 2.5;
const FONT_SIZE = 11.5;
const MIN_BADGE_RADIUS = 9.5;
const BADGE_CLEARANCE = 1;

/** A corner nearer than this to an adjacent one needs a leader to identify it. */
const MIN_UNAMBIGUOUS_SPACING = 20;
const LEADER_LENGTHS = [9, 24];

/** Directions to try, from the outward bisector. */
const TURN_ANGLES_DEG = [0, 40, -40, 80, -80, 180];

function createNumberLabel({index}: Corner, center: Point): PlotLabel {
  return createLabel('corner', String(index + 1), center, FONT_SIZE);
}

function measureHalfWidth({index}: Corner): number {
  return estimateTextWidth(String(index + 1), FONT_SIZE) / 2;
}

function getBadgeRadius(corner: Corner): number {
  return Math.max(MIN_BADGE_RADIUS, measureHalfWidth(corner) + 3.5);
}

function getAdjacentSegments(
  {index}: Corner,
  {segments}: ProjectedBoundary,
): Segment[] {
  return [segments[(index || segments.length) - 1], segments[index]].filter(
    segment => segment !== undefined,
  );
}

/** Returns the length, in plot units, of the shorter course at `corner`. */
export function measureCornerSpacing(
  corner: Corner,
  boundary: ProjectedBoundary,
): number {
  return Math.min(
    ...getAdjacentSegments(corner, boundary).map(({start, end}) =>
      measureDistance(start, end),
    ),
  );
}

/** Centres a numbered circle on `corner`. Returns null if it would hide another corner or overlap. */
export function placeCenteredMarker(
  corner: Corner,
  {vertices}: ProjectedBoundary,
  collisions: CollisionIndex,
): CornerMarker | null {
  const badgeRadius = getBadgeRadius(corner);
  const capsule = createCircleCapsule(
    corner.point,
    badgeRadius + BADGE_CLEARANCE,
  );
  const isCrowded = vertices.some(
    (point, index) =>
      index !== corner.index &&
      measureDistance(point, corner.point) < 2 * capsule.radius,
  );
  return !isCrowded && collisions.tryAddCapsules([capsule])
    ? {
        label: createNumberLabel(corner, corner.point),
        badgeRadius,
        leader: null,
      }
    : null;
}

/** Places a corner's number beside it, outside the lot if possible. Returns null if nothing is free. */
export function placeOffsetMarker(
  corner: Corner,
  boundary: ProjectedBoundary,
  hasBadge: boolean,
  collisions: CollisionIndex,
): CornerMarker | null {
  const {point} = corner;
  const bisector = getAdjacentSegments(corner, boundary).reduce(
    (sum, segment) =>
      movePoint(sum, getLeftNormal(getDirection(segment)), boundary.outerSide),
    {x: 0, y: 0},
  );
  const needsLeader =
    hasBadge ||
    measureCornerSpacing(corner, boundary) < MIN_UNAMBIGUOUS_SPACING;
  const badgeRadius = hasBadge ? getBadgeRadius(corner) : null;
  const halfWidth = measureHalfWidth(corner);

  for (const leaderLength of needsLeader
    ? LEADER_LENGTHS
    : [0, ...LEADER_LENGTHS]) {
    for (const turnDeg of TURN_ANGLES_DEG) {
      const angleRad =
        Math.atan2(bisector.y, bisector.x) + turnDeg * RADIANS_PER_DEGREE;
      const direction = {x: Math.cos(angleRad), y: Math.sin(angleRad)};
      const edge = movePoint(
        point,
        direction,
        Math.max(leaderLength, 2 * DOT_RADIUS),
      );
      const center = badgeRadius
        ? movePoint(edge, direction, badgeRadius)
        : {
            x: edge.x + direction.x * (halfWidth + 2),
            y: edge.y + direction.y * (FONT_SIZE / 2 + 1),
          };
      const label = createNumberLabel(corner, center);
      const capsules = [
        badgeRadius
          ? createCircleCapsule(center, badgeRadius + BADGE_CLEARANCE)
          : createLabelCapsule(label),
      ];
      if (leaderLength > 0) {
        // The leader starts on the boundary, so only its outer part can be free.
        capsules.push({
          start: movePoint(point, direction, 3 * LINE_CLEARANCE),
          end: edge,
          radius: 0.5,
        });
      }
      if (collisions.tryAddCapsules(capsules)) {
        return {
          label,
          badgeRadius,
          leader: leaderLength > 0 ? {start: point, end: edge} : null,
        };
      }
    }
  }
  return null;
}
