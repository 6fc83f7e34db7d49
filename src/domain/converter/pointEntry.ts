import {parseAngleEntry} from '@/domain/coordinateEntry';
import type {ControlPoint, PointOrigin} from '@/domain/dataset';
import {type AngleFormat, parseCoordinate} from '@/domain/geodesy';

import {
  type ConverterEntry,
  type ConverterMode,
  createConverterEntry,
  getInputDatum,
} from './converterEntry';

/** Covers the rounding of the fields: about 1 mm. */
const TOLERANCE = {metres: 0.001, degrees: 1e-8};
/** Also covers the effect of the height on a WGS84 position: about 0.4 m. */
const WGS84_TOLERANCE_DEG = 4e-6;

/** Takes the point's own zone. The height stays empty, because an elevation is not one. */
export function createPointEntry(
  mode: ConverterMode,
  angleFormat: AngleFormat,
  point: ControlPoint,
): ConverterEntry {
  const {datum, zone} = point;
  return createConverterEntry(mode, angleFormat, {
    datum,
    zone,
    grid: point,
    geographic: point,
    isSample: point.origin === 'sample',
  });
}

/** Whether the visible fields of `entry` hold the position of `point`, in any mode or format. */
export function isEntryAtPoint(
  entry: ConverterEntry,
  point: ControlPoint,
): boolean {
  if (entry.localDatum !== point.datum) {
    return false;
  }
  if (entry.mode === 'gridToGeographic') {
    return (
      entry.zone === point.zone &&
      (['easting', 'northing'] as const).every(axis => {
        const length = parseCoordinate(axis, entry[axis]);
        return (
          'value' in length &&
          Math.abs(length.value - point[axis]) < TOLERANCE.metres
        );
      })
    );
  }
  const [position, toleranceDeg] =
    getInputDatum(entry) === 'WGS84'
      ? [point.wgs84, WGS84_TOLERANCE_DEG]
      : [point, TOLERANCE.degrees];
  return (['latitude', 'longitude'] as const).every(axis => {
    const angle = parseAngleEntry(axis, entry[axis], entry.angleFormat);
    return (
      'value' in angle && Math.abs(angle.value - position[axis]) < toleranceDeg
    );
  });
}

/** The origin to show as a badge. `sourcePoint` is the sent point that `entry` holds, if any. */
export function getEntryOrigin(
  entry: ConverterEntry,
  sourcePoint: ControlPoint | null,
): PointOrigin | undefined {
  return entry.isSample ? 'sample' : sourcePoint?.origin;
}
