import { createDictionary } from '../db/dictionary';
import { createUserDatabase, type UserDatabase } from '../db/userDatabase';
import { createAiEngine, type AiEngine } from '../lib/ai/AiEngine';
import type { Dictionary } from '../lib/dictionary/types';
import { createDownloadJobs, type DownloadJobs } from '../lib/import/downloadJobs';
import type { Services } from '../services/Services';

/** The device services, with the long-lived objects that the app builds on them. */
export interface AppServices extends Services {
  userDatabase: UserDatabase;
  dictionary: Dictionary;
  aiEngine: AiEngine;
  downloadJobs: DownloadJobs;
}

export function createAppServices(services: Services): AppServices {
  const dictionary = createDictionary(() => services.databaseProvider.openDictionaryDatabase());
  return {
    ...services,
    userDatabase: createUserDatabase(services.databaseProvider),
    downloadJobs: createDownloadJobs(),
    dictionary,
    aiEngine: createAiEngine(services.inferenceRuntime, dictionary),
  };
}
