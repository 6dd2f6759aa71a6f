import { createDictionary } from '../db/dictionary';
import { createUserDatabase, type UserDatabase } from '../db/userDatabase';
import type { Dictionary } from '../lib/dictionary/types';
import { createDownloadJobs, type DownloadJobs } from '../lib/import/downloadJobs';
import type { Services } from '../services/Services';

/** The device services, with the long-lived objects that the app builds on them. */
export interface AppServices extends Services {
  userDatabase: UserDatabase;
  dictionary: Dictionary;
  downloadJobs: DownloadJobs;
}

export function createAppServices(services: Services): AppServices {
  return {
    ...services,
    userDatabase: createUserDatabase(services.databaseProvider),
    downloadJobs: createDownloadJobs(),
    dictionary: createDictionary(() => services.databaseProvider.openDictionaryDatabase()),
  };
}
