import fc from 'fast-check';

import {
  EMPTY_ANGLE_ENTRY,
  convertAngleEntry,
  formatAngleEntry,
  parseAngleEntry,
} from './angleEntry';

const createDecimalEntry = (degrees: string) => ({
  ...EMPTY_ANGLE_ENTRY,
  degrees,
});

test('a whole angle typed in the degrees field is read', () => {
  expect(
    parseAngleEntry('latitude', createDecimalEntry('14-30-00'), 'dms'),
  ).toEqual({value: 14.5});
});

test('trailing zeros are dropped from the fraction only', () => {
  expect(formatAngleEntry(120, 'decimal').degrees).toBe('120');
  expect(formatAngleEntry(120 + 10 / 3600, 'dms')).toEqual({
    degrees: '120',
    minutes: '00',
    seconds: '10',
  });
});

describe('switching the format and back', () => {
  test('keeps every digit of decimal degrees', () => {
    fc.assert(
      fc.property(fc.integer({min: 4e9, max: 127e9}), nanodegrees => {
        const entry = createDecimalEntry(String(nanodegrees / 1e9));
        const switched = convertAngleEntry('longitude', entry, 'dms');
        expect(convertAngleEntry('longitude', switched, 'decimal')).toEqual(
          entry,
        );
      }),
      {seed: 9, numRuns: 2000},
    );
  });

  test('keeps every digit of seconds to 5 decimals', () => {
    fc.assert(
      fc.property(fc.integer({min: 10e5, max: 60e5 - 1}), units => {
        const entry = {
          degrees: '120',
          minutes: '58',
          seconds: String(units / 1e5),
        };
        const switched = convertAngleEntry('longitude', entry, 'decimal');
        expect(convertAngleEntry('longitude', switched, 'dms')).toEqual(entry);
      }),
      {seed: 5, numRuns: 2000},
    );
  });

  test.each([
    EMPTY_ANGLE_ENTRY,
    createDecimalEntry('abc'),
    {degrees: '14', minutes: '35', seconds: '61'},
    {degrees: '', minutes: '14', seconds: ''},
  ])('keeps the invalid entry %j', entry => {
    const switched = convertAngleEntry('latitude', entry, 'decimal');
    expect(parseAngleEntry('latitude', switched, 'decimal')).toHaveProperty(
      'errors',
    );
    expect(convertAngleEntry('latitude', switched, 'dms')).toEqual(entry);
  });
});
