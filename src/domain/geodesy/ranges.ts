import {isInRange} from './parseNumber';
import {unprojectGridPosition} from './projection';
import type {
  GeographicPosition,
  GridPosition,
  NumberRange,
  Zone,
} from './types';

export type CoordinateAxis =
  'latitude' | 'longitude' | 'easting' | 'northing' | 'height';

const OUTSIDE_PHILIPPINES = 'Outside the Philippines';

/** Degrees for latitude and longitude, otherwise metres. */
const LIMITS: Record<CoordinateAxis, NumberRange & {message: string}> = {
  latitude: {min: 4, max: 22, message: OUTSIDE_PHILIPPINES},
  longitude: {min: 116, max: 127, message: OUTSIDE_PHILIPPINES},
  easting: {
    min: 0,
    max: 1_000_000,
    message: 'Easting must be from 0 to 1 000 000 m',
  },
  northing: {
    min: 0,
    max: 2_500_000,
    message: 'Northing must be from 0 to 2 500 000 m',
  },
  height: {min: -500, max: 9000, message: 'Height must be from −500 to 9000 m'},
};

/** About 1 mm: a position on a limit stays valid after its grid values are rounded. */
const ROUNDING_TOLERANCE_DEG = 1e-8;

/** A cadastral survey's local plane has its origin at 20,000 m / 20,000 m. */
const LOCAL_PLANE_RANGE: NumberRange = {min: 0, max: 100_000};

/** Its grid reaches across the country, so it serves to check a pair that has no zone yet. */
const CENTRAL_ZONE: Zone = 3;

/** Returns the error for a `value` outside the limits of `axis`, or null. */
export function validateCoordinate(
  axis: CoordinateAxis,
  value: number,
): string | null {
  return isInRange(value, LIMITS[axis]) ? null : LIMITS[axis].message;
}

function isInPhilippines(
  {latitude, longitude}: GeographicPosition,
  toleranceDeg = 0,
): boolean {
  return (
    latitude >= LIMITS.latitude.min - toleranceDeg &&
    latitude <= LIMITS.latitude.max + toleranceDeg &&
    longitude >= LIMITS.longitude.min - toleranceDeg &&
    longitude <= LIMITS.longitude.max + toleranceDeg
  );
}

/** Returns the error for a position outside the Philippines, or null. */
export function validateGeographicPosition(
  position: GeographicPosition,
): string | null {
  if (isInPhilippines(position)) {
    return null;
  }
  const swapped = {latitude: position.longitude, longitude: position.latitude};
  return isInPhilippines(swapped)
    ? `${OUTSIDE_PHILIPPINES}. Latitude and longitude look swapped`
    : OUTSIDE_PHILIPPINES;
}

function findGridError(position: GridPosition, zone: Zone): string | null {
  return (
    validateCoordinate('easting', position.easting) ??
    validateCoordinate('northing', position.northing) ??
    (isInPhilippines(
      unprojectGridPosition(position, zone),
      ROUNDING_TOLERANCE_DEG,
    )
      ? null
      : OUTSIDE_PHILIPPINES)
  );
}

/**
 * Returns the error for grid values that are out of range or that convert to a
 * position outside the Philippines, with the likely cause; otherwise null.
 */
export function validateGridPosition(
  position: GridPosition,
  zone: Zone = CENTRAL_ZONE,
): string | null {
  const error = findGridError(position, zone);
  if (!error) {
    return null;
  }
  const {easting, northing} = position;
  if (
    isInPhilippines({
      latitude: Math.min(easting, northing),
      longitude: Math.max(easting, northing),
    })
  ) {
    return `${error}. These look like a latitude and a longitude, not an easting and a northing`;
  }
  if (
    isInRange(easting, LOCAL_PLANE_RANGE) &&
    isInRange(northing, LOCAL_PLANE_RANGE)
  ) {
    return `${error}. These look like local plane coordinates (origin 20,000 / 20,000), not PTM grid values`;
  }
  return findGridError({easting: northing, northing: easting}, zone)
    ? error
    : `${error}. Easting and northing look swapped`;
}
