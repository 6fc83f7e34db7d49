import {REGION_BOUNDS} from './bounds';
import type {Bounds} from './messages';
import {computePixelsPerDegree} from './zoom';

const MAX_CELL_COUNT = 2000;

/** Smaller cells would only be merged again by the page. */
const MIN_CELL_SIZE_PX = 24;

/**
 * A rectangle of cells, limits included. At `level`, a degree has 2^level cells
 * along each axis, so a cell is exactly four cells of the next level. Rows count
 * north from the equator, and columns east from Greenwich.
 */
export interface CellRange {
  level: number;
  minRow: number;
  maxRow: number;
  minColumn: number;
  maxColumn: number;
}

/** Returns the row of a latitude, or the column of a longitude. */
export function getCellIndex(angleDeg: number, level: number): number {
  return Math.floor(angleDeg * 2 ** level);
}

function createCellRange(bounds: Bounds, level: number): CellRange {
  return {
    level,
    minRow: getCellIndex(bounds.south, level),
    maxRow: getCellIndex(bounds.north, level),
    minColumn: getCellIndex(bounds.west, level),
    maxColumn: getCellIndex(bounds.east, level),
  };
}

/** The whole map in cells of about 14 km, of which control points occupy 1,000 to 1,500. */
export const REGION_CELL_RANGE = createCellRange(REGION_BOUNDS, 3);

function countCells(range: CellRange): number {
  return (
    (range.maxRow - range.minRow + 1) * (range.maxColumn - range.minColumn + 1)
  );
}

/** Returns the finest cells that cover `bounds` at `zoom` within the size and count limits. */
export function selectCellRange(bounds: Bounds, zoom: number): CellRange {
  const finestLevel = Math.floor(
    Math.log2(computePixelsPerDegree(zoom) / MIN_CELL_SIZE_PX),
  );
  let range = createCellRange(bounds, Math.max(finestLevel, 0));
  // At level 0 the whole country has fewer than 250 cells.
  while (range.level > 0 && countCells(range) > MAX_CELL_COUNT) {
    range = createCellRange(bounds, range.level - 1);
  }
  return range;
}

/** Returns disjoint ranges of the cells of `range` outside `excluded`, which has the same level. */
export function subtractCellRange(
  range: CellRange,
  excluded: CellRange,
): CellRange[] {
  const sharedRows = {
    ...range,
    minRow: Math.max(range.minRow, excluded.minRow),
    maxRow: Math.min(range.maxRow, excluded.maxRow),
  };
  return [
    {...range, maxRow: Math.min(range.maxRow, excluded.minRow - 1)},
    {...range, minRow: Math.max(range.minRow, excluded.maxRow + 1)},
    {
      ...sharedRows,
      maxColumn: Math.min(range.maxColumn, excluded.minColumn - 1),
    },
    {
      ...sharedRows,
      minColumn: Math.max(range.minColumn, excluded.maxColumn + 1),
    },
  ].filter(
    part => part.minRow <= part.maxRow && part.minColumn <= part.maxColumn,
  );
}

/** The north and east limits are exclusive. */
export function getCellRangeBounds(range: CellRange): Bounds {
  const cellsPerDegree = 2 ** range.level;
  return {
    south: range.minRow / cellsPerDegree,
    west: range.minColumn / cellsPerDegree,
    north: (range.maxRow + 1) / cellsPerDegree,
    east: (range.maxColumn + 1) / cellsPerDegree,
  };
}
