import {
  type Clause,
  type ClauseWarning,
  endsAtBeginning,
  getEndCorner,
  getStartCorner,
} from '../assemble/clause';
import {getSpan} from '../tokenize/token';

/** Rows numbered 2, 3, 4, 1 carry their end corners. Returns them with labels for both corners. */
function resolveRowNumbers(boundary: readonly Clause[]): readonly Clause[] {
  const lastLabel = boundary.at(-1)?.label;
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

/** Recognises a boundary that runs against its corner numbers: 1, 4, 3, 2, 1. */
function isDescending(boundary: readonly Clause[]): boolean {
  return boundary.every((clause, index) =>
    index === boundary.length - 1
      ? endsAtBeginning(clause)
      : getEndCorner(clause) === boundary.length - index,
  );
}

/** Returns, for each clause, the message for a break in the corner numbers, or null. */
function findSequenceErrors(
  boundary: readonly Clause[],
  isClosed: boolean,
): (string | null)[] {
  const [first, second] = boundary;
  const last = boundary.at(-1);
  if (!first || !last || isDescending(boundary)) {
    return [];
  }
  // A boundary may start at any corner if it also ends there, or if it closes and its numbers run on from there.
  const startCorner = getStartCorner(first);
  const returnsToStart =
    getEndCorner(last) === startCorner ||
    (isClosed && second && getStartCorner(second) === getEndCorner(first));
  const defaultCorner = getEndCorner(first) === 1 ? 0 : 1;
  const firstCorner = (returnsToStart ? startCorner : null) ?? defaultCorner;

  // After a misprint the numbers resume at `countedCorner`; after a gap, at `writtenCorner`.
  let countedCorner = firstCorner;
  let writtenCorner = firstCorner;
  return boundary.map(clause => {
    const endCorner = getEndCorner(clause);
    const isClosing =
      clause === last &&
      (endsAtBeginning(clause) || endCorner === firstCorner || endCorner === 0);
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
    if (clause === last && !isClosed) {
      return `The text ends at corner ${endCorner}. The course back to corner ${firstCorner} may be missing`;
    }
    return endCorner === startCorner + 1
      ? null
      : `Corner ${clause === last ? firstCorner : startCorner + 1} was expected here, not corner ${endCorner}`;
  });
}

/** Flags each break in the corner numbers of `boundary`. */
export function checkCornerNumbers(
  boundary: readonly Clause[],
  isClosed: boolean,
): ClauseWarning[] {
  const messages = findSequenceErrors(resolveRowNumbers(boundary), isClosed);
  return boundary.flatMap((clause, index) => {
    const message = messages[index];
    return message
      ? {
          clause,
          warning: {
            kind: 'cornerSequence',
            message,
            span: getSpan(clause.label ?? clause.destination ?? clause),
          },
        }
      : [];
  });
}
