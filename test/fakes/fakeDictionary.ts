import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/fakes/sqlJsDatabase';
import { createLexicon } from '../../scripts/dictionary/createLexicon';
import { estimateFormCosts } from '../../scripts/dictionary/formCosts';
import { writeDatabase, type EntryFacts } from '../../scripts/dictionary/writeDatabase';
import type { WordOrigin } from '../../src/lib/dictionary/types';
import type { Database } from '../../src/services/Database';
import { kanji, words } from './dictionary.json';

/** Builds the words of dictionary.json, which are in EDICT's notation, as the real build would. */
export async function createFakeDictionaryDatabase(): Promise<Database> {
  const lexicon = createLexicon(
    words.map(word => word.line),
    [],
    kanji,
  );
  estimateFormCosts(lexicon, {});
  const factsByEntryId = new Map<number, EntryFacts>();
  [...lexicon.entries.values()].forEach((entry, index) => {
    const { frequency, origin, synonyms = [] } = words[index];
    entry.origin = (origin as WordOrigin | undefined) ?? null;
    factsByEntryId.set(entry.id, {
      headwords: lexicon.forms.filter(form => form.entryId === entry.id).map(form => form.headword),
      frequency,
      historicalReading: null,
      senseRelations: [{ synonyms, broaderTerms: [] }],
    });
  });
  const database = new (await initSqlJs()).Database();
  writeDatabase(database, { lexicon, factsByEntryId, usageByEntryId: new Map(), kanji });
  return createSqlJsDatabase(database);
}
