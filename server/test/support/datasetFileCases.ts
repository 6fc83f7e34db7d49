// The app's tests run these cases too (src/domain/dataset/datasetFile.test.ts),
// so that the server publishes exactly the files that a phone accepts.
import {VALID_ROW} from './datasetFiles';

const SURROGATE_PAIR = '\u{1F4CD}';

/** Each is valid as the second row of a file, after `VALID_ROW`. */
export const VALID_ROW_CASES: [description: string, row: unknown[]][] = [
  ['another monument ID', VALID_ROW.with(0, 'TEST 2')],
  ['no survey number', VALID_ROW.with(1, null)],
  ['another province', VALID_ROW.with(2, 'Rizal')],
  ['another municipality', VALID_ROW.with(3, 'Pasay')],
  ['another datum', VALID_ROW.with(5, 'Luzon 1911')],
  ['zone I', VALID_ROW.with(6, 1).with(10, 117)],
  ['zone II', VALID_ROW.with(6, 2).with(10, 119)],
  ['zone IV', VALID_ROW.with(6, 4).with(10, 123)],
  ['zone V', VALID_ROW.with(6, 5).with(10, 125)],
  ['pairs 4.8 mm apart', VALID_ROW.with(7, 500000.0048)],
  ['an elevation of -500 m', VALID_ROW.with(0, 'LOW').with(11, -500)],
  ['an elevation of 9000 m', VALID_ROW.with(0, 'HIGH').with(11, 9000)],
  ['500 UTF-16 code units', VALID_ROW.with(0, SURROGATE_PAIR.repeat(250))],
  [
    'every optional text',
    VALID_ROW.with(0, 'FULL')
      .with(4, 'Talon Uno')
      .with(12, '3rd')
      .with(13, 'Disturbed'),
  ],
];

/** Each is invalid as the second row of a file, after `VALID_ROW`. */
export const INVALID_ROW_CASES: [
  description: string,
  row: unknown[],
  expectedServerMessage: string,
][] = [
  ['a blank monument ID', VALID_ROW.with(0, ' '), '/points/1/0 '],
  ['a missing province', VALID_ROW.with(2, null), '/points/1/2 '],
  ['an unknown datum', VALID_ROW.with(5, 'WGS84'), '/points/1/5 '],
  ['zone 6', VALID_ROW.with(6, 6), '/points/1/6 '],
  ['an easting as text', VALID_ROW.with(7, '500000.001'), '/points/1/7 '],
  ['a negative northing', VALID_ROW.with(8, -1), '/points/1/8 '],
  ['a latitude of 0°', VALID_ROW.with(8, 0).with(9, 0), '/points/1/9 '],
  [
    'a longitude of 100°',
    VALID_ROW.with(0, 'WEST').with(10, 100),
    '/points/1/10 ',
  ],
  [
    'an elevation of -501 m',
    VALID_ROW.with(0, 'LOW').with(11, -501),
    '/points/1/11 ',
  ],
  [
    'an elevation of 9001 m',
    VALID_ROW.with(0, 'HIGH').with(11, 9001),
    '/points/1/11 ',
  ],
  ['501 characters', VALID_ROW.with(0, 'x'.repeat(501)), '/points/1/0 '],
  [
    '502 UTF-16 code units',
    VALID_ROW.with(0, SURROGATE_PAIR.repeat(251)),
    '/points/1 has text over 500',
  ],
  [
    'pairs 5.1 mm apart',
    VALID_ROW.with(7, 500000.0051),
    '/points/1 has grid and geographic coordinates 0.005 m apart',
  ],
  [
    '13 fields',
    VALID_ROW.with(0, 'SHORT').slice(0, -1),
    '/points/1 must NOT have fewer than 14 items',
  ],
  [
    'a duplicate in another letter case and normal form, with remarks',
    VALID_ROW.with(3, 'LAS PIÑAS'.normalize('NFD')).with(13, 'Disturbed'),
    '/points/1 duplicates /points/0',
  ],
];

export const INVALID_FIELD_CASES: [field: string, value: unknown][] = [
  ['formatVersion', 2],
  ['version', '1.0'],
  ['version', '1.02.0'],
  ['version', '1.0.0-beta'],
  ['version', '1.0.99999999999'],
  ['publishedAt', '2027-02-30T00:00:00Z'],
  ['publishedAt', '2027-01-05'],
  ['publishedAt', '2027-01-05T08:00:00+0800'],
  ['source', ' '],
  ['source', 'x'.repeat(501)],
  ['isSample', undefined],
  ['points', []],
];
