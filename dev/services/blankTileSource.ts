import type {TileSource} from '@/services/TileSource';

const TRANSPARENT_GIF =
  'data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';

export const blankTileSource: TileSource = {
  getTileLayer: () => ({urlTemplate: TRANSPARENT_GIF, attribution: ''}),
};
