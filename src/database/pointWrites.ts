import {type PointRecord, createPointId} from '@/domain/dataset';
import {MAX_SQL_PARAMETER_COUNT} from '@/services/SqlDatabase';

import type {SqlExecutor} from './connection';
import {insertRows} from './insertRows';
import {rebuildPointCells} from './pointCells';
import {createPlaceholders} from './pointConditions';
import {
  ANNOTATION_COLUMNS,
  POINT_COLUMNS,
  createPointEncoder,
  encodeAnnotations,
} from './pointEncoding';

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

export interface ImportOptions {
  onProgress?: (progress: ImportProgress) => void;
  /** Aborting makes the import reject, which rolls its transaction back. */
  signal?: AbortSignal;
}

/** One statement can look up the IDs of a whole batch. */
const BATCH_SIZE = MAX_SQL_PARAMETER_COUNT;

async function writeInBatches(
  records: readonly PointRecord[],
  {onProgress, signal}: ImportOptions,
  writeBatch: (batch: PointRecord[]) => Promise<void>,
): Promise<void> {
  const totalCount = records.length;
  for (let start = 0; start < totalCount; start += BATCH_SIZE) {
    const batch = records.slice(start, start + BATCH_SIZE);
    await writeBatch(batch);
    onProgress?.({completedCount: start + batch.length, totalCount});
    // A macrotask lets the progress render and a Cancel press arrive.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    if (signal?.aborted) {
      throw new Error('The point import was aborted');
    }
  }
}

/** Building an index from sorted keys is faster than updating it for each row. */
async function writeWithoutIndexes(
  transaction: SqlExecutor,
  writePoints: () => Promise<void>,
): Promise<void> {
  // The index of the primary key has no `sql`.
  const indexes = await transaction.execute<{name: string; sql: string}>(
    `SELECT name, sql FROM sqlite_master
     WHERE type = 'index' AND tbl_name = 'points' AND sql IS NOT NULL`,
  );
  for (const {name} of indexes) {
    await transaction.execute(`DROP INDEX ${name}`);
  }
  await writePoints();
  for (const {sql} of indexes) {
    await transaction.execute(sql);
  }
}

/** Keeps the imported points. Call `reconcilePoints` afterwards. */
export function replaceDatasetPoints(
  transaction: SqlExecutor,
  records: readonly PointRecord[],
  options: ImportOptions,
): Promise<void> {
  return writeWithoutIndexes(transaction, async () => {
    await transaction.execute('DELETE FROM hidden_points');
    await transaction.execute(
      'DELETE FROM points WHERE id NOT IN (SELECT point_id FROM imported_file_points)',
    );
    await transaction.execute(
      `UPDATE points SET is_in_dataset = 0,
       barangay = NULL, elevation = NULL, order_class = NULL, remarks = NULL`,
    );

    const encodePoint = createPointEncoder({isInDataset: true});
    await writeInBatches(records, options, batch =>
      insertRows(
        transaction,
        'points',
        [...POINT_COLUMNS, ...ANNOTATION_COLUMNS],
        batch.map(record =>
          encodePoint(createPointId(record), record).concat(
            encodeAnnotations(record),
          ),
        ),
      ),
    );
  });
}

/**
 * Links `records` to the `imported_files` row `fileId`, and stores those that
 * are new. Call `reconcilePoints` afterwards.
 */
export async function insertImportedPoints(
  transaction: SqlExecutor,
  fileId: string,
  records: readonly PointRecord[],
  options: ImportOptions = {},
): Promise<void> {
  const encodePoint = createPointEncoder({isInDataset: false});
  await writeInBatches(records, options, async batch => {
    const entries = batch.map(record => ({id: createPointId(record), record}));
    const storedRows = await transaction.execute<{id: string}>(
      `SELECT id FROM points WHERE id IN (${createPlaceholders(entries)})`,
      entries.map(({id}) => id),
    );
    const storedIds = new Set(storedRows.map(({id}) => id));
    await insertRows(
      transaction,
      'points',
      POINT_COLUMNS,
      entries
        .filter(({id}) => !storedIds.has(id))
        .map(({id, record}) => encodePoint(id, record)),
    );
    await insertRows(
      transaction,
      'imported_file_points',
      ['point_id', 'file_id', ...ANNOTATION_COLUMNS],
      entries.map(({id, record}) => [id, fileId, ...encodeAnnotations(record)]),
    );
  });
}

/**
 * The last step of every transaction that changes the dataset or the imported
 * files. It deletes the points that no source has, hides the sample points
 * while an imported file is present, and rebuilds the derived tables.
 */
export async function reconcilePoints(transaction: SqlExecutor): Promise<void> {
  for (const statement of [
    'INSERT INTO points SELECT * FROM hidden_points',
    'DELETE FROM hidden_points',
    'DELETE FROM imported_file_points WHERE file_id NOT IN (SELECT id FROM imported_files)',
    `DELETE FROM points
     WHERE NOT is_in_dataset AND id NOT IN (SELECT point_id FROM imported_file_points)`,
    `INSERT INTO hidden_points SELECT * FROM points
     WHERE (SELECT is_sample FROM dataset_meta)
       AND EXISTS (SELECT 1 FROM imported_files)
       AND id NOT IN (SELECT point_id FROM imported_file_points)`,
    'DELETE FROM points WHERE id IN (SELECT id FROM hidden_points)',
    'DELETE FROM place_spellings',
    `INSERT INTO place_spellings
     SELECT province_key, municipality_key, province, municipality, count(*)
     FROM points GROUP BY province, municipality`,
  ]) {
    await transaction.execute(statement);
  }
  await rebuildPointCells(transaction);
}
