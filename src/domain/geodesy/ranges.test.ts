import {
  validateCoordinate,
  validateGeographicPosition,
  validateGridPosition,
} from './ranges';

test.each([
  ['latitude', 4, 22],
  ['longitude', 116, 127],
  ['easting', 0, 1_000_000],
  ['northing', 0, 2_500_000],
  ['height', -500, 9000],
] as const)('%s is valid from %d to %d inclusive', (axis, min, max) => {
  const isValid = [min - 0.001, min, max, max + 0.001, NaN].map(
    value => validateCoordinate(axis, value) === null,
  );
  expect(isValid).toEqual([false, true, true, false, false]);
});

test.each([
  [14.5, 121, null],
  [35, 139, 'Outside the Philippines'],
  [121, 14.5, 'Outside the Philippines. Latitude and longitude look swapped'],
])(
  'validateGeographicPosition(%d, %d) returns %j',
  (latitude, longitude, expected) => {
    expect(validateGeographicPosition({latitude, longitude})).toBe(expected);
  },
);

describe('validateGridPosition', () => {
  test('accepts the rounded grid values of a position on the limits', () => {
    expect(
      validateGridPosition({easting: 388_948.572, northing: 442_321.622}, 1),
    ).toBeNull();
  });

  test('refuses values that convert to a position outside the Philippines', () => {
    expect(
      validateGridPosition({easting: 100_000, northing: 1_500_000}, 1),
    ).toBe('Outside the Philippines');
  });

  test('names local plane coordinates as the cause', () => {
    expect(
      validateGridPosition({easting: 20_412.5, northing: 19_870.25}, 3),
    ).toContain('local plane');
  });

  test('names a swapped pair as the cause', () => {
    expect(
      validateGridPosition({easting: 1_597_685.402, northing: 497_495.895}, 3),
    ).toContain('look swapped');
  });
});
