import { createUserDatabase, type UserDatabase } from '../db/userDatabase';
import type { Services } from '../services/Services';

/** The device services, with the long-lived objects that the app builds on them. */
export interface AppServices extends Services {
  userDatabase: UserDatabase;
}

export function createAppServices(services: Services): AppServices {
  return { ...services, userDatabase: createUserDatabase(services.databaseProvider) };
}
