import {expect, test} from 'vitest';

import {parseDatasetFile} from '../src/datasetFile';
import {
  INVALID_FIELD_CASES,
  INVALID_ROW_CASES,
  VALID_ROW_CASES,
} from './support/datasetFileCases';
import {VALID_ROW, createDatasetFile} from './support/datasetFiles';

test.each(VALID_ROW_CASES)('accepts a row with %s', (_description, row) => {
  const points = [VALID_ROW, row];

  expect(parseDatasetFile(createDatasetFile({points})).points).toEqual(points);
});

test('accepts a timestamp with an offset', () => {
  const publishedAt = '2027-01-05T16:00:00+08:00';

  expect(parseDatasetFile(createDatasetFile({publishedAt}))).toMatchObject({
    publishedAt,
  });
});

test.each(INVALID_ROW_CASES)(
  'refuses %s and names the row',
  (_description, row, expectedMessage) => {
    const points = [VALID_ROW, row];

    expect(() => parseDatasetFile(createDatasetFile({points}))).toThrow(
      expectedMessage,
    );
  },
);

test.each(INVALID_FIELD_CASES)(
  'refuses %s case %# and names the field',
  (field, value) => {
    expect(() => parseDatasetFile(createDatasetFile({[field]: value}))).toThrow(
      field,
    );
  },
);

test.each([
  ['truncated JSON', createDatasetFile().subarray(0, -5)],
  ['Latin-1 text', Buffer.from(createDatasetFile().toString(), 'latin1')],
  ['a byte order mark', Buffer.from(`\uFEFF${createDatasetFile().toString()}`)],
])('refuses %s', (_description, content) => {
  expect(() => parseDatasetFile(content)).toThrow('expected JSON in UTF-8');
});
