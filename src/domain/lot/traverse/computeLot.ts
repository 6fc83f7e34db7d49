import {convertGridToGeographic, normalizeAzimuth} from '@/domain/geodesy';

import type {
  Closure,
  ClosureVerdict,
  Course,
  Lot,
  LotComputation,
  TiePoint,
} from '../types';
import {reverseBearing} from './bearing';
import {
  MIN_CORNER_COUNT,
  ORIGIN,
  computeArea,
  computeClosure,
  computeCourseBetween,
  computeCourseOffset,
  translatePosition,
} from './closure';
import {adjustByCompassRule} from './compassRule';
import {createLotCourse} from './createLot';
import {formatBearing} from './formatBearing';
import {hasSelfCrossing} from './selfCrossing';
import {EXACT_MISCLOSURE, classifyClosure, compareArea} from './verdict';

const CLOSING_COURSE_ID = 'closing';

/** Metres. Rounding makes the two sides of an out-and-back line differ by centimetres. */
const MIN_CROSSING_TOLERANCE = 0.05;

/** Returns the degrees to add to a true bearing: grid bearing = true bearing − convergence. */
export function computeTrueToGridRotation(tiePoint: TiePoint): number {
  return -convertGridToGeographic(tiePoint, tiePoint.zone).convergenceDeg;
}

function rotateCourse(
  {bearingDeg, distance}: Course,
  rotationDeg: number,
): Course {
  return {bearingDeg: bearingDeg + rotationDeg, distance};
}

/**
 * Returns the course from the end of `courses` back to corner 1; null if there
 * are fewer than two courses or they already end there.
 */
export function computeClosingCourse(
  courses: readonly Course[],
): Course | null {
  const {endPoint, misclosure} = computeClosure(courses);
  if (courses.length < MIN_CORNER_COUNT - 1 || misclosure < EXACT_MISCLOSURE) {
    return null;
  }
  const {bearingDeg} = computeCourseBetween(endPoint, ORIGIN);
  return {
    bearingDeg,
    bearingText: formatBearing(bearingDeg, 'second'),
    distance: misclosure,
  };
}

/** A course computed from the gap closes the lot by construction, which checks nothing. */
function qualifyVerdict(
  lot: Lot,
  measuredVerdict: ClosureVerdict | null,
): ClosureVerdict | null {
  const hasComputedCourse =
    lot.hasComputedClosingCourse ||
    lot.courses.some(({correction}) => correction?.kind === 'inserted');
  const isClosed =
    measuredVerdict !== null && measuredVerdict !== 'doesNotClose';
  return isClosed && hasComputedCourse ? 'notChecked' : measuredVerdict;
}

function isBoundarySelfCrossing(
  {corners, endPoint, misclosure}: Closure,
  verdict: ClosureVerdict | null,
): boolean {
  if (verdict === null) {
    return false;
  }
  // An open boundary is tested as drawn: the line back to corner 1 is not part of it.
  return verdict === 'doesNotClose'
    ? hasSelfCrossing([...corners, endPoint], MIN_CROSSING_TOLERANCE)
    : hasSelfCrossing(
        [...corners, ...corners.slice(0, 1)],
        Math.max(MIN_CROSSING_TOLERANCE, misclosure),
      );
}

export function computeLot(lot: Lot): LotComputation {
  const {tiePoint, tieLine, declaredArea} = lot;
  const rotationDeg =
    tiePoint && lot.bearingBasis === 'true'
      ? computeTrueToGridRotation(tiePoint)
      : 0;

  const closing = lot.hasComputedClosingCourse
    ? computeClosingCourse(lot.courses)
    : null;
  const closingCourse = closing && createLotCourse(closing, CLOSING_COURSE_ID);
  const courses = closingCourse ? [...lot.courses, closingCourse] : lot.courses;

  const closure = computeClosure(
    courses.map(course => rotateCourse(course, rotationDeg)),
  );
  const verdict = qualifyVerdict(lot, classifyClosure(courses, closure));
  const isSelfCrossing = isBoundarySelfCrossing(closure, verdict);

  const isAdjusted =
    lot.isAdjusted && verdict !== null && verdict !== 'notChecked';
  const corners = isAdjusted
    ? adjustByCompassRule(courses, closure)
    : closure.corners;
  const area = isAdjusted ? computeArea(corners) : closure.area;

  const gridTieLine = tieLine && rotateCourse(tieLine, rotationDeg);
  const firstGridCorner =
    tiePoint &&
    gridTieLine &&
    translatePosition(tiePoint, computeCourseOffset(gridTieLine));

  return {
    ...closure,
    area,
    corners,
    endPoint: isAdjusted ? ORIGIN : closure.endPoint,
    courses,
    closingCourse,
    tieLine,
    tiePointOffset:
      gridTieLine &&
      computeCourseOffset({
        ...gridTieLine,
        bearingDeg: reverseBearing(gridTieLine.bearingDeg),
      }),
    gridCorners:
      firstGridCorner &&
      corners.map(corner => translatePosition(firstGridCorner, corner)),
    rotationDeg,
    misclosureBearingDeg:
      closure.misclosure < EXACT_MISCLOSURE
        ? null
        : normalizeAzimuth(
            computeCourseBetween(closure.endPoint, ORIGIN).bearingDeg -
              rotationDeg,
          ),
    verdict,
    isSelfCrossing,
    isAreaUnreliable: verdict === 'doesNotClose' || isSelfCrossing,
    areaComparison:
      area === null || declaredArea === null
        ? null
        : compareArea(area, declaredArea),
    isAdjusted,
  };
}
