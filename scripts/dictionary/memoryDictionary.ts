import type { Dictionary, DictionaryEntry, KanjiDetails } from '../../src/lib/dictionary/types';
import { groupBy } from './collections';
import type { Lexicon, LexiconEntry, LexiconForm } from './lexicon';

function selectValues<Key, Value>(
  keys: Key[],
  getValue: (key: Key) => Value | undefined,
): Map<Key, Value> {
  const values = new Map<Key, Value>();
  for (const key of keys) {
    const value = getValue(key);
    if (value !== undefined) {
      values.set(key, value);
    }
  }
  return values;
}

function toDictionaryEntry({
  id,
  reading,
  lines,
  senses,
  isCommon,
  origin,
  loanSource,
}: LexiconEntry): DictionaryEntry {
  return {
    id,
    reading,
    isCommon,
    origin,
    loanSource,
    spellings: lines.map(line => line.spelling),
    senses: senses.map((sense, index) => ({
      ...sense,
      number: index + 1,
      synonyms: [],
      broaderTerms: [],
    })),
    frequency: 0,
    historicalReading: null,
  };
}

/** Groups forms by key, each group in ascending order of cost, as the matcher expects. */
export function indexForms(forms: LexiconForm[]): Map<string, LexiconForm[]> {
  const formsByKey = groupBy(forms, form => form.key);
  formsByKey.forEach(group => group.sort((left, right) => left.cost - right.cost));
  return formsByKey;
}

/** Serves a lexicon under construction to the app's own matcher, which counts the corpus. */
export function createMemoryDictionary(
  { entries, forms }: Lexicon,
  kanji: KanjiDetails[],
): Dictionary {
  const formsByKey = indexForms(forms);
  const kanjiByCharacter = new Map(kanji.map(details => [details.character, details]));
  return {
    // A superset of the requested keys serves the matcher, and saves a copy per clause.
    findForms: async () => formsByKey,
    getEntries: async entryIds =>
      selectValues(entryIds, id => {
        const entry = entries.get(id);
        return entry && toDictionaryEntry(entry);
      }),
    getKanji: async characters =>
      selectValues(characters, character => kanjiByCharacter.get(character)),
    getUsage: async () => ({ collocations: [], works: [] }),
  };
}
