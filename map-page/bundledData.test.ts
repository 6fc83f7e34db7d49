import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {MultiPolygon} from 'geojson';

import {PROVINCE_NAMES} from '@/domain/dataset';

import placeNames from './data/placeNames.json';
import outlines from './data/provinces.json';

function findProvinces(position: number[]): string[] | undefined {
  return outlines.features.find(({geometry}) =>
    booleanPointInPolygon(position, geometry as MultiPolygon),
  )?.properties.provinces;
}

test('has an outline for each current province', () => {
  const names = outlines.features.flatMap(
    ({properties}) => properties.provinces,
  );
  expect(names.sort()).toEqual([...PROVINCE_NAMES].sort());
});

test('has a label for each current province', () => {
  const names = placeNames.provinces.map(([name]) => name);
  expect(names.sort()).toEqual([...PROVINCE_NAMES].sort());
});

test.each([
  ['Baguio', 'Benguet'],
  ['Angeles', 'Pampanga'],
  ['Quezon City', 'Metro Manila'],
])('puts the independent city %s inside %s', (city, expected) => {
  const [, ...position] =
    placeNames.cities.find(([name]) => name === city) ?? [];
  expect(findProvinces(position.map(Number))).toEqual([expected]);
});
