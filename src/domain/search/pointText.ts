import type {ControlPoint, PointRecord} from '@/domain/dataset';
import {formatItemCount} from '@/domain/formatItemCount';
import {
  type AngleFormat,
  computeDistanceAndAzimuth,
  formatCoordinateText,
  formatNumber,
} from '@/domain/geodesy';
import {formatCompassDirection} from '@/domain/location';

const ELEVATION_DECIMALS = 3;

export const SAMPLE_POINT_WARNING = 'Sample point, not a real monument';

/** `44,552`. */
export function formatCount(count: number): string {
  return formatNumber(count, 0, ',');
}

/** `1 control point` or `44,552 control points`. */
export function formatPointCount(count: number): string {
  return formatItemCount(count, 'control point');
}

/** `Las Piñas, Metro Manila`. */
export function formatPointPlace(point: PointRecord): string {
  return `${point.municipality}, ${point.province}`;
}

/** Whether `remarks` refer the reader to newer coordinates, as "For new data see Cad No. 5" does. */
export function isSuperseded(remarks: string): boolean {
  return /\bfor new (?:data|coord|position|value)|\bsuper[sc]eded\b/i.test(
    remarks,
  );
}

/** The text that Copy writes for a point. The Converter reads it back. */
export function formatPointText(
  point: ControlPoint,
  angleFormat: AngleFormat,
): string {
  const {datum, zone} = point;
  return [
    [point.monumentId, point.surveyNumber, formatPointPlace(point)]
      .filter(Boolean)
      .join(', '),
    point.origin === 'sample' && SAMPLE_POINT_WARNING,
    formatCoordinateText(
      {datum, zone, grid: point, geographic: point},
      angleFormat,
    ),
    point.elevation !== null &&
      `Elevation: ${formatNumber(point.elevation, ELEVATION_DECIMALS)} m`,
    formatCoordinateText(
      {
        datum: 'WGS84',
        isApproximate: datum === 'Luzon 1911',
        geographic: point.wgs84,
      },
      angleFormat,
    ),
    // Last, so that a paste cannot take a figure in the remarks for a coordinate.
    point.remarks && `Remarks: ${point.remarks}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Says how `otherPoint`, a second record of one monument, differs from `point`. */
export function describeConflict(
  point: PointRecord,
  otherPoint: PointRecord,
): string {
  // The difference between values on two datums is not a distance on the ground.
  if (point.datum !== otherPoint.datum) {
    return `It is on ${otherPoint.datum}.`;
  }
  const {distance, azimuthDeg} = computeDistanceAndAzimuth(point, otherPoint);
  const length =
    distance < 1000
      ? `${formatNumber(distance, distance < 10 ? 3 : 0)} m`
      : `${formatNumber(distance / 1000, 1)} km`;
  return `It lies ${length} ${formatCompassDirection(azimuthDeg)} of this one.`;
}
