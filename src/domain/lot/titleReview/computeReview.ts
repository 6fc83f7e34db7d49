import {RADIANS_PER_DEGREE} from '@/domain/geodesy';

import type {ParsedLot} from '../description';
import {computeLot, createLotCourse} from '../traverse';
import type {Lot} from '../types';
import {
  type ReviewRow,
  createReviewRows,
  listBoundaryCourses,
} from './reviewRows';
import type {ReviewState} from './reviewState';

/** The convergence 1° from the central meridian at 15° N: the edge of a zone in central Luzon. */
const ZONE_EDGE_CONVERGENCE_DEG = 0.26;

/** Returns `lot` with the reviewed description in it. The boundary stops before the first unreadable course. */
function applyReview(
  lot: Lot,
  parsedLot: ParsedLot,
  rows: readonly ReviewRow[],
  state: ReviewState,
): Lot {
  const tieLine = rows.find(({rowIndex}) => rowIndex === null)?.course;
  const courses = [];
  for (const course of listBoundaryCourses(rows)) {
    if (!course) {
      break;
    }
    courses.push(createLotCourse(course));
  }
  // A name typed for an empty lot is meant for this title. Any other belongs to the replaced courses.
  const keepsName = lot.name.trim() !== '' && lot.courses.length === 0;
  return {
    ...lot,
    name: keepsName ? lot.name : (parsedLot.name ?? lot.name),
    tiePoint: state.tiePoint ?? lot.tiePoint,
    tieLine: tieLine ? createLotCourse(tieLine) : null,
    courses,
    hasComputedClosingCourse: false,
    isAdjusted: false,
    bearingBasis: 'grid',
    declaredArea:
      state.declaredArea === undefined
        ? parsedLot.declaredArea
        : state.declaredArea,
  };
}

/** Returns the rows of a review, and the lot that accepting it would make of `openLot`. */
export function computeReview(
  openLot: Lot,
  parsedLot: ParsedLot,
  state: ReviewState,
) {
  const rows = createReviewRows(parsedLot, state);
  const lot = applyReview(openLot, parsedLot, rows, state);
  const isReadable = !listBoundaryCourses(rows).includes(null);
  const computation = computeLot(lot);
  return {
    rows,
    lot,
    isReadable,
    // A boundary that stops at an unreadable course has no verdict or area.
    computation: isReadable
      ? computation
      : {...computation, verdict: null, area: null},
  };
}

/**
 * Returns the greatest distance, in metres, by which the True basis moves a
 * corner. Without a tie point, it is an estimate for the edge of a zone.
 */
export function computeTrueBearingShift(lot: Lot): number {
  const {corners, tiePointOffset, rotationDeg} = computeLot({
    ...lot,
    bearingBasis: 'true',
  });
  const pivot = tiePointOffset ?? {easting: 0, northing: 0};
  const radius = corners.reduce(
    (max, {easting, northing}) =>
      Math.max(
        max,
        Math.hypot(easting - pivot.easting, northing - pivot.northing),
      ),
    0,
  );
  const angleDeg = lot.tiePoint
    ? Math.abs(rotationDeg)
    : ZONE_EDGE_CONVERGENCE_DEG;
  return 2 * radius * Math.sin((angleDeg * RADIANS_PER_DEGREE) / 2);
}
