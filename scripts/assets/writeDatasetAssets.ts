import {createHash} from 'node:crypto';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {parseDatasetFile} from '@/domain/dataset';

export const SAMPLE_DATASET_PATH = path.resolve(
  __dirname,
  '../../data/sample-dataset.json',
);

/** Validates a dataset file, and returns the text of each asset that bundles it, by file name. */
export function createDatasetAssets(fileText: string): Record<string, string> {
  const {version, points} = parseDatasetFile(fileText);
  return {
    'dataset.json': fileText,
    'dataset-manifest.json': JSON.stringify({
      version,
      pointCount: points.length,
      checksum: createHash('sha256').update(fileText).digest('hex'),
    }),
  };
}

function readDatasetAssets(filePath: string): Record<string, string> {
  try {
    return createDatasetAssets(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(
      `Cannot bundle ${filePath}. DATASET_FILE must name a file written by "npm run dataset:build". ${String(error)}`,
    );
  }
}

/** Writes the assets of DATASET_FILE (default: the sample). */
export function writeDatasetAssets(outputDirectory: string): void {
  const assets = readDatasetAssets(
    process.env.DATASET_FILE || SAMPLE_DATASET_PATH,
  );
  mkdirSync(outputDirectory, {recursive: true});
  for (const [fileName, text] of Object.entries(assets)) {
    writeFileSync(path.join(outputDirectory, fileName), text);
  }
}
