import { memoizeAsync } from '../lib/async/memoizeAsync';
import type { Dictionary } from '../lib/dictionary/types';
import type { Database } from '../services/Database';
import {
  decodeEntry,
  decodeForms,
  decodeKanji,
  decodeUsage,
  type DictionaryTable,
} from './dictionaryRows';

const MAX_PARAMETER_COUNT = 999;

/** Queries the bundled dictionary. The first query opens it. */
export function createDictionary(openDatabase: () => Promise<Database>): Dictionary {
  const getDatabase = memoizeAsync(openDatabase);

  async function selectRecords<Key extends string | number, StoredRecord, Value>(
    table: DictionaryTable,
    keys: Key[],
    decodeRecord: (record: StoredRecord, key: Key) => Value,
  ): Promise<Map<Key, Value>> {
    const database = await getDatabase();
    const uniqueKeys = [...new Set(keys)];
    const values = new Map<Key, Value>();
    for (let index = 0; index < uniqueKeys.length; index += MAX_PARAMETER_COUNT) {
      const batch = uniqueKeys.slice(index, index + MAX_PARAMETER_COUNT);
      const rows = await database.selectRows<{ id: Key; record: string }>(
        `SELECT id, record FROM ${table} WHERE id IN (${'?,'.repeat(batch.length - 1)}?)`,
        batch,
      );
      rows.forEach(({ id, record }) => values.set(id, decodeRecord(JSON.parse(record), id)));
    }
    return values;
  }

  return {
    findForms: keys => selectRecords('forms', keys, decodeForms),
    getEntries: entryIds => selectRecords('entries', entryIds, decodeEntry),
    getKanji: characters => selectRecords('kanji', characters, decodeKanji),
    async getUsage(entryId) {
      const usages = await selectRecords('word_usage', [entryId], decodeUsage);
      return usages.get(entryId) ?? { collocations: [], works: [] };
    },
  };
}
