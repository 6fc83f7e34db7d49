import {
  type GeographicPosition,
  RADIANS_PER_DEGREE,
  WGS84_ELLIPSOID,
  convertGeodeticToGeocentric,
} from '@/domain/geodesy';

// SQLite 3.9 has no trigonometry, but it can compute the straight chord between
// two geocentric positions. These bounds relate a chord to a geodesic distance.

const {semiMajorAxis, flattening} = WGS84_ELLIPSOID;
const MIN_CURVATURE_RADIUS = semiMajorAxis * (1 - flattening) ** 2;
const MAX_CURVATURE_RADIUS = semiMajorAxis / (1 - flattening);

/** Returns the geocentric metres of a WGS84 position on the ellipsoid. */
export function convertWgs84ToGeocentric({
  latitude,
  longitude,
}: GeographicPosition) {
  return convertGeodeticToGeocentric(
    {latitude, longitude, height: 0},
    WGS84_ELLIPSOID,
  );
}

/** Returns a lower bound, in metres, of the geodesic that a chord of `chordLength` spans. */
export function computeMinimumDistance(chordLength: number): number {
  const diameter = 2 * MAX_CURVATURE_RADIUS;
  return diameter * Math.asin(chordLength / diameter);
}

/** Returns an upper bound, in degrees, of the latitude that `distance` metres span. */
export function computeMaximumLatitudeSpan(distance: number): number {
  return distance / MIN_CURVATURE_RADIUS / RADIANS_PER_DEGREE;
}
