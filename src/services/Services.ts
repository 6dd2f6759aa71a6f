import type { Billing } from './Billing';
import type { CatalogueSource } from './CatalogueSource';
import type { Clock } from './Clock';
import type { DatabaseProvider } from './Database';
import type { DeviceCapabilities } from './DeviceCapabilities';
import type { FileStore } from './FileStore';
import type { KeyValueStore } from './KeyValueStore';
import type { NetworkMonitor } from './NetworkMonitor';
import type { ShareService } from './ShareService';
import type { SplashScreen } from './SplashScreen';
import type { ViewCapture } from './ViewCapture';
import type { WakeLock } from './WakeLock';
import type { WebViewComponent } from './WebView';

/** Everything at the device boundary. The entry point builds it and hands it to App. */
export interface Services {
  billing: Billing;
  catalogueSource: CatalogueSource;
  clock: Clock;
  databaseProvider: DatabaseProvider;
  deviceCapabilities: DeviceCapabilities;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  shareService: ShareService;
  splashScreen: SplashScreen;
  viewCapture: ViewCapture;
  wakeLock: WakeLock;
  WebView: WebViewComponent;
}
