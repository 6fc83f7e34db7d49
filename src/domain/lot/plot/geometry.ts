/** A position in plot units (screen points): x to the right, y down. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export interface Rect extends Point, Size {}

export interface Segment {
  start: Point;
  end: Point;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function measureDistance(from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns the unit vector along a segment; (1, 0) if its length is zero. */
export function getDirection({start, end}: Segment): Point {
  const length = measureDistance(start, end);
  return length === 0
    ? {x: 1, y: 0}
    : {x: (end.x - start.x) / length, y: (end.y - start.y) / length};
}

/** Returns `direction` turned 90° counterclockwise as seen on the plot. */
export function getLeftNormal(direction: Point): Point {
  return {x: direction.y, y: -direction.x};
}

export function movePoint(
  point: Point,
  direction: Point,
  distance: number,
): Point {
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
  };
}

export function interpolatePoint(
  {start, end}: Segment,
  fraction: number,
): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function findNearestPoint(segment: Segment, point: Point): Point {
  const {start, end} = segment;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection =
    (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (projection <= 0) {
    return start;
  }
  return projection >= squaredLength
    ? end
    : interpolatePoint(segment, projection / squaredLength);
}

export function measureDistanceToSegment(
  point: Point,
  segment: Segment,
): number {
  return measureDistance(point, findNearestPoint(segment, point));
}

/** Returns the fraction of `segment` at which `other` crosses it; null if it does not. */
export function findIntersection(
  segment: Segment,
  other: Segment,
): number | null {
  const deltaX = segment.end.x - segment.start.x;
  const deltaY = segment.end.y - segment.start.y;
  const otherDeltaX = other.end.x - other.start.x;
  const otherDeltaY = other.end.y - other.start.y;
  const determinant = deltaX * otherDeltaY - deltaY * otherDeltaX;
  if (determinant === 0) {
    return null;
  }
  const offsetX = other.start.x - segment.start.x;
  const offsetY = other.start.y - segment.start.y;
  const fraction =
    (offsetX * otherDeltaY - offsetY * otherDeltaX) / determinant;
  const otherFraction = (offsetX * deltaY - offsetY * deltaX) / determinant;
  return fraction >= 0 &&
    fraction <= 1 &&
    otherFraction >= 0 &&
    otherFraction <= 1
    ? fraction
    : null;
}

/** Tests whether `point` is at least `margin` inside a frame whose top left is the origin. */
export function isInsideFrame(
  {x, y}: Point,
  {width, height}: Size,
  margin = 0,
): boolean {
  return (
    x >= margin && x <= width - margin && y >= margin && y <= height - margin
  );
}

/** Liang–Barsky clipping. Returns null if no part of `segment` is in the frame. */
export function clipSegment(segment: Segment, frame: Size): Segment | null {
  const {start, end} = segment;
  if (isInsideFrame(start, frame) && isInsideFrame(end, frame)) {
    return segment;
  }
  // On an axis-parallel segment these are ±Infinity, which the comparisons handle.
  const left = -start.x / (end.x - start.x);
  const right = (frame.width - start.x) / (end.x - start.x);
  const top = -start.y / (end.y - start.y);
  const bottom = (frame.height - start.y) / (end.y - start.y);
  const entry = Math.max(0, Math.min(left, right), Math.min(top, bottom));
  const exit = Math.min(1, Math.max(left, right), Math.max(top, bottom));
  return entry < exit
    ? {
        start: interpolatePoint(segment, entry),
        end: interpolatePoint(segment, exit),
      }
    : null;
}

export function createSegments(points: readonly Point[]): Segment[] {
  return points
    .slice(1)
    .map((end, index) => ({start: points[index] ?? end, end}));
}
