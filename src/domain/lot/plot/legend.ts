import type {Rect, Size} from './geometry';
import {LABEL_FONT_SIZE, createLabel, estimateTextWidth} from './labels';
import {formatPolygonPath, formatPolylinePath} from './pathData';
import type {PlotDrawing} from './types';

const MARGIN = 14;
const MAX_SCALE_BAR_WIDTH = 84;
const SCALE_BAR_HEIGHT = 22;
const TICK_HEIGHT = 5;
const ARROW_WIDTH = 14;
const ARROW_HEIGHT = 20;
const ARROW_LABEL_HEIGHT = 16;

/** Returns the metres that the scale bar and a grid cell span: 1, 2 or 5 times a power of ten. */
export function computeScaleBarLength(scale: number): number {
  const maxLength = MAX_SCALE_BAR_WIDTH / scale;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const multiple = [5, 2].find(value => value * magnitude <= maxLength) ?? 1;
  return Number((multiple * magnitude).toPrecision(1));
}

/** Returns the areas of the scale bar, at its longest, and of the north arrow. */
export function getLegendRects(
  frame: Size,
): [scaleBar: Rect, northArrow: Rect] {
  const bottom = frame.height - MARGIN;
  const arrowHeight = ARROW_HEIGHT + ARROW_LABEL_HEIGHT;
  return [
    {
      x: MARGIN,
      y: bottom - SCALE_BAR_HEIGHT,
      width: MAX_SCALE_BAR_WIDTH,
      height: SCALE_BAR_HEIGHT,
    },
    {
      x: frame.width - MARGIN - ARROW_WIDTH - 4,
      y: bottom - arrowHeight,
      width: ARROW_WIDTH,
      height: arrowHeight,
    },
  ];
}

/** Draws the scale bar and the north arrow. `scale` is plot units per metre. */
export function drawLegend(scale: number, frame: Size): PlotDrawing {
  const [bar, arrow] = getLegendRects(frame);
  const bottom = bar.y + bar.height;
  const length = computeScaleBarLength(scale);
  const barEndX = bar.x + length * scale;
  const lengthText = length < 1000 ? `${length} m` : `${length / 1000} km`;
  const arrowX = arrow.x + ARROW_WIDTH / 2;

  return {
    paths: {
      scaleBar: formatPolylinePath([
        {x: bar.x, y: bottom - TICK_HEIGHT},
        {x: bar.x, y: bottom},
        {x: barEndX, y: bottom},
        {x: barEndX, y: bottom - TICK_HEIGHT},
      ]),
      northArrow: formatPolygonPath([
        {x: arrowX, y: arrow.y},
        {x: arrow.x + ARROW_WIDTH, y: arrow.y + ARROW_HEIGHT},
        {x: arrowX, y: arrow.y + 0.75 * ARROW_HEIGHT},
        {x: arrow.x, y: arrow.y + ARROW_HEIGHT},
      ]),
    },
    labels: [
      createLabel('legend', lengthText, {
        x: bar.x + estimateTextWidth(lengthText, LABEL_FONT_SIZE) / 2,
        y: bar.y + LABEL_FONT_SIZE / 2 + 2,
      }),
      createLabel('legend', 'N', {x: arrowX, y: bottom - LABEL_FONT_SIZE / 2}),
    ],
  };
}
