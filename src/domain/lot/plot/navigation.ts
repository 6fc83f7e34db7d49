import {ORIGIN} from '../traverse';
import type {LotComputation} from '../types';
import {projectBoundary} from './boundary';
import {
  type Point,
  type Size,
  clamp,
  clipSegment,
  findNearestPoint,
  interpolatePoint,
  measureDistance,
} from './geometry';
import type {PlotLineId, VisibleLine} from './types';
import {type Viewport, projectPosition, unprojectPoint} from './viewport';

/** Multiples of the fitted scale. */
const MIN_ZOOM = 0.5;
const MAX_ZOOM_RANGE = [8, 2000] as const;

/** Plot units that a line needs for its full label between two badges. */
const FULLY_LABELLED_LENGTH = 200;

interface NearestLine {
  id: PlotLineId;
  point: Point;
  distance: number;
}

export function findNearestLine(
  lines: readonly VisibleLine[],
  target: Point,
): NearestLine | null {
  return lines.reduce<NearestLine | null>((nearest, {id, segment}) => {
    const point = findNearestPoint(segment, target);
    const distance = measureDistance(point, target);
    return nearest && nearest.distance <= distance
      ? nearest
      : {id, point, distance};
  }, null);
}

/** Limits `scale` to the range in which even the shortest course can show its label. */
export function clampScale(
  scale: number,
  {courses}: LotComputation,
  fitted: Viewport,
): number {
  const shortestDistance = Math.min(...courses.map(({distance}) => distance));
  const maxZoom = clamp(
    FULLY_LABELLED_LENGTH / shortestDistance / fitted.scale,
    ...MAX_ZOOM_RANGE,
  );
  return clamp(scale, MIN_ZOOM * fitted.scale, maxZoom * fitted.scale);
}

/** Keeps the centre of `viewport` inside the area that `fitted` shows. */
export function clampCenter(
  viewport: Viewport,
  fitted: Viewport,
  frame: Size,
): Viewport {
  const {x, y} = projectPosition(viewport.center, fitted, frame);
  const center = unprojectPoint(
    {x: clamp(x, 0, frame.width), y: clamp(y, 0, frame.height)},
    fitted,
    frame,
  );
  return {center, scale: viewport.scale};
}

/** Centres `viewport` on a line if no part of it is in view. */
export function revealLine(
  id: PlotLineId,
  computation: LotComputation,
  viewport: Viewport,
  frame: Size,
): Viewport {
  const firstCorner = projectPosition(ORIGIN, viewport, frame);
  const segment =
    id === 'tieLine'
      ? {start: firstCorner, end: firstCorner}
      : projectBoundary(computation, viewport, frame).segments[id];
  return !segment || clipSegment(segment, frame)
    ? viewport
    : {
        center: unprojectPoint(interpolatePoint(segment, 0.5), viewport, frame),
        scale: viewport.scale,
      };
}
