import Config from 'react-native-config';

import {tileSource} from './tileSource';

jest.mock('react-native-config', () => ({}));

test('a build with an empty TILE_URL_TEMPLATE has no tile layer', () => {
  Config.TILE_URL_TEMPLATE = '';

  expect(tileSource.getTileLayer()).toBeNull();
});

test('the tile layer comes from the build configuration', () => {
  Config.TILE_URL_TEMPLATE = 'https://tiles.example/{z}/{x}/{y}.png';
  Config.TILE_ATTRIBUTION = '© Example';

  expect(tileSource.getTileLayer()).toEqual({
    urlTemplate: 'https://tiles.example/{z}/{x}/{y}.png',
    attribution: '© Example',
  });
});
