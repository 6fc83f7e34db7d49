import type {GridPosition} from '@/domain/geodesy';

import type {LotComputation} from '../types';
import {type LotShape, getOutline} from './boundary';
import type {Rect, Size} from './geometry';
import {getLegendRects} from './legend';
import {findNearestMonumentPosition} from './tieLine';
import type {PlotFrame} from './types';
import {
  type Viewport,
  computeBounds,
  fitBounds,
  unprojectPoint,
} from './viewport';

/** Room for a label outside each course. */
const PADDING = 28;

/** Room for a corner's badge beside a reserved area. */
const RECT_CLEARANCE = 12;

/** Scales to try, as fractions of the largest that fits the frame. */
const SCALE_FACTORS = [1, 0.94, 0.88, 0.82, 0.76, 0.7, 0.62];

function isRectEmpty(
  rect: Rect,
  positions: readonly GridPosition[],
  viewport: Viewport,
  frame: Size,
): boolean {
  const {easting: west, northing: north} = unprojectPoint(
    {x: rect.x - RECT_CLEARANCE, y: rect.y - RECT_CLEARANCE},
    viewport,
    frame,
  );
  const east = west + (rect.width + 2 * RECT_CLEARANCE) / viewport.scale;
  const south = north - (rect.height + 2 * RECT_CLEARANCE) / viewport.scale;
  return !positions.some(
    ({easting, northing}) =>
      easting > west && easting < east && northing > south && northing < north,
  );
}

/**
 * Returns the viewport that shows the lot, its shortened tie line and
 * `proposedShape`, with no corner under the legend or a reserved area.
 */
export function fitLot(
  computation: LotComputation,
  frame: PlotFrame,
  proposedShape?: LotShape | null,
): Viewport {
  const positions = getOutline(computation).concat(
    findNearestMonumentPosition(computation) ?? [],
    proposedShape ? getOutline(proposedShape) : [],
  );
  const rects = [...frame.reservedRects, ...getLegendRects(frame)];
  const largest = fitBounds(computeBounds(positions), frame, PADDING);
  return (
    SCALE_FACTORS.map(factor => ({
      ...largest,
      scale: largest.scale * factor,
    })).find(viewport =>
      rects.every(rect => isRectEmpty(rect, positions, viewport, frame)),
    ) ?? largest
  );
}
