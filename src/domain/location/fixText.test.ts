import {
  formatCompassDirection,
  formatDistanceFromFix,
  formatFixAccuracy,
  formatFixAge,
  formatFixDistance,
} from './fixText';

describe('formatFixDistance', () => {
  test.each([
    [0.2, 3, '0 m'],
    [163.4, 3, '163 m'],
    [163.4, 5, '165 m'],
    [163.4, 12, '160 m'],
    [163.4, 65, '150 m'],
    [998, 12, '1.0 km'],
    [2449, 5, '2.4 km'],
    [2449, 2000, '2 km'],
    [1_234_567, 5, '1,235 km'],
  ])(
    '%d m from a fix good to %d m reads %s',
    (distance, accuracy, expected) => {
      expect(formatFixDistance(distance, accuracy)).toBe(expected);
    },
  );

  test('gives an upper bound instead of zero for a coarse fix', () => {
    expect(formatFixDistance(400, 2000)).toBe('< 1 km');
  });
});

test.each([
  [0, 'N'],
  [22.4, 'N'],
  [22.6, 'NE'],
  [225, 'SW'],
  [350, 'N'],
  [-90, 'W'],
])('formatCompassDirection(%d) is %s', (azimuthDeg, expected) => {
  expect(formatCompassDirection(azimuthDeg)).toBe(expected);
});

describe('formatDistanceFromFix', () => {
  test('appends the direction', () => {
    expect(formatDistanceFromFix({distance: 161, azimuthDeg: 40}, 10)).toBe(
      '160 m NE',
    );
  });

  test('omits the direction inside the accuracy circle', () => {
    expect(formatDistanceFromFix({distance: 1, azimuthDeg: 40}, 5)).toBe('0 m');
  });
});

test.each([
  [4.1, '±5 m'],
  [2000, '±2.0 km'],
])('formatFixAccuracy(%d) is %s', (accuracy, expected) => {
  expect(formatFixAccuracy(accuracy)).toBe(expected);
});

test.each([
  [-500, 'just now'],
  [59_999, 'just now'],
  [60_000, '1 min ago'],
  [7_300_000, '2 h ago'],
])('formatFixAge(%d) is %s', (ageMs, expected) => {
  expect(formatFixAge(ageMs)).toBe(expected);
});
