import {createHash} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {
  PROVINCE_NAMES,
  parseDatasetFile,
  serializeDataset,
} from '@/domain/dataset';
import {ZONES} from '@/domain/geodesy';

import {createDataset, generatePoints} from '../../dev/testing/generatePoints';
import {writeDatasetAssets} from './writeDatasetAssets';

let outputDirectory: string;

function readAsset(name: string): string {
  return readFileSync(path.join(outputDirectory, name), 'utf8');
}

function setDatasetFile(text: string): void {
  process.env.DATASET_FILE = path.join(outputDirectory, 'input.json');
  writeFileSync(process.env.DATASET_FILE, text);
}

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'dataset-assets-'));
  delete process.env.DATASET_FILE;
});

afterEach(() => rmSync(outputDirectory, {recursive: true}));

it('defaults to a marked sample that covers every province and zone', () => {
  writeDatasetAssets(outputDirectory);
  const {isSample, points} = parseDatasetFile(readAsset('dataset.json'));
  expect(isSample).toBe(true);
  expect(
    points.filter(point => !/^SAMPLE-[A-Z]{3}-\d+$/.test(point.monumentId)),
  ).toEqual([]);
  expect(new Set(points.map(point => point.province))).toEqual(
    new Set(PROVINCE_NAMES),
  );
  expect(new Set(points.map(point => point.zone))).toEqual(new Set(ZONES));
});

it('bundles DATASET_FILE with its manifest', () => {
  const text = serializeDataset(createDataset(generatePoints(3)));
  setDatasetFile(text);
  writeDatasetAssets(outputDirectory);
  expect(readAsset('dataset.json')).toBe(text);
  expect(JSON.parse(readAsset('dataset-manifest.json'))).toMatchObject({
    version: '1.0.0',
    pointCount: 3,
    checksum: createHash('sha256').update(text).digest('hex'),
  });
});

it('refuses a DATASET_FILE that is not a dataset', () => {
  setDatasetFile('monument_id,easting,northing');
  expect(() => writeDatasetAssets(outputDirectory)).toThrow('dataset:build');
});
