// The preview's entry point: the counterpart of index.js, with stand-ins as the services.
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createFakeClock } from '../fakes/fakeClock';
import { loadReturningReader } from '../returningReader';
import { createScenario, parseScenarioSettings } from '../scenario';
import { createPreviewServices } from './createPreviewServices';
import { Panel } from './panel/Panel';
import type { Preview } from './Preview';
import { suppressGhostClicks } from './suppressGhostClicks';
import { applySystemSettings } from './systemSettings';

const SEEDED_KEY = 'preview.isSeeded';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.parent.location.search);
  const scenario = createScenario(parseScenarioSettings(parameters));
  const startTime = new Date(parameters.get('date') ?? Date.now()).getTime();
  const clock = createFakeClock(startTime, { isTicking: true });
  const services = await createPreviewServices(scenario, clock);
  const preview: Preview = { scenario, clock, services };
  window.preview = preview;

  if (scenario.settings.user === 'returning' && !localStorage.getItem(SEEDED_KEY)) {
    await loadReturningReader(services);
    localStorage.setItem(SEEDED_KEY, 'true');
  }

  applySystemSettings(scenario.settings);
  suppressGhostClicks();
  // bench/screens measures from this mark.
  performance.mark('launch');
  createRoot(document.getElementById('root')!).render(<App services={services} />);

  const panelElement = window.parent.document.getElementById('panel');
  if (panelElement) {
    createRoot(panelElement).render(<Panel preview={preview} />);
  }
}

startPreview().catch((error: Error) => {
  document.body.textContent = error.message;
  throw error;
});
