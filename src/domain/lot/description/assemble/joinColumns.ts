import {MIN_CORNER_COUNT} from '../../traverse';
import {type Clause, endsAtBeginning, getStartCorner} from './clause';

function isBearingCell({
  thence,
  bearing,
  distance,
  destination,
}: Clause): boolean {
  return !!(bearing ?? thence) && !distance && !destination;
}

function isDistanceCell({
  thence,
  bearing,
  distance,
  destination,
}: Clause): boolean {
  return !!(distance ?? destination) && !bearing && !thence;
}

function countMatches(
  clauses: readonly Clause[],
  start: number,
  isMatch: (clause: Clause) => boolean,
): number {
  let end = start;
  for (
    let clause = clauses[end];
    clause && isMatch(clause);
    clause = clauses[end]
  ) {
    end++;
  }
  return end - start;
}

/**
 * Text recognition often copies a table column by column: every bearing, then
 * every distance. Pairs them up, or leaves the distances unread if the two
 * columns differ in length.
 */
export function pairSeparatedColumns(clauses: readonly Clause[]): Clause[] {
  const result: (Clause | null)[] = clauses.slice();
  for (let start = 0; start < clauses.length; start++) {
    // The last bearing already shares a clause with the first distance.
    const sharedIndex = start + countMatches(clauses, start, isBearingCell);
    const rowCount = sharedIndex - start + 1;
    const distanceCount =
      rowCount >= MIN_CORNER_COUNT && clauses[sharedIndex]?.bearing
        ? 1 + countMatches(clauses, sharedIndex + 1, isDistanceCell)
        : 0;
    if (distanceCount >= MIN_CORNER_COUNT) {
      result.fill(null, start, sharedIndex + distanceCount);
      for (const [index, clause] of clauses
        .slice(start, sharedIndex + 1)
        .entries()) {
        result[start + index] = {
          ...clause,
          last: (clause.bearing ?? clause).last,
          distance:
            distanceCount === rowCount
              ? clauses[sharedIndex + index]?.distance
              : undefined,
          destination:
            distanceCount === rowCount
              ? clauses[sharedIndex + index]?.destination
              : undefined,
        };
      }
    }
    start = sharedIndex;
  }
  return result.filter(clause => clause !== null);
}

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
