import type {GridPosition} from '@/domain/geodesy';

import type {Point, Size} from './geometry';

/** Maps metres from corner 1 to plot units, with north up. */
export interface Viewport {
  /** The position at the middle of the frame. */
  center: GridPosition;
  /** Plot units per metre. */
  scale: number;
}

/** `width` and `height` are metres. */
export interface Bounds extends Size {
  center: GridPosition;
}

/** Metres shown when there is only one point to fit. */
const DEFAULT_EXTENT = 100;

export function projectPosition(
  position: GridPosition,
  {center, scale}: Viewport,
  frame: Size,
): Point {
  return {
    x: frame.width / 2 + (position.easting - center.easting) * scale,
    y: frame.height / 2 - (position.northing - center.northing) * scale,
  };
}

export function unprojectPoint(
  point: Point,
  {center, scale}: Viewport,
  frame: Size,
): GridPosition {
  return {
    easting: center.easting + (point.x - frame.width / 2) / scale,
    northing: center.northing - (point.y - frame.height / 2) / scale,
  };
}

/** `positions` must not be empty. */
export function computeBounds(positions: readonly GridPosition[]): Bounds {
  const eastings = positions.map(({easting}) => easting);
  const northings = positions.map(({northing}) => northing);
  const west = Math.min(...eastings);
  const south = Math.min(...northings);
  const width = Math.max(...eastings) - west;
  const height = Math.max(...northings) - south;
  return {
    center: {easting: west + width / 2, northing: south + height / 2},
    width,
    height,
  };
}

/** Returns the longer side of `bounds` in metres, which is never zero. */
export function getExtent({width, height}: Bounds): number {
  return Math.max(width, height) || DEFAULT_EXTENT;
}

/** `padding` is in plot units. It is reduced in a frame too small for it. */
export function fitBounds(
  bounds: Bounds,
  frame: Size,
  padding: number,
): Viewport {
  const width = Math.max(frame.width - 2 * padding, frame.width / 2);
  const height = Math.max(frame.height - 2 * padding, frame.height / 2);
  const scale = Math.min(width / bounds.width, height / bounds.height);
  return {
    center: bounds.center,
    scale: Number.isFinite(scale) ? scale : width / DEFAULT_EXTENT,
  };
}

/** Moves the drawing by `translation`, in plot units. */
export function panViewport(
  {center, scale}: Viewport,
  translation: Point,
): Viewport {
  return {
    center: {
      easting: center.easting - translation.x / scale,
      northing: center.northing + translation.y / scale,
    },
    scale,
  };
}

/** Changes to `scale` and keeps the position under `focalPoint` where it is. */
export function zoomViewport(
  viewport: Viewport,
  scale: number,
  focalPoint: Point,
  frame: Size,
): Viewport {
  return panViewport(
    {center: unprojectPoint(focalPoint, viewport, frame), scale},
    {x: focalPoint.x - frame.width / 2, y: focalPoint.y - frame.height / 2},
  );
}
