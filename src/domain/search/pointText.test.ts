import type {ControlPoint} from '@/domain/dataset';
import {convertLocalToWgs84, parseCoordinateText} from '@/domain/geodesy';

import {createPointRecord} from '../../../dev/testing/generatePoints';
import {
  SAMPLE_POINT_WARNING,
  describeConflict,
  formatPointCount,
  formatPointText,
  isSuperseded,
} from './pointText';

const RECORD = createPointRecord();
const POINT: ControlPoint = {
  ...RECORD,
  id: 'point',
  origin: 'dataset',
  datasetVersion: '1.0.0',
  importedFileName: null,
  wgs84: convertLocalToWgs84(RECORD),
};

describe('formatPointText', () => {
  test.each<Partial<ControlPoint>>([
    {},
    {elevation: 12.5},
    {remarks: 'LONGITUDE = MISSING'},
    {remarks: 'PRS92 zone IV, Easting: 400000.5'},
    {monumentId: 'N 12', surveyNumber: 'Zone 2'},
  ])('pastes back as the coordinates of a point with %j', overrides => {
    expect(
      parseCoordinateText(formatPointText({...POINT, ...overrides}, 'dms')),
    ).toMatchObject({
      value: {
        datum: 'Luzon 1911',
        zone: 3,
        grid: {easting: POINT.easting, northing: POINT.northing},
        geographic: {
          latitude: expect.closeTo(POINT.latitude, 8),
          longitude: expect.closeTo(POINT.longitude, 8),
        },
      },
    });
  });

  test('names the monument, survey and town first', () => {
    expect(formatPointText(POINT, 'dms')).toMatch(
      /^BLLM 1, MCadm 592-D, Las Piñas, Metro Manila\n/,
    );
  });

  test('marks a sample point', () => {
    expect(formatPointText({...POINT, origin: 'sample'}, 'dms')).toContain(
      SAMPLE_POINT_WARNING,
    );
  });

  test('calls the WGS84 position approximate only for Luzon 1911', () => {
    expect(formatPointText(POINT, 'decimal')).toContain('WGS84 (approximate)');
    expect(
      formatPointText({...POINT, datum: 'PRS92'}, 'decimal'),
    ).not.toContain('approximate');
  });
});

test.each([
  [{easting: RECORD.easting + 1800}, 'It lies 1.8 km E of this one.'],
  [{easting: RECORD.easting - 240}, 'It lies 240 m W of this one.'],
  [{northing: RECORD.northing + 0.025}, 'It lies 0.025 m N of this one.'],
  [{datum: 'PRS92' as const}, 'It is on PRS92.'],
])('describeConflict describes a record with %j', (overrides, expectedText) => {
  expect(describeConflict(RECORD, createPointRecord(overrides))).toBe(
    expectedText,
  );
});

test.each([
  ['For new data see Cad No. 12', true],
  ['FOR NEW DATA SEE CAD-7', true],
  ['Beside the new school', false],
])('isSuperseded("%s") is %s', (remarks, expected) => {
  expect(isSuperseded(remarks)).toBe(expected);
});

test('formatPointCount groups digits and has a singular', () => {
  expect([1, 44_552].map(formatPointCount)).toEqual([
    '1 control point',
    '44,552 control points',
  ]);
});
