import {type LotShape, formatOutlinePath, getOutline} from './boundary';
import {computeBounds, fitBounds} from './viewport';

const PADDING_RATIO = 0.16;

/** Returns the SVG path data of the boundary, fitted to a square of side `size`. */
export function formatThumbnailPath(shape: LotShape, size: number): string {
  const frame = {width: size, height: size};
  return formatOutlinePath(
    shape,
    fitBounds(computeBounds(getOutline(shape)), frame, PADDING_RATIO * size),
    frame,
  );
}
