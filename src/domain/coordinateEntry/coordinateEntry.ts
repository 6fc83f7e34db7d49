import {z} from 'zod';

import {
  type AngleFormat,
  type CoordinateSet,
  ZONES,
  formatNumber,
} from '@/domain/geodesy';

import {
  EMPTY_ANGLE_ENTRY,
  convertAngleEntry,
  formatAngleEntry,
  trimTrailingZeros,
} from './angleEntry';

/** A tenth of a millimetre. */
const LENGTH_DECIMALS = 4;

const angleEntrySchema = z.object({
  degrees: z.string(),
  minutes: z.string(),
  seconds: z.string(),
});

/** The coordinate fields of a form, as typed. A form extends this and reads the fields that it shows. */
export const coordinateEntrySchema = z.object({
  angleFormat: z.enum(['decimal', 'dms']),
  latitude: angleEntrySchema,
  longitude: angleEntrySchema,
  easting: z.string(),
  northing: z.string(),
  height: z.string(),
  /** Null is Auto for a geographic position, and not yet chosen for a grid position. */
  zone: z.literal(ZONES).nullable(),
  /** True from the paste of a sample point until its position is edited. */
  isSample: z.boolean(),
});

export type CoordinateEntry = z.infer<typeof coordinateEntrySchema>;

function formatLengthEntry(metres: number | undefined): string {
  return metres === undefined
    ? ''
    : trimTrailingZeros(formatNumber(metres, LENGTH_DECIMALS));
}

/** A part that is absent from the coordinates leaves its fields empty. */
export function createCoordinateEntry(
  {zone, grid, geographic, height, isSample = false}: CoordinateSet,
  angleFormat: AngleFormat,
): CoordinateEntry {
  return {
    angleFormat,
    latitude: geographic
      ? formatAngleEntry(geographic.latitude, angleFormat)
      : EMPTY_ANGLE_ENTRY,
    longitude: geographic
      ? formatAngleEntry(geographic.longitude, angleFormat)
      : EMPTY_ANGLE_ENTRY,
    easting: formatLengthEntry(grid?.easting),
    northing: formatLengthEntry(grid?.northing),
    height: formatLengthEntry(height),
    zone: zone ?? null,
    isSample,
  };
}

export function switchAngleFormat<Entry extends CoordinateEntry>(
  entry: Entry,
  angleFormat: AngleFormat,
): Entry {
  if (entry.angleFormat === angleFormat) {
    return entry;
  }
  return {
    ...entry,
    angleFormat,
    latitude: convertAngleEntry('latitude', entry.latitude, angleFormat),
    longitude: convertAngleEntry('longitude', entry.longitude, angleFormat),
  };
}
