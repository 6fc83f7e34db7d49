import {
  formatConvergence,
  formatDms,
  formatLatitude,
  formatLongitude,
} from './formatAngle';
import {convertGridToGeographic} from './projection';

test('formats the position of BLLM 1, Las Piñas', () => {
  const {latitude, longitude} = convertGridToGeographic(
    {easting: 497_495.895, northing: 1_597_685.402},
    3,
  );
  expect(formatLatitude(latitude, 'dms')).toBe('14°26′51.19161″ N');
  expect(formatLongitude(longitude, 'dms')).toBe('120°58′36.38868″ E');
});

test('decimal degrees have 9 decimals and a hemisphere letter', () => {
  expect(formatLatitude(-14.5, 'decimal')).toBe('14.500000000° S');
});

test('rounding carries into minutes and degrees', () => {
  expect(formatDms(14.9999999999, 5)).toBe('15°00′00.00000″');
});

test('a negative angle under 1° keeps its sign', () => {
  expect(formatConvergence(-18.32 / 3600)).toBe('-0°00′18.32″');
});

test('an angle that rounds to zero has no sign', () => {
  expect(formatConvergence(-1e-9)).toBe('0°00′00.00″');
});
