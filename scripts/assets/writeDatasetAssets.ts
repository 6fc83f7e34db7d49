import {createHash} from 'node:crypto';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {type Dataset, parseDatasetFile} from '@/domain/dataset';

export const SAMPLE_DATASET_PATH = path.resolve(
  __dirname,
  '../../data/sample-dataset.json',
);

function readDatasetFile(filePath: string): {bytes: Buffer; dataset: Dataset} {
  try {
    const bytes = readFileSync(filePath);
    return {bytes, dataset: parseDatasetFile(bytes.toString())};
  } catch (error) {
    throw new Error(
      `Cannot bundle ${filePath}. DATASET_FILE must name a file written by "npm run dataset:build". ${String(error)}`,
    );
  }
}

/** Validates DATASET_FILE (default: the sample) and writes it with its manifest. */
export function writeDatasetAssets(outputDirectory: string): void {
  const {bytes, dataset} = readDatasetFile(
    process.env.DATASET_FILE || SAMPLE_DATASET_PATH,
  );
  const manifest = {
    version: dataset.version,
    publishedAt: dataset.publishedAt,
    pointCount: dataset.points.length,
    checksum: createHash('sha256').update(bytes).digest('hex'),
  };

  mkdirSync(outputDirectory, {recursive: true});
  writeFileSync(path.join(outputDirectory, 'dataset.json'), bytes);
  writeFileSync(
    path.join(outputDirectory, 'dataset-manifest.json'),
    JSON.stringify(manifest),
  );
}
