import {
  computeDistanceAndAzimuth,
  convertGridToGeographic,
  convertGridToWgs84,
} from '@/domain/geodesy';
import {type Lot, computeLot} from '@/domain/lot';

import {
  TAGAYTAY_TIE_POINT,
  createTagaytayLot,
} from '../../../dev/testing/lotFixtures';
import {createLotScene, listLotOutlines, locateLot} from './lotScene';

function locateTiedLot(lot: Lot) {
  const located = locateLot(lot, computeLot(lot));
  const firstCorner = located?.corners[0];
  if (!located || !firstCorner) {
    throw new Error('locateLot returned no corner');
  }
  return {...located, firstCorner};
}

test('puts corner 1 at the WGS84 position of its grid coordinates', () => {
  const {firstCorner} = locateTiedLot(createTagaytayLot());
  const expected = convertGridToWgs84(
    {easting: 497_089.237, northing: 1_562_246.031},
    3,
  );
  expect(
    computeDistanceAndAzimuth(firstCorner, expected).distance,
  ).toBeLessThan(0.001);
});

test('moves the monument by the datum shift', () => {
  const {monument} = locateTiedLot(createTagaytayLot());
  const {distance} = computeDistanceAndAzimuth(
    monument.position,
    convertGridToGeographic(TAGAYTAY_TIE_POINT, 3),
  );
  expect(distance).toBeGreaterThan(195);
  expect(distance).toBeLessThan(240);
});

test('keeps the gap of a lot that does not close', () => {
  const courses = createTagaytayLot().courses.slice(0, -1);
  const {firstCorner, endPoint} = locateTiedLot(createTagaytayLot({courses}));
  expect(computeDistanceAndAzimuth(endPoint, firstCorner).distance).toBeCloseTo(
    34.72,
    1,
  );
});

test('locates corner 1 from the tie line alone', () => {
  expect(locateTiedLot(createTagaytayLot({courses: []})).corners).toEqual([
    locateTiedLot(createTagaytayLot()).firstCorner,
  ]);
});

test.each(['tiePoint', 'tieLine'])('returns null without a %s', field => {
  const lot = createTagaytayLot({[field]: null});
  expect(locateLot(lot, computeLot(lot))).toBeNull();
});

test('includes only the other lots that are tied and nearby', () => {
  const outlines = listLotOutlines([
    createTagaytayLot({name: 'Nearby'}),
    createTagaytayLot({name: 'Untied', tiePoint: null}),
    createTagaytayLot({
      name: 'Distant',
      tiePoint: {...TAGAYTAY_TIE_POINT, northing: 1_700_000},
    }),
  ]);
  const {otherLots} = createLotScene(
    locateTiedLot(createTagaytayLot()),
    outlines,
  );
  expect(otherLots.map(({name}) => name)).toEqual(['Nearby']);
});
