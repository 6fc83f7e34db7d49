import {readFileSync} from 'node:fs';

import {computeLot} from '@/domain/lot';
import {EMPTY_POINT_FILTER} from '@/domain/search';

import {createMemoryDatabase} from '../../../dev/testing/memoryDatabase';
import {listLotDrafts} from '../lotDraftRepository';
import {getLot, listLots} from '../lotRepository';
import {openDatabase} from '../openDatabase';
import {searchPoints} from '../pointRepository';

async function openVersion1Database() {
  const dump = readFileSync(`${__dirname}/../fixtures/version-1.sql`, 'utf8');
  const database = createMemoryDatabase();
  await database.open();
  for (const statement of dump.split('\n').filter(line => line.endsWith(';'))) {
    await database.execute(statement, []);
  }
  return openDatabase(database);
}

describe('a version 1 database', () => {
  test('gives a lot the same area and position', async () => {
    const lot = await getLot(await openVersion1Database(), 'tagaytay');

    const {area, gridCorners} = computeLot(lot);

    expect(area).toBeCloseTo(3399.73, 2);
    expect(gridCorners[0]).toEqual({
      easting: expect.closeTo(497_089.237, 3),
      northing: expect.closeTo(1_562_246.031, 3),
    });
  });

  test('has the value as written of a corrected course', async () => {
    const lot = await getLot(await openVersion1Database(), 'tagaytay');

    expect(lot.courses[2]).toMatchObject({
      distance: 24.83,
      correction: {kind: 'changed', asWritten: {distance: 14.83}},
    });
  });

  test('has the options of each lot', async () => {
    expect(await listLots(await openVersion1Database())).toMatchObject([
      {lot: {name: 'Tagaytay lot', declaredArea: 3400, bearingBasis: 'grid'}},
      {
        lot: {
          name: 'Lot 5, Las Piñas',
          bearingBasis: 'true',
          hasComputedClosingCourse: true,
          isAdjusted: true,
        },
      },
    ]);
  });

  test('has the incomplete course of a draft', async () => {
    expect(await listLotDrafts(await openVersion1Database())).toMatchObject([
      {
        lot: {name: 'Draft', courses: [{distance: 20}]},
        pendingCourse: {entry: {northSouth: 'S', eastWest: 'E', degrees: '7'}},
      },
    ]);
  });

  test('finds an imported point', async () => {
    const {points} = await searchPoints(
      await openVersion1Database(),
      {...EMPTY_POINT_FILTER, text: 'gps 7'},
      {offset: 0, limit: 10},
    );

    expect(points).toMatchObject([
      {
        monumentId: 'GPS 7',
        origin: 'imported',
        easting: 498_000,
        elevation: 12.5,
      },
    ]);
  });
});
