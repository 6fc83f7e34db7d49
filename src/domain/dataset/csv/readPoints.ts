import {createIdentityKey} from '../pointId';
import type {PointRecord} from '../types';
import {type CsvRow, getCellText, hasValues} from './cells';
import {RowError} from './rowError';
import {type PointDefaults, createRowReader} from './rowReader';
import type {PointTable} from './table';

const ROWS_PER_BATCH = 1000;
const DEFAULT_FIELDS = ['datum', 'zone', 'province', 'municipality'] as const;

export interface RefusedRow {
  lineNumber: number;
  /** Empty if the row has none. */
  monumentId: string;
  reason: string;
}

export interface PointReadResult {
  points: PointRecord[];
  refusedRows: RefusedRow[];
}

/** Returns what the file states nowhere, so that the user must be asked for it. */
export function listMissingFields(table: PointTable): (keyof PointDefaults)[] {
  const fileValues: PointDefaults = {
    datum: table.fileDatum,
    zone: table.fileZone,
  };
  return DEFAULT_FIELDS.filter(
    field => !fileValues[field] && !hasValues(table, field),
  );
}

/**
 * Returns the most cells that a row may have. Some exporters end every data
 * row with a separator, so even the narrowest may be wider than the header.
 */
function getMaxCellCount({rows, headers}: PointTable): number {
  const minCellCount = rows.reduce(
    (min, row) => Math.min(min, row.cells.length),
    Infinity,
  );
  return Math.max(headers.length, minCellCount);
}

/** An unquoted separator inside a value shifts every later cell into the wrong column. */
function checkCellCount(
  {cells}: CsvRow,
  columnCount: number,
  maxCellCount: number,
) {
  if (cells.length <= columnCount) {
    return;
  }
  if (cells.length > maxCellCount || cells.slice(columnCount).join('').trim()) {
    throw new RowError(
      `The row has ${cells.length} values for ${columnCount} columns. Put a value that contains the separator in quotation marks`,
    );
  }
}

/**
 * Converts every row of `table` to a point or a refusal. `onProgress` is
 * awaited before each batch, so that a caller can let the UI draw, or cancel
 * by throwing.
 */
export async function readPoints(
  table: PointTable,
  defaults: PointDefaults = {},
  onProgress?: (completedCount: number) => Promise<void>,
): Promise<PointReadResult> {
  const readRow = createRowReader(table, defaults);
  const maxCellCount = getMaxCellCount(table);
  const lineNumbersByIdentity = new Map<string, number>();
  const result: PointReadResult = {points: [], refusedRows: []};

  function addRow(row: CsvRow): void {
    try {
      checkCellCount(row, table.headers.length, maxCellCount);
      const point = readRow(row);
      const identityKey = createIdentityKey(point);
      const firstLineNumber = lineNumbersByIdentity.get(identityKey);
      if (firstLineNumber) {
        throw new RowError(`Repeats the point on line ${firstLineNumber}`);
      }
      lineNumbersByIdentity.set(identityKey, row.lineNumber);
      result.points.push(point);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      result.refusedRows.push({
        lineNumber: row.lineNumber,
        monumentId: getCellText(table, row, 'monumentId'),
        reason: error.message,
      });
    }
  }

  for (let start = 0; start < table.rows.length; start += ROWS_PER_BATCH) {
    await onProgress?.(start);
    table.rows.slice(start, start + ROWS_PER_BATCH).forEach(addRow);
  }
  return result;
}
