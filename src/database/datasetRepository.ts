import type {Dataset} from '@/domain/dataset';

import type {Connection, SqlExecutor} from './connection';
import {
  type ImportOptions,
  reconcilePoints,
  replaceDatasetPoints,
} from './pointWrites';

export interface DatasetMeta {
  version: string;
  /** ISO 8601 timestamp. */
  publishedAt: string;
  pointCount: number;
  /** Hexadecimal SHA-256 of the dataset file. */
  checksum: string;
  /** ISO 8601 timestamp. */
  installedAt: string;
  source: 'bundled' | 'downloaded';
  /** The dataset file's credit line. */
  attribution: string;
  isSample: boolean;
}

/** Returns null until a dataset has been installed completely. */
export async function getDatasetMeta(
  executor: SqlExecutor,
): Promise<DatasetMeta | null> {
  const [row] = await executor.execute<
    Omit<DatasetMeta, 'isSample'> & {isSample: number}
  >(
    `SELECT version, published_at AS publishedAt, point_count AS pointCount, checksum,
       installed_at AS installedAt, source, attribution, is_sample AS isSample
     FROM dataset_meta`,
  );
  return row ? {...row, isSample: row.isSample === 1} : null;
}

/**
 * Replaces the installed dataset in one transaction, so that a failure, an
 * abort or a kill leaves the previous one whole. The caller compares versions.
 */
export function installDataset(
  connection: Connection,
  dataset: Dataset,
  options: ImportOptions & Pick<DatasetMeta, 'checksum' | 'source'>,
): Promise<void> {
  return connection.runTransaction(async transaction => {
    await replaceDatasetPoints(transaction, dataset.points, options);
    await transaction.execute('DELETE FROM dataset_meta');
    await transaction.execute(
      `INSERT INTO dataset_meta (
         version, published_at, point_count, checksum,
         installed_at, source, attribution, is_sample
       ) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        dataset.version,
        dataset.publishedAt,
        dataset.points.length,
        options.checksum,
        new Date().toISOString(),
        options.source,
        dataset.source,
        Number(dataset.isSample),
      ],
    );
    await reconcilePoints(transaction);
  });
}
