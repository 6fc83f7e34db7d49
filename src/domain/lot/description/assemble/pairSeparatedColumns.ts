import {MIN_CORNER_COUNT} from '../../traverse';
import {getSpan} from '../tokenize/token';
import {type Clause, getClosureVerdict, hasValues} from './clause';

function isBearingCell(clause: Clause): boolean {
  const {thence, bearing, distance, destination} = clause;
  return !distance && !destination && !!(bearing ?? thence);
}

/** Where the cells name corners, as `firstCell` shows, a corner alone is a cell whose distance is lost. */
function isDistanceCell(clause: Clause, firstCell?: Clause): boolean {
  const {thence, bearing, distance, destination} = clause;
  return (
    !bearing &&
    !thence &&
    !!(distance ?? (firstCell?.destination && destination))
  );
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

/** Removes the column of labels that precedes `firstRow` from the end of `clauses`, and returns it. */
function removeLabelCells(clauses: Clause[], firstRow: Clause): Clause[] {
  // The last label shares a clause with the first bearing, unless a heading lies between them.
  const cells = firstRow.label ? [firstRow] : [];
  let {first} = firstRow;
  for (
    let cell = clauses.at(-1);
    cell && !hasValues(cell) && cell.last.next.next.start >= first.start;
    cell = clauses.at(-1)
  ) {
    clauses.pop();
    cells.push(cell);
    first = cell.first;
  }
  return cells.reverse();
}

/** If the counts differ, only the last label is assigned, which `checkCornerNumbers` compares with the row count. */
function assignLabels(rows: Clause[], cells: Clause[]): Clause[] {
  return rows.map((row, index) => {
    const isAssigned = cells.length === rows.length || row === rows.at(-1);
    const cell = isAssigned ? cells.at(index - rows.length) : undefined;
    return {
      ...row,
      first: (row.thence ?? row.bearing ?? row).first,
      beginning: index === 0 ? cells[0]?.beginning : undefined,
      label: cell?.label,
      tie: cell?.tie,
      destination: cell?.destination ?? row.destination,
    };
  });
}

/** Columns of equal length may each have lost a cell. Corner numbers or closure rule that out. */
function isPairingConfirmed(rows: readonly Clause[]): boolean {
  const [first] = rows;
  return (
    !!(first?.label ?? first?.tie ?? first?.destination) ||
    [rows, rows.slice(1)].some(sides => getClosureVerdict(sides) === 'closes')
  );
}

function createRows(
  labelCells: Clause[],
  bearingCells: Clause[],
  distanceCells: Clause[],
): Clause[] {
  const hasEqualLengths = bearingCells.length === distanceCells.length;
  const pairs = bearingCells.map((clause, index) => {
    const cell = hasEqualLengths ? distanceCells[index] : undefined;
    return {
      ...clause,
      last: (clause.bearing ?? clause).last,
      distance: cell?.distance,
      extraDistance: cell?.extraDistance,
      destination: cell?.destination,
      isRebuiltRow: true,
    };
  });
  const rows = labelCells.length > 0 ? assignLabels(pairs, labelCells) : pairs;
  const distance = rows[0]?.distance;
  if (distance && !isPairingConfirmed(rows)) {
    distance.warnings.push({
      kind: 'doubtfulDistance',
      message:
        'The distances are listed apart from the bearings and were matched in order. Check this row and those after it',
      span: getSpan(distance),
    });
  }
  return rows;
}

/**
 * Text recognition often copies a table column by column: every label, every
 * bearing, then every distance. Pairs them up, or leaves the distances unread
 * if their count differs from that of the bearings.
 */
export function pairSeparatedColumns(clauses: readonly Clause[]): Clause[] {
  const result: Clause[] = [];
  let nextIndex = 0;
  clauses.forEach((clause, start) => {
    if (start < nextIndex) {
      return;
    }
    if (!isBearingCell(clause)) {
      result.push(clause);
      return;
    }
    // The last bearing shares a clause with the first distance.
    const sharedIndex = start + countMatches(clauses, start, isBearingCell);
    const bearingCells = clauses.slice(start, sharedIndex + 1);
    const end =
      sharedIndex +
      1 +
      countMatches(clauses, sharedIndex + 1, cell =>
        isDistanceCell(cell, clauses[sharedIndex]),
      );
    const isTable =
      bearingCells.length >= MIN_CORNER_COUNT &&
      clauses[sharedIndex]?.bearing &&
      end > sharedIndex + 1;
    const rows = isTable
      ? createRows(
          bearingCells[1]?.label ? [] : removeLabelCells(result, clause),
          bearingCells,
          clauses.slice(sharedIndex, end),
        )
      : clauses.slice(start, sharedIndex);
    rows.forEach(row => result.push(row));
    nextIndex = isTable ? end : sharedIndex;
  });
  return result;
}
