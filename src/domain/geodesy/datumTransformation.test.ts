import fc from 'fast-check';

import {
  DATUM_REFERENCE_ROWS,
  geodeticPositionArbitrary,
} from '../../../dev/testing/geodesyTestData';
import {
  convertGridToWgs84,
  convertLocalToWgs84,
  convertWgs84ToLocal,
  transformPrs92ToWgs84,
  transformWgs84ToPrs92,
} from './datumTransformation';
import {computeDistanceAndAzimuth} from './geodesic';
import {convertGeographicToGrid} from './projection';
import type {GeodeticPosition} from './types';
import {detectZone} from './zones';

const TOLERANCE_METRES = 2e-6;

function measureSeparation(
  from: GeodeticPosition,
  to: GeodeticPosition,
): number {
  return Math.hypot(
    computeDistanceAndAzimuth(from, to).distance,
    to.height - from.height,
  );
}

function assertErrorWithinTolerance(
  measureError: (position: GeodeticPosition) => number,
) {
  fc.assert(
    fc.property(geodeticPositionArbitrary, position => {
      expect(measureError(position)).toBeLessThan(TOLERANCE_METRES);
    }),
    {seed: 92, numRuns: 2000},
  );
}

test('the reference file has 120 positions', () => {
  expect(DATUM_REFERENCE_ROWS).toHaveLength(120);
});

test('transformWgs84ToPrs92 agrees with PROJ to 0.002 mm', () => {
  const errors = DATUM_REFERENCE_ROWS.map(({wgs84, prs92}) =>
    measureSeparation(transformWgs84ToPrs92(wgs84), prs92),
  );
  expect(Math.max(...errors)).toBeLessThan(TOLERANCE_METRES);
});

test('transformPrs92ToWgs84 agrees with PROJ to 0.002 mm', () => {
  const errors = DATUM_REFERENCE_ROWS.map(({wgs84, prs92}) =>
    measureSeparation(transformPrs92ToWgs84(prs92), wgs84),
  );
  expect(Math.max(...errors)).toBeLessThan(TOLERANCE_METRES);
});

test('a datum round trip returns within 0.002 mm', () => {
  assertErrorWithinTolerance(position =>
    measureSeparation(
      position,
      transformWgs84ToPrs92(transformPrs92ToWgs84(position)),
    ),
  );
});

test('convertWgs84ToLocal inverts convertLocalToWgs84', () => {
  assertErrorWithinTolerance(
    position =>
      computeDistanceAndAzimuth(
        position,
        convertWgs84ToLocal(convertLocalToWgs84(position)),
      ).distance,
  );
});

test('convertGridToWgs84 transforms the position at height 0', () => {
  assertErrorWithinTolerance(position => {
    const zone = detectZone(position.longitude);
    const actual = convertGridToWgs84(
      convertGeographicToGrid(position, zone),
      zone,
    );
    const expected = transformPrs92ToWgs84({...position, height: 0});
    return computeDistanceAndAzimuth(actual, expected).distance;
  });
});
