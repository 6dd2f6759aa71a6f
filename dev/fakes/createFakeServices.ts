import type { Services } from '../../src/services/Services';
import { StorageFullError } from '../../src/services/StorageFullError';
import type { Scenario } from '../scenario';
import { createFakeBilling } from './fakeBilling';
import type { FakeClock } from './fakeClock';
import { guardWrites, type StorageServices } from './guardWrites';
import { createListeningFakes } from './listening';

const GIBIBYTE = 1024 ** 3;

interface FakeServiceOptions {
  scenario: Scenario;
  clock: FakeClock;
  storage: StorageServices;
  defaultLocale: string;
}

/** The stand-ins that the preview and the tests share. Each follows the scenario. */
export function createFakeServices({
  scenario,
  clock,
  storage,
  defaultLocale,
}: FakeServiceOptions) {
  const { settings } = scenario;
  return {
    ...guardWrites(storage, ({ isRemoval }) => {
      if (settings.storage === 'full' && !isRemoval) {
        throw new StorageFullError('The scenario sets storage to "full"');
      }
    }),
    ...createListeningFakes(scenario, clock),
    clock,
    billing: createFakeBilling(scenario, clock, storage.keyValueStore),
    deviceCapabilities: {
      getLocale: () => (settings.locale === 'browser' ? defaultLocale : settings.locale),
      getAppVersion: () => '1.0',
      getTotalMemoryBytes: async () => (settings.ai === 'supported' ? 6 : 1) * GIBIBYTE,
    },
    networkMonitor: {
      subscribe(listener) {
        const reportState = () => listener(settings.network === 'online');
        reportState();
        return scenario.subscribe('network', reportState);
      },
    },
  } satisfies Partial<Services>;
}
