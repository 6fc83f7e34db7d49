import type {Services} from '../Services';
import {NativeMapWebView} from './NativeMapWebView';
import {clipboard} from './clipboard';
import {createDatasetSource} from './datasetSource';
import {filePicker} from './filePicker';
import {fileStore} from './fileStore';
import {createKeyValueStore} from './keyValueStore';
import {createLocationProvider} from './locationProvider';
import {createNetworkMonitor} from './networkMonitor';
import {shareSheet} from './shareSheet';
import {splashScreen} from './splashScreen';
import {createSqlDatabase} from './sqlDatabase';
import {tileSource} from './tileSource';

export function createNativeServices(): Services {
  return {
    clipboard,
    datasetSource: createDatasetSource(),
    filePicker,
    fileStore,
    keyValueStore: createKeyValueStore(),
    locationProvider: createLocationProvider(),
    MapWebView: NativeMapWebView,
    networkMonitor: createNetworkMonitor(),
    shareSheet,
    splashScreen,
    sqlDatabase: createSqlDatabase(),
    tileSource,
  };
}
