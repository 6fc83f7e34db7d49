import type {Services} from '@/services/Services';

import {IframeMapWebView} from './services/IframeMapWebView';
import {blankTileSource} from './services/blankTileSource';
import {createBrowserDatabase} from './services/browserDatabase';
import {
  browserFilePicker,
  browserFileStore,
  browserShareSheet,
} from './services/browserFiles';
import {createBrowserNetworkMonitor} from './services/browserNetworkMonitor';
import {createFixedLocationProvider} from './services/fixedLocationProvider';
import {createPreviewDatasetSource} from './services/previewDatasetSource';

/** Picks the stand-ins from the preview's URL. docs/architecture.md lists the parameters. */
export function createPreviewServices(parameters: URLSearchParams): Services {
  return {
    clipboard: navigator.clipboard,
    datasetSource: createPreviewDatasetSource(parameters.get('update')),
    filePicker: browserFilePicker,
    fileStore: browserFileStore,
    keyValueStore: localStorage,
    locationProvider: createFixedLocationProvider(parameters.get('location')),
    MapWebView: IframeMapWebView,
    networkMonitor: createBrowserNetworkMonitor(
      parameters.get('network') === 'offline',
    ),
    shareSheet: browserShareSheet,
    splashScreen: {hide: () => Promise.resolve()},
    sqlDatabase: createBrowserDatabase(),
    tileSource: blankTileSource,
  };
}
