import {formatNumber} from '@/domain/geodesy';

import {
  type GridLine,
  PLOT_LAYERS,
  type PlotTheme,
  type Rect,
  computeGridLines,
  fitLot,
  getBaselinePoint,
  layoutPlot,
  truncateText,
} from '../../plot';
import {formatArea} from '../../traverse';
import type {LotReport} from '../types';
import {FRAME_STYLE, type PdfCanvas, type PdfColor} from './PdfCanvas';
import {POINTS_PER_METRE, roundScaleDenominator} from './planScale';

/** Black lines, so that the plan survives a photocopier. A plan has no selection, proposal or badges. */
const PAPER_THEME: PlotTheme<PdfColor> = {
  layers: {
    grid: {stroke: 'border', strokeWidth: 0.6},
    lotFill: {fill: 'accent', fillOpacity: 0.07},
    tieLine: {stroke: 'foreground', strokeWidth: 0.9, dashes: [9, 5]},
    tieBreak: {stroke: 'foreground', strokeWidth: 0.9},
    proposedBoundary: {},
    boundary: {stroke: 'foreground', strokeWidth: 2},
    closingCourse: {stroke: 'foreground', strokeWidth: 2, dashes: [8, 6]},
    selection: {},
    gap: {stroke: 'danger', strokeWidth: 1.6, dashes: [3, 4]},
    leaders: {stroke: 'secondary', strokeWidth: 0.6},
    monument: {fill: 'surface', stroke: 'foreground', strokeWidth: 1.4},
    monumentDot: {fill: 'foreground'},
    cornerDots: {fill: 'surface', stroke: 'foreground', strokeWidth: 1.1},
    gapEnd: {fill: 'danger'},
    cornerBadges: {},
    scaleBar: {stroke: 'foreground', strokeWidth: 1.2},
    northArrow: {fill: 'foreground'},
  },
  labelColors: {
    corner: 'foreground',
    course: 'foreground',
    selection: 'foreground',
    tie: 'secondary',
    gap: 'danger',
    caption: 'foreground',
    legend: 'foreground',
  },
};

/** Points per plot unit. Labels are 8.4 pt, or 6 pt for a lot with many corners. */
const UNIT_SIZE = 0.7;
const DENSE_UNIT_SIZE = 0.5;
const MIN_DENSE_CORNER_COUNT = 25;

const MAX_CAPTION_LENGTH = 32;
const GRID_LABEL_STYLE = {
  size: 5.5,
  color: 'secondary',
  align: 'center',
} as const;

/** Points along the frame that a grid label needs. */
const GRID_LABEL_LENGTH = 46;

/** Writes the coordinates of grid lines outside the frame. `lines` are parallel and in order. */
function drawGridLabels(
  canvas: PdfCanvas,
  lines: readonly GridLine[],
  rect: Rect,
  unitSize: number,
): void {
  const decimalCount =
    [0, 1, 2].find(count =>
      lines.every(
        ({coordinate}) =>
          Math.abs(Number(coordinate.toFixed(count)) - coordinate) < 1e-6,
      ),
    ) ?? 3;
  let previousOffset = Infinity;
  for (const {axis, coordinate, start} of lines) {
    const isEasting = axis === 'easting';
    const offset = (isEasting ? start.x : start.y) * unitSize;
    const endClearance = Math.min(
      offset,
      (isEasting ? rect.width : rect.height) - offset,
    );
    if (
      endClearance >= GRID_LABEL_LENGTH / 2 &&
      Math.abs(offset - previousOffset) >= GRID_LABEL_LENGTH
    ) {
      previousOffset = offset;
      canvas.drawText(
        `${isEasting ? 'E' : 'N'} ${formatNumber(coordinate, decimalCount, ',')}`,
        isEasting
          ? {x: rect.x + offset, y: rect.y - 3}
          : {x: rect.x - 3, y: rect.y + offset},
        {...GRID_LABEL_STYLE, angleDeg: isEasting ? 0 : -90},
      );
    }
  }
}

/** Draws the lot in `rect` at the largest round scale 1:N that fits, and returns N. */
export function drawPlan(
  canvas: PdfCanvas,
  {computation, location, name, tiePoint}: LotReport,
  rect: Rect,
): number {
  const {area, corners, isAreaUnreliable} = computation;
  const unitSize =
    corners.length < MIN_DENSE_CORNER_COUNT ? UNIT_SIZE : DENSE_UNIT_SIZE;
  const frame = {
    width: rect.width / unitSize,
    height: rect.height / unitSize,
    reservedRects: [],
  };
  const fitted = fitLot(computation, frame);
  const fullSizeScale = POINTS_PER_METRE / unitSize;
  const denominator = roundScaleDenominator(fullSizeScale / fitted.scale);
  const viewport = {center: fitted.center, scale: fullSizeScale / denominator};

  const {paths, labels} = layoutPlot(computation, viewport, frame, {
    medium: 'paper',
    tiePointName: tiePoint?.name,
    captionLines: [
      truncateText(name, MAX_CAPTION_LENGTH),
      ...(area === null || isAreaUnreliable ? [] : [formatArea(area)]),
    ],
  });
  for (const layer of PLOT_LAYERS) {
    const data = paths[layer];
    if (data) {
      canvas.drawPath(data, PAPER_THEME.layers[layer], rect, unitSize);
    }
  }
  for (const label of labels) {
    const {x, y} = getBaselinePoint(label);
    canvas.drawText(
      label.text,
      {x: rect.x + x * unitSize, y: rect.y + y * unitSize},
      {
        font: label.role === 'course' ? 'regular' : 'semibold',
        size: label.fontSize * unitSize,
        color: PAPER_THEME.labelColors[label.role],
        align: 'center',
        angleDeg: label.angleDeg,
      },
    );
  }
  if (location) {
    const gridLines = computeGridLines(computation, viewport, frame);
    for (const labelledAxis of ['easting', 'northing']) {
      drawGridLabels(
        canvas,
        gridLines.filter(({axis}) => axis === labelledAxis),
        rect,
        unitSize,
      );
    }
  }
  canvas.drawRect(rect, FRAME_STYLE);
  return denominator;
}
