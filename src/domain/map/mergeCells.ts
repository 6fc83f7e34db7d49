import {mergeBounds} from './bounds';
import {type CellRange, getCellIndex} from './cellRange';
import type {PointCell} from './messages';

/** Returns the cells of `range`, merged from `cells` of the same level or a finer one. */
export function mergeCells(
  cells: readonly PointCell[],
  {level, minRow, maxRow, minColumn, maxColumn}: CellRange,
): PointCell[] {
  const cellsByKey = new Map<string, PointCell>();
  for (const cell of cells) {
    const row = getCellIndex(cell.south, level);
    const column = getCellIndex(cell.west, level);
    if (
      row < minRow ||
      row > maxRow ||
      column < minColumn ||
      column > maxColumn
    ) {
      continue;
    }
    const key = `${row} ${column}`;
    const previous = cellsByKey.get(key);
    cellsByKey.set(
      key,
      previous
        ? {
            ...mergeBounds(previous, cell),
            pointCount: previous.pointCount + cell.pointCount,
            point: null,
          }
        : cell,
    );
  }
  return [...cellsByKey.values()];
}
