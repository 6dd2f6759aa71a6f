import { convertToHiragana } from '../japanese/kana';
import { modernizeKanji } from '../japanese/oldKanji';
import { createAnalysisText } from './analysisText';
import { listEntryIds } from './match';
import { matchSpellings } from './matchSpellings';
import { listStemQueries } from './stemQueries';
import type { Dictionary, DictionaryEntry } from './types';

/** Finds the entries with this dictionary form and reading, the most probable first. */
export async function findEntries(
  dictionary: Dictionary,
  { headword, reading }: { headword: string; reading: string },
): Promise<DictionaryEntry[]> {
  const text = createAnalysisText(
    { text: headword },
    { isClassical: false, isHistoricalKana: false },
  );
  const queries = listStemQueries(text, 0, headword.length);
  const matches = (await matchSpellings(dictionary, text, queries, { maxKanaCostRange: Infinity }))
    .filter(match => match.end === headword.length)
    .sort((left, right) => left.cost - right.cost);
  const entryIds = listEntryIds(matches);
  const entriesById = await dictionary.getEntries(entryIds);
  const entries = entryIds
    .flatMap(entryId => entriesById.get(entryId) ?? [])
    .filter(entry => convertToHiragana(entry.reading) === convertToHiragana(reading));
  const isSpelledSo = (entry: DictionaryEntry) =>
    entry.spellings.includes(modernizeKanji(headword));
  return [...entries.filter(isSpelledSo), ...entries.filter(entry => !isSpelledSo(entry))];
}
