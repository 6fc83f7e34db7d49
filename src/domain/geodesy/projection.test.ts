import fc from 'fast-check';

import {
  PTM_REFERENCE_ROWS,
  geodeticPositionArbitrary,
} from '../../../dev/testing/geodesyTestData';
import {computeDistanceAndAzimuth} from './geodesic';
import {convertGeographicToGrid, convertGridToGeographic} from './projection';
import {ZONES} from './zones';

const POSITION_TOLERANCE_METRES = 2e-6;

test('the reference file has 136 positions', () => {
  expect(PTM_REFERENCE_ROWS).toHaveLength(136);
});

test('convertGeographicToGrid agrees with GeographicLib to 0.002 mm', () => {
  const errors = PTM_REFERENCE_ROWS.map(row => {
    const {easting, northing} = convertGeographicToGrid(row, row.zone);
    return Math.hypot(easting - row.easting, northing - row.northing);
  });
  expect(Math.max(...errors)).toBeLessThan(POSITION_TOLERANCE_METRES);
});

test('convertGridToGeographic agrees with GeographicLib to 0.002 mm', () => {
  const errors = PTM_REFERENCE_ROWS.map(
    row =>
      computeDistanceAndAzimuth(convertGridToGeographic(row, row.zone), row)
        .distance,
  );
  expect(Math.max(...errors)).toBeLessThan(POSITION_TOLERANCE_METRES);
});

describe.each([
  ['convertGeographicToGrid', convertGeographicToGrid],
  ['convertGridToGeographic', convertGridToGeographic],
])('%s', (_name, convertPosition) => {
  test('gives the reference convergence to 0.00001″', () => {
    const errors = PTM_REFERENCE_ROWS.map(row =>
      Math.abs(
        convertPosition(row, row.zone).convergenceDeg - row.convergence_deg,
      ),
    );
    expect(Math.max(...errors) * 3600).toBeLessThan(1e-5);
  });

  test('gives the reference point scale to 1e-10', () => {
    const errors = PTM_REFERENCE_ROWS.map(row =>
      Math.abs(convertPosition(row, row.zone).pointScale - row.point_scale),
    );
    expect(Math.max(...errors)).toBeLessThan(1e-10);
  });
});

test('the central meridian has the false easting and no convergence', () => {
  expect(
    convertGeographicToGrid({latitude: 14.5, longitude: 121}, 3),
  ).toMatchObject({
    easting: 500_000,
    convergenceDeg: 0,
  });
});

test('a round trip in any zone returns within 0.002 mm', () => {
  fc.assert(
    fc.property(
      geodeticPositionArbitrary,
      fc.constantFrom(...ZONES),
      (position, zone) => {
        const actual = convertGridToGeographic(
          convertGeographicToGrid(position, zone),
          zone,
        );
        expect(
          computeDistanceAndAzimuth(position, actual).distance,
        ).toBeLessThan(POSITION_TOLERANCE_METRES);
      },
    ),
    {seed: 1911, numRuns: 2000},
  );
});
