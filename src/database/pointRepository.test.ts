import {type PointRecord, createPointId} from '@/domain/dataset';
import {convertGridToWgs84} from '@/domain/geodesy';
import {EMPTY_POINT_FILTER, type PointFilter} from '@/domain/search';

import {
  createPointRecord,
  generatePoints,
} from '../../dev/testing/generatePoints';
import {openConnectionWithPoints} from '../../dev/testing/pointDatabase';
import type {Connection} from './connection';
import {
  findConflictingPoints,
  findIdsWithConflicts,
  getPointById,
  listPlaces,
  searchPoints,
} from './pointRepository';

const RECORDS = (
  [
    ['BLLM 10', 'MCadm 592-D', 'Las Piñas', 'Metro Manila'],
    ['BLLM 2', 'MCadm 592-D', 'Las Pinas', 'Metro Manila'],
    ['BLLM 1', 'MCadm 592-D', 'Las Piñas', 'Metro Manila'],
    ['BLLM 1', 'CAD 118', 'Capas', 'Tarlac'],
    ['BLLM 5', 'CAD 118', 'Capas', 'Tarlac'],
    ['BLLM 1', 'Cad No. 11', 'Tarlac', 'Tarlac'],
    ['BBM 7', 'CAD-355', 'Sto. Domingo', 'Nueva Ecija'],
    ['MBM 3', null, 'Lal-lo', 'Cagayan'],
    ['P1 1', null, 'Floridablanca', 'Pampanga'],
    ['P 11', null, 'Bay', 'Laguna'],
    ['BBM 4', null, 'Bayombong', 'Nueva Vizcaya'],
  ] as const
).map(([monumentId, surveyNumber, municipality, province]) =>
  createPointRecord({monumentId, surveyNumber, municipality, province}),
);

let connection: Connection;

beforeAll(async () => {
  connection = await openConnectionWithPoints(RECORDS);
});

async function searchLabels(filter: Partial<PointFilter>): Promise<string[]> {
  const {points} = await searchPoints(
    connection,
    {...EMPTY_POINT_FILTER, ...filter},
    {offset: 0, limit: 50},
  );
  return points.map(point => `${point.monumentId}, ${point.municipality}`);
}

describe('searchPoints', () => {
  test.each([
    'bllm no. 1 pinas',
    'B.L.L.M. No. 1, Las Piñas City',
    'bllm#1 PIÑAS',
    'pinas BLLM-1',
    'bllm 1 pin',
    'bllm 1 las pinas ci',
    'bllm 1 592',
    'bllm 1, Cad. 592-D',
    'laspinas 1',
    'BLLM No. 1 of the City of Las Piñas',
    'BLLM 1, Mun. of Las Piñas, Prov. of Metro Manila, Island of Luzon',
    'BLLM No. 1, Mcadm. 592-D, Case 3, Las Piñas Cad. Mapping',
    'BLLM 1, Cad. Survey No. 592',
    'Bureau of Lands Location Monument No. 1, Las Piñas',
  ])('puts BLLM 1 of Las Piñas first for "%s"', async text => {
    expect((await searchLabels({text}))[0]).toBe('BLLM 1, Las Piñas');
  });

  test.each([
    ['bllm 1 capas', ['BLLM 1, Capas']],
    ['BLLM No. 1, Capas Cadastre', ['BLLM 1, Capas']],
    ['capas 118', ['BLLM 1, Capas', 'BLLM 5, Capas']],
    ['bllm 5 cadm 118', ['BLLM 5, Capas']],
    ['cad355', ['BBM 7, Sto. Domingo']],
    ['santo domingo', ['BBM 7, Sto. Domingo']],
    ['lallo', ['MBM 3, Lal-lo']],
    ['florida blanca', ['P1 1, Floridablanca']],
    ['P1 1', ['P1 1, Floridablanca']],
    ['P 11', ['P 11, Bay']],
    ['mbm no', ['MBM 3, Lal-lo']],
    ['MBM 3, Lal-lo Cad.', ['MBM 3, Lal-lo']],
    ['Municipal Boundary Monument No. 3', ['MBM 3, Lal-lo']],
    ['BBM 7, Bo. of Sto. Domingo', ['BBM 7, Sto. Domingo']],
    ['bbm 7 bo', []],
    ['cebu', []],
  ])('finds only the matches of "%s"', async (text, expectedLabels) => {
    expect(await searchLabels({text})).toEqual(expectedLabels);
  });

  test('matches the last number as a prefix, after the exact IDs', async () => {
    expect(await searchLabels({text: 'bllm 1'})).toEqual([
      'BLLM 1, Capas',
      'BLLM 1, Las Piñas',
      'BLLM 1, Tarlac',
      'BLLM 10, Las Piñas',
    ]);
  });

  test.each([
    ['an exact survey number', 'cad 11', 'BLLM 1, Tarlac'],
    ['an exact town', 'bay', 'P 11, Bay'],
    [
      'a town that shares its name with the province',
      'bllm 1 tarlac',
      'BLLM 1, Tarlac',
    ],
    ['an ID that starts with the text', 'p', 'P1 1, Floridablanca'],
  ])('ranks %s first', async (_, text, expectedLabel) => {
    const labels = await searchLabels({text});
    expect(labels.length).toBeGreaterThan(1);
    expect(labels[0]).toBe(expectedLabel);
  });

  test.each<[string, Partial<PointRecord>, Partial<PointRecord>]>([
    [
      'bllm 1 san miguel, bulacan',
      {municipality: 'San Miguel', province: 'Bulacan'},
      {
        surveyNumber: 'San Miguel',
        municipality: 'Calumpit',
        province: 'Bulacan',
      },
    ],
    [
      'bllm 1 quezon city',
      {municipality: 'Quezon City'},
      {municipality: 'Quezon', province: 'Bukidnon'},
    ],
    [
      'bllm 1 pcadm 494',
      {surveyNumber: 'PCADM-494'},
      {surveyNumber: 'CAD-494'},
    ],
    ['bllm 1 cad 494', {surveyNumber: 'CAD-494'}, {surveyNumber: 'PCADM-494'}],
    ['BBM 8-D, MCadm 592-D', {monumentId: 'BBM 8-D'}, {monumentId: 'BBM 8'}],
    ['MBM A, Las Piñas', {monumentId: 'MBM A'}, {monumentId: 'MBM 8-A'}],
    ['bllm 5 pinas', {monumentId: 'BLLM 5'}, {monumentId: 'BLLM 1 (P5)'}],
    [
      'mon 10 manila',
      {monumentId: 'MON 10'},
      {monumentId: 'BBM 10', barangay: 'Del Monte'},
    ],
  ])(
    'ranks the point that "%s" names above a similar one',
    async (text, expected, similar) => {
      const {points} = await searchPoints(
        await openConnectionWithPoints(
          [similar, expected].map(createPointRecord),
        ),
        {...EMPTY_POINT_FILTER, text},
        {offset: 0, limit: 50},
      );
      expect(points[0]).toMatchObject(expected);
    },
  );

  test('finds an ID whose type is spelt out', async () => {
    const monumentId = 'City Boundary Monument 12';
    const {points} = await searchPoints(
      await openConnectionWithPoints([createPointRecord({monumentId})]),
      {...EMPTY_POINT_FILTER, text: monumentId},
      {offset: 0, limit: 50},
    );
    expect(points).toMatchObject([{monumentId}]);
  });

  test('filters by every spelling of a town, in natural order', async () => {
    expect(
      await searchLabels({province: 'Metro Manila', municipality: 'LAS PIÑAS'}),
    ).toEqual(['BLLM 1, Las Piñas', 'BLLM 2, Las Pinas', 'BLLM 10, Las Piñas']);
  });

  test('filters by any part of the monument ID', async () => {
    expect(await searchLabels({monumentId: 'lm-5'})).toEqual(['BLLM 5, Capas']);
  });

  test.each(['*?[', '%_', `"'`])(
    'ignores the punctuation in %s',
    async text => {
      expect(
        await searchLabels({text: `${text} lallo`, monumentId: text}),
      ).toEqual(['MBM 3, Lal-lo']);
    },
  );

  test('finds a point at every keystroke of its ID, survey number and town', async () => {
    const records = generatePoints(3000).filter(
      (_, index) => index % 100 === 0,
    );
    const generated = await openConnectionWithPoints(records);
    for (const record of records) {
      const name = `${record.monumentId}, ${record.surveyNumber}, ${record.municipality}`;
      for (let length = 1; length <= name.length; length++) {
        const text = name.slice(0, length);
        const {points} = await searchPoints(
          generated,
          {...EMPTY_POINT_FILTER, text},
          {offset: 0, limit: 50},
        );
        expect(points.map(({id}) => id)).toContain(createPointId(record));
      }
    }
  });

  test.each(['ab 1 ', '9 ', 'ab '])(
    'keeps a long text of "%s" within the parameter limit',
    async text => {
      expect(await searchLabels({text: text.repeat(5000)})).toEqual([]);
    },
  );

  test.each(['', 'b', 'bbm 1', 'cad 2', 'san'])(
    'returns each match of "%s" on exactly one page',
    async text => {
      const generated = await openConnectionWithPoints(generatePoints(2000));
      const filter = {...EMPTY_POINT_FILTER, text};
      const all = await searchPoints(generated, filter, {
        offset: 0,
        limit: 2001,
      });
      const pagedIds: string[] = [];
      for (let offset = 0; offset < all.totalCount; offset += 37) {
        const page = await searchPoints(generated, filter, {offset, limit: 37});
        expect(page.totalCount).toBe(all.totalCount);
        pagedIds.push(...page.points.map(({id}) => id));
      }
      expect(new Set(pagedIds).size).toBeGreaterThan(37);
      expect(pagedIds).toEqual(all.points.map(({id}) => id));
    },
  );
});

describe('getPointById', () => {
  test('returns every field, with the WGS84 position and the dataset version', async () => {
    const record = createPointRecord({
      barangay: 'Talon',
      elevation: 12.5,
      order: '3rd',
      remarks: 'For new data see Cad No. 7',
    });
    const wgs84 = convertGridToWgs84(record, record.zone);
    const id = createPointId(record);
    expect(
      await getPointById(await openConnectionWithPoints([record]), id),
    ).toEqual({
      ...record,
      id,
      origin: 'dataset',
      datasetVersion: '1.0.0',
      importedFileName: null,
      wgs84: {
        latitude: expect.closeTo(wgs84.latitude, 8),
        longitude: expect.closeTo(wgs84.longitude, 8),
      },
    });
  });

  test('returns null for an unknown ID', async () => {
    expect(await getPointById(connection, 'unknown')).toBeNull();
  });
});

describe('findConflictingPoints', () => {
  async function findConflicts(overrides: Partial<PointRecord>) {
    const record = createPointRecord();
    const pair = await openConnectionWithPoints([
      record,
      createPointRecord(overrides),
    ]);
    return findConflictingPoints(pair, createPointId(record));
  }

  test('finds the same monument at another position, in any spelling', async () => {
    expect(
      await findConflicts({
        monumentId: 'BLLM No. 1',
        surveyNumber: 'MCADM-592-D',
        easting: 499000,
      }),
    ).toMatchObject([{easting: 499000}]);
  });

  test.each(['CAD 592-D', 'PCADM-592', 'Las Piñas Cad. No. 592'])(
    'takes %s for the survey MCadm 592-D',
    async surveyNumber => {
      expect(await findConflicts({surveyNumber, easting: 499000})).toHaveLength(
        1,
      );
    },
  );

  test.each(['CAD 59', 'PLS 592-D'])(
    'ignores the same ID in the survey %s',
    async surveyNumber => {
      expect(await findConflicts({surveyNumber, easting: 499000})).toEqual([]);
    },
  );

  test('ignores another spelling at the same position', async () => {
    expect(await findConflicts({monumentId: 'BLLM-1'})).toEqual([]);
  });
});

test('findIdsWithConflicts returns only the IDs that have another record', async () => {
  const conflicting = createPointRecord();
  const unique = createPointRecord({monumentId: 'BLLM 2'});
  expect(
    await findIdsWithConflicts(
      await openConnectionWithPoints([
        conflicting,
        unique,
        createPointRecord({datum: 'PRS92'}),
      ]),
      [conflicting, unique].map(createPointId),
    ),
  ).toEqual(new Set([createPointId(conflicting)]));
});

test('listPlaces counts the points of each town once', async () => {
  const {municipalities} = await listPlaces(connection);
  expect(
    municipalities.filter(({province}) => province === 'Metro Manila'),
  ).toMatchObject([{name: 'Las Piñas', pointCount: 3}]);
});
