import {MIN_CORNER_COUNT} from '../../traverse';
import {maskText} from '../normalize/normalizeText';
import {type Clause, getEndCorner} from './clause';

/** Each column is parsed in full, so the limit keeps the time linear. */
const MAX_COLUMN_COUNT = 4;

/** Lists, for each line of `text`, its `clauses` with the index of the cell in which each starts. */
function listRows(clauses: readonly Clause[], text: string) {
  const rows: {clause: Clause; cellIndex: number}[][] = [[]];
  let offset = 0;
  let cellIndex = 0;
  for (const clause of clauses) {
    const lines = text.slice(offset, clause.first.start).split('\n');
    if (lines.length > 1) {
      rows.push([]);
      cellIndex = 0;
    }
    cellIndex += (lines.at(-1) ?? '').split('\t').length - 1;
    rows.at(-1)?.push({clause, cellIndex});
    offset = clause.first.start;
  }
  return rows;
}

/**
 * Recognises a table that compares descriptions, by rows in which several cells
 * give a line to the same corner. Returns one copy of the normalized `text` per
 * description, with the others masked; none for any other text.
 */
export function splitSideBySide(
  clauses: readonly Clause[],
  text: string,
): string[] {
  const rows = listRows(
    clauses.filter(({bearing}) => bearing),
    text,
  ).filter(([left, right]) => {
    const corner = left && getEndCorner(left.clause);
    return (
      corner &&
      right &&
      right.cellIndex > left.cellIndex &&
      (getEndCorner(right.clause) ?? corner) === corner
    );
  });
  const [left, right] = rows[0] ?? [];
  if (!left || !right || rows.length < MIN_CORNER_COUNT - 1) {
    return [];
  }
  // Cells before the first description, such as the corner numbers, belong to all of them.
  const width =
    text
      .slice(
        left.clause.bearing?.first.start,
        right.clause.bearing?.first.start,
      )
      .split('\t').length - 1;
  const sharedCount = right.cellIndex - width;
  const lines = text.split('\n').map(line => line.split('\t'));
  return (rows[0] ?? [])
    .slice(0, MAX_COLUMN_COUNT)
    .map((_, columnIndex) =>
      lines
        .map(cells =>
          cells
            .map((cell, cellIndex) =>
              cells.length === 1 ||
              cellIndex < sharedCount ||
              Math.floor((cellIndex - sharedCount) / width) === columnIndex
                ? cell
                : maskText(cell),
            )
            .join('\t'),
        )
        .join('\n'),
    );
}
