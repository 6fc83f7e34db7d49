import Config from 'react-native-config';

import type {TileSource} from '../TileSource';

export const tileSource: TileSource = {
  getTileLayer: () =>
    Config.TILE_URL_TEMPLATE
      ? {
          urlTemplate: Config.TILE_URL_TEMPLATE,
          attribution: Config.TILE_ATTRIBUTION ?? '',
        }
      : null,
};
