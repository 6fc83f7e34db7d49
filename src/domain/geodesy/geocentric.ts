import {RADIANS_PER_DEGREE} from './angles';
import type {Ellipsoid} from './parameters';
import type {GeodeticPosition, GeographicPosition} from './types';

// Local names: Hermes looks up a global or an import again at each use.
const {atan, atan2, cos, sin, sqrt} = Math;
const DEGREES_PER_RADIAN = 1 / RADIANS_PER_DEGREE;

/** Earth-centred, earth-fixed metres. */
export interface GeocentricPosition {
  x: number;
  y: number;
  z: number;
}

export function convertGeographicToGeocentric(
  position: GeographicPosition,
  height: number,
  {semiMajorAxis, eccentricitySquared}: Ellipsoid,
): GeocentricPosition {
  const latitude = position.latitude / DEGREES_PER_RADIAN;
  const longitude = position.longitude / DEGREES_PER_RADIAN;
  const sinLatitude = sin(latitude);
  const normalRadius =
    semiMajorAxis / sqrt(1 - eccentricitySquared * sinLatitude * sinLatitude);
  const axisDistance = (normalRadius + height) * cos(latitude);
  return {
    x: axisDistance * cos(longitude),
    y: axisDistance * sin(longitude),
    z: (normalRadius * (1 - eccentricitySquared) + height) * sinLatitude,
  };
}

export function convertGeodeticToGeocentric(
  position: GeodeticPosition,
  ellipsoid: Ellipsoid,
): GeocentricPosition {
  return convertGeographicToGeocentric(position, position.height, ellipsoid);
}

/**
 * Bowring's formula (1976), good to a micrometre within 10 km of the
 * ellipsoid. It is undefined at the poles.
 */
export function convertGeocentricToGeographic(
  {x, y, z}: GeocentricPosition,
  {semiMajorAxis, flattening, eccentricitySquared}: Ellipsoid,
): GeographicPosition {
  const axisRatio = 1 - flattening;
  const axisDistance = sqrt(x * x + y * y);
  const tanReduced = z / (axisDistance * axisRatio);
  const tanReducedSquared = tanReduced * tanReduced;
  const secReducedSquared = 1 + tanReducedSquared;
  // The normal passes through the meridian's centre of curvature.
  const centreAxisDistance =
    (semiMajorAxis * eccentricitySquared) /
    (secReducedSquared * sqrt(secReducedSquared));
  const centreDepth =
    (centreAxisDistance * tanReducedSquared * tanReduced) / axisRatio;
  return {
    latitude:
      atan((z + centreDepth) / (axisDistance - centreAxisDistance)) *
      DEGREES_PER_RADIAN,
    longitude: atan2(y, x) * DEGREES_PER_RADIAN,
  };
}

/** `convertGeocentricToGeographic` with the height. */
export function convertGeocentricToGeodetic(
  position: GeocentricPosition,
  ellipsoid: Ellipsoid,
): GeodeticPosition {
  const {x, y, z} = position;
  const {latitude, longitude} = convertGeocentricToGeographic(
    position,
    ellipsoid,
  );
  const sinLatitude = sin(latitude / DEGREES_PER_RADIAN);
  const sinSquared = sinLatitude * sinLatitude;
  return {
    latitude,
    longitude,
    height:
      sqrt((x * x + y * y) * (1 - sinSquared)) +
      z * sinLatitude -
      ellipsoid.semiMajorAxis *
        sqrt(1 - ellipsoid.eccentricitySquared * sinSquared),
  };
}
