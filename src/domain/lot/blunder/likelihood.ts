import {computeRoundingRms, roundBearing} from '../traverse';
import type {Course} from '../types';
import type {BlunderKind} from './types';

/**
 * Share of each cause among lots that do not close. These are estimates of
 * order of magnitude; closure and area usually outweigh them by far.
 */
export const CAUSE_PRIORS: Record<BlunderKind | 'other', number> = {
  northSouth: 0.1,
  eastWest: 0.1,
  reversedLine: 0.03,
  bearingDigit: 0.16,
  bearingTransposition: 0.04,
  distanceDigit: 0.16,
  distanceTransposition: 0.04,
  decimalPoint: 0.05,
  missingDigit: 0.02,
  extraDigit: 0.02,
  repeatedCourse: 0.03,
  missingCourse: 0.05,
  /** Several errors, or one of a kind that is not listed. */
  other: 0.2,
};

/** Square metres. Titles round the area to a whole square metre. */
const AREA_ROUNDING_SCALE = 0.3;
const RELATIVE_AREA_SCALE = 1e-4;
const WRONG_DECLARED_AREA_PRIOR = 0.03;

/** Standard deviation of ln(distance) among the courses of one lot. */
const LOG_DISTANCE_DEVIATION = 1.2;

/** A failed closure is taken as log-uniform between 1:2,000 and 1:1. */
const LOG_MISCLOSURE_RANGE = Math.log(2000);

export type BearingResolution = 'minute' | 'second';

export function detectBearingResolution(
  courses: readonly Course[],
): BearingResolution {
  const coursesWithSeconds = courses.filter(
    ({bearingDeg}) =>
      Math.abs(roundBearing(bearingDeg, 'minute') - bearingDeg) > 0.5 / 3600,
  );
  return coursesWithSeconds.length > courses.length / 2 ? 'second' : 'minute';
}

/** Returns the mean square misclosure, in m², that rounding `course` contributes. */
export function computeRoundingVariance(
  {bearingDeg, distance}: Course,
  resolution: BearingResolution,
): number {
  // A second moves the end point as far as a minute does at 1/60 of the distance.
  const effectiveDistance = resolution === 'second' ? distance / 60 : distance;
  return computeRoundingRms([{bearingDeg, distance: effectiveDistance}]) ** 2;
}

/**
 * Density, per m², of a sound lot's misclosure vector. It is a bivariate Cauchy
 * distribution, because most lots close to about the rounding RMS but one in
 * eight misses by over three times that, which a Gaussian would rule out.
 */
export function computeMisclosureDensity(
  misclosure: number,
  roundingVariance: number,
): number {
  const scale = Math.sqrt(roundingVariance) / 2;
  return scale / (2 * Math.PI * (scale ** 2 + misclosure ** 2) ** 1.5);
}

/** Density, per m², of the misclosure vector of a lot with arbitrary errors. */
export function computeArbitraryMisclosureDensity(misclosure: number): number {
  return 1 / (LOG_MISCLOSURE_RANGE * 2 * Math.PI * misclosure ** 2);
}

/** Density, per m², of a course's offset: log-normal in distance, uniform in direction. */
export function computeCourseDensity(
  distance: number,
  courses: readonly Course[],
): number {
  const meanLog =
    courses.reduce((sum, course) => sum + Math.log(course.distance), 0) /
    courses.length;
  const zScore = (Math.log(distance) - meanLog) / LOG_DISTANCE_DEVIATION;
  const logDensity =
    Math.exp(-(zScore ** 2) / 2) /
    (LOG_DISTANCE_DEVIATION * Math.sqrt(2 * Math.PI));
  return logDensity / (2 * Math.PI * distance ** 2);
}

/**
 * Density of `declaredArea` for a lot of `area` ± `areaUncertainty`: a Cauchy
 * distribution, plus a constant for a declared area that is itself wrong.
 */
export function computeAreaDensity(
  area: number,
  declaredArea: number | null,
  areaUncertainty = 0,
): number {
  if (!declaredArea) {
    return 1;
  }
  const scale = Math.hypot(
    AREA_ROUNDING_SCALE,
    RELATIVE_AREA_SCALE * declaredArea,
    areaUncertainty,
  );
  return (
    scale / (Math.PI * (scale ** 2 + (area - declaredArea) ** 2)) +
    WRONG_DECLARED_AREA_PRIOR / declaredArea
  );
}
