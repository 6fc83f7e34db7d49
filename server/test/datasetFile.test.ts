import {expect, test} from 'vitest';

import {parseDatasetFile} from '../src/datasetFile';
import {VALID_ROW, createDatasetFile} from './support/datasetFiles';

test('accepts a row with every optional field', () => {
  const row = VALID_ROW.with(4, 'Talon Uno')
    .with(11, -2.5)
    .with(12, '3rd')
    .with(13, 'Disturbed');

  expect(parseDatasetFile(createDatasetFile({points: [row]})).points).toEqual([
    row,
  ]);
});

test.each([
  ['formatVersion', 2],
  ['version', '1.0'],
  ['version', '1.02.0'],
  ['version', '1.0.0-beta'],
  ['version', '1.0.99999999999'],
  ['publishedAt', '2027-02-30T00:00:00Z'],
  ['publishedAt', '2027-01-05'],
  ['source', ' '],
  ['isSample', undefined],
  ['points', []],
])('refuses %s = %j and names the field', (field, value) => {
  expect(() => parseDatasetFile(createDatasetFile({[field]: value}))).toThrow(
    field,
  );
});

test.each([
  ['a blank monument ID', 0, ' '],
  ['a missing province', 2, null],
  ['an unknown datum', 5, 'WGS84'],
  ['zone 6', 6, 6],
  ['an easting as text', 7, '500000'],
  ['a negative northing', 8, -1],
  ['a latitude outside the Philippines', 9, 35],
  ['a longitude outside the Philippines', 10, 100],
  ['an elevation above 9000 m', 11, 9001],
  ['remarks over 500 characters', 13, 'x'.repeat(501)],
])(
  'refuses %s and names its row and column',
  (_description, columnIndex, value) => {
    const points = [VALID_ROW, VALID_ROW.with(columnIndex, value)];

    expect(() => parseDatasetFile(createDatasetFile({points}))).toThrow(
      `/points/1/${columnIndex} `,
    );
  },
);

test('refuses a row whose coordinate pairs disagree', () => {
  const points = [VALID_ROW.with(7, 500000.01)];

  expect(() => parseDatasetFile(createDatasetFile({points}))).toThrow(
    '/points/0 has grid and geographic coordinates 0.010 m apart',
  );
});

test('refuses a duplicate record, ignoring letter case and remarks', () => {
  const points = [
    VALID_ROW,
    VALID_ROW.with(3, 'LAS PIÑAS').with(13, 'Disturbed'),
  ];

  expect(() => parseDatasetFile(createDatasetFile({points}))).toThrow(
    '/points/1 duplicates /points/0',
  );
});

test('counts a surrogate pair as two characters, as the app does', () => {
  const points = [VALID_ROW.with(13, '\u{1F4CD}'.repeat(251))];

  expect(() => parseDatasetFile(createDatasetFile({points}))).toThrow(
    '/points/0 has text over 500',
  );
});

test('refuses a short row', () => {
  const points = [VALID_ROW.slice(0, -1)];

  expect(() => parseDatasetFile(createDatasetFile({points}))).toThrow(
    '/points/0 must NOT have fewer than 14 items',
  );
});

test.each([
  ['truncated JSON', createDatasetFile().subarray(0, -5)],
  ['Latin-1 text', Buffer.from(createDatasetFile().toString(), 'latin1')],
  ['a byte order mark', Buffer.from(`\uFEFF${createDatasetFile().toString()}`)],
])('refuses %s', (_description, content) => {
  expect(() => parseDatasetFile(content)).toThrow('expected JSON in UTF-8');
});
