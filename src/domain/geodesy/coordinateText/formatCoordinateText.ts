import {
  formatConvergence,
  formatLatitude,
  formatLongitude,
} from '../formatAngle';
import {formatNumber, formatPointScale} from '../formatNumber';
import type {AngleFormat, CoordinateSet, Datum, GridFactors} from '../types';
import {formatZoneNumeral} from '../zones';

// Copied text ignores the decimals setting, so that a pasted round trip holds 1 mm.
const GRID_DECIMALS = 3;
const HEIGHT_DECIMALS = 4;

export interface CopiedCoordinates extends CoordinateSet {
  datum: Datum;
  factors?: GridFactors;
}

/**
 * The text of a Copy button: one labelled value a line, which
 * `parseCoordinateText` reads back. A caller may add lines before it (a
 * monument's name) and after it (an elevation, or the position on another datum).
 */
export function formatCoordinateText(
  {
    datum,
    isApproximate,
    zone,
    grid,
    geographic,
    height,
    factors,
  }: CopiedCoordinates,
  angleFormat: AngleFormat,
): string {
  const lines = [`Datum: ${datum}${isApproximate ? ' (approximate)' : ''}`];
  if (zone) {
    lines.push(`Zone: ${formatZoneNumeral(zone)}`);
  }
  if (grid) {
    lines.push(
      `Easting: ${formatNumber(grid.easting, GRID_DECIMALS)} m`,
      `Northing: ${formatNumber(grid.northing, GRID_DECIMALS)} m`,
    );
  }
  if (geographic) {
    lines.push(
      `Latitude: ${formatLatitude(geographic.latitude, angleFormat)}`,
      `Longitude: ${formatLongitude(geographic.longitude, angleFormat)}`,
    );
  }
  if (height !== undefined) {
    lines.push(
      `Ellipsoidal height: ${formatNumber(height, HEIGHT_DECIMALS)} m`,
    );
  }
  if (factors) {
    lines.push(
      `Convergence: ${formatConvergence(factors.convergenceDeg)}`,
      `Point scale: ${formatPointScale(factors.pointScale)}`,
    );
  }
  return lines.join('\n');
}

/** One entry of a copied list, whose heading names the datum: `E 497089.237, N 1562246.031, 14°…`. */
export function formatCoordinateLine(
  {grid, geographic}: Pick<CoordinateSet, 'grid' | 'geographic'>,
  angleFormat: AngleFormat,
): string {
  return [
    grid && `E ${formatNumber(grid.easting, GRID_DECIMALS)}`,
    grid && `N ${formatNumber(grid.northing, GRID_DECIMALS)}`,
    geographic && formatLatitude(geographic.latitude, angleFormat),
    geographic && formatLongitude(geographic.longitude, angleFormat),
  ]
    .filter(Boolean)
    .join(', ');
}
