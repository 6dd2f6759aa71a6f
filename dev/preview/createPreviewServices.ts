import { toPng } from 'html-to-image';
import { createBundledCatalogueSource } from '../../src/api/bundledCatalogue';
import type { Services } from '../../src/services/Services';
import type { SharedFile } from '../../src/services/ShareService';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeClock } from '../fakes/fakeClock';
import type { Scenario } from '../scenario';
import { createBrowserStorage } from './browserStorage';
import { PreviewWebView } from './PreviewWebView';

async function downloadFile({ uri }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = uri.split('#')[1] ?? 'image.png';
  link.click();
}

export async function createPreviewServices(scenario: Scenario, clock: FakeClock) {
  const storage = await createBrowserStorage();
  const catalogueSource = createBundledCatalogueSource();
  return {
    ...createFakeServices({ scenario, clock, storage, defaultLocale: navigator.language }),
    catalogueSource,
    shareService: { shareFile: downloadFile },
    splashScreen: { hideSplash: async () => document.getElementById('splash')?.remove() },
    viewCapture: {
      captureView: viewRef => toPng(viewRef.current as unknown as HTMLElement, { pixelRatio: 3 }),
    },
    wakeLock: {
      acquireLock() {
        document.body.dataset.wakeLock = 'held';
        return () => delete document.body.dataset.wakeLock;
      },
    },
    WebView: PreviewWebView,
  } satisfies Services;
}
