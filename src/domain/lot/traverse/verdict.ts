import type {AreaComparison, Closure, ClosureVerdict, Course} from '../types';
import {MIN_CORNER_COUNT} from './closure';

/** Metres. A smaller misclosure prints as 0.000 and counts as exact. */
export const EXACT_MISCLOSURE = 0.0005;

const CLOSES_RATIO = 5000;
const CLOSES_LOOSELY_RATIO = 2000;
const ROUNDING_RMS_MULTIPLE = 3;

/** Titles round distances to a centimetre and bearings to a minute. */
const DISTANCE_RESOLUTION = 0.01;
const BEARING_RESOLUTION_RAD = 0.000291;

const MIN_AREA_TOLERANCE = 2;
const RELATIVE_AREA_TOLERANCE = 0.002;

/** Returns the RMS misclosure, in metres, caused by rounding alone. */
export function computeRoundingRms(courses: readonly Course[]): number {
  const sumOfSquares = courses.reduce(
    (sum, {distance}) =>
      sum + DISTANCE_RESOLUTION ** 2 + (BEARING_RESOLUTION_RAD * distance) ** 2,
    0,
  );
  // A uniform error over an interval w has variance w² / 12.
  return Math.sqrt(sumOfSquares / 12);
}

/** Returns null with fewer than three courses. */
export function classifyClosure(
  courses: readonly Course[],
  {perimeter, misclosure}: Pick<Closure, 'perimeter' | 'misclosure'>,
): Exclude<ClosureVerdict, 'notChecked'> | null {
  if (courses.length < MIN_CORNER_COUNT) {
    return null;
  }
  if (
    misclosure <= perimeter / CLOSES_RATIO ||
    misclosure <= ROUNDING_RMS_MULTIPLE * computeRoundingRms(courses)
  ) {
    return 'closes';
  }
  return misclosure <= perimeter / CLOSES_LOOSELY_RATIO
    ? 'closesLoosely'
    : 'doesNotClose';
}

export function compareArea(
  area: number,
  declaredArea: number,
): AreaComparison {
  const difference = area - declaredArea;
  return {
    declaredArea,
    difference,
    isInAgreement:
      Math.abs(difference) <=
      Math.max(MIN_AREA_TOLERANCE, RELATIVE_AREA_TOLERANCE * declaredArea),
  };
}
