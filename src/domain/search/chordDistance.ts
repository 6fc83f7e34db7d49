import {
  type GeographicPosition,
  RADIANS_PER_DEGREE,
  WGS84_ELLIPSOID,
  convertGeodeticToGeocentric,
} from '@/domain/geodesy';

// SQLite 3.9 has no trigonometry, but it can compute the straight chord between
// two geocentric positions. Chords order points as geodesics do, to within
// 2 cm at a distance of 100 km and 15 m at 1,000 km.

const {semiMajorAxis, flattening} = WGS84_ELLIPSOID;
const MIN_CURVATURE_RADIUS = semiMajorAxis * (1 - flattening) ** 2;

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

/** Returns an upper bound, in degrees, of the latitude that a chord of `chordLength` metres spans. */
export function computeMaximumLatitudeSpan(chordLength: number): number {
  const halfAngleSine = Math.min(1, chordLength / (2 * MIN_CURVATURE_RADIUS));
  return (2 * Math.asin(halfAngleSine)) / RADIANS_PER_DEGREE;
}
