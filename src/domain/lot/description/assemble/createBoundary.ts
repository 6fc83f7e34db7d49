import {getSpan} from '../tokenize/token';
import type {ParsedCourse} from '../types';
import {
  type Clause,
  endsAtBeginning,
  getEndCorner,
  getStartCorner,
} from './clause';
import {checkAmbiguousComma, createCourse} from './createCourse';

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

/** Creates the boundary courses, with the warnings that depend on the courses around them. */
export function createBoundary(
  boundary: readonly Clause[],
  source: string,
): ParsedCourse[] {
  const sequenceErrors = findSequenceErrors(resolveRowNumbers(boundary));
  const unambiguousLength = boundary.reduce(
    (sum, {distance}) =>
      distance?.hasAmbiguousComma ? sum : sum + (distance?.value ?? 0),
    0,
  );
  return boundary.map((clause, index) => {
    const course = createCourse(clause, source);
    const commaWarning = checkAmbiguousComma(clause, unambiguousLength);
    // If every distance has such a comma, the doubt concerns the whole lot and is stated once.
    if (commaWarning && (unambiguousLength > 0 || index === 0)) {
      course.warnings.push(commaWarning);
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
