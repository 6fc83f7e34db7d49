import {
  type CoordinateSet,
  convertGridToWgs84,
  unprojectGridPosition,
} from '@/domain/geodesy';

import {getFieldErrors} from '../../../../dev/testing/getFieldErrors';
import {TAGAYTAY_TIE_POINT} from '../../../../dev/testing/lotFixtures';
import {
  applyPastedTiePoint,
  createTiePointEntry,
  typedTiePointSchema,
} from './tiePointEntry';

const entry = createTiePointEntry(TAGAYTAY_TIE_POINT, 'dms');
const expectedPosition = {
  zone: 3,
  easting: expect.closeTo(TAGAYTAY_TIE_POINT.easting, 3),
  northing: expect.closeTo(TAGAYTAY_TIE_POINT.northing, 3),
};

function pasteCoordinates(coordinates: CoordinateSet) {
  const result = applyPastedTiePoint(entry, coordinates);
  if ('error' in result) {
    throw new Error(result.error);
  }
  return result.value;
}

test('grid values are kept on their datum', () => {
  expect(typedTiePointSchema.parse(entry)).toMatchObject({
    ...expectedPosition,
    pointId: null,
    name: 'BLLM 5, CAD-355, Tagaytay',
    datum: 'Luzon 1911',
  });
});

test('a geographic position is projected in its detected zone', () => {
  const pasted = pasteCoordinates({
    datum: 'Luzon 1911',
    geographic: unprojectGridPosition(TAGAYTAY_TIE_POINT, 3),
  });
  expect(typedTiePointSchema.parse(pasted)).toMatchObject({
    ...expectedPosition,
    datum: 'Luzon 1911',
  });
});

test('a WGS84 position is transformed to PRS92', () => {
  const pasted = pasteCoordinates({
    datum: 'WGS84',
    geographic: convertGridToWgs84(TAGAYTAY_TIE_POINT, 3),
  });
  expect(typedTiePointSchema.parse(pasted)).toMatchObject({
    ...expectedPosition,
    datum: 'PRS92',
  });
});

test('a WGS84 position that derives from Luzon 1911 is refused', () => {
  expect(() => pasteCoordinates({datum: 'WGS84', isApproximate: true})).toThrow(
    'only approximate',
  );
});

test('a datum and a zone that pasted text does not state are asked for', () => {
  const errors = getFieldErrors(
    typedTiePointSchema,
    pasteCoordinates({grid: TAGAYTAY_TIE_POINT}),
  );
  expect(Object.keys(errors)).toEqual(['zone', 'datum']);
});

test('grid values on WGS84 are refused', () => {
  expect(
    getFieldErrors(typedTiePointSchema, {...entry, datum: 'WGS84'}),
  ).toEqual({datum: expect.stringContaining('never WGS84')});
});

test.each([
  [
    'pasted',
    pasteCoordinates({
      datum: 'PRS92',
      zone: 3,
      grid: TAGAYTAY_TIE_POINT,
      isSample: true,
    }),
  ],
  [
    'reopened',
    createTiePointEntry({...TAGAYTAY_TIE_POINT, isSample: true}, 'dms'),
  ],
  ['typed', {...entry, name: 'SAMPLE-CAV-3'}],
])('a %s sample point gives a sample tie point', (_source, sampleEntry) => {
  expect(typedTiePointSchema.parse(sampleEntry).isSample).toBe(true);
});

test('a blank name is refused', () => {
  expect(
    getFieldErrors(typedTiePointSchema, {...entry, name: ' '}),
  ).toHaveProperty('name');
});
