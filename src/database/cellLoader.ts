import {
  type CellRange,
  type PointCell,
  REGION_CELL_RANGE,
  mergeCells,
  subtractCellRange,
} from '@/domain/map';
import {type PointFilter, isFilterEmpty} from '@/domain/search';

import type {SqlExecutor} from './connection';
import {findPointCells} from './mapRepository';

/**
 * Returns a function with the results of `findPointCells`, which after a pan
 * queries only the uncovered cells. Create another when the stored points change.
 */
export function createCellLoader(
  executor: SqlExecutor,
  filter: PointFilter,
): (range: CellRange) => Promise<PointCell[]> {
  let cache: {range: CellRange; cells: PointCell[]} | undefined;

  return async requestedRange => {
    // A filter has no stored cells, so a zoomed-out view aggregates most of its
    // matches. One query for the whole region serves all such views.
    const range =
      !isFilterEmpty(filter) && requestedRange.level <= REGION_CELL_RANGE.level
        ? REGION_CELL_RANGE
        : requestedRange;
    const reusable = cache?.range.level === range.level ? cache : undefined;
    const cells = mergeCells(reusable?.cells ?? [], range);
    const missingRanges = reusable
      ? subtractCellRange(range, reusable.range)
      : [range];
    for (const missingRange of missingRanges) {
      cells.push(...(await findPointCells(executor, filter, missingRange)));
    }
    cache = {range, cells};
    return mergeCells(cells, requestedRange);
  };
}
