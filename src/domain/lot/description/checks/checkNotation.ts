import {computeCourseBetween, computeCourseOffset} from '../../traverse';
import type {Closure, Course} from '../../types';
import {type Clause, type ClauseWarning, getCourse} from '../assemble/clause';
import {getSpan} from '../tokenize/token';

// A number that has lost a digit or its decimal point is still a number. It is
// flagged on two signs together: the lot's other numbers are written differently,
// and the geometry calls for another value.

/** A notation is usual in a lot if this share of its courses has it. */
const USUAL_SHARE = 2 / 3;
/** More short numbers than this are a habit, such as dropping a zero. */
const MAX_SHORT_NUMBER_COUNT = 2;
/** A change explains a misclosure if it leaves less than this share of it. */
const MAX_RESIDUAL_SHARE = 0.05;
/** A side is implausible if it is this many times the longest side with decimals. */
const MAX_SIDE_RATIO = 3;
/** Metres. A lost decimal changes a distance by less. */
const MAX_LOST_DECIMAL_ERROR = 1;

const LOST_POINT_MESSAGE =
  'The other distances have decimals. This one may have lost its decimal point';
const LOST_DECIMAL_MESSAGE =
  'The other distances have more decimals. This one may have lost a digit';
const SHORT_FIELD_MESSAGE =
  'The other bearings have two digits in each part. This one may have lost a digit';

function countDecimals({distance}: Clause): number {
  const text = distance?.figureText ?? '';
  const pointIndex = text.indexOf('.');
  return pointIndex < 0 ? 0 : text.length - pointIndex - 1;
}

function countWholeNumberDigits({distance}: Clause): number {
  return distance?.first.kind === 'integer' &&
    distance.figureText === distance.first.text
    ? distance.figureText.length
    : 0;
}

/** Returns whether the minutes or the seconds have a single digit. */
function hasShortField({bearing}: Clause): boolean {
  return bearing?.fields[1]?.length === 1 || bearing?.fields[2]?.length === 1;
}

/** Returns whether the distance has one decimal, or none and another number after it: `30 | 50`. */
function hasShortDecimals(clause: Clause): boolean {
  const decimalCount = countDecimals(clause);
  const {next} = clause.last;
  return (
    decimalCount === 1 ||
    (decimalCount === 0 && next.kind === 'integer' && !next.startsLine)
  );
}

function usesDecimals(boundary: readonly Clause[]): boolean {
  return boundary.filter(countDecimals).length >= USUAL_SHARE * boundary.length;
}

function listRareClauses(
  boundary: readonly Clause[],
  isMatch: (clause: Clause) => boolean,
): Clause[] {
  const matches = boundary.filter(isMatch);
  return matches.length <= MAX_SHORT_NUMBER_COUNT &&
    boundary.length - matches.length >= USUAL_SHARE * boundary.length
    ? matches
    : [];
}

/** `getChange` receives the course that would close the lot exactly in place of `clause`. */
function explainsMisclosure(
  clause: Clause,
  closure: Closure | null,
  getChange: (ideal: Course) => Partial<Course>,
): boolean {
  if (!closure) {
    return false;
  }
  const course = getCourse(clause);
  const ideal = computeCourseBetween(
    closure.endPoint,
    computeCourseOffset(course),
  );
  const residual = computeCourseBetween(
    computeCourseOffset({...course, ...getChange(ideal)}),
    computeCourseOffset(ideal),
  );
  return residual.distance < MAX_RESIDUAL_SHARE * closure.misclosure;
}

/** Warns of the value `key` of each clause, unless it is unreadable or has a warning already. */
function flagValues(
  clauses: readonly Clause[],
  key: 'bearing' | 'distance',
  message: string,
): ClauseWarning[] {
  const kind = key === 'bearing' ? 'doubtfulBearing' : 'doubtfulDistance';
  return clauses.flatMap(clause => {
    const phrase = clause[key];
    return phrase?.warnings.length === 0 && phrase.value !== null
      ? {clause, warning: {kind, message, span: getSpan(phrase)}}
      : [];
  });
}

function listLostPoints(
  boundary: readonly Clause[],
  closure: Closure | null,
): Clause[] {
  const wholeNumbers = boundary.filter(
    clause => countWholeNumberDigits(clause) >= 3,
  );
  if (wholeNumbers.length === 0 || !usesDecimals(boundary)) {
    return [];
  }
  const maxDistance = boundary
    .filter(countDecimals)
    .reduce((max, {distance}) => Math.max(max, distance?.value ?? 0), 0);
  return wholeNumbers.filter(clause => {
    const {distance} = getCourse(clause);
    return (
      distance > MAX_SIDE_RATIO * maxDistance ||
      [10, 100, 1000].some(divisor =>
        explainsMisclosure(clause, closure, () => ({
          distance: distance / divisor,
        })),
      )
    );
  });
}

/** Flags the values of a boundary that does not close. `closure` is null if a course is unreadable. */
export function checkOpenBoundary(
  boundary: readonly Clause[],
  closure: Closure | null,
): ClauseWarning[] {
  const shortDistances =
    closure && closure.misclosure < MAX_LOST_DECIMAL_ERROR
      ? listRareClauses(boundary, hasShortDecimals).filter(clause =>
          explainsMisclosure(clause, closure, ({distance}) => ({distance})),
        )
      : [];
  const shortBearings = listRareClauses(boundary, hasShortField).filter(
    clause =>
      explainsMisclosure(clause, closure, ({bearingDeg}) => ({bearingDeg})),
  );
  return [
    ...flagValues(
      listLostPoints(boundary, closure),
      'distance',
      LOST_POINT_MESSAGE,
    ),
    ...flagValues(shortDistances, 'distance', LOST_DECIMAL_MESSAGE),
    ...flagValues(shortBearings, 'bearing', SHORT_FIELD_MESSAGE),
  ];
}

/** Closure says nothing about `tie`, so only a clear departure from the notation of `boundary` is flagged. */
export function checkTieNotation(
  tie: Clause,
  boundary: readonly Clause[],
): ClauseWarning[] {
  const hasLostPoint =
    countWholeNumberDigits(tie) >= 5 && usesDecimals(boundary);
  const hasLostDigit =
    hasShortField(tie) &&
    !boundary.some(hasShortField) &&
    boundary.some(({bearing}) => bearing?.fields[1]?.startsWith('0'));
  return [
    ...flagValues(hasLostPoint ? [tie] : [], 'distance', LOST_POINT_MESSAGE),
    ...flagValues(hasLostDigit ? [tie] : [], 'bearing', SHORT_FIELD_MESSAGE),
  ];
}
