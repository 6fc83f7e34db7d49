import type {ControlPoint} from '@/domain/dataset';
import {
  type Bounds,
  COUNTRY_BOUNDS,
  computeBounds,
  computePixelsPerDegree,
  createPositionBounds,
  getCellRangeBounds,
  isInBounds,
  padBounds,
  selectCellRange,
} from '@/domain/map';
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
  findFilterBounds,
  findPointCells,
  findPointsInBounds,
} from './mapRepository';
import {selectPoints} from './pointRows';

const BLLM_FILTER = {...EMPTY_POINT_FILTER, monumentId: 'BLLM'};
const COUNTRY_RANGE = selectCellRange(COUNTRY_BOUNDS, 5.5);

let connection: Connection;
let points: ControlPoint[];
let bllmPoints: ControlPoint[];

beforeAll(async () => {
  connection = await openConnectionWithPoints(generatePoints(5000));
  points = await selectPoints(connection, '', []);
  bllmPoints = points.filter(({monumentId}) => monumentId.startsWith('BLLM'));
});

function countInBounds(candidates: ControlPoint[], bounds: Bounds): number {
  return candidates.filter(({wgs84}) => isInBounds(wgs84, bounds)).length;
}

describe.each([5.5, 8, 11, 13, 14, 17, 21])(
  'findPointCells at zoom %d',
  zoom => {
    test.each([
      ['no filter', EMPTY_POINT_FILTER, () => points],
      ['a filter', BLLM_FILTER, () => bllmPoints],
    ])(
      'agrees with a brute-force count under %s',
      async (_name, filter, getMatches) => {
        const center = computeBounds(
          bllmPoints.slice(0, 1).map(({wgs84}) => wgs84),
        );
        const range = selectCellRange(
          padBounds(center, 400 / computePixelsPerDegree(zoom)),
          zoom,
        );

        const cells = await findPointCells(connection, filter, range);

        const counts = cells.map(({pointCount}) => pointCount);
        expect(counts).toEqual(
          cells.map(cell => countInBounds(getMatches(), cell)),
        );
        expect(counts.reduce((sum, count) => sum + count)).toBe(
          countInBounds(getMatches(), getCellRangeBounds(range)),
        );
      },
    );
  },
);

test('a cell with one point names it, at its WGS84 position', async () => {
  const singlePointConnection = await openConnectionWithPoints([
    createPointRecord(),
  ]);
  const expected = (await selectPoints(singlePointConnection, '', [])).map(
    ({id, wgs84}) => ({
      ...createPositionBounds(wgs84),
      pointCount: 1,
      point: {id, monumentId: 'BLLM 1', description: 'MCadm 592-D, Las Piñas'},
    }),
  );
  expect(
    await findPointCells(
      singlePointConnection,
      EMPTY_POINT_FILTER,
      COUNTRY_RANGE,
    ),
  ).toEqual(expected);
});

test('the stored cells follow a dataset update', async () => {
  const updatedConnection = await openConnectionWithPoints(generatePoints(50));
  await installTestDataset(
    updatedConnection,
    createDataset([createPointRecord({monumentId: 'BBM 9'})], {
      version: '2.0.0',
    }),
  );
  expect(
    await findPointCells(updatedConnection, EMPTY_POINT_FILTER, COUNTRY_RANGE),
  ).toMatchObject([{pointCount: 1, point: {monumentId: 'BBM 9'}}]);
});

test('findFilterBounds returns the extent of the matches', async () => {
  expect(await findFilterBounds(connection, BLLM_FILTER)).toEqual(
    computeBounds(bllmPoints.map(({wgs84}) => wgs84)),
  );
});

test('findFilterBounds returns null without a match', async () => {
  expect(
    await findFilterBounds(connection, {...EMPTY_POINT_FILTER, text: 'zzzz'}),
  ).toBeNull();
});

test.each([
  [10, ['BBM 2', 'BBM 10']],
  [1, ['BBM 2']],
])(
  'findPointsInBounds lists at most %d records of one position, in natural order',
  async (limit, expected) => {
    const coincidentConnection = await openConnectionWithPoints([
      createPointRecord({monumentId: 'BBM 10'}),
      createPointRecord({monumentId: 'BBM 2'}),
      createPointRecord({monumentId: 'MBM 1', easting: 497_496}),
    ]);
    const [firstPoint] = await selectPoints(coincidentConnection, '', []);
    const bounds = computeBounds(firstPoint ? [firstPoint.wgs84] : []);

    const foundPoints = await findPointsInBounds(
      coincidentConnection,
      EMPTY_POINT_FILTER,
      bounds,
      limit,
    );

    expect(foundPoints.map(({monumentId}) => monumentId)).toEqual(expected);
  },
);
