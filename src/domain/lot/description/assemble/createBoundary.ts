import {formatDistance} from '../../traverse';
import {getSpan} from '../tokenize/token';
import type {ParsedCourse} from '../types';
import {
  type Clause,
  endsAtBeginning,
  getEndCorner,
  getStartCorner,
} from './clause';
import {createCourse} from './createCourse';
import {removeEmptyClauses} from './removeEmptyClauses';

/** Halfway, on a logarithmic scale, between the two readings of `25,500`. */
const MAX_SIDE_RATIO = Math.sqrt(1000);

/** Returns, for each clause, the message for a break in the corner numbers, or null. */
function findSequenceErrors(boundary: readonly Clause[]): (string | null)[] {
  const [first] = boundary;
  const last = boundary[boundary.length - 1];
  // A boundary may start at any corner, if it also ends there.
  const lastCorner = last && getEndCorner(last);
  const firstCorner =
    first && lastCorner && lastCorner === getStartCorner(first)
      ? lastCorner
      : 1;

  // After a misprint the numbers resume at `countedCorner`; after a gap, at `writtenCorner`.
  let countedCorner = firstCorner;
  let writtenCorner = firstCorner;
  return boundary.map(clause => {
    const endCorner = getEndCorner(clause);
    const isClosing =
      clause === last && (endsAtBeginning(clause) || endCorner === firstCorner);
    const expectedCorner = writtenCorner;
    const startCorner =
      (isClosing && !clause.label ? null : getStartCorner(clause)) ??
      expectedCorner;
    const isInSequence =
      startCorner === expectedCorner || startCorner === countedCorner;
    countedCorner = (isInSequence ? startCorner : expectedCorner) + 1;
    writtenCorner = startCorner + 1;

    if (!isInSequence) {
      return startCorner > expectedCorner
        ? `The corner numbers skip. The course from corner ${expectedCorner} may be missing`
        : 'The corner numbers go back. This course may be repeated or misnumbered';
    }
    if (endCorner === null || isClosing) {
      return null;
    }
    if (clause === last) {
      return `The text ends at corner ${endCorner}. The course back to corner ${firstCorner} may be missing`;
    }
    return endCorner === startCorner + 1
      ? null
      : `Corner ${startCorner + 1} was expected here, not corner ${endCorner}`;
  });
}

/** Rows numbered 2, 3, 4, 1 carry their end corners. Returns them with labels for both corners. */
function resolveRowNumbers(boundary: readonly Clause[]): readonly Clause[] {
  const lastLabel = boundary[boundary.length - 1]?.label;
  if (lastLabel?.toCorner !== null || lastLabel.fromCorner !== 1) {
    return boundary;
  }
  return boundary.map(({label, ...clause}) => ({
    ...clause,
    label: label && {
      ...label,
      fromCorner: label.fromCorner - 1 || boundary.length,
      toCorner: label.fromCorner,
    },
  }));
}

function sumDistances(clauses: readonly Clause[]): number {
  return clauses.reduce((sum, {distance}) => sum + (distance?.value ?? 0), 0);
}

/** Returns the length in metres above which a side written as `25,500` is more likely to have a decimal comma. */
function getMaxGroupedDistance(boundary: readonly Clause[]): number {
  const halfPerimeter = sumDistances(boundary) / 2;
  const ungroupedLength = sumDistances(
    boundary.filter(({distance}) => !distance?.hasAmbiguousComma),
  );
  // A spreadsheet may have decimal commas throughout. Philippine prose does not.
  return ungroupedLength === 0 && boundary.some(({thence}) => thence)
    ? halfPerimeter
    : Math.min(halfPerimeter, MAX_SIDE_RATIO * ungroupedLength);
}

/** Creates the boundary courses, with the warnings that depend on the courses around them. */
export function createBoundary(
  clauses: readonly Clause[],
  source: string,
): ParsedCourse[] {
  const boundary = removeEmptyClauses(clauses);
  const sequenceErrors = findSequenceErrors(resolveRowNumbers(boundary));
  const maxGroupedDistance = getMaxGroupedDistance(boundary);
  return boundary.map((clause, index) => {
    const course = createCourse(clause, source);
    const {distance} = clause;
    if (
      distance?.hasAmbiguousComma &&
      distance.value &&
      distance.value > maxGroupedDistance
    ) {
      course.warnings.push({
        kind: 'doubtfulDistance',
        message: `The comma may be a decimal point. It was read as ${formatDistance(distance.value)}`,
        span: getSpan(distance),
      });
    }
    const message = sequenceErrors[index];
    if (message) {
      course.warnings.push({
        kind: 'cornerSequence',
        message,
        span: getSpan(clause.label ?? clause.destination ?? clause),
      });
    }
    return course;
  });
}
