import {z} from 'zod';

import type {Connection} from '@/database/connection';
import {getDatasetMeta, installDataset} from '@/database/datasetRepository';
import type {ImportProgress} from '@/database/pointWrites';
import {
  datasetVersionSchema,
  isHigherVersion,
  parseDatasetFile,
} from '@/domain/dataset';
import type {FileStore} from '@/services/FileStore';

const manifestSchema = z.object({
  version: datasetVersionSchema,
  pointCount: z.int().positive(),
  checksum: z.string(),
});

/**
 * Installs the bundled dataset if none is installed or its version is higher.
 * Rejects only when the app is left with no dataset: after a failed upgrade the
 * previous one is still usable, and the next launch tries again.
 */
export async function installBundledDataset(
  connection: Connection,
  fileStore: Pick<FileStore, 'readAsset'>,
  onProgress: (progress: ImportProgress) => void,
): Promise<'ready' | 'upgrade-failed'> {
  const installed = await getDatasetMeta(connection);
  try {
    const {version, pointCount, checksum} = manifestSchema.parse(
      JSON.parse(await fileStore.readAsset('dataset-manifest.json')),
    );
    if (!installed || isHigherVersion(version, installed.version)) {
      onProgress({completedCount: 0, totalCount: pointCount});
      const dataset = parseDatasetFile(
        await fileStore.readAsset('dataset.json'),
      );
      await installDataset(connection, dataset, {
        checksum,
        source: 'bundled',
        onProgress,
      });
    }
    return 'ready';
  } catch (error) {
    if (!installed) {
      throw error;
    }
    return 'upgrade-failed';
  }
}
