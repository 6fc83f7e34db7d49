import {readFile} from 'node:fs/promises';
import {View} from 'react-native';

import {type Dataset, serializeDataset} from '@/domain/dataset';
import type {Services} from '@/services/Services';

import {blankTileSource} from '../services/blankTileSource';
import {createFixedDatasetSource} from '../services/fixedDatasetSource';
import {createFixedLocationProvider} from '../services/fixedLocationProvider';
import {createMemoryDatabase} from './memoryDatabase';
import {createMemoryKeyValueStore} from './memoryKeyValueStore';

/** In-memory stand-ins for a fresh install that bundles `dataset`. */
export function createTestServices(dataset: Dataset): Services {
  const assets = {
    'dataset.json': serializeDataset(dataset),
    'dataset-manifest.json': JSON.stringify({
      version: dataset.version,
      pointCount: dataset.points.length,
      checksum: '',
    }),
  };
  let clipboardText = '';

  return {
    clipboard: {
      readText: async () => clipboardText,
      writeText: async text => {
        clipboardText = text;
      },
    },
    datasetSource: createFixedDatasetSource(dataset),
    filePicker: {pickTextFile: async () => ({status: 'cancelled'})},
    fileStore: {
      readAsset: async name => assets[name],
      readFont: async family =>
        new Uint8Array(await readFile(`src/assets/fonts/${family}.ttf`)),
      writeExport: async fileName => `memory:${fileName}`,
    },
    keyValueStore: createMemoryKeyValueStore(),
    locationProvider: createFixedLocationProvider(null),
    MapWebView: ({accessibilityLabel}) => (
      <View aria-label={accessibilityLabel} />
    ),
    networkMonitor: {isOnline: () => true, subscribe: () => () => undefined},
    shareSheet: {shareFile: () => Promise.resolve()},
    splashScreen: {hide: () => Promise.resolve()},
    sqlDatabase: createMemoryDatabase(),
    tileSource: blankTileSource,
  };
}
