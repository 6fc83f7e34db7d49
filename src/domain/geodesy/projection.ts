import {RADIANS_PER_DEGREE} from './angles';
import {
  FORWARD_SERIES,
  INVERSE_SERIES,
  RECTIFYING_RADIUS,
  type SeriesValue,
  computeGeodeticLatitude,
  evaluateDerivative,
  evaluateSeries,
} from './kruegerSeries';
import {CENTRAL_MERIDIANS, PTM} from './parameters';
import type {
  GeographicPosition,
  GridFactors,
  GridPosition,
  Zone,
} from './types';

// Transverse Mercator in three conformal steps: from the ellipsoid to a sphere,
// from the sphere to a plane, and through Krüger's series to the grid.

const {semiMajorAxis, eccentricitySquared} = PTM.ellipsoid;
const ECCENTRICITY = Math.sqrt(eccentricitySquared);
/** Grid metres per radian of ξ or η. */
const GRID_RADIUS = PTM.scaleFactor * RECTIFYING_RADIUS;

/**
 * Combines the rotation and scale of the first two steps with those of the
 * series, whose derivative toward the grid is `real` + i `imaginary`.
 */
function computeGridFactors(
  sinLatitude: number,
  sinConformal: number,
  tanLongitudeOffset: number,
  real: number,
  imaginary: number,
): GridFactors {
  const tanRotation = sinConformal * tanLongitudeOffset;
  const sinSquared = sinLatitude * sinLatitude;
  const sphereScaleSquared =
    ((1 - eccentricitySquared * sinSquared) *
      (1 - sinConformal * sinConformal)) /
    (1 - sinSquared);
  const planeScaleSquared =
    (1 + tanLongitudeOffset * tanLongitudeOffset) /
    (1 + tanRotation * tanRotation);
  const seriesScaleSquared = real * real + imaginary * imaginary;
  return {
    convergenceDeg:
      Math.atan2(
        real * tanRotation - imaginary,
        real + imaginary * tanRotation,
      ) / RADIANS_PER_DEGREE,
    pointScale:
      (GRID_RADIUS / semiMajorAxis) *
      Math.sqrt(sphereScaleSquared * planeScaleSquared * seriesScaleSquared),
  };
}

/** Projects a PRS92 or Luzon 1911 position. The datum does not change. */
export function convertGeographicToGrid(
  {latitude, longitude}: GeographicPosition,
  zone: Zone,
): GridPosition & GridFactors {
  const sinLatitude = Math.sin(latitude * RADIANS_PER_DEGREE);
  const correction = Math.tanh(
    ECCENTRICITY * Math.atanh(ECCENTRICITY * sinLatitude),
  );
  const sinConformal =
    (sinLatitude - correction) / (1 - sinLatitude * correction);
  const cosConformal = Math.sqrt(1 - sinConformal * sinConformal);
  const longitudeOffset =
    (longitude - CENTRAL_MERIDIANS[zone]) * RADIANS_PER_DEGREE;
  const sinOffset = Math.sin(longitudeOffset);
  const cosOffset = Math.cos(longitudeOffset);

  const value = evaluateSeries(
    FORWARD_SERIES,
    Math.atan2(sinConformal, cosConformal * cosOffset),
    Math.atanh(cosConformal * sinOffset),
  );
  const {real, imaginary} = evaluateDerivative(FORWARD_SERIES, value);
  const {convergenceDeg, pointScale} = computeGridFactors(
    sinLatitude,
    sinConformal,
    sinOffset / cosOffset,
    real,
    imaginary,
  );
  return {
    easting: PTM.falseEasting + GRID_RADIUS * value.eta,
    northing: PTM.falseNorthing + GRID_RADIUS * value.xi,
    convergenceDeg,
    pointScale,
  };
}

function convertGridToPlane({easting, northing}: GridPosition): SeriesValue {
  return evaluateSeries(
    INVERSE_SERIES,
    (northing - PTM.falseNorthing) / GRID_RADIUS,
    (easting - PTM.falseEasting) / GRID_RADIUS,
  );
}

function computeLatitude(sinConformal: number): number {
  return computeGeodeticLatitude(sinConformal) / RADIANS_PER_DEGREE;
}

function computeLongitude(tanLongitudeOffset: number, zone: Zone): number {
  return (
    CENTRAL_MERIDIANS[zone] + Math.atan(tanLongitudeOffset) / RADIANS_PER_DEGREE
  );
}

/** `convertGridToGeographic` without the cost of convergence and point scale. */
export function unprojectGridPosition(
  position: GridPosition,
  zone: Zone,
): GeographicPosition {
  const {xi, eta} = convertGridToPlane(position);
  return {
    latitude: computeLatitude(Math.sin(xi) / Math.cosh(eta)),
    longitude: computeLongitude(Math.sinh(eta) / Math.cos(xi), zone),
  };
}

/** The inverse of `convertGeographicToGrid`. */
export function convertGridToGeographic(
  position: GridPosition,
  zone: Zone,
): GeographicPosition & GridFactors {
  const value = convertGridToPlane(position);
  const sinConformal = Math.sin(value.xi) / Math.cosh(value.eta);
  const tanLongitudeOffset = Math.sinh(value.eta) / Math.cos(value.xi);
  const latitude = computeLatitude(sinConformal);
  const {real, imaginary} = evaluateDerivative(INVERSE_SERIES, value);
  // The derivative toward the grid is the complex reciprocal.
  const magnitudeSquared = real * real + imaginary * imaginary;
  const {convergenceDeg, pointScale} = computeGridFactors(
    Math.sin(latitude * RADIANS_PER_DEGREE),
    sinConformal,
    tanLongitudeOffset,
    real / magnitudeSquared,
    -imaginary / magnitudeSquared,
  );
  return {
    latitude,
    longitude: computeLongitude(tanLongitudeOffset, zone),
    convergenceDeg,
    pointScale,
  };
}
