import { createBundledCatalogueSource } from '../api/bundledCatalogue';
import type { Services } from '../services/Services';
import { createBilling } from './billing';
import { createClock } from './clock';
import { createDatabaseProvider } from './databaseProvider';
import { createDeviceCapabilities } from './deviceCapabilities';
import { createFileStore } from './fileStore';
import { createKeyValueStore } from './keyValueStore';
import { NativeWebView } from './NativeWebView';
import { createNetworkMonitor } from './networkMonitor';
import { createShareService } from './shareService';
import { createSplashScreen } from './splashScreen';
import { createViewCapture } from './viewCapture';
import { createWakeLock } from './wakeLock';

export function createNativeServices(): Services {
  const catalogueSource = createBundledCatalogueSource();
  return {
    billing: createBilling(),
    catalogueSource,
    clock: createClock(),
    databaseProvider: createDatabaseProvider(),
    deviceCapabilities: createDeviceCapabilities(),
    fileStore: createFileStore(),
    keyValueStore: createKeyValueStore(),
    networkMonitor: createNetworkMonitor(),
    shareService: createShareService(),
    splashScreen: createSplashScreen(),
    viewCapture: createViewCapture(),
    wakeLock: createWakeLock(),
    WebView: NativeWebView,
  };
}
