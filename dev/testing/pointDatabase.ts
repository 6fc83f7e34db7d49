import type {Connection} from '@/database/connection';
import {installDataset} from '@/database/datasetRepository';
import type {ImportOptions} from '@/database/pointWrites';
import type {Dataset, PointRecord} from '@/domain/dataset';

import {createDataset} from './generatePoints';
import {openTestConnection} from './memoryDatabase';

export function installTestDataset(
  connection: Connection,
  dataset: Dataset,
  options: ImportOptions = {},
): Promise<void> {
  return installDataset(connection, dataset, {
    checksum: '0'.repeat(64),
    source: 'bundled',
    ...options,
  });
}

/** Opens a migrated in-memory database whose dataset holds `points`. */
export async function openConnectionWithPoints(
  points: PointRecord[],
  overrides: Partial<Dataset> = {},
): Promise<Connection> {
  const connection = await openTestConnection();
  await installTestDataset(connection, createDataset(points, overrides));
  return connection;
}
