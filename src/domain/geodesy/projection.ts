import {RADIANS_PER_DEGREE} from './angles';
import {
  FORWARD_COEFFICIENTS,
  INVERSE_COEFFICIENTS,
  RECTIFYING_RADIUS,
  convertConformalToGeodetic,
  evaluateSeries,
} from './kruegerSeries';
import {CENTRAL_MERIDIANS, PTM} from './parameters';
import type {
  GeographicPosition,
  GridFactors,
  GridPosition,
  Zone,
} from './types';

const {semiMajorAxis, flattening} = PTM.ellipsoid;
const ECCENTRICITY_SQUARED = flattening * (2 - flattening);
const ECCENTRICITY = Math.sqrt(ECCENTRICITY_SQUARED);
/** Grid metres per radian of ξ or η. */
const GRID_RADIUS = PTM.scaleFactor * RECTIFYING_RADIUS;

/**
 * Combines the factors of the spherical projection at (`xi`, `eta`) with the
 * rotation and scale that the series adds. Angles are in radians.
 */
function computeGridFactors(
  latitude: number,
  {xi, eta}: {xi: number; eta: number},
  seriesRotation: number,
  seriesScale: number,
): GridFactors {
  const tanLatitude = Math.tan(latitude);
  const cosXi = Math.cos(xi);
  const sinhEta = Math.sinh(eta);
  const sphericalRotation = Math.atan2(Math.sin(xi) * Math.tanh(eta), cosXi);
  const sphericalScale = Math.sqrt(
    (1 + (1 - ECCENTRICITY_SQUARED) * tanLatitude * tanLatitude) *
      (sinhEta * sinhEta + cosXi * cosXi),
  );
  return {
    convergenceDeg: (sphericalRotation + seriesRotation) / RADIANS_PER_DEGREE,
    pointScale: (GRID_RADIUS / semiMajorAxis) * sphericalScale * seriesScale,
  };
}

/** Projects a PRS92 or Luzon 1911 position. The datum does not change. */
export function convertGeographicToGrid(
  position: GeographicPosition,
  zone: Zone,
): GridPosition & GridFactors {
  const latitude = position.latitude * RADIANS_PER_DEGREE;
  const longitudeOffset =
    (position.longitude - CENTRAL_MERIDIANS[zone]) * RADIANS_PER_DEGREE;
  const sinLatitude = Math.sin(latitude);
  const isometricLatitude =
    Math.atanh(sinLatitude) -
    ECCENTRICITY * Math.atanh(ECCENTRICITY * sinLatitude);
  const spherical = {
    xi: Math.atan2(Math.sinh(isometricLatitude), Math.cos(longitudeOffset)),
    eta: Math.atanh(Math.sin(longitudeOffset) / Math.cosh(isometricLatitude)),
  };
  const {xi, eta, derivativeReal, derivativeImaginary} = evaluateSeries(
    FORWARD_COEFFICIENTS,
    spherical.xi,
    spherical.eta,
  );
  const {convergenceDeg, pointScale} = computeGridFactors(
    latitude,
    spherical,
    -Math.atan2(derivativeImaginary, derivativeReal),
    Math.hypot(derivativeReal, derivativeImaginary),
  );
  return {
    easting: PTM.falseEasting + GRID_RADIUS * eta,
    northing: PTM.falseNorthing + GRID_RADIUS * xi,
    convergenceDeg,
    pointScale,
  };
}

function convertGridToSpherical({easting, northing}: GridPosition) {
  return evaluateSeries(
    INVERSE_COEFFICIENTS,
    (northing - PTM.falseNorthing) / GRID_RADIUS,
    (easting - PTM.falseEasting) / GRID_RADIUS,
  );
}

function convertSphericalToGeographic(
  {xi, eta}: {xi: number; eta: number},
  zone: Zone,
): GeographicPosition {
  const conformalLatitude = Math.asin(Math.sin(xi) / Math.cosh(eta));
  const longitudeOffset = Math.atan2(Math.sinh(eta), Math.cos(xi));
  return {
    latitude:
      convertConformalToGeodetic(conformalLatitude) / RADIANS_PER_DEGREE,
    longitude: CENTRAL_MERIDIANS[zone] + longitudeOffset / RADIANS_PER_DEGREE,
  };
}

/** `convertGridToGeographic` without the cost of convergence and point scale. */
export function unprojectGridPosition(
  position: GridPosition,
  zone: Zone,
): GeographicPosition {
  return convertSphericalToGeographic(convertGridToSpherical(position), zone);
}

/** The inverse of `convertGeographicToGrid`. */
export function convertGridToGeographic(
  position: GridPosition,
  zone: Zone,
): GeographicPosition & GridFactors {
  const spherical = convertGridToSpherical(position);
  const {derivativeReal, derivativeImaginary} = spherical;
  const {latitude, longitude} = convertSphericalToGeographic(spherical, zone);
  const {convergenceDeg, pointScale} = computeGridFactors(
    latitude * RADIANS_PER_DEGREE,
    spherical,
    Math.atan2(derivativeImaginary, derivativeReal),
    1 / Math.hypot(derivativeReal, derivativeImaginary),
  );
  return {latitude, longitude, convergenceDeg, pointScale};
}
