import {findConfigurationErrors} from './findConfigurationErrors';

test('an https server with no tile provider can be released', () => {
  expect(findConfigurationErrors({SERVER_URL: 'https://data.example'})).toEqual(
    [],
  );
});

test.each([undefined, 'http://data.example'])(
  'SERVER_URL %s is refused',
  serverUrl => {
    expect(findConfigurationErrors({SERVER_URL: serverUrl})).toEqual([
      expect.stringContaining('SERVER_URL'),
    ]);
  },
);

test('an http tile provider is refused', () => {
  expect(
    findConfigurationErrors({
      SERVER_URL: 'https://data.example',
      TILE_URL_TEMPLATE: 'http://tiles.example/{z}/{x}/{y}.png',
    }),
  ).toEqual([expect.stringContaining('TILE_URL_TEMPLATE')]);
});
