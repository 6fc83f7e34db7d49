import {findProvinceName} from './province';

it.each([
  ['MT. PROVINCE', 'Mountain Province'],
  ['Province of Abra', 'Abra'],
  ['tawi tawi', 'Tawi-Tawi'],
  ['WESTERN SAMAR', 'Samar'],
  ['NCR', 'Metro Manila'],
  ['Quezon City', undefined],
  ['', undefined],
])('resolves the province %j to %j', (text, expected) => {
  expect(findProvinceName(text)).toBe(expected);
});
