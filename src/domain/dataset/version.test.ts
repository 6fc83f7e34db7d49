import {isHigherVersion} from './version';

it.each([
  ['1.10.0', '1.9.0', true],
  ['1.9.0', '1.10.0', false],
  ['1.0.0', '1.0.0', false],
])('isHigherVersion(%s, %s) is %s', (candidate, installed, expected) => {
  expect(isHigherVersion(candidate, installed)).toBe(expected);
});
