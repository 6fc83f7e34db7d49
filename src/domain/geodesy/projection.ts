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
import {PTM} from './parameters';
import type {
  GeographicPosition,
  GridFactors,
  GridPosition,
  Zone,
} from './types';

// Local names: Hermes looks up a global or an import again at each use.
const {atan, atan2, atanh, cos, cosh, sin, sinh, sqrt, tanh} = Math;
const DEGREES_PER_RADIAN = 1 / RADIANS_PER_DEGREE;

// Transverse Mercator in three conformal steps: from the ellipsoid to a sphere,
// from the sphere to a plane, and through Krüger's series to the grid.

const {centralMeridians, falseEasting, falseNorthing} = PTM;
const {semiMajorAxis, eccentricitySquared} = PTM.ellipsoid;
const ECCENTRICITY = sqrt(eccentricitySquared);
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
      atan2(real * tanRotation - imaginary, real + imaginary * tanRotation) *
      DEGREES_PER_RADIAN,
    pointScale:
      (GRID_RADIUS / semiMajorAxis) *
      sqrt(sphereScaleSquared * planeScaleSquared * seriesScaleSquared),
  };
}

/** Projects a PRS92 or Luzon 1911 position. The datum does not change. */
export function convertGeographicToGrid(
  {latitude, longitude}: GeographicPosition,
  zone: Zone,
): GridPosition & GridFactors {
  const sinLatitude = sin(latitude / DEGREES_PER_RADIAN);
  const correction = tanh(ECCENTRICITY * atanh(ECCENTRICITY * sinLatitude));
  const sinConformal =
    (sinLatitude - correction) / (1 - sinLatitude * correction);
  const cosConformal = sqrt(1 - sinConformal * sinConformal);
  const longitudeOffset =
    (longitude - centralMeridians[zone]) / DEGREES_PER_RADIAN;
  const sinOffset = sin(longitudeOffset);
  const cosOffset = cos(longitudeOffset);

  const value = evaluateSeries(
    FORWARD_SERIES,
    atan2(sinConformal, cosConformal * cosOffset),
    atanh(cosConformal * sinOffset),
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
    easting: falseEasting + GRID_RADIUS * value.eta,
    northing: falseNorthing + GRID_RADIUS * value.xi,
    convergenceDeg,
    pointScale,
  };
}

function convertGridToPlane({easting, northing}: GridPosition): SeriesValue {
  return evaluateSeries(
    INVERSE_SERIES,
    (northing - falseNorthing) / GRID_RADIUS,
    (easting - falseEasting) / GRID_RADIUS,
  );
}

function computeLatitude(sinConformal: number): number {
  return computeGeodeticLatitude(sinConformal) * DEGREES_PER_RADIAN;
}

function computeLongitude(tanLongitudeOffset: number, zone: Zone): number {
  return centralMeridians[zone] + atan(tanLongitudeOffset) * DEGREES_PER_RADIAN;
}

/** `convertGridToGeographic` without the cost of convergence and point scale. */
export function unprojectGridPosition(
  position: GridPosition,
  zone: Zone,
): GeographicPosition {
  const {xi, eta} = convertGridToPlane(position);
  return {
    latitude: computeLatitude(sin(xi) / cosh(eta)),
    longitude: computeLongitude(sinh(eta) / cos(xi), zone),
  };
}

/** The inverse of `convertGeographicToGrid`. */
export function convertGridToGeographic(
  position: GridPosition,
  zone: Zone,
): GeographicPosition & GridFactors {
  const value = convertGridToPlane(position);
  const sinConformal = sin(value.xi) / cosh(value.eta);
  const tanLongitudeOffset = sinh(value.eta) / cos(value.xi);
  const latitude = computeLatitude(sinConformal);
  const {real, imaginary} = evaluateDerivative(INVERSE_SERIES, value);
  // The derivative toward the grid is the complex reciprocal.
  const magnitudeSquared = real * real + imaginary * imaginary;
  const {convergenceDeg, pointScale} = computeGridFactors(
    sin(latitude / DEGREES_PER_RADIAN),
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
