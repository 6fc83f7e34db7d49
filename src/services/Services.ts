import type {Clipboard} from './Clipboard';
import type {DatasetSource} from './DatasetSource';
import type {FilePicker} from './FilePicker';
import type {FileStore} from './FileStore';
import type {KeyValueStore} from './KeyValueStore';
import type {LocationProvider} from './LocationProvider';
import type {MapWebView} from './MapWebView';
import type {NetworkMonitor} from './NetworkMonitor';
import type {ShareSheet} from './ShareSheet';
import type {SplashScreen} from './SplashScreen';
import type {SqlDatabase} from './SqlDatabase';
import type {TileSource} from './TileSource';

/** Every device capability that the app uses. The entry point supplies them. */
export interface Services {
  clipboard: Clipboard;
  /** Null when the build has no server address. */
  datasetSource: DatasetSource | null;
  filePicker: FilePicker;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  locationProvider: LocationProvider;
  MapWebView: MapWebView;
  networkMonitor: NetworkMonitor;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  sqlDatabase: SqlDatabase;
  tileSource: TileSource;
}
