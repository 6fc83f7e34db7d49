import fc from 'fast-check';

import {formatLength} from './formatNumber';
import {parseCoordinate} from './parseCoordinate';
import {parseLength, parseNumber} from './parseNumber';

test.each([
  ['1612706.933', 1612706.933],
  ['1,612,706.933', 1612706.933],
  ['1 612 706.933', 1612706.933],
  ['1\u00A0612\u202F706,933', 1612706.933],
  ['1.612.706,933', 1612706.933],
  ['1,612,706', 1612706],
  ['25,50', 25.5],
  ['0,125', 0.125],
  ['1234,567', 1234.567],
  [' −12.5 ', -12.5],
  ['12.', 12],
  ['.5', 0.5],
])('parseNumber reads %j as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({value});
});

test.each([
  '',
  '-',
  '.',
  'abc',
  '12abc',
  '1e5',
  '0x10',
  'Infinity',
  '25 50',
  '1.2.3',
  '1,23,4',
  '12,34.5',
  '9'.repeat(65),
])('parseNumber refuses %j', text => {
  expect(parseNumber(text)).toEqual({error: 'Enter a number'});
});

describe('a comma before three digits', () => {
  const ambiguityError = {
    error: 'The comma can be read two ways. Write 1234 or 1.234',
  };

  test('is refused without a range', () => {
    expect(parseNumber('1,234')).toEqual(ambiguityError);
  });

  test('is refused if both readings are in the range', () => {
    expect(parseNumber('1,234', {min: 0, max: 9000})).toEqual(ambiguityError);
  });

  test('is a decimal comma if only that reading is in the range', () => {
    expect(parseNumber('1,234', {min: 0, max: 60})).toEqual({value: 1.234});
  });

  test('groups digits in an easting', () => {
    expect(parseCoordinate('easting', '497,495')).toEqual({value: 497_495});
  });

  test('does not turn an excessive height into a valid one', () => {
    expect(parseCoordinate('height', '9,500')).toHaveProperty('error');
  });
});

test.each(['25.5 m', '25.5m.', '25.5 meters'])('parseLength reads %j', text => {
  expect(parseLength(text)).toEqual({value: 25.5});
});

test.each(['25.5 ft', '25.5 km', '25.5 mm'])(
  'parseLength refuses the unit in %j',
  text => {
    expect(parseLength(text)).toHaveProperty('error');
  },
);

test('parseLength reads back what formatLength writes', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -500_000, max: 2_500_000_000}),
      millimetres => {
        const value = millimetres / 1000;
        expect(parseLength(formatLength(value, 3))).toEqual({value});
      },
    ),
    {seed: 3, numRuns: 1000},
  );
});
