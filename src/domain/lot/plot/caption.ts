import type {CollisionIndex} from './CollisionIndex';
import type {ProjectedBoundary} from './boundary';
import {type Point, type Segment, interpolatePoint} from './geometry';
import {createLabelBlock, placeFirstFree} from './labels';
import type {PlotLabel} from './types';

const FONT_SIZES = [17, 13];

/** Heights to try, as fractions of the lot's. */
const HEIGHT_FRACTIONS = [0.5, 0.42, 0.58, 0.33, 0.67, 0.22, 0.78];

/** Returns the middle of the widest span of the polygon at `y`, by the even-odd rule. */
function findInteriorPoint(
  segments: readonly Segment[],
  y: number,
): Point | undefined {
  const crossings = segments
    .filter(({start, end}) => start.y < y !== end.y < y)
    .map(
      segment =>
        interpolatePoint(
          segment,
          (y - segment.start.y) / (segment.end.y - segment.start.y),
        ).x,
    )
    .sort((left, right) => left - right);
  const [widest] = crossings
    .flatMap((x, index) =>
      index % 2 === 0 ? {x, width: (crossings[index + 1] ?? x) - x} : [],
    )
    .sort((left, right) => right.width - left.width);
  return widest && {x: widest.x + widest.width / 2, y};
}

/** Places `lines` inside the lot. Returns no labels if the lot is too narrow for them. */
export function placeCaption(
  lines: readonly string[],
  {points, segments, gap}: ProjectedBoundary,
  collisions: CollisionIndex,
): PlotLabel[] {
  const top = Math.min(...points.map(({y}) => y));
  const bottom = Math.max(...points.map(({y}) => y));
  const centers = HEIGHT_FRACTIONS.flatMap(
    fraction =>
      findInteriorPoint(
        segments.concat(gap ?? []),
        top + fraction * (bottom - top),
      ) ?? [],
  );
  const candidates = FONT_SIZES.flatMap(fontSize =>
    centers.map(center => createLabelBlock('caption', lines, center, fontSize)),
  );
  return placeFirstFree(candidates, collisions);
}
