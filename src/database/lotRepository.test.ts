import {createPointId} from '@/domain/dataset';

import {
  createDataset,
  createPointRecord,
} from '../../dev/testing/generatePoints';
import {
  TAGAYTAY_TIE_POINT,
  createTagaytayLot,
  createTestCourse,
} from '../../dev/testing/lotFixtures';
import {openTestConnection} from '../../dev/testing/memoryDatabase';
import type {Connection} from './connection';
import {installDataset} from './datasetRepository';
import {getLotDraft, saveLotDraft} from './lotDraftRepository';
import {
  deleteLot,
  duplicateLot,
  getLot,
  listLots,
  saveLot,
} from './lotRepository';

const lot = createTagaytayLot();
let connection: Connection;

beforeEach(async () => {
  connection = await openTestConnection();
});

describe('saveLot', () => {
  it('round-trips every field', async () => {
    const fullLot = createTagaytayLot({
      name: `Piñas'); DROP TABLE lots; --`,
      bearingBasis: 'true',
      declaredArea: 3400,
      hasComputedClosingCourse: true,
      isAdjusted: true,
      courses: [
        {
          ...createTestCourse('N 1 02 03 E, 27.79'),
          correction: {
            kind: 'changed',
            asWritten: {bearingDeg: 1, distance: 17.79},
          },
        },
      ],
    });
    await saveLot(connection, fullLot);
    expect(await getLot(connection, fullLot.id)).toEqual(fullLot);
  });

  it('keeps the order of 5,000 courses without a tie line', async () => {
    const courses = Array.from({length: 5000}, (_, index) =>
      createTestCourse(`N, ${index + 1}`),
    );
    const largeLot = {...lot, tiePoint: null, tieLine: null, courses};
    await saveLot(connection, largeLot);
    expect(await getLot(connection, lot.id)).toEqual(largeLot);
  });

  it('keeps createdAt and lists the latest save first', async () => {
    await saveLot(connection, lot, new Date(1000));
    await saveLot(connection, {...lot, id: 'other'}, new Date(2000));
    await saveLot(connection, {...lot, courses: []}, new Date(3000));
    expect(await listLots(connection)).toMatchObject([
      {
        lot: {id: lot.id, courses: []},
        createdAt: new Date(1000).toISOString(),
        updatedAt: new Date(3000).toISOString(),
      },
      {lot: {id: 'other'}},
    ]);
  });

  it('deletes the draft', async () => {
    await saveLotDraft(connection, {lot, pendingCourse: null});
    await saveLot(connection, lot);
    expect(await getLotDraft(connection, lot.id)).toBeNull();
  });

  it('keeps the previous lot and the draft when a course insert fails', async () => {
    const editedLot = {...lot, name: 'Edited'};
    await saveLot(connection, lot);
    await saveLotDraft(connection, {lot: editedLot, pendingCourse: null});
    await connection.execute(
      `CREATE TRIGGER fail_insert BEFORE INSERT ON courses BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
    );

    await expect(saveLot(connection, editedLot)).rejects.toThrow(
      'disk is full',
    );
    expect(await getLot(connection, lot.id)).toEqual(lot);
    expect(await getLotDraft(connection, lot.id)).toMatchObject({
      lot: editedLot,
    });
  });
});

describe('listLots', () => {
  it('keeps the coordinates of a tie point that an update moved', async () => {
    const record = createPointRecord();
    const tiePoint = {...TAGAYTAY_TIE_POINT, pointId: createPointId(record)};
    const options = {checksum: 'checksum', source: 'bundled'} as const;
    await installDataset(connection, createDataset([record]), options);
    await saveLot(connection, {...lot, tiePoint});

    const movedRecord = createPointRecord({easting: record.easting + 5});
    await installDataset(
      connection,
      createDataset([movedRecord], {version: '9.0.0'}),
      options,
    );
    expect(await listLots(connection)).toMatchObject([{lot: {tiePoint}}]);
  });
});

describe('duplicateLot', () => {
  it('saves a copy that outlives the original', async () => {
    await saveLot(connection, lot);
    const copy = await duplicateLot(connection, lot.id);
    await deleteLot(connection, lot.id);
    expect(copy.name).toBe('Tagaytay lot (copy)');
    expect(await listLots(connection)).toMatchObject([{lot: copy}]);
  });
});

describe('deleteLot', () => {
  it('deletes the courses and the draft', async () => {
    await saveLot(connection, lot);
    await saveLotDraft(connection, {lot, pendingCourse: null});
    await deleteLot(connection, lot.id);
    expect(await connection.execute('SELECT * FROM courses')).toEqual([]);
    expect(await getLotDraft(connection, lot.id)).toBeNull();
  });
});
