import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {parseDatasetFile} from '@/domain/dataset';

const CSV = `monument_id,province,municipality,datum,easting,northing
GCP 1,Bohol,Loon,PRS92,586964.73,1083500.5
GCP 2,Bohol,Loon,PRS92,20000,20000`;

function runBuild(...options: string[]) {
  const directory = mkdtempSync(path.join(tmpdir(), 'dataset-build-'));
  const inputPath = path.join(directory, 'points.csv');
  const outputPath = path.join(directory, 'dataset.json');
  writeFileSync(inputPath, CSV);
  const {status, stderr} = spawnSync(
    process.execPath,
    [
      '--import=tsx',
      'scripts/buildDataset.ts',
      `--input=${inputPath}`,
      `--output=${outputPath}`,
      '--source=Test',
      ...options,
    ],
    {encoding: 'utf8'},
  );
  const dataset = existsSync(outputPath)
    ? parseDatasetFile(readFileSync(outputPath, 'utf8'))
    : null;
  rmSync(directory, {recursive: true});
  return {status, stderr, dataset};
}

it('writes the valid rows and reports each refused row', () => {
  expect(runBuild('--version=1.2.3', '--zone=IV')).toMatchObject({
    status: 0,
    stderr: expect.stringMatching(/line 3: .*local plane/),
    dataset: {
      version: '1.2.3',
      isSample: false,
      points: [{monumentId: 'GCP 1', zone: 4}],
    },
  });
});

it.each([
  ['--version=1.2.3', 'pass --zone'],
  ['--version=1.2', '--version: Expected X.Y.Z'],
  ['--help', 'Usage: npm run dataset:build'],
])('writes nothing for %s and says "%s"', (option, expectedMessage) => {
  expect(runBuild(option)).toEqual({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
    dataset: null,
  });
});
