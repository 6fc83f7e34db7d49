import {MAX_SQL_PARAMETER_COUNT, type SqlValue} from '@/services/SqlDatabase';

import type {SqlExecutor} from './connection';

/**
 * Inserts `rows` in as few statements as the parameter limit allows, because
 * each statement crosses the native bridge. `table` and `columns` must be
 * literals from our own source.
 */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  columns: readonly string[],
  rows: readonly SqlValue[][],
): Promise<void> {
  const batchSize = Math.floor(MAX_SQL_PARAMETER_COUNT / columns.length);
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;

  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    await executor.execute(
      `INSERT INTO ${table} (${columns.join(',')}) VALUES ${placeholders}`,
      batch.flat(),
    );
  }
}
