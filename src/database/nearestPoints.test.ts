import fc from 'fast-check';
import {alea} from 'seedrandom';

import {type PointRecord, createPointId} from '@/domain/dataset';
import {
  type GeographicPosition,
  computeDistanceAndAzimuth,
  convertGeographicToGrid,
  convertGridToWgs84,
  convertLocalToWgs84,
  detectZone,
} from '@/domain/geodesy';
import {EMPTY_POINT_FILTER, type PointFilter} from '@/domain/search';

import {
  createPointRecord,
  generatePoints,
} from '../../dev/testing/generatePoints';
import {openConnectionWithPoints} from '../../dev/testing/pointDatabase';
import type {Connection} from './connection';
import {findNearestPoints} from './nearestPoints';

/** Points on both sides of 122° E, where zones III and IV meet. */
function generateBoundaryPoints(count: number): PointRecord[] {
  const random = alea('boundary');
  return Array.from({length: count}, (_, index) => {
    const position = {
      latitude: 13.9 + random() * 0.2,
      longitude: 121.9 + random() * 0.2,
    };
    const zone = detectZone(position.longitude);
    const {easting, northing} = convertGeographicToGrid(position, zone);
    return createPointRecord({
      monumentId: `${index % 3 === 0 ? 'BLLM' : 'BBM'} ${index}`,
      province: 'Quezon',
      municipality: index % 2 === 0 ? 'Atimonan' : 'Gumaca',
      zone,
      easting,
      northing,
    });
  });
}

const RECORDS = [...generatePoints(1500), ...generateBoundaryPoints(600)];

const FILTER_CASES: [Partial<PointFilter>, (record: PointRecord) => boolean][] =
  [
    [{}, () => true],
    [{text: 'bllm'}, record => record.monumentId.startsWith('BLLM')],
    [{monumentId: 'MBM 1'}, record => record.monumentId.startsWith('MBM 1')],
    [
      {province: 'Quezon', municipality: 'Gumaca'},
      record => record.municipality === 'Gumaca',
    ],
  ];

function rankByBruteForce(
  records: PointRecord[],
  origin: GeographicPosition,
): string[] {
  return records
    .map(record => ({
      id: createPointId(record),
      ...computeDistanceAndAzimuth(origin, convertLocalToWgs84(record)),
    }))
    .sort((left, right) => left.distance - right.distance)
    .map(({id}) => id);
}

function createPositionArbitrary(
  latitude: number,
  longitude: number,
  spanDeg: number,
) {
  const offset = fc
    .noBias(fc.integer({min: -5000, max: 5000}))
    .map(step => (step / 10_000) * spanDeg);
  return fc.record({
    latitude: offset.map(degrees => latitude + degrees),
    longitude: offset.map(degrees => longitude + degrees),
  });
}

let connection: Connection;

beforeAll(async () => {
  connection = await openConnectionWithPoints(RECORDS);
});

describe.each([
  ['at a zone boundary', createPositionArbitrary(14, 122, 0.1)],
  ['in the Philippines or its seas', createPositionArbitrary(13, 122, 14)],
])('from a fix %s', (_, originArbitrary) => {
  test.each(FILTER_CASES)(
    'pages in brute-force order with the filter %j',
    (filter, isMatch) =>
      fc.assert(
        fc.asyncProperty(
          originArbitrary,
          fc.constantFrom(0, 20, 100),
          async (origin, offset) => {
            const page = await findNearestPoints(
              connection,
              {...EMPTY_POINT_FILTER, ...filter},
              origin,
              {offset, limit: 20},
            );
            expect(page.map(({id}) => id)).toEqual(
              rankByBruteForce(RECORDS.filter(isMatch), origin).slice(
                offset,
                offset + 20,
              ),
            );
          },
        ),
        {seed: 1, numRuns: 15},
      ),
  );
});

test('returns a full page from the opposite side of the Earth', async () => {
  expect(
    await findNearestPoints(
      connection,
      EMPTY_POINT_FILTER,
      {latitude: -13, longitude: -58},
      {offset: 0, limit: 20},
    ),
  ).toHaveLength(20);
});

test('a fix on a PRS92 monument is 0 m from it', async () => {
  const record = createPointRecord({datum: 'PRS92'});
  const fix = convertGridToWgs84(record, record.zone);
  const nearest = await findNearestPoints(
    await openConnectionWithPoints([record]),
    EMPTY_POINT_FILTER,
    fix,
    {offset: 0, limit: 20},
  );
  expect(
    nearest.map(({wgs84}) => computeDistanceAndAzimuth(fix, wgs84)),
  ).toMatchObject([{distance: expect.closeTo(0, 2)}]);
});

test('returns each record that shares a position on exactly one page', async () => {
  const records = Array.from({length: 9}, (_, index) =>
    createPointRecord({monumentId: `BBM ${index}`}),
  );
  const coincident = await openConnectionWithPoints(records);
  const pages = await Promise.all(
    records.map((_, offset) =>
      findNearestPoints(
        coincident,
        EMPTY_POINT_FILTER,
        {latitude: 14.4, longitude: 121},
        {offset, limit: 1},
      ),
    ),
  );
  expect(new Set(pages.flat().map(({id}) => id)).size).toBe(9);
});
