import {findProvinceName, isFarFromProvince} from './province';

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

it.each([
  ['Mapun', 'Tawi-Tawi', 6.97, 118.51],
  ['Turtle Islands', 'Tawi-Tawi', 6.07, 118.31],
  ['Cagayancillo', 'Palawan', 9.58, 121.2],
  ['Calayan', 'Cagayan', 19.26, 121.48],
  ['Caluya', 'Antique', 11.93, 121.55],
])('counts the remote town %s as in %s', (_, province, latitude, longitude) => {
  expect(isFarFromProvince({latitude, longitude}, province)).toBe(false);
});
