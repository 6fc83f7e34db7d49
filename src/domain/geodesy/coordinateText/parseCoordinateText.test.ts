import fc from 'fast-check';

import {geodeticPositionArbitrary} from '../../../../dev/testing/geodesyTestData';
import {formatCoordinateText} from './formatCoordinateText';
import {parseCoordinateText} from './parseCoordinateText';

const grid = {easting: 497_495.895, northing: 1_597_685.402};
const geographic = {latitude: 14.5, longitude: 121.25};
const hasMorePositions = false;

describe('text from a Copy button', () => {
  const point = {datum: 'Luzon 1911', zone: 3, grid, geographic} as const;
  const pointText = [
    'BLLM 1, PRS92 project, Zone 4, Las Piñas',
    formatCoordinateText(point, 'dms'),
    'Elevation: 12.500 m',
    formatCoordinateText(
      {
        datum: 'WGS84',
        isApproximate: true,
        geographic: {latitude: 14, longitude: 121},
      },
      'dms',
    ),
  ].join('\n');

  test('gives the first datum, ignoring the title and the elevation', () => {
    expect(parseCoordinateText(pointText)).toEqual({
      value: {...point, hasMorePositions},
    });
  });

  test.each([' ', '\r\n'])(
    'reads the same with %j for line breaks',
    separator => {
      expect(
        parseCoordinateText(pointText.replaceAll('\n', separator)),
      ).toEqual(parseCoordinateText(pointText));
    },
  );

  test('keeps any position to 0.6 mm', () => {
    fc.assert(
      fc.property(
        geodeticPositionArbitrary,
        fc.constantFrom('dms', 'decimal'),
        (position, angleFormat) => {
          const text = formatCoordinateText(
            {datum: 'WGS84', geographic: position, height: position.height},
            angleFormat,
          );
          expect(parseCoordinateText(text.replaceAll('\n', ' '))).toEqual({
            value: {
              datum: 'WGS84',
              geographic: {
                latitude: expect.closeTo(position.latitude, 8),
                longitude: expect.closeTo(position.longitude, 8),
              },
              height: expect.closeTo(position.height, 3),
              hasMorePositions,
            },
          });
        },
      ),
      {seed: 84, numRuns: 500},
    );
  });
});

test.each([
  '14.5, 121.25',
  '14.5,121.25',
  '(14.5 121.25)',
  '121.25\t14.5',
  '14,5; 121,25',
  '14.5° N, 121.25° E',
  `14°30'00.0"N 121°15'00.0"E`,
  `121°15’E 14°30’N`,
  `N 14° 30.000' E 121° 15.000'`,
  '14 30 00 121 15 00',
  '14-30-00, 121-15-00',
  'Corner 5 14.5 N 121.25 E',
  'Lat:14.5,Lon:121.25',
  'Long. 121 15 00 Lat. 14 30 00',
  '{"lat": 14.5, "lng": 121.25}',
  'Latitude (N) 14.5 Longitude (E) 121.25 Altitude 40 m',
  'Lat 14.5 Lon 121.25 Orthometric height 40 m',
  'Lat 14.5 Lon 121.25 Height (MSL): 40',
  'Lat 14.5 Lon 121.25 Height 40 m above sea level',
  'Lat 14.5 Lon 121.25 Instrument height 1.5',
  'Lat/Long: 14.5, 121.25',
])('reads the geographic position in %j, and no datum', text => {
  expect(parseCoordinateText(text)).toEqual({
    value: {geographic, hasMorePositions},
  });
});

test.each([
  'E 497 495.895, N 1 597 685.402',
  'N=1,597,685.402 E=497,495.895',
  '497495.895 mE 1597685.402 mN',
  '1597685.402 N, 497495.895 E',
  'Northing 1,597,685.402; Easting 497,495.895',
  '497495.895,1597685.402',
  'Brgy. Zone 4: E 497495.895 N 1597685.402',
  '1 597 685.402 497 495.895',
])('reads the grid position in %j, and no zone', text => {
  expect(parseCoordinateText(text)).toEqual({value: {grid, hasMorePositions}});
});

test.each([
  ['WGS 84 14 30 00 N 121 15 00 E', {datum: 'WGS84', geographic}],
  ['geo:14.5,121.25?z=17', {datum: 'WGS84', geographic}],
  ['https://maps.example.com/?q=14.5,121.25', {datum: 'WGS84', geographic}],
  [
    'https://maps.example.com/place/@14.6,121.3,17z/data=!3d14.5!4d121.25',
    {datum: 'WGS84', geographic},
  ],
  [
    "PRS'92 PTM Zone 1 497 495.895 E 1 597 685.402 N",
    {datum: 'PRS92', zone: 1, grid},
  ],
  ['497495.895,1597685.402 [EPSG:25393]', {datum: 'Luzon 1911', zone: 3, grid}],
  [
    'BLLM 1 (zone III, E 497 495.895, N 1 597 685.402, Luzon 1911)',
    {datum: 'Luzon 1911', zone: 3, grid},
  ],
  [
    'PRS_1992_Philippines_Zone_IV E 497495.895 N 1597685.402',
    {datum: 'PRS92', zone: 4, grid},
  ],
  [
    'PRS92 Latitude: 14.5 Longitude: 121.25 Ellipsoidal Hgt: 12.5 m.',
    {datum: 'PRS92', geographic, height: 12.5},
  ],
  ['PTM-4 N 1597685.402 E 497495.895', {zone: 4, grid}],
  ['PTM 1 597 685.402 N 497 495.895 E, Zone No. 4', {zone: 4, grid}],
  ['14Datum: WGS84 Lat 14.5 Lon 121.25', {datum: 'WGS84', geographic}],
  [
    'Datum: WGS84 (approximate) Lat 14.5 Lon 121.25',
    {datum: 'WGS84', isApproximate: true, geographic},
  ],
  ['Luzon Datum: Lat 14.5 Lon 121.25', {datum: 'Luzon 1911', geographic}],
])('keeps the datum and zone of %j', (text, expected) => {
  expect(parseCoordinateText(text)).toEqual({
    value: {...expected, hasMorePositions},
  });
});

test.each([
  'Lat 14.5 Lon 121.25\nLat 15 Lon 122 Height 3',
  '1: 14.5 N 121.25 E\n2: 15.5 N 122.5 E',
])('reads only the first position of %j, and says so', text => {
  expect(parseCoordinateText(text)).toEqual({
    value: {geographic, hasMorePositions: true},
  });
});

test.each([
  ['560000.1 790000.2', 'which value is the easting'],
  ['Zone I-A E 497495.895 N 1097685.402', 'Palawan'],
  ['Zone 1 - A E 497495.895 N 1097685.402', 'Palawan'],
  ['E 282054.2 N 1597977.1 51N', 'UTM'],
  ['WGS_1984_UTM_Zone_51N E 282054.2 N 1597977.1', 'UTM'],
  ['Lat 14.5 Lon 121.25 Height (ft): 120', 'height in the text cannot be read'],
  ['51P 282000 E 1613000 N', 'not supported'],
  ['UTM 51N 282000 E 1613000 N', 'UTM coordinates are not supported'],
  ['282000,1613000 [EPSG:32651]', 'EPSG:32651 coordinates are not supported'],
  ['WGS84 E 282000 N 1613000', 'grid values on WGS84'],
  ['Datum: ITRF2014 Lat 14.5 Lon 121', 'Datum must be'],
  ['PRS92 to WGS84: 14.5 N 121.25 E', 'more than one datum'],
  ['From datum: PRS92 To datum: WGS84 Lat 14.5 Lon 121', 'more than one datum'],
  ['Lat 14 61 00 Lon 121 00 00', 'Minutes must be below 60'],
  [
    'Easting 4974O5.895 Northing 1597685.402',
    'easting in the text cannot be read',
  ],
  ['Lat 14.5 Lon 121.25 Height 120 ft', 'height in the text cannot be read'],
])('refuses %j', (text, cause) => {
  expect(parseCoordinateText(text)).toEqual({
    error: expect.stringContaining(cause),
  });
});

test.each(['SAMPLE-BUL-12', 'Sample tie point, not a real monument'])(
  'marks a position after %j as a sample',
  heading => {
    expect(
      parseCoordinateText(`${heading}\nLat 14.5 Lon 121.25`),
    ).toMatchObject({value: {isSample: true}});
  },
);

test('refuses more than 1,000,000 characters', () => {
  expect(parseCoordinateText('1'.repeat(1_000_001))).toEqual({
    error: expect.stringContaining('too long'),
  });
});

test.each([
  '',
  'abc',
  '14',
  '14,121',
  '14 35 00',
  '14 35 61',
  '121 61',
  '14.5,121,25',
  '1 612 706.933',
  'N 45 E',
])('finds no pair in %j', text => {
  expect(parseCoordinateText(text)).toBeNull();
});
