import {ORIGIN, translatePosition} from '../traverse';
import type {LotComputation} from '../types';
import type {Segment, Size} from './geometry';
import {computeScaleBarLength} from './legend';
import {type Viewport, unprojectPoint} from './viewport';

export interface GridLine extends Segment {
  axis: 'easting' | 'northing';
  /** Metres: a PTM coordinate if the lot is tied, otherwise the offset from corner 1. */
  coordinate: number;
}

function listMultiples(
  step: number,
  minimum: number,
  maximum: number,
): number[] {
  const firstIndex = Math.ceil(minimum / step);
  return Array.from(
    {length: Math.floor(maximum / step) - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns lines at round coordinates, one scale bar apart. Each starts at the top or left edge. */
export function computeGridLines(
  {gridCorners}: LotComputation,
  viewport: Viewport,
  frame: Size,
): GridLine[] {
  const {scale} = viewport;
  const spacing = computeScaleBarLength(scale);
  const {easting: west, northing: north} = translatePosition(
    gridCorners?.[0] ?? ORIGIN,
    unprojectPoint({x: 0, y: 0}, viewport, frame),
  );
  return [
    ...listMultiples(spacing, west, west + frame.width / scale).map(
      (coordinate): GridLine => {
        const x = (coordinate - west) * scale;
        return {
          axis: 'easting',
          coordinate,
          start: {x, y: 0},
          end: {x, y: frame.height},
        };
      },
    ),
    ...listMultiples(spacing, north - frame.height / scale, north).map(
      (coordinate): GridLine => {
        const y = (north - coordinate) * scale;
        return {
          axis: 'northing',
          coordinate,
          start: {x: 0, y},
          end: {x: frame.width, y},
        };
      },
    ),
  ];
}
