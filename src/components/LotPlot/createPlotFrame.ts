import type {PlotFrame, Size} from '@/domain/lot/plot';

const BUTTON_SIZE = 48;
const BUTTON_INSET = 12;

/** Reserves the areas of `ZoomControls` and of the caller's floating button. */
export function createPlotFrame(
  size: Size,
  options: {hasTopLeftButton: boolean; isFitted: boolean},
): PlotFrame {
  const button = {
    x: BUTTON_INSET,
    y: BUTTON_INSET,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
  };
  const controlsWidth = (options.isFitted ? 1 : 3) * BUTTON_SIZE;
  const controls = {
    ...button,
    x: size.width - BUTTON_INSET - controlsWidth,
    width: controlsWidth,
  };
  return {
    ...size,
    reservedRects: options.hasTopLeftButton ? [button, controls] : [controls],
  };
}
