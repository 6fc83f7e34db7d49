import type {GridPosition} from '@/domain/geodesy';

import {ORIGIN} from '../traverse';
import type {LotComputation} from '../types';
import {type CollisionIndex, createCircleCapsule} from './CollisionIndex';
import {LINE_CLEARANCE, getOutline} from './boundary';
import {
  type Point,
  type Segment,
  type Size,
  clipSegment,
  createSegments,
  findIntersection,
  findNearestPoint,
  getDirection,
  getLeftNormal,
  isInsideFrame,
  measureDistance,
  movePoint,
} from './geometry';
import {listPointCandidates, placeFirstFree, truncateText} from './labels';
import {
  formatCirclePath,
  formatPolygonPath,
  formatPolylinePath,
  formatSegmentPath,
} from './pathData';
import type {PlotLabel, PlotPaths} from './types';
import {
  type Viewport,
  computeBounds,
  getExtent,
  projectPosition,
} from './viewport';

/** A shortened tie line leaves the lot by at least this fraction of the lot's extent. */
const MIN_STUB_RATIO = 0.22;

/** Within this fraction of the lot's extent from a corner, a tie line has not left the lot. */
const ADJACENCY_RATIO = 0.06;

/** Plot units by which it is lengthened where the frame has room, in order of preference. */
const STUB_EXTENSIONS = [120, 100, 80, 60, 45, 30, 15];

const MONUMENT_RADIUS = 8;
const MONUMENT_CLEARANCE = 26;
const BREAK_RADIUS = 5;
const BREAK_TO_MONUMENT_DISTANCE = 19;
const MAX_NAME_LENGTH = 18;

interface TieLineDrawing {
  paths: PlotPaths;
  monument: Point;
  /** The part in the frame, up to the break mark if there is one. */
  visiblePart: Segment | null;
}

/**
 * Returns the position nearest to corner 1 at which the monument may be drawn;
 * null without a tie line. It is beyond every course that the tie line crosses,
 * so a monument outside the lot never appears to be inside it.
 */
export function findNearestMonumentPosition(
  computation: LotComputation,
): GridPosition | null {
  const {tiePointOffset} = computation;
  if (!tiePointOffset || computation.courses.length === 0) {
    return tiePointOffset;
  }
  const outline = getOutline(computation);
  const convertToPoint = ({easting, northing}: GridPosition) => ({
    x: easting,
    y: northing,
  });
  const tie = {
    start: convertToPoint(ORIGIN),
    end: convertToPoint(tiePointOffset),
  };
  const points = outline.map(convertToPoint);
  const extent = getExtent(computeBounds(outline));
  const tieLength = measureDistance(tie.start, tie.end);

  let exitDistance = 0;
  for (const segment of createSegments(points)) {
    const nearestPoint = findNearestPoint(tie, segment.end);
    const isCornerAdjacent =
      measureDistance(nearestPoint, segment.end) < ADJACENCY_RATIO * extent;
    exitDistance = Math.max(
      exitDistance,
      (findIntersection(tie, segment) ?? 0) * tieLength,
      isCornerAdjacent ? measureDistance(tie.start, nearestPoint) : 0,
    );
  }
  const fraction = Math.min(
    1,
    (exitDistance + MIN_STUB_RATIO * extent) / tieLength,
  );
  return {
    easting: tiePointOffset.easting * fraction,
    northing: tiePointOffset.northing * fraction,
  };
}

function formatMonumentPath({x, y}: Point): string {
  const halfSide = (MONUMENT_RADIUS * Math.sqrt(3)) / 2;
  return formatPolygonPath([
    {x, y: y - MONUMENT_RADIUS},
    {x: x + halfSide, y: y + MONUMENT_RADIUS / 2},
    {x: x - halfSide, y: y + MONUMENT_RADIUS / 2},
  ]);
}

/** Draws the tie line and the monument, and adds them to `collisions`. Returns null without a tie line. */
export function drawTieLine(
  computation: LotComputation,
  viewport: Viewport,
  frame: Size,
  collisions: CollisionIndex,
): TieLineDrawing | null {
  const nearestPosition = findNearestMonumentPosition(computation);
  if (!nearestPosition || !computation.tiePointOffset) {
    return null;
  }
  const start = projectPosition(ORIGIN, viewport, frame);
  const nearestEnd = projectPosition(nearestPosition, viewport, frame);
  const trueEnd = projectPosition(computation.tiePointOffset, viewport, frame);
  const direction = getDirection({start, end: trueEnd});

  const omittedLength = measureDistance(nearestEnd, trueEnd);
  const extension =
    [
      omittedLength,
      ...STUB_EXTENSIONS.filter(length => length < omittedLength),
    ].find(length => {
      const end = movePoint(nearestEnd, direction, length);
      return (
        isInsideFrame(end, frame, MONUMENT_CLEARANCE) &&
        collisions.isFree(createCircleCapsule(end, 2 * MONUMENT_RADIUS))
      );
    }) ?? 0;
  const monument = movePoint(nearestEnd, direction, extension);
  collisions.addCapsule({start, end: monument, radius: LINE_CLEARANCE});
  collisions.addCapsule(createCircleCapsule(monument, MONUMENT_RADIUS));

  const paths: PlotPaths = {
    monument: formatMonumentPath(monument),
    monumentDot: formatCirclePath(monument, 1.5),
  };
  let end = monument;
  if (extension < omittedLength) {
    const breakCenter = movePoint(
      monument,
      direction,
      -BREAK_TO_MONUMENT_DISTANCE,
    );
    const normal = getLeftNormal(direction);
    end = movePoint(breakCenter, direction, -BREAK_RADIUS);
    paths.tieBreak = formatPolylinePath([
      movePoint(end, direction, -3),
      end,
      movePoint(movePoint(breakCenter, direction, -2), normal, BREAK_RADIUS),
      movePoint(movePoint(breakCenter, direction, 2), normal, -BREAK_RADIUS),
      movePoint(breakCenter, direction, BREAK_RADIUS),
      monument,
    ]);
    collisions.addCapsule(createCircleCapsule(breakCenter, BREAK_RADIUS));
  }
  const visiblePart = clipSegment({start, end}, frame);
  paths.tieLine = visiblePart ? formatSegmentPath(visiblePart) : '';
  return {paths, monument, visiblePart};
}

/** Places `name` below, above or beside the monument symbol. */
export function placeMonumentLabel(
  name: string,
  monument: Point,
  collisions: CollisionIndex,
): PlotLabel[] {
  // A typed name may continue with the survey number and the town.
  const [monumentId = name] = name.split(', ');
  const texts = [truncateText(monumentId, MAX_NAME_LENGTH)];
  return placeFirstFree(
    listPointCandidates('tie', texts, monument, MONUMENT_RADIUS),
    collisions,
  );
}
