import { isKana, isKatakana } from '../japanese/scripts';
import { createAnalysisText, type AnalysisText } from './analysisText';
import { hasEntry, listEntryIds, type Match } from './match';
import { matchSpellings } from './matchSpellings';
import { listStemQueries } from './stemQueries';
import type { Dictionary, DictionaryEntry, KanjiDetails, Ruby } from './types';

export interface ReadingMatch extends Match {
  /** True if the entry shares a kanji or a meaning with the ruby's base. */
  isRelated: boolean;
}

const MAX_TAIL_LENGTH = 12;
const BASE_COST = 12;
/** How often a word is written in kana says little about how often it is a ruby. */
const KANA_COST_WEIGHT = 0.6;
const SHARED_KANJI_BONUS = 5;
const SHARED_MEANING_BONUS = 4;
const LOANWORD_BONUS = 4;
/** An unrelated Sino-Japanese homophone is nearly always a coincidence. */
const UNRELATED_SINO_JAPANESE_COST = 6;
const MIN_MEANING_WORD_LENGTH = 3;
const MEANING_STEM_LENGTH = 5;
const GRAMMATICAL_WORDS = new Set([
  'the',
  'and',
  'for',
  'one',
  'with',
  'from',
  'out',
  'etc',
  'count',
]);

function listMeaningStems(meanings: string[]): string[] {
  return meanings
    .join(' ')
    .replace(/\([^)]*\)/g, '')
    .toLowerCase()
    .split(/[^a-z]+/)
    .filter(word => word.length >= MIN_MEANING_WORD_LENGTH)
    .map(word => word.slice(0, MEANING_STEM_LENGTH))
    .filter(stem => !GRAMMATICAL_WORDS.has(stem));
}

function getRelationBonus(entry: DictionaryEntry, baseKanji: KanjiDetails[]): number {
  const spellings = entry.spellings.join('');
  const sharedKanjiCount = baseKanji.filter(kanji => spellings.includes(kanji.character)).length;
  const kanjiMeanings = new Set(listMeaningStems(baseKanji.flatMap(kanji => kanji.meanings)));
  const hasSharedMeaning = listMeaningStems(entry.senses.flatMap(sense => sense.glosses)).some(
    stem => kanjiMeanings.has(stem),
  );
  return (
    (sharedKanjiCount > 0 ? SHARED_KANJI_BONUS + sharedKanjiCount - 1 : 0) +
    (hasSharedMeaning ? SHARED_MEANING_BONUS : 0)
  );
}

function getOriginCost(entry: DictionaryEntry, ruby: Ruby, isRelated: boolean): number {
  if (isKatakana(ruby.reading) && isKatakana(entry.reading)) {
    return -LOANWORD_BONUS;
  }
  return entry.origin === 'sinoJapanese' && !isRelated ? UNRELATED_SINO_JAPANESE_COST : 0;
}

/** Matches the text as if the ruby were printed in place of its base. */
async function matchSubstitutedText(
  dictionary: Dictionary,
  text: AnalysisText,
  ruby: Ruby,
): Promise<Match[]> {
  const substitutedText = createAnalysisText(
    { text: ruby.reading + text.text.slice(ruby.end, ruby.end + MAX_TAIL_LENGTH) },
    { isClassical: text.isClassical, isHistoricalKana: true },
  );
  const matches = await matchSpellings(
    dictionary,
    substitutedText,
    listStemQueries(substitutedText, 0),
    {
      maxKanaCostRange: Infinity,
    },
  );
  const distance = ruby.end - ruby.reading.length;
  return matches
    .filter(
      match =>
        hasEntry(match) &&
        match.end >= ruby.reading.length &&
        match.form?.attachment !== 'particle',
    )
    .map(match => ({
      ...match,
      start: ruby.start,
      stemEnd: match.stemEnd + distance,
      end: match.end + distance,
      rubyAgreement: 'exact',
    }));
}

/** Finds the entries that are read as the ruby says, whatever their spelling. */
export async function matchReadings(
  dictionary: Dictionary,
  text: AnalysisText,
  ruby: Ruby,
): Promise<ReadingMatch[]> {
  const matches = await matchSubstitutedText(dictionary, text, ruby);
  if (matches.length === 0) {
    return [];
  }
  const baseCharacters = [...text.keyText.slice(ruby.start, ruby.end)].filter(
    character => !isKana(character),
  );
  const [entries, kanji] = await Promise.all([
    dictionary.getEntries(listEntryIds(matches)),
    dictionary.getKanji(baseCharacters),
  ]);
  const baseKanji = [...kanji.values()];
  const bonuses = new Map(
    [...entries].map(([id, entry]) => [id, getRelationBonus(entry, baseKanji)]),
  );
  return matches.flatMap(match => {
    const entry = entries.get(match.form?.entryId ?? -1);
    if (!entry) {
      return [];
    }
    const bonus = bonuses.get(entry.id) ?? 0;
    const isRelated = bonus > 0;
    const cost =
      BASE_COST + match.cost * KANA_COST_WEIGHT - bonus + getOriginCost(entry, ruby, isRelated);
    return { ...match, cost, isRelated };
  });
}
