import {RADIANS_PER_DEGREE} from '@/domain/geodesy';

import {type ParsedLot, isReadableCourse} from '../description';
import {
  computeLot,
  createLot,
  createLotCourse,
  formatBearing,
} from '../traverse';
import type {CourseCorrection, Lot, LotCourse} from '../types';
import {
  type ReviewRow,
  createReviewRows,
  listBoundaryCourses,
} from './reviewRows';
import {type ReviewState, isSameCourse} from './reviewState';

/** The convergence 1° from the central meridian at 15° N: the edge of a zone in central Luzon. */
const ZONE_EDGE_CONVERGENCE_DEG = 0.26;

/** Captures the two letters, the degrees, and any minutes and seconds. */
const QUADRANT_BEARING =
  /^([NS])\D*(\d+)(?:\D+(\d+))?(?:\D+(\d+))?\D*?(?<![a-z])([EW])[a-z.]*$/i;

/** Restyles `N. 59 deg. 80' W.` as `N 59°80′ W`, without carrying. Undefined for any other form. */
function formatLiteralBearing(sourceText: string): string | undefined {
  const [, northSouth, degrees, minutes = '00', seconds, eastWest] =
    QUADRANT_BEARING.exec(sourceText) ?? [];
  return (
    degrees &&
    `${northSouth} ${degrees}°${minutes}′${seconds ? `${seconds}″` : ''} ${eastWest}`.toUpperCase()
  );
}

/** An out-of-range angle that is confirmed as read keeps its digits, which the blunder search edits. */
function getLiteralBearingText({
  course,
  parsed,
}: ReviewRow): string | undefined {
  const isOutOfRange =
    course &&
    parsed &&
    parsed.bearingDeg !== null &&
    parsed.warnings.some(({kind}) => kind === 'angleOutOfRange') &&
    formatBearing(parsed.bearingDeg) === formatBearing(course.bearingDeg);
  return isOutOfRange ? formatLiteralBearing(parsed.bearingText) : undefined;
}

/** What a pasted report says about a course holds until the user enters another value. */
function isAsParsed({course, parsed}: ReviewRow): boolean {
  return (
    !!course &&
    !!parsed &&
    isReadableCourse(parsed) &&
    isSameCourse(parsed, course)
  );
}

function getCorrection(row: ReviewRow): CourseCorrection | null {
  if (row.course?.isComputed) {
    return {kind: 'inserted'};
  }
  return row.parsed?.correction && isAsParsed(row)
    ? row.parsed.correction
    : null;
}

function createReviewedCourse(row: ReviewRow): LotCourse | null {
  return (
    row.course && {
      ...createLotCourse({
        ...row.course,
        bearingText: getLiteralBearingText(row),
      }),
      correction: getCorrection(row),
    }
  );
}

/** Returns `lot` with the reviewed description in it. The boundary stops before the first unreadable course. */
function applyReview(
  lot: Lot,
  parsedLot: ParsedLot,
  rows: readonly ReviewRow[],
  state: ReviewState,
): Lot {
  const tieRow = rows.find(({rowIndex}) => rowIndex === null);
  // As an ordinary course, a computed one would make the lot read "Closes".
  const hasComputedClosingCourse =
    parsedLot.isLastCourseComputed && rows.slice(-1).some(isAsParsed);
  const enteredRows = hasComputedClosingCourse ? rows.slice(0, -1) : rows;
  const courses = [];
  for (const row of enteredRows.filter(
    ({courseIndex}) => courseIndex !== null,
  )) {
    const course = createReviewedCourse(row);
    if (!course) {
      break;
    }
    courses.push(course);
  }
  // Values entered for a lot without courses are meant for this title. Any others belong to the replaced courses.
  const baseLot =
    lot.courses.length === 0 ? lot : createLot(lot.id, lot.tiePoint);
  return {
    ...baseLot,
    name: baseLot.name.trim() || (parsedLot.name ?? lot.name),
    tiePoint: state.tiePoint ?? baseLot.tiePoint,
    tieLine: (tieRow && createReviewedCourse(tieRow)) ?? baseLot.tieLine,
    courses,
    hasComputedClosingCourse,
    declaredArea:
      state.declaredArea === undefined
        ? (parsedLot.declaredArea ?? baseLot.declaredArea)
        : state.declaredArea,
    bearingBasis:
      parsedLot.bearingBasis === 'grid' ? 'grid' : baseLot.bearingBasis,
    isAdjusted: false,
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
