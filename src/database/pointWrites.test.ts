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
import {countPoints, getPointById, listPlaces} from './pointRepository';

const IMPORTED_RECORD = createPointRecord({
  elevation: 12.5,
  remarks: 'Recovered',
});
const POINT_ID = createPointId(IMPORTED_RECORD);

function importRecord(connection: Connection, record = IMPORTED_RECORD) {
  return importPointFile(connection, {name: 'control.csv', points: [record]});
}

async function removeImportedFiles(connection: Connection) {
  for (const {id} of await listImportedFiles(connection)) {
    await removeImportedFile(connection, id);
  }
}

describe('sample points', () => {
  let connection: Connection;

  beforeEach(async () => {
    connection = await openConnectionWithPoints(generatePoints(30), {
      isSample: true,
    });
    await importRecord(connection);
  });

  test('are hidden from lists and counts while an imported file is present', async () => {
    expect(await countPoints(connection, EMPTY_POINT_FILTER)).toBe(1);
    expect((await listPlaces(connection)).provinces).toMatchObject([
      {name: 'Metro Manila', pointCount: 1},
    ]);
  });

  test('return when the last file is removed', async () => {
    await removeImportedFiles(connection);
    expect(await countPoints(connection, EMPTY_POINT_FILTER)).toBe(30);
  });

  test('stay hidden when a newer sample is installed', async () => {
    await installTestDataset(
      connection,
      createDataset(generatePoints(10, 2), {isSample: true}),
    );
    expect(await countPoints(connection, EMPTY_POINT_FILTER)).toBe(1);
  });

  test('do not return after a real dataset has replaced them', async () => {
    await installTestDataset(connection, createDataset(generatePoints(10, 2)));
    await removeImportedFiles(connection);
    expect(await countPoints(connection, EMPTY_POINT_FILTER)).toBe(10);
  });
});

describe('a point that the dataset and a file both have', () => {
  let connection: Connection;

  beforeEach(async () => {
    connection = await openConnectionWithPoints([
      createPointRecord({elevation: 9}),
    ]);
    await importRecord(connection);
  });

  test('has the elevation of the latest import', async () => {
    await importRecord(connection, {...IMPORTED_RECORD, elevation: 13});
    expect(await getPointById(connection, POINT_ID)).toMatchObject({
      origin: 'imported',
      elevation: 13,
    });
  });

  test('gains the remarks of an update and keeps those of the file', async () => {
    await installTestDataset(
      connection,
      createDataset([createPointRecord({remarks: 'Disturbed'})]),
    );
    expect(await getPointById(connection, POINT_ID)).toMatchObject({
      remarks: 'Disturbed; Recovered',
      elevation: 12.5,
    });
  });

  test('reverts to the values of the dataset when the file is removed', async () => {
    await removeImportedFiles(connection);
    expect(await getPointById(connection, POINT_ID)).toMatchObject({
      origin: 'dataset',
      elevation: 9,
      remarks: null,
    });
  });
});
