import {compareVersions} from 'compare-versions';
import type pg from 'pg';

import {DatabaseUnavailableError, getErrorMessage} from './errors';

export interface DatasetMetadata {
  version: string;
  publishedAt: Date;
  pointCount: number;
  checksum: string;
}

export interface DatasetContent {
  uncompressedByteCount: number;
  gzipContent: Buffer;
}

type Queryable = pg.Pool | pg.Client;

/** The statements are fixed reads, so any failure means that the database is not usable. */
async function selectRow<Row extends pg.QueryResultRow>(
  database: Queryable,
  sql: string,
  parameters: string[] = [],
): Promise<Row | undefined> {
  try {
    const {rows} = await database.query<Row>(sql, parameters);
    return rows[0];
  } catch (error) {
    throw new DatabaseUnavailableError(getErrorMessage(error), {cause: error});
  }
}

export function findLatestMetadata(
  database: Queryable,
): Promise<DatasetMetadata | undefined> {
  return selectRow(
    database,
    `SELECT version, published_at AS "publishedAt", point_count AS "pointCount", checksum
     FROM datasets ORDER BY version_parts DESC LIMIT 1`,
  );
}

export function findContent(
  database: Queryable,
  checksum: string,
): Promise<DatasetContent | undefined> {
  return selectRow(
    database,
    `SELECT uncompressed_byte_count AS "uncompressedByteCount", gzip_content AS "gzipContent"
     FROM datasets WHERE checksum = $1`,
    [checksum],
  );
}

/** Rejects unless `dataset.version` is higher than every stored version. */
export async function insertDataset(
  client: pg.Client,
  dataset: DatasetMetadata & DatasetContent,
): Promise<void> {
  await client.query('BEGIN');
  // Serializes concurrent publishers. This mode does not block readers.
  await client.query('LOCK TABLE datasets IN SHARE ROW EXCLUSIVE MODE');
  const latest = await findLatestMetadata(client);
  if (latest && compareVersions(dataset.version, latest.version) <= 0) {
    await client.query('ROLLBACK');
    throw new Error(
      `Version ${dataset.version} is not higher than the published version ${latest.version}`,
    );
  }
  await client.query(
    `INSERT INTO datasets
       (version, published_at, point_count, checksum, uncompressed_byte_count, gzip_content)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      dataset.version,
      dataset.publishedAt,
      dataset.pointCount,
      dataset.checksum,
      dataset.uncompressedByteCount,
      dataset.gzipContent,
    ],
  );
  await client.query('COMMIT');
}
