import {createPointId} from '@/domain/dataset';
import {EMPTY_POINT_FILTER} from '@/domain/search';

import {
  createDataset,
  createPointRecord,
  generatePoints,
} from '../../dev/testing/generatePoints';
import {openTestConnection} from '../../dev/testing/memoryDatabase';
import {
  installTestDataset,
  openConnectionWithPoints,
} from '../../dev/testing/pointDatabase';
import {getDatasetMeta, installDataset} from './datasetRepository';
import {countPoints, getPointById, listPlaces} from './pointRepository';
import type {ImportProgress} from './pointWrites';

const UPDATE = createDataset(generatePoints(2500), {version: '2.0.0'});

test('has no metadata before the first install', async () => {
  expect(await getDatasetMeta(await openTestConnection())).toBeNull();
});

test('stores the metadata of the installed dataset', async () => {
  const connection = await openTestConnection();
  await installDataset(connection, UPDATE, {
    checksum: 'ab12',
    source: 'downloaded',
  });
  expect(await getDatasetMeta(connection)).toEqual({
    version: '2.0.0',
    publishedAt: UPDATE.publishedAt,
    pointCount: 2500,
    checksum: 'ab12',
    installedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT/),
    source: 'downloaded',
    attribution: UPDATE.source,
    isSample: false,
  });
});

test('replaces the points and places of the previous dataset', async () => {
  const connection = await openConnectionWithPoints(UPDATE.points);
  await installTestDataset(connection, createDataset([createPointRecord()]));
  expect(await countPoints(connection, EMPTY_POINT_FILTER)).toBe(1);
  expect((await listPlaces(connection)).provinces).toMatchObject([
    {name: 'Metro Manila', pointCount: 1},
  ]);
});

test('has the indexes of the schema after an install', async () => {
  const connection = await openTestConnection();
  const listIndexes = () =>
    connection.execute(
      "SELECT sql FROM sqlite_master WHERE type = 'index' ORDER BY name",
    );
  const expectedIndexes = await listIndexes();
  await installTestDataset(connection, createDataset([createPointRecord()]));
  expect(await listIndexes()).toEqual(expectedIndexes);
});

test('reports progress up to the total count', async () => {
  const reports: ImportProgress[] = [];
  await installTestDataset(await openTestConnection(), UPDATE, {
    onProgress: progress => reports.push(progress),
  });
  expect(reports.length).toBeGreaterThan(1);
  expect(reports.at(-1)).toEqual({completedCount: 2500, totalCount: 2500});
});

test('keeps the previous dataset when a timer aborts the install', async () => {
  const record = createPointRecord();
  const connection = await openConnectionWithPoints([record]);
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await expect(
    installTestDataset(connection, UPDATE, {signal: controller.signal}),
  ).rejects.toThrow('aborted');
  expect(await countPoints(connection, EMPTY_POINT_FILTER)).toBe(1);
  expect(await getPointById(connection, createPointId(record))).toMatchObject({
    datasetVersion: '1.0.0',
  });
});

test('stores nothing when the last row of a first install fails', async () => {
  const connection = await openTestConnection();
  const invalidRecord = {...createPointRecord(), easting: NaN};

  await expect(
    installTestDataset(
      connection,
      createDataset([...UPDATE.points, invalidRecord]),
    ),
  ).rejects.toThrow('NOT NULL');
  expect(await countPoints(connection, EMPTY_POINT_FILTER)).toBe(0);
  expect(await getDatasetMeta(connection)).toBeNull();
});
