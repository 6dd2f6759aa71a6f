import { toPng } from 'html-to-image';
import { createBundledCatalogueSource } from '../../src/api/bundledCatalogue';
import { createWikiSource } from '../../src/api/wikiSource';
import { createWorkSource } from '../../src/api/workSource';
import type { Services } from '../../src/services/Services';
import type { SharedFile } from '../../src/services/ShareService';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeClock } from '../fakes/fakeClock';
import { createOnnxWebRuntime } from '../fakes/onnxWebRuntime';
import { sampleAuthors, sampleWorks } from '../fixtures/sampleCatalogue';
import type { Scenario } from '../scenario';
import { createBrowserStorage, fetchBytes } from './browserStorage';
import { createPreviewHttpClient } from './previewHttpClient';
import { PreviewWebView } from './PreviewWebView';

/** Loaded by a script tag. */
declare const ort: typeof import('onnxruntime-web');

async function downloadFile({ uri }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = uri.split('#')[1] ?? 'image.png';
  link.click();
}

export async function createPreviewServices(scenario: Scenario, clock: FakeClock) {
  const storage = await createBrowserStorage();
  const catalogueSource = createBundledCatalogueSource({
    works: sampleWorks,
    authors: sampleAuthors,
    featuredWorkIds: sampleWorks.map(({ id }) => id),
  });
  const fakes = createFakeServices({ scenario, clock, storage, defaultLocale: navigator.language });
  const httpClient = createPreviewHttpClient(scenario);
  return {
    ...fakes,
    catalogueSource,
    inferenceRuntime: createOnnxWebRuntime({
      ort,
      readModelBytes: () => fetchBytes('/generated/context-model.onnx'),
    }),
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
    wikiSource: createWikiSource({
      httpClient,
      appVersion: fakes.deviceCapabilities.getAppVersion(),
    }),
    workSource: createWorkSource({
      httpClient,
      getWork: workId => catalogueSource.getCatalogue().getWork(workId),
    }),
    WebView: PreviewWebView,
  } satisfies Services;
}
