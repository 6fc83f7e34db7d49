import {
  type ParsedCourse,
  type ParsedLot,
  isReadableCourse,
} from '../description';
import {
  TIE_LINE_LABEL,
  computeClosingCourse,
  formatBearing,
  formatCourseLabel,
  roundBearing,
  validateDistance,
} from '../traverse';
import type {Course} from '../types';
import type {CourseText} from './correctionSchemas';
import {
  type ReviewState,
  type ReviewedCourse,
  getInsertionKey,
} from './reviewState';

/** A `flagged` row must be confirmed, corrected or left out before the lot is accepted. */
type RowStatus = 'clean' | 'flagged' | 'confirmed' | 'leftOut';

export interface ReviewRow {
  key: string;
  /** `TP–1` or `2–3`. */
  label: string;
  status: RowStatus;
  /** Null for a course that the user added. */
  parsed: ParsedCourse | null;
  /** Null while a value is unreadable, and for a row that is left out. */
  course: ReviewedCourse | null;
  /** Index among the boundary rows; null for the tie line. */
  rowIndex: number | null;
  /** Index in the resulting lot; null for the tie line and for a row that is left out. */
  courseIndex: number | null;
}

function createRow(
  key: string,
  parsed: ParsedCourse | null,
  {corrections}: ReviewState,
) {
  const correction = corrections[key];
  let status: RowStatus = parsed?.warnings.length ? 'flagged' : 'clean';
  if (correction !== undefined) {
    status = correction ? 'confirmed' : 'leftOut';
  }
  const parsedCourse =
    parsed && isReadableCourse(parsed) && !validateDistance(parsed.distance)
      ? {bearingDeg: parsed.bearingDeg, distance: parsed.distance}
      : null;
  return {
    key,
    parsed,
    status,
    course: correction === undefined ? parsedCourse : correction,
  };
}

/** A tie line that is only mentioned gets an empty row, so that the user can enter it. */
function findTieLine(
  {ties, warnings}: ParsedLot,
  tieIndex: number,
): ParsedCourse | null {
  const mention = warnings.find(({kind}) => kind === 'unreadTieLine');
  return (
    ties[tieIndex]?.line ??
    (mention
      ? {
          bearingDeg: null,
          distance: null,
          bearingText: '',
          span: mention.span,
          warnings: [mention],
        }
      : null)
  );
}

/** Lists the tie line, if there is one, and then the boundary. */
export function createReviewRows(
  parsedLot: ParsedLot,
  state: ReviewState,
): ReviewRow[] {
  const boundary = parsedLot.courses.map(parsed =>
    createRow(`course:${parsed.span.start}`, parsed, state),
  );
  state.insertionIndexes.forEach((rowIndex, insertionNumber) => {
    boundary.splice(
      rowIndex,
      0,
      createRow(getInsertionKey(insertionNumber), null, state),
    );
  });

  const courseCount = boundary.filter(
    ({status}) => status !== 'leftOut',
  ).length;
  let nextCourseIndex = 0;
  const rows = boundary.map((row, rowIndex): ReviewRow => {
    const courseIndex = row.status === 'leftOut' ? null : nextCourseIndex++;
    const label =
      courseIndex === null ? '–' : formatCourseLabel(courseIndex, courseCount);
    return {...row, label, rowIndex, courseIndex};
  });

  const tieLine = findTieLine(parsedLot, state.tieIndex);
  if (tieLine) {
    const row = createRow(`tie:${state.tieIndex}`, tieLine, state);
    rows.unshift({
      ...row,
      label: TIE_LINE_LABEL,
      rowIndex: null,
      courseIndex: null,
    });
  }
  return rows;
}

/** Returns the values to show for `row`: its course, or as much of it as was read. */
export function getRowValues(
  row: ReviewRow | null,
): Pick<ParsedCourse, 'bearingDeg' | 'distance'> {
  return row?.course ?? row?.parsed ?? {bearingDeg: null, distance: null};
}

/** Returns the text with which the correction form opens for `row`. */
export function formatRowText(row: ReviewRow | null): CourseText {
  const {bearingDeg, distance} = getRowValues(row);
  return {
    bearing: bearingDeg === null ? '' : formatBearing(bearingDeg),
    distance: distance === null ? '' : distance.toFixed(4).replace(/0?0$/, ''),
  };
}

/** Lists the boundary, with null for each course that is still unreadable. */
export function listBoundaryCourses(
  rows: readonly ReviewRow[],
): (Course | null)[] {
  return rows
    .filter(({courseIndex}) => courseIndex !== null)
    .map(({course}) => course);
}

/** Returns the course that would close the boundary without the row `rowKey`; null unless the other rows are readable. */
export function computeRemainingCourse(
  rows: readonly ReviewRow[],
  rowKey: string,
): ReviewedCourse | null {
  const others = listBoundaryCourses(rows.filter(({key}) => key !== rowKey));
  const gap =
    others.every(course => course !== null) && computeClosingCourse(others);
  const course = gap && {
    bearingDeg: roundBearing(gap.bearingDeg, 'second'),
    distance: Number(gap.distance.toFixed(3)),
    isComputed: true,
  };
  return course && !validateDistance(course.distance) ? course : null;
}

/** Confirms every flagged boundary row as it was read. Closure cannot vouch for the tie line, so that stays flagged. */
export function confirmBoundaryRows(
  state: ReviewState,
  rows: readonly ReviewRow[],
): ReviewState {
  const entries = rows
    .filter(
      ({status, course, courseIndex}) =>
        status === 'flagged' && course && courseIndex !== null,
    )
    .map(({key, course}) => [key, course] as const);
  return {
    ...state,
    corrections: {...state.corrections, ...Object.fromEntries(entries)},
  };
}
