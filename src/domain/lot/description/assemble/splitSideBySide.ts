import {maskText} from '../normalize/normalizeText';
import {type Clause, getEndCorner} from './clause';

/** Each column is parsed in full, so the limit keeps the time linear. */
const MAX_COLUMN_COUNT = 4;

/** A clause, and the indexes of the cells in which it and its bearing start. */
interface TableEntry {
  clause: Clause;
  firstCell: number;
  bearingCell: number;
}

function countTabs(text: string): number {
  return text.split('\t').length - 1;
}

/** Groups the `clauses` that have both values by their line of `text`. */
function listRows(clauses: readonly Clause[], text: string): TableEntry[][] {
  const rows: TableEntry[][] = [];
  let offset = 0;
  let firstCell = 0;
  for (const clause of clauses) {
    const {first, bearing, distance} = clause;
    if (!bearing || !distance) {
      continue;
    }
    const gap = text.slice(offset, first.start);
    if (gap.includes('\n') || rows.length === 0) {
      rows.push([]);
      firstCell = 0;
    }
    firstCell += countTabs(gap.slice(gap.lastIndexOf('\n') + 1));
    const bearingCell =
      firstCell + countTabs(text.slice(first.start, bearing.first.start));
    rows.at(-1)?.push({clause, firstCell, bearingCell});
    offset = first.start;
  }
  return rows;
}

/** Returns whether two cells of a row give a line to the same corner. */
function isComparison([left, right]: readonly TableEntry[]): boolean {
  if (!left || !right || right.firstCell <= left.bearingCell) {
    return false;
  }
  const corner = getEndCorner(left.clause);
  return corner !== null && (getEndCorner(right.clause) ?? corner) === corner;
}

function maskCells(
  text: string,
  isKept: (cellIndex: number) => boolean,
): string {
  const maskRow = (line: string) =>
    line
      .split('\t')
      .map((cell, index) => (isKept(index) ? cell : maskText(cell)))
      .join('\t');
  return text
    .split('\n')
    .map(line => (line.includes('\t') ? maskRow(line) : line))
    .join('\n');
}

/**
 * Recognises a table that compares descriptions. Returns one copy of the
 * normalized `text` per description, with the others masked; none for any other text.
 */
export function splitSideBySide(
  clauses: readonly Clause[],
  text: string,
): string[] {
  const rows = listRows(clauses, text);
  const comparisons = rows.filter(isComparison);
  const [firstRow = []] = comparisons;
  const [left, right] = firstRow;
  if (!left || !right || comparisons.length < Math.max(2, rows.length / 2)) {
    return [];
  }
  // Cells before the first description, such as the corner numbers, belong to all of them.
  const width = right.bearingCell - left.bearingCell;
  const sharedCount = right.firstCell - width;
  // The last description takes any further cells, so that none is lost.
  const lastIndex = Math.min(firstRow.length, MAX_COLUMN_COUNT) - 1;
  const getColumnIndex = (cellIndex: number) =>
    Math.min(Math.floor((cellIndex - sharedCount) / width), lastIndex);
  return Array.from({length: lastIndex + 1}, (_, columnIndex) =>
    maskCells(
      text,
      index => index < sharedCount || getColumnIndex(index) === columnIndex,
    ),
  );
}
