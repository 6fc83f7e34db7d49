import {formatLength, formatNumber, formatPointScale} from './formatNumber';

test('groups the integer digits only', () => {
  expect(formatLength(1_597_685.4021, 4)).toBe('1\u00A0597\u00A0685.4021 m');
});

test('rounds before grouping', () => {
  expect(formatNumber(-999.9996, 3, ',')).toBe('-1,000.000');
});

test('never writes -0', () => {
  expect(formatNumber(-0.0004, 3)).toBe('0.000');
});

test('a point scale has 8 decimals', () => {
  expect(formatPointScale(0.99995)).toBe('0.99995000');
});
