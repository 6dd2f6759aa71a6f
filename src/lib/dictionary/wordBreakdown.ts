import { modernizeKanji } from '../japanese/oldKanji';
import { containsKanji, isKanji } from '../japanese/scripts';
import { createAnalysisText, detectProseStyle } from './analysisText';
import { createWords } from './createWords';
import { buildLattice, findBestPath } from './lattice';
import { hasEntry, type Match } from './match';
import { containsReading } from './rubyAgreement';
import type { Dictionary, KanjiDetails, Word } from './types';

export interface WordBreakdown {
  /** The smaller words of a compound or an unlisted word. Their offsets are indexes into the word. */
  parts: Word[];
  kanji: KanjiDetails[];
}

/** The cost of a part whose reading is not heard in the whole word. */
const UNHEARD_PART_COST = 8;
const MIN_KANA_PART_LENGTH = 3;
const KANJI_PAIR_LENGTH = 2;

function isHeardInWord(part: Match, { headword, reading }: Word): boolean {
  const position = { hasTextBefore: part.start > 0, hasTextAfter: part.end < headword.length };
  return reading === '' || containsReading(reading, part.surfaceReading, position);
}

async function findParts(dictionary: Dictionary, word: Word): Promise<Word[]> {
  if (word.entry?.origin === 'sinoJapanese' && word.headword.length <= KANJI_PAIR_LENGTH) {
    // Its parts are its kanji.
    return [];
  }
  const text = createAnalysisText({ text: word.headword }, detectProseStyle(word.headword));
  const { length } = text.text;
  const lattice = (await buildLattice(dictionary, text))
    .filter(match => match.end - match.start < length && (hasEntry(match) || !match.form))
    .map(match =>
      isHeardInWord(match, word) ? match : { ...match, cost: match.cost + UNHEARD_PART_COST },
    );
  const path = findBestPath(text, lattice);
  const parts = await createWords(dictionary, text, path);
  // Scraps of kana match some word by chance.
  const realParts = parts.filter(
    part =>
      part.entry && (containsKanji(part.surface) || part.surface.length >= MIN_KANA_PART_LENGTH),
  );
  const isTransparent = realParts.length > 1 && path.every(match => isHeardInWord(match, word));
  return word.entry === null || isTransparent ? realParts : [];
}

async function findKanji(dictionary: Dictionary, text: string): Promise<KanjiDetails[]> {
  const characters = [...new Set(modernizeKanji(text))].filter(isKanji);
  const kanji = await dictionary.getKanji(characters);
  return characters.flatMap(character => kanji.get(character) ?? []);
}

/** Returns what a word is made of, which is all that is known of a word with no entry. */
export async function getWordBreakdown(dictionary: Dictionary, word: Word): Promise<WordBreakdown> {
  const [parts, kanji] = await Promise.all([
    findParts(dictionary, word),
    findKanji(dictionary, containsKanji(word.surface) ? word.surface : word.headword),
  ]);
  return { parts, kanji };
}
