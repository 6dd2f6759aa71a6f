import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/fakes/sqlJsDatabase';
import { createDictionary } from '../../src/db/dictionary';
import type { Dictionary } from '../../src/lib/dictionary/types';
import type { Database } from '../../src/services/Database';

export const BUNDLED_DICTIONARY_PATH = path.join(
  __dirname,
  '../../assets/dictionary/dictionary.sqlite.gz',
);

/** Opens the committed dictionary in Node. */
export async function openBundledDictionaryDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return createSqlJsDatabase(new sqlJs.Database(gunzipSync(readFileSync(BUNDLED_DICTIONARY_PATH))));
}

export async function openBundledDictionary(): Promise<Dictionary> {
  const database = await openBundledDictionaryDatabase();
  return createDictionary(async () => database);
}
