import axios from 'axios';
import { createBundledCatalogueSource } from '../api/bundledCatalogue';
import { createWikiSource } from '../api/wikiSource';
import { createWorkSource } from '../api/workSource';
import type { Services } from '../services/Services';
import { createAudioPlayer } from './audioPlayer';
import { createBilling } from './billing';
import { createClock } from './clock';
import { createDatabaseProvider } from './databaseProvider';
import { createDeviceCapabilities } from './deviceCapabilities';
import { createFileStore } from './fileStore';
import { createInferenceRuntime } from './inferenceRuntime';
import { createKeyValueStore } from './keyValueStore';
import { createMediaSession } from './mediaSession';
import { NativeWebView } from './NativeWebView';
import { createNetworkMonitor } from './networkMonitor';
import { createShareService } from './shareService';
import { createSpeechRecognizer } from './speechRecognizer';
import { createSpeechSynthesizer } from './speechSynthesizer';
import { createSplashScreen } from './splashScreen';
import { createViewCapture } from './viewCapture';
import { createWakeLock } from './wakeLock';

export function createNativeServices(): Services {
  const catalogueSource = createBundledCatalogueSource();
  const deviceCapabilities = createDeviceCapabilities();
  const httpClient = axios.create();
  return {
    billing: createBilling(),
    catalogueSource,
    clock: createClock(),
    databaseProvider: createDatabaseProvider(),
    deviceCapabilities,
    fileStore: createFileStore(),
    keyValueStore: createKeyValueStore(),
    networkMonitor: createNetworkMonitor(),
    shareService: createShareService(),
    splashScreen: createSplashScreen(),
    audioPlayer: createAudioPlayer(),
    inferenceRuntime: createInferenceRuntime(),
    mediaSession: createMediaSession(),
    speechRecognizer: createSpeechRecognizer(),
    speechSynthesizer: createSpeechSynthesizer(),
    viewCapture: createViewCapture(),
    wakeLock: createWakeLock(),
    wikiSource: createWikiSource({ httpClient, appVersion: deviceCapabilities.getAppVersion() }),
    workSource: createWorkSource({
      httpClient,
      getWork: workId => catalogueSource.getCatalogue().getWork(workId),
    }),
    WebView: NativeWebView,
  };
}
