import { clear, createStore, entries, get, promisifyRequest, set } from 'idb-keyval';
import type { InitSqlJsStatic } from 'sql.js';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { createFakeFileStore, type FileChange, type FileContent } from '../fakes/fakeFileStore';
import type { StorageServices } from '../fakes/guardWrites';
import { createSqlJsDatabase } from '../fakes/sqlJsDatabase';

/** Loaded by a script tag. */
declare const initSqlJs: InitSqlJsStatic;

const DATABASE_KEY = 'userDatabase';
const fileObjectStore = createStore('files', 'files');

const keyValueStore: KeyValueStore = {
  getString: key => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  removeKey: key => localStorage.removeItem(key),
};

function persistFileChange({ addedEntries, removedPaths }: FileChange): Promise<void> {
  return fileObjectStore('readwrite', store => {
    removedPaths.forEach(path => store.delete(path));
    addedEntries.forEach(([path, content]) => store.put(content, path));
    return promisifyRequest(store.transaction);
  });
}

export async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Storage that survives a reload. */
export async function createBrowserStorage(): Promise<StorageServices> {
  const sqlJs = await initSqlJs({ locateFile: fileName => `/vendor/sql.js/${fileName}` });
  const files = new Map(await entries<string, FileContent>(fileObjectStore));
  return {
    keyValueStore,
    fileStore: createFakeFileStore(files, persistFileChange),
    databaseProvider: {
      async openUserDatabase() {
        const database = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY));
        return createSqlJsDatabase(database, () => set(DATABASE_KEY, database.export()));
      },
      async openDictionaryDatabase() {
        const bytes = await fetchBytes('/generated/dictionary.sqlite');
        return createSqlJsDatabase(new sqlJs.Database(bytes));
      },
    },
  };
}

export async function clearBrowserStorage(): Promise<void> {
  localStorage.clear();
  await Promise.all([clear(), clear(fileObjectStore)]);
}
