import type {Colors} from '@/constants/tokens';

import {projectGridLines} from '../grid/projectGridLines';
import type {CanvasFrame} from './ViewportCanvas';
import type {LayerName} from './layers';
import {traceLayer} from './shapes';

/** The coast is off by up to a kilometre, so it fades out before that would mislead. */
const COAST_FADE_START_ZOOM = 11.75;
export const PLAIN_GRID_ZOOM = 12.5;
const MIN_ROAD_ZOOM = 8;

function drawAreas(
  frame: CanvasFrame,
  layerName: LayerName,
  fillColor: string,
): void {
  const {context} = frame;
  context.fillStyle = fillColor;
  traceLayer(frame, layerName, () => {
    context.fill();
    context.stroke();
  });
}

function fillFrame(frame: CanvasFrame, color: string, opacity: number): void {
  const {x: width, y: height} = frame.pixelBounds.getSize();
  frame.context.globalAlpha = opacity;
  frame.context.fillStyle = color;
  frame.context.fillRect(0, 0, width, height);
}

function drawGeography(frame: CanvasFrame, colors: Colors): void {
  const {context, zoom} = frame;
  fillFrame(frame, colors['map-sea'], 1);
  context.lineJoin = 'round';
  context.lineWidth = 0.5;
  context.globalAlpha = 0.5;
  drawAreas(frame, 'neighbors', colors['map-land']);

  context.lineWidth = zoom < MIN_ROAD_ZOOM ? 0.5 : 1.25;
  context.globalAlpha = 1;
  drawAreas(frame, 'provinces', colors['map-land']);
  drawAreas(frame, 'lakes', colors['map-sea']);

  if (zoom >= MIN_ROAD_ZOOM) {
    context.save();
    context.strokeStyle = colors.warning;
    context.lineWidth = 1;
    context.globalAlpha = 0.16;
    traceLayer(frame, 'roads', () => context.stroke());
    context.restore();
  }
}

function drawGrid(
  {context, pixelBounds, zoom}: CanvasFrame,
  color: string,
): void {
  const {x: width, y: height} = pixelBounds.getSize();
  const {parallels, meridians} = projectGridLines(pixelBounds, zoom);
  context.fillStyle = color;
  context.globalAlpha = zoom < PLAIN_GRID_ZOOM ? 0.28 : 0.45;
  for (const {offset} of parallels) {
    context.fillRect(0, offset, width, 1);
  }
  for (const {offset} of meridians) {
    context.fillRect(offset, 0, 1, height);
  }
}

export function drawBaseMap(frame: CanvasFrame, colors: Colors): void {
  const fadeProgress =
    (frame.zoom - COAST_FADE_START_ZOOM) /
    (PLAIN_GRID_ZOOM - COAST_FADE_START_ZOOM);
  frame.context.strokeStyle = colors['map-outline'];
  if (fadeProgress < 1) {
    drawGeography(frame, colors);
  }
  if (fadeProgress > 0) {
    fillFrame(frame, colors['map-land'], Math.min(fadeProgress, 1));
  }
  drawGrid(frame, colors['map-outline']);
}
