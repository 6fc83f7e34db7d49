import {type Point, type Segment, type Size} from './geometry';

/** Keeps the strokes of dropped lines outside the frame. */
const CULLING_MARGIN = 8;

function formatPoint({x, y}: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function formatPolylinePath(points: readonly Point[]): string {
  return points.length < 2 ? '' : `M${points.map(formatPoint).join('L')}`;
}

export function formatPolygonPath(points: readonly Point[]): string {
  return `${formatPolylinePath(points)}Z`;
}

export function formatSegmentPath({start, end}: Segment): string {
  return formatPolylinePath([start, end]);
}

export function formatCirclePath({x, y}: Point, radius: number): string {
  const left = formatPoint({x: x - radius, y});
  const arc = `A${formatPoint({x: radius, y: radius})} 0 0 0 `;
  return `M${left}${arc}${formatPoint({x: x + radius, y})}${arc}${left}Z`;
}

/** Cohen–Sutherland outcode: one bit for each side of the frame that the point is beyond. */
function computeOutcode({x, y}: Point, {width, height}: Size): number {
  return (
    (x < -CULLING_MARGIN ? 1 : 0) |
    (x > width + CULLING_MARGIN ? 2 : 0) |
    (y < -CULLING_MARGIN ? 4 : 0) |
    (y > height + CULLING_MARGIN ? 8 : 0)
  );
}

/**
 * Drops the points that change neither the stroke nor the fill inside `frame`
 * by more than about `tolerance`. The first and last points stay.
 */
export function simplifyPolyline(
  points: readonly Point[],
  frame: Size,
  tolerance: number,
): Point[] {
  let previous: Point | undefined;
  return points.filter((point, index) => {
    const next = points[index + 1];
    if (previous && next) {
      if (
        Math.abs(point.x - previous.x) < tolerance &&
        Math.abs(point.y - previous.y) < tolerance
      ) {
        return false;
      }
      const outcode = computeOutcode(point, frame);
      if (
        outcode &&
        outcode & computeOutcode(previous, frame) & computeOutcode(next, frame)
      ) {
        return false;
      }
    }
    previous = point;
    return true;
  });
}
