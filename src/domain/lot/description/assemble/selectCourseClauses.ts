import type {MarkerPhrase} from '../phrases/phrase';
import type {Token} from '../tokenize/token';
import {
  type Clause,
  endsAtBeginning,
  getEndCorner,
  getStartCorner,
  isTieClause,
} from './clause';

/** Recognises `N 1,892, 239.281 E 529,075.276`, whose damage hid it from `maskCoordinatePairs`. */
function isGridPosition({first, last, bearing, distance}: Clause): boolean {
  return (
    first === bearing?.first &&
    last === distance?.last &&
    distance.warnings[0]?.kind === 'distanceOutOfRange' &&
    (bearing.value === null || bearing.warnings.length > 0)
  );
}

/** Returns whether `clause` has enough of a course's parts to be one wherever it stands. */
function isDefiniteCourse(clause: Clause): boolean {
  const {beginning, tie, thence, label, bearing, distance, from, destination} =
    clause;
  if (bearing && distance) {
    const isRow = label !== undefined || bearing.first.startsLine;
    const isAdjacent = bearing.last.next === distance.first;
    if (bearing.value !== null || (isAdjacent && (distance.hasUnit || isRow))) {
      return true;
    }
  }
  if (bearing || distance) {
    return Boolean(
      clause.isRebuiltRow ||
      tie ||
      thence ||
      destination ||
      (from && (bearing || beginning)),
    );
  }
  return Boolean(thence && destination);
}

/** Tokens in what remains of an illegible bearing. */
const MAX_BEARING_TOKEN_COUNT = 8;
const SUMMARY_LABEL =
  /^(?:area|total|sum|perimeter|(?:mis)?closure|error|lot)$/;

function findLineStart(token: Token): Token | null {
  let current = token;
  for (
    let count = 0;
    count < MAX_BEARING_TOKEN_COUNT && !current.startsLine;
    count++
  ) {
    current = current.previous;
  }
  return current.startsLine ? current : null;
}

/** Recognises a line of illegible text and a distance, directly above or below a course without corner numbers. */
function isListRow(
  {distance}: Clause,
  previous: Clause | undefined,
  next: Clause | undefined,
): boolean {
  const lineStart =
    distance?.last.next.startsLine && findLineStart(distance.first);
  if (
    !lineStart ||
    lineStart === distance.first ||
    SUMMARY_LABEL.test(lineStart.lowerText) ||
    /[:=]/.test(distance.first.separator) ||
    distance.warnings.length > 0
  ) {
    return false;
  }
  const isPlainRow = (clause: Clause) =>
    !clause.label &&
    !clause.destination &&
    !clause.thence &&
    !isTieClause(clause);
  return (
    (previous?.last.next === lineStart && isPlainRow(previous)) ||
    (next?.first === distance.last.next && isPlainRow(next))
  );
}

/**
 * Returns whether `fragment` is the remains of a course, judging by the courses
 * around it. Other fragments are stray numbers or lists of adjoining lots.
 */
function isDamagedCourse(
  fragment: Clause,
  previous: Clause | undefined,
  next: Clause | undefined,
): boolean {
  const {label, thence, bearing, distance, destination} = fragment;
  const followsTie = previous !== undefined && isTieClause(previous);
  const isBoundaryOpen =
    followsTie || (previous !== undefined && !endsAtBeginning(previous));
  const reachedCorner = followsTie ? 1 : previous && getEndCorner(previous);
  const nextCorner = next && getStartCorner(next);

  if (label?.toCorner === null) {
    return true;
  }
  if (label) {
    const continuesPrevious =
      isBoundaryOpen &&
      label.fromCorner === reachedCorner &&
      label.fromCorner !== nextCorner;
    const leadsToNext =
      label.toCorner === nextCorner &&
      nextCorner !== 1 &&
      nextCorner !== reachedCorner;
    return continuesPrevious || leadsToNext;
  }
  if (
    (bearing?.first.startsLine && bearing.value !== null) ||
    isListRow(fragment, previous, next)
  ) {
    return true;
  }
  if (!isBoundaryOpen || fragment.beginning) {
    return false;
  }
  if (reachedCorner && nextCorner) {
    return reachedCorner < nextCorner;
  }
  if (thence || destination?.isBeginning) {
    return !followsTie;
  }
  const isBetweenCourses =
    !followsTie && next !== undefined && !next.beginning && !isTieClause(next);
  return isBetweenCourses && Boolean(bearing || (distance && !reachedCorner));
}

/** Recognises a line that only locates the corner just reached: "to corner 3, which is N 45° E, 5 m from BM 7". */
function isCornerReference(
  clause: Clause,
  previous: Clause | undefined,
  next: Clause | undefined,
): boolean {
  const {beginning, thence, label, tie, from, destination, last} = clause;
  const isReference = from
    ? isTieClause(clause)
    : !thence && !label && !destination && (!!tie || last.next.kind === 'of');
  if (!isReference || beginning || !previous || !next) {
    return false;
  }
  const reachedCorner = getEndCorner(previous);
  return (
    reachedCorner !== null &&
    !endsAtBeginning(previous) &&
    (getStartCorner(next) === reachedCorner || endsAtBeginning(next))
  );
}

/** Returns whether words such as "which is" or "being" attach `clause` to the corner that ends `previous`. */
function describesDestination(
  {first, tie}: Clause,
  previous: Clause | undefined,
): boolean {
  if (!previous?.bearing || previous.last !== previous.destination?.last) {
    return false;
  }
  return tie
    ? tie.first.kind !== 'tie'
    : first.previous.kind === 'word' && !first.separator.includes(';');
}

interface ClauseSelection {
  /** Courses and tie lines, readable or not. */
  courses: Clause[];
  /** Clauses that only locate a corner. */
  references: Clause[];
}

/** Sorts `allClauses` by their role, and drops fragments that have none. */
export function selectCourseClauses(
  allClauses: readonly Clause[],
): ClauseSelection {
  const clauses: Clause[] = [];
  const references: Clause[] = [];
  allClauses.forEach(clause =>
    (isGridPosition(clause) ? references : clauses).push(clause),
  );
  const definiteClauses = clauses.filter(isDefiniteCourse);
  const selected: Clause[] = [];
  let nextIndex = 0;
  let beginning: MarkerPhrase | undefined;

  for (const clause of clauses) {
    // A "Beginning at" before a discarded fragment passes to the next clause.
    clause.beginning ??= beginning;
    const isDefinite = clause === definiteClauses[nextIndex];
    if (isDefinite) {
      nextIndex++;
    }
    const next = definiteClauses[nextIndex];
    const previous = selected[selected.length - 1];
    const isCourse = isDefinite
      ? !isCornerReference(clause, previous, next)
      : isDamagedCourse(clause, previous, next);
    if (isCourse) {
      selected.push(clause);
    } else if (isDefinite && describesDestination(clause, previous)) {
      references.push(clause);
    }
    beginning = isCourse ? undefined : clause.beginning;
  }
  return {courses: selected, references};
}
