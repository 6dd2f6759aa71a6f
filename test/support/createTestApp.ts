import initSqlJs from 'sql.js';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeFileStore } from '../../dev/fakes/fakeFileStore';
import type { StorageServices } from '../../dev/fakes/guardWrites';
import { createSqlJsDatabase } from '../../dev/fakes/sqlJsDatabase';
import { sampleAuthors, sampleWorks } from '../../dev/fixtures/sampleCatalogue';
import { createSampleWorkSource } from '../../dev/fixtures/sampleWorkSource';
import { createScenario, type ScenarioSettings } from '../../dev/scenario';
import { createBundledCatalogueSource } from '../../src/api/bundledCatalogue';
import type { Database } from '../../src/services/Database';
import type { Services } from '../../src/services/Services';
import { createAppServices } from '../../src/store/appServices';
import { createStore } from '../../src/store/createStore';
import { loadUserData } from '../../src/store/launchThunks';
import { refreshEntitlement } from '../../src/store/planSlice';
import { createFakeDictionaryDatabase } from '../fakes/fakeDictionary';

export const TEST_START_TIME = new Date('2030-04-10T09:00').getTime();

function rejectMissingService(name: string): () => Promise<never> {
  return () => Promise.reject(new Error(`Pass "${name}" in the services of createTestApp`));
}

export async function createMemoryDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return createSqlJsDatabase(new sqlJs.Database(bytes));
}

export async function createMemoryStorage(databaseBytes?: Uint8Array): Promise<StorageServices> {
  const database = await createMemoryDatabase(databaseBytes);
  const values = new Map<string, string>();
  return {
    fileStore: createFakeFileStore(),
    keyValueStore: {
      getString: key => values.get(key),
      setString: (key, value) => values.set(key, value),
      removeKey: key => values.delete(key),
    },
    databaseProvider: {
      openUserDatabase: async () => database,
      openDictionaryDatabase: createFakeDictionaryDatabase,
    },
  };
}

export interface TestAppOptions {
  /** Pass an earlier app's storage to relaunch it. */
  storage?: StorageServices;
  settings?: Partial<ScenarioSettings>;
  services?: Partial<Services>;
}

export async function createTestServices(options: TestAppOptions = {}) {
  const storage = options.storage ?? (await createMemoryStorage());
  const scenario = createScenario(options.settings);
  const clock = createFakeClock(TEST_START_TIME);
  const fakes = createFakeServices({ scenario, clock, storage, defaultLocale: 'en-US' });
  const services: Services = {
    ...fakes,
    catalogueSource: createBundledCatalogueSource({ works: sampleWorks, authors: sampleAuthors }),
    inferenceRuntime: { loadModel: rejectMissingService('inferenceRuntime') },
    shareService: { shareFile: rejectMissingService('shareService') },
    splashScreen: { hideSplash: async () => undefined },
    viewCapture: { captureView: rejectMissingService('viewCapture') },
    wakeLock: { acquireLock: () => () => undefined },
    wikiSource: { fetchSummary: rejectMissingService('wikiSource') },
    workSource: createSampleWorkSource(),
    WebView: () => null,
    ...options.services,
  };
  return { services, fakes, storage, scenario, clock };
}

/** A launched store on in-memory stand-ins, without screens. */
export async function createTestApp(options: TestAppOptions = {}) {
  const environment = await createTestServices(options);
  const services = createAppServices(environment.services);
  const store = createStore(services);
  await store.dispatch(loadUserData());
  await store.dispatch(refreshEntitlement());
  return { ...environment, services, store, dispatch: store.dispatch, getState: store.getState };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
