import {createHash} from 'node:crypto';
import {constants, gzipSync} from 'node:zlib';
import pg from 'pg';

import {runWithClient} from './database';
import {parseDatasetFile} from './datasetFile';
import {type DatasetMetadata, insertDataset} from './datasetRepository';

/** SQLSTATE for a table that does not exist. */
const UNDEFINED_TABLE = '42P01';

/** Validates `content`, compresses it and stores it as the latest dataset. */
export async function publishDataset(
  databaseUrl: string,
  content: Buffer,
): Promise<DatasetMetadata> {
  const file = parseDatasetFile(content);
  const metadata = {
    version: file.version,
    publishedAt: new Date(file.publishedAt),
    pointCount: file.points.length,
    checksum: createHash('sha256').update(content).digest('hex'),
  };
  const gzipContent = gzipSync(content, {level: constants.Z_BEST_COMPRESSION});

  try {
    await runWithClient(databaseUrl, client =>
      insertDataset(client, {
        ...metadata,
        uncompressedByteCount: content.length,
        gzipContent,
      }),
    );
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE) {
      throw new Error(
        'The database has no datasets table. Run `npm run migrate` first.',
        {cause: error},
      );
    }
    throw error;
  }
  return metadata;
}
