import type {z} from 'zod';

import {
  type CoordinateAxis,
  type GeographicPosition,
  type GridPosition,
  type Zone,
  parseCoordinate,
  validateCoordinate,
  validateGeographicPosition,
  validateGridPosition,
} from '@/domain/geodesy';

import {type AngleAxis, parseAngleEntry} from './angleEntry';
import type {CoordinateEntry} from './coordinateEntry';

// Each reader is for a zod transform: it returns null after adding its errors
// to `context`, at the paths of the fields that they belong under.

function addError(
  context: z.RefinementCtx,
  path: string[],
  message: string | null | undefined,
): void {
  if (message) {
    context.addIssue({code: 'custom', path, message});
  }
}

function readAngle(
  entry: CoordinateEntry,
  axis: AngleAxis,
  context: z.RefinementCtx,
): number | null {
  const angle = parseAngleEntry(axis, entry[axis], entry.angleFormat);
  if ('value' in angle) {
    return angle.value;
  }
  const {degrees, minutes, seconds} = angle.errors;
  // Degrees that are out of range are reported along with bad minutes or seconds.
  addError(
    context,
    [axis, 'degrees'],
    degrees ?? validateCoordinate(axis, parseInt(entry[axis].degrees, 10)),
  );
  addError(context, [axis, 'minutes'], minutes);
  addError(context, [axis, 'seconds'], seconds);
  return null;
}

function readLength(
  entry: CoordinateEntry,
  axis: Exclude<CoordinateAxis, AngleAxis>,
  context: z.RefinementCtx,
): number | null {
  const length = parseCoordinate(axis, entry[axis]);
  if ('value' in length) {
    return length.value;
  }
  addError(context, [axis], length.error);
  return null;
}

function validateIfRead(
  axis: CoordinateAxis,
  value: number | null,
): string | null {
  return value === null ? null : validateCoordinate(axis, value);
}

export function readGeographicEntry(
  entry: CoordinateEntry,
  context: z.RefinementCtx,
): GeographicPosition | null {
  const latitude = readAngle(entry, 'latitude', context);
  const longitude = readAngle(entry, 'longitude', context);
  const position =
    latitude === null || longitude === null ? null : {latitude, longitude};
  // The error for a pair also says when its values look swapped.
  const pairError = position && validateGeographicPosition(position);
  const latitudeError = validateIfRead('latitude', latitude);
  addError(
    context,
    ['latitude', 'degrees'],
    latitudeError && (pairError ?? latitudeError),
  );
  addError(
    context,
    ['longitude', 'degrees'],
    validateIfRead('longitude', longitude),
  );
  return pairError ? null : position;
}

export function readGridEntry(
  entry: CoordinateEntry,
  context: z.RefinementCtx,
): {grid: GridPosition; zone: Zone} | null {
  const {zone} = entry;
  const easting = readLength(entry, 'easting', context);
  const northing = readLength(entry, 'northing', context);
  const grid =
    easting === null || northing === null ? null : {easting, northing};
  const pairError = grid && validateGridPosition(grid, zone ?? undefined);
  const eastingError = validateIfRead('easting', easting);
  const northingError = validateIfRead('northing', northing);
  addError(context, ['easting'], eastingError && (pairError ?? eastingError));
  addError(
    context,
    ['northing'],
    eastingError ? northingError : (pairError ?? northingError),
  );
  if (!grid || pairError) {
    return null;
  }
  if (!zone) {
    addError(context, ['zone'], 'Choose the zone. Grid values do not show it');
    return null;
  }
  return {grid, zone};
}

export function readHeightEntry(
  entry: CoordinateEntry,
  context: z.RefinementCtx,
): number | null {
  const height = readLength(entry, 'height', context);
  const error = validateIfRead('height', height);
  addError(context, ['height'], error);
  return error ? null : height;
}
