import { isKana, isKanji, isKatakana } from '../japanese/scripts';
import { createAnalysisText, type AnalysisText } from './analysisText';
import { hasEntry, listEntryIds, type Match } from './match';
import { matchSpellings } from './matchSpellings';
import { listStemQueries } from './stemQueries';
import type { Dictionary, DictionaryEntry, KanjiDetails, Ruby } from './types';

export interface ReadingMatch extends Match {
  /** True if the entry shares a kanji or a meaning with the ruby's base. */
  isRelated: boolean;
}

interface Relation {
  sharedKanjiCount: number;
  hasSharedMeaning: boolean;
}

const MAX_TAIL_LENGTH = 12;
const BASE_COST = 12;
/** How often a word is written in kana says little about how often it is a ruby. */
const KANA_COST_WEIGHT = 0.6;
const SHARED_KANJI_BONUS = 5;
const SHARED_MEANING_BONUS = 4;
const LOANWORD_BONUS = 4;
/** Sino-Japanese words and single syllables have so many homophones that a match says little. */
const COINCIDENCE_COST = 6;
const MIN_MEANING_WORD_LENGTH = 3;
const MEANING_STEM_LENGTH = 5;
/** English words, cut to MEANING_STEM_LENGTH, that unrelated meanings share. */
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

function getRelation(entry: DictionaryEntry, baseKanji: KanjiDetails[]): Relation {
  const spellings = entry.spellings.join('');
  const kanjiMeanings = new Set(listMeaningStems(baseKanji.flatMap(kanji => kanji.meanings)));
  const entryMeanings = listMeaningStems(entry.senses.flatMap(sense => sense.glosses));
  return {
    sharedKanjiCount: baseKanji.filter(kanji => spellings.includes(kanji.character)).length,
    hasSharedMeaning: entryMeanings.some(stem => kanjiMeanings.has(stem)),
  };
}

/** Returns what the entry's relation to the ruby's base adds to its cost; a close one subtracts. */
function getRelationCost(
  entry: DictionaryEntry,
  ruby: Ruby,
  { sharedKanjiCount, hasSharedMeaning }: Relation,
): number {
  const bonus =
    (sharedKanjiCount > 0 ? SHARED_KANJI_BONUS + sharedKanjiCount - 1 : 0) +
    (hasSharedMeaning ? SHARED_MEANING_BONUS : 0) +
    (isKatakana(ruby.reading) && isKatakana(entry.reading) ? LOANWORD_BONUS : 0);
  const isSinoJapanese =
    entry.origin === 'sinoJapanese' || (entry.origin === null && isKanji(entry.spellings[0]));
  const isLikelyCoincidence =
    bonus === 0
      ? isSinoJapanese || entry.reading.length === 1
      : isSinoJapanese && !hasSharedMeaning && !entry.isCommon && sharedKanjiCount === 1;
  return (isLikelyCoincidence ? COINCIDENCE_COST : 0) - bonus;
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
  return matches.flatMap(match => {
    const entry = entries.get(match.form?.entryId ?? -1);
    if (!entry) {
      return [];
    }
    const relation = getRelation(entry, baseKanji);
    const cost = BASE_COST + match.cost * KANA_COST_WEIGHT + getRelationCost(entry, ruby, relation);
    const isRelated = relation.sharedKanjiCount > 0 || relation.hasSharedMeaning;
    return { ...match, cost, isRelated, isHomophone: true };
  });
}
