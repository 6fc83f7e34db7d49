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

  test('is refused if the selection starts below its first datum', () => {
    expect(
      parseCoordinateText(pointText.slice(pointText.indexOf('Latitude'))),
    ).toEqual({error: expect.stringContaining('has no datum')});
  });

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

describe('a NAMRIA certificate', () => {
  const lines = [
    'Station Name: TEST-1 Barangay: ZONE 2',
    'PRS92 Coordinates',
    `Latitude: 14° 30' 0.00000"\tLongitude: 121° 15' 0.00000"\tEllipsoidal Hgt: 20.50000 m.`,
    'WGS84 Coordinates',
    `Latitude: 14° 29' 54.60000"\tLongitude: 121° 15' 4.90000"\tEllipsoidal Hgt: 64.70000 m.`,
    'PTM / PRS92 Coordinates',
    'Northing: 1597685.402 m.\tEasting: 497495.895 m.\tZone: 3',
    'UTM / PRS92 Coordinates',
    'Northing: 1,598,154.52\tEasting: 281,900.36\tZone: 51',
  ];

  test.each(['\n', ' '])(
    'with %j for line breaks gives its PRS92 values and zone',
    separator => {
      expect(parseCoordinateText(lines.join(separator))).toEqual({
        value: {
          datum: 'PRS92',
          zone: 3,
          grid,
          geographic,
          height: 20.5,
          hasMorePositions,
        },
      });
    },
  );

  test('copied from the WGS84 heading gives that section alone', () => {
    expect(parseCoordinateText(lines.slice(3).join('\n'))).toMatchObject({
      value: {datum: 'WGS84', height: 64.7, grid: undefined},
    });
  });

  test.each([
    [2, 4],
    [2, 5],
    [4, 7],
  ])(
    'lines %i to %i do not take the datum of the heading below',
    (start, end) => {
      expect(parseCoordinateText(lines.slice(start, end).join('\n'))).toEqual({
        error: expect.stringContaining('has no datum'),
      });
    },
  );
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
  'N 14° 30.000 E 121° 15.000',
  'N14 30.000 E121 15.000',
  '14 30 00 121 15 00',
  '14\t30\t0\t121\t15\t0',
  '12\t14.5000\t121.2500\t12.345',
  'Point\tLat\tLong\r\n12\t14.5\t121.25\r\n',
  'Dropped pin\n14.50000, 121.25000',
  '121.25000,14.50000,0',
  '{"lat":14.5,"lng":121.25}',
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
  'BLLM 1\t1,597,685.402\t497,495.895',
  '1,1597685.402,497495.895,12.345,BLLM',
  'Pt\tN\tE\n1\t1597685.402\t497495.895',
  'X = 497495.8950     Y = 1597685.4020     Z = 0.0000',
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
    'https://maps.example.com/place/14.5,121.25/@14.6,121.3,17z',
    {datum: 'WGS84', geographic},
  ],
  [
    'https://maps.example.com/?mlat=14.5&mlon=121.25',
    {datum: 'WGS84', geographic},
  ],
  [
    'Datum\tZone\tNorthing\tEasting\nPRS92\t5\t790000.2\t560000.1',
    {datum: 'PRS92', zone: 5, grid: {easting: 560_000.1, northing: 790_000.2}},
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
  '14.5000\t121.2500\n15.5000\t122.5000',
  'Lat 14.5\tLon 121.25\nLat 15.5\tLon 122.5',
])('reads only the first position of %j, and says so', text => {
  expect(parseCoordinateText(text)).toEqual({
    value: {geographic, hasMorePositions: true},
  });
});

test.each([
  ['560000.1 790000.2', 'which value is the easting'],
  ['1\t790 000.2\t560 000.1', 'which value is the easting'],
  ['497495.895\t1597685.402\t14.4475\t120.9767', 'more than one pair'],
  ['1\t1597685.4\t497495.8 2\t1597600.4\t497400.8', 'more than one pair'],
  ['https://maps.example.com/@14.6,121.3,17z', 'position of a pin'],
  ['51 P 282054 1597977', 'UTM'],
  ['Northing: 1597977.1 Easting: 282054.2 Zone: 51', 'UTM'],
  ['UTM E 282054 N 1597977; Zone 3 E 497495 N 1597685', 'UTM values too'],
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
  'Lat\tMin\tSec\tLon\tMin\tSec\n14\t30\t0\t121\t15\t0',
])('finds no pair in %j', text => {
  expect(parseCoordinateText(text)).toBeNull();
});
