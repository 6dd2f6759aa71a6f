import type { AudioPlayer } from './AudioPlayer';
import type { Billing } from './Billing';
import type { CatalogueSource } from './CatalogueSource';
import type { Clock } from './Clock';
import type { DatabaseProvider } from './Database';
import type { DeviceCapabilities } from './DeviceCapabilities';
import type { FileStore } from './FileStore';
import type { InferenceRuntime } from './InferenceRuntime';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaSession } from './MediaSession';
import type { NetworkMonitor } from './NetworkMonitor';
import type { ShareService } from './ShareService';
import type { SpeechRecognizer } from './SpeechRecognizer';
import type { SpeechSynthesizer } from './SpeechSynthesizer';
import type { SplashScreen } from './SplashScreen';
import type { ViewCapture } from './ViewCapture';
import type { WakeLock } from './WakeLock';
import type { WebViewComponent } from './WebView';
import type { WikiSource } from './WikiSource';
import type { WorkSource } from './WorkSource';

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
  audioPlayer: AudioPlayer;
  inferenceRuntime: InferenceRuntime;
  mediaSession: MediaSession;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  viewCapture: ViewCapture;
  wakeLock: WakeLock;
  wikiSource: WikiSource;
  workSource: WorkSource;
  WebView: WebViewComponent;
}
