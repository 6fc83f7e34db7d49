import {RADIANS_PER_DEGREE} from './angles';
import type {Ellipsoid} from './parameters';
import type {GeodeticPosition} from './types';

/** Earth-centred, earth-fixed metres. */
export interface GeocentricPosition {
  x: number;
  y: number;
  z: number;
}

export function convertGeodeticToGeocentric(
  position: GeodeticPosition,
  {semiMajorAxis, eccentricitySquared}: Ellipsoid,
): GeocentricPosition {
  const latitude = position.latitude * RADIANS_PER_DEGREE;
  const longitude = position.longitude * RADIANS_PER_DEGREE;
  const sinLatitude = Math.sin(latitude);
  const normalRadius =
    semiMajorAxis /
    Math.sqrt(1 - eccentricitySquared * sinLatitude * sinLatitude);
  const axisDistance = (normalRadius + position.height) * Math.cos(latitude);
  return {
    x: axisDistance * Math.cos(longitude),
    y: axisDistance * Math.sin(longitude),
    z:
      (normalRadius * (1 - eccentricitySquared) + position.height) *
      sinLatitude,
  };
}

/**
 * Bowring's formula (1976), good to a micrometre within 10 km of the
 * ellipsoid. It is undefined at the poles.
 */
export function convertGeocentricToGeodetic(
  {x, y, z}: GeocentricPosition,
  {semiMajorAxis, flattening, eccentricitySquared}: Ellipsoid,
): GeodeticPosition {
  const axisRatio = 1 - flattening;
  const axisDistance = Math.sqrt(x * x + y * y);
  const tanReduced = z / (axisDistance * axisRatio);
  const tanReducedSquared = tanReduced * tanReduced;
  const secReducedSquared = 1 + tanReducedSquared;
  // The normal passes through the meridian's centre of curvature.
  const centreAxisDistance =
    (semiMajorAxis * eccentricitySquared) /
    (secReducedSquared * Math.sqrt(secReducedSquared));
  const centreDepth =
    (centreAxisDistance * tanReducedSquared * tanReduced) / axisRatio;
  const tanLatitude = (z + centreDepth) / (axisDistance - centreAxisDistance);
  const tanSquared = tanLatitude * tanLatitude;
  const secSquared = 1 + tanSquared;
  return {
    latitude: Math.atan(tanLatitude) / RADIANS_PER_DEGREE,
    longitude: Math.atan2(y, x) / RADIANS_PER_DEGREE,
    height:
      (axisDistance +
        z * tanLatitude -
        semiMajorAxis *
          Math.sqrt(secSquared - eccentricitySquared * tanSquared)) /
      Math.sqrt(secSquared),
  };
}
