import type { FakeClock } from '../fakes/fakeClock';
import type { Scenario } from '../scenario';
import type { createPreviewServices } from './createPreviewServices';

/** What the panel and the browser tests control. */
export interface Preview {
  scenario: Scenario;
  clock: FakeClock;
  services: Awaited<ReturnType<typeof createPreviewServices>>;
}

declare global {
  interface Window {
    preview: Preview;
  }
}
