import {parseCoordinateText} from '@/domain/geodesy';

import {
  TAGAYTAY_TIE_POINT,
  createTagaytayLot,
} from '../../../../dev/testing/lotFixtures';
import {computeLot} from '../traverse';
import {
  type CornerTextOptions,
  formatCornerListText,
  formatCornerText,
} from './cornerText';

const lot = createTagaytayLot({isAdjusted: true});
const computation = computeLot(lot);
const corners = computation.gridCorners ?? [];
const grid = {easting: 497_089.237, northing: 1_562_246.031};
const options: CornerTextOptions = {
  lot,
  tiePoint: {...TAGAYTAY_TIE_POINT, isSample: true},
  computation,
  angleFormat: 'dms',
  includesWgs84: true,
};

describe.each([
  ['one corner', formatCornerText(grid, 1, options), false],
  ['all corners', formatCornerListText(corners, options), true],
])('the text of %s', (_name, text, hasMorePositions) => {
  test('pastes back as corner 1 with its datum and zone', () => {
    expect(parseCoordinateText(text.replaceAll('\n', ' '))).toMatchObject({
      value: {datum: 'Luzon 1911', zone: 3, grid, hasMorePositions},
    });
  });

  test.each([
    'Sample tie point',
    'Bearing basis: Grid',
    'Adjusted by the compass rule',
    'WGS84 (approximate)',
  ])('states %j', expected => {
    expect(text).toContain(expected);
  });
});

test('without WGS84 each corner is listed once', () => {
  const text = formatCornerListText(corners, {
    ...options,
    includesWgs84: false,
  });
  expect(text.match(/^Corner \d/gm)).toHaveLength(5);
});
