import {parseAngle} from './parseAngle';
import {isPlainNumber, parseLength} from './parseNumber';
import type {CoordinateAxis} from './ranges';
import type {NumberRange, ParseResult} from './types';

/** Metres. No grid value in use is smaller, so `497,495` is grouped, not decimal. */
export const MIN_PLAUSIBLE_GRID_VALUE = 1000;
const PLAUSIBLE_GRID_RANGE: NumberRange = {
  min: MIN_PLAUSIBLE_GRID_VALUE,
  max: Infinity,
};

/**
 * Reads the text of one coordinate field. The limits are a separate step
 * (`validateCoordinate` or a position validator), since only a whole pair
 * shows that its values are swapped.
 */
export function parseCoordinate(
  axis: CoordinateAxis,
  text: string,
): ParseResult {
  // The usual case in a large file needs none of the slower patterns.
  if (isPlainNumber(text)) {
    return {value: Number(text)};
  }
  if (axis === 'easting' || axis === 'northing') {
    return parseLength(text, PLAUSIBLE_GRID_RANGE);
  }
  if (axis === 'height') {
    // No range: `9,500` must not become 9.5 m because 9,500 m is too high.
    return parseLength(text);
  }
  const angle = parseAngle(text);
  if ('error' in angle) {
    return angle;
  }
  return angle.axis && angle.axis !== axis
    ? {error: `This is a ${angle.axis}, not a ${axis}`}
    : {value: angle.value};
}
