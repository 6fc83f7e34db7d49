import {RADIANS_PER_DEGREE, normalizeAzimuth} from './angles';
import {WGS84_ELLIPSOID} from './parameters';
import type {GeographicPosition} from './types';

const {semiMajorAxis, flattening} = WGS84_ELLIPSOID;
const SEMI_MINOR_AXIS = semiMajorAxis * (1 - flattening);
const SECOND_ECCENTRICITY_SQUARED = (semiMajorAxis / SEMI_MINOR_AXIS) ** 2 - 1;
/** Radians of longitude; about 0.006 mm. */
const TOLERANCE = 1e-12;
const MAX_ITERATIONS = 20;

function computeReducedLatitude(latitudeDeg: number): number {
  return Math.atan(
    (1 - flattening) * Math.tan(latitudeDeg * RADIANS_PER_DEGREE),
  );
}

/** Metres along a geodesic that spans `arc` radians on the auxiliary sphere. */
function computeArcLength(
  arc: number,
  cosSquaredAlpha: number,
  cosMidpoint: number,
): number {
  const root = Math.sqrt(1 + cosSquaredAlpha * SECOND_ECCENTRICITY_SQUARED);
  const k = (root - 1) / (root + 1);
  const a = (1 + (k * k) / 4) / (1 - k);
  const b = k * (1 - (3 * k * k) / 8);
  const sinArc = Math.sin(arc);
  const cosSquaredMidpoint = cosMidpoint * cosMidpoint;
  const higherTerms =
    Math.cos(arc) * (2 * cosSquaredMidpoint - 1) -
    (b / 6) *
      cosMidpoint *
      (4 * sinArc * sinArc - 3) *
      (4 * cosSquaredMidpoint - 3);
  const arcCorrection = b * sinArc * (cosMidpoint + (b / 4) * higherTerms);
  return SEMI_MINOR_AXIS * a * (arc - arcCorrection);
}

/**
 * Vincenty's inverse formula (1975) between two WGS84 positions. `distance` is
 * in metres on the ellipsoid; `azimuthDeg` is clockwise from true north at
 * `from`, in [0, 360). Within 1° of the antipode the iteration does not
 * converge, and the distance is only good to about 0.5%.
 */
export function computeDistanceAndAzimuth(
  from: GeographicPosition,
  to: GeographicPosition,
): {distance: number; azimuthDeg: number} {
  const reducedFrom = computeReducedLatitude(from.latitude);
  const reducedTo = computeReducedLatitude(to.latitude);
  const sinFrom = Math.sin(reducedFrom);
  const cosFrom = Math.cos(reducedFrom);
  const sinTo = Math.sin(reducedTo);
  const cosTo = Math.cos(reducedTo);
  const longitudeOffset = (to.longitude - from.longitude) * RADIANS_PER_DEGREE;

  let lambda = longitudeOffset;
  for (let iteration = 1; ; iteration++) {
    const cosLambda = Math.cos(lambda);
    const east = cosTo * Math.sin(lambda);
    const north = cosFrom * sinTo - sinFrom * cosTo * cosLambda;
    const sinArc = Math.sqrt(east * east + north * north);
    if (sinArc === 0) {
      return {distance: 0, azimuthDeg: 0};
    }
    const cosArc = sinFrom * sinTo + cosFrom * cosTo * cosLambda;
    const arc = Math.atan2(sinArc, cosArc);
    const sinAlpha = (cosFrom * east) / sinArc;
    const cosSquaredAlpha = 1 - sinAlpha * sinAlpha;
    // cos²α is 0 along the equator.
    const cosMidpoint =
      cosSquaredAlpha > 0
        ? cosArc - (2 * sinFrom * sinTo) / cosSquaredAlpha
        : 0;
    const c =
      (flattening / 16) *
      cosSquaredAlpha *
      (4 + flattening * (4 - 3 * cosSquaredAlpha));
    const higherTerms =
      cosMidpoint + c * cosArc * (2 * cosMidpoint * cosMidpoint - 1);
    const nextLambda =
      longitudeOffset +
      (1 - c) * flattening * sinAlpha * (arc + c * sinArc * higherTerms);

    if (
      Math.abs(nextLambda - lambda) < TOLERANCE ||
      iteration === MAX_ITERATIONS
    ) {
      return {
        distance: computeArcLength(arc, cosSquaredAlpha, cosMidpoint),
        azimuthDeg: normalizeAzimuth(
          Math.atan2(east, north) / RADIANS_PER_DEGREE,
        ),
      };
    }
    lambda = nextLambda;
  }
}
