import {createPointId} from '@/domain/dataset';
import {EMPTY_POINT_FILTER} from '@/domain/search';

import {
  createDataset,
  createPointRecord,
  generatePoints,
} from '../../dev/testing/generatePoints';
import {
  installTestDataset,
  openConnectionWithPoints,
} from '../../dev/testing/pointDatabase';
import type {Connection} from './connection';
import {
  importPointFile,
  listImportedFiles,
  removeImportedFile,
} from './importedFileRepository';
import {countPoints, getPointById} from './pointRepository';

const datasetPoints = generatePoints(10);
const ownPoint = createPointRecord({monumentId: 'GCP 1', elevation: 4});
const file = {
  name: 'own.csv',
  points: [ownPoint, createPointRecord({monumentId: 'GCP 2'})],
};
const revisedFile = {
  ...file,
  points: [ownPoint, createPointRecord({monumentId: 'GCP 3'})],
};

let connection: Connection;

async function getPointCounts() {
  const files = await listImportedFiles(connection);
  return {
    total: await countPoints(connection, EMPTY_POINT_FILTER),
    perFile: files.map(({pointCount}) => pointCount),
  };
}

async function removeFileByName(fileName: string) {
  const files = await listImportedFiles(connection);
  await removeImportedFile(
    connection,
    files.find(({name}) => name === fileName)?.id ?? '',
  );
}

beforeEach(async () => {
  connection = await openConnectionWithPoints(datasetPoints);
  await importPointFile(connection, file);
});

it('marks an imported point with its file', async () => {
  expect(await getPointById(connection, createPointId(ownPoint))).toMatchObject(
    {
      ...ownPoint,
      origin: 'imported',
      importedFileName: 'own.csv',
    },
  );
});

it('adds no duplicates when a file is imported again', async () => {
  await importPointFile(connection, file);
  expect(await getPointCounts()).toEqual({total: 12, perFile: [2]});
});

it('keeps the earlier points of a file name by default', async () => {
  await importPointFile(connection, revisedFile);
  expect(await getPointCounts()).toEqual({total: 13, perFile: [3]});
});

it('drops the earlier points of a file name on replacement', async () => {
  await importPointFile(connection, {...revisedFile, isReplacement: true});
  expect(await getPointCounts()).toEqual({total: 12, perFile: [2]});
});

it('keeps the points of a removed file that another source also has', async () => {
  await importPointFile(connection, {
    name: 'copy.csv',
    points: [...revisedFile.points, ...datasetPoints],
  });
  await removeFileByName('copy.csv');
  expect(await getPointCounts()).toEqual({total: 12, perFile: [2]});
});

it('keeps imported points through a dataset update', async () => {
  await installTestDataset(
    connection,
    createDataset(generatePoints(5, 2), {version: '2.0.0'}),
  );
  expect(await getPointCounts()).toEqual({total: 7, perFile: [2]});
});

it('changes nothing when a replacement is aborted', async () => {
  const controller = new AbortController();
  await expect(
    importPointFile(
      connection,
      {...file, points: generatePoints(5, 3), isReplacement: true},
      {signal: controller.signal, onProgress: () => controller.abort()},
    ),
  ).rejects.toThrow();
  expect(await getPointCounts()).toEqual({total: 12, perFile: [2]});
});
