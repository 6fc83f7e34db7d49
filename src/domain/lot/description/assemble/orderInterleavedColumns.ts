import {type Clause, endsAtBeginning, getStartCorner} from './clause';

/** Lists up to `maxCount` alternate clauses from `start`, while they are numbered on from `firstCorner`. */
function readColumn(
  clauses: readonly Clause[],
  start: number,
  firstCorner: number,
  maxCount: number,
): Clause[] {
  const column: Clause[] = [];
  for (
    let clause = clauses[start];
    clause && column.length < maxCount;
    clause = clauses[start + 2 * column.length]
  ) {
    if (endsAtBeginning(clause) && firstCorner > 1) {
      return [...column, clause];
    }
    if (getStartCorner(clause) !== firstCorner + column.length) {
      break;
    }
    column.push(clause);
  }
  return column;
}

/** A boundary that is printed in two columns is copied as 1, 4, 2, 5, 3, 6. Restores its order. */
export function orderInterleavedColumns(clauses: readonly Clause[]): Clause[] {
  const result = clauses.slice();
  clauses.forEach((clause, start) => {
    const second = clauses[start + 1];
    if (getStartCorner(clause) !== 1 || !second) {
      return;
    }
    const rowCount = (getStartCorner(second) ?? 0) - 1;
    const left = readColumn(clauses, start, 1, rowCount);
    const right = readColumn(clauses, start + 1, rowCount + 1, left.length);
    // With two rows, the order 1, 3, 2, 4 may also be a misprint, so the layout must confirm it.
    const hasRows =
      rowCount > 2 || (left[1]?.first.startsLine && !second.first.startsLine);
    if (
      hasRows &&
      left.length === rowCount &&
      right.length >= rowCount - 1 &&
      right.some(endsAtBeginning)
    ) {
      [...left, ...right].forEach((ordered, index) => {
        result[start + index] = ordered;
      });
    }
  });
  return result;
}
