import type { TextRange } from '../document/types';
import { containsKanji } from '../japanese/scripts';
import { segmentText } from './segmentText';
import { isNameSense } from './tags';
import type { Dictionary, Passage, Sense, Word } from './types';

export type GlossLanguage = 'en' | 'ja';

export interface RubyGloss extends TextRange {
  text: string;
}

interface GlossRequest {
  passage: Passage;
  language: GlossLanguage;
  /** Chooses among a word's senses; the default is the first. */
  selectSense?: (word: Word) => Promise<Sense>;
}

/** In occurrences per million words. A word in today's common vocabulary must be rarer still. */
const MAX_RARE_FREQUENCY = 25;
const MAX_RARE_COMMON_FREQUENCY = 2;
const MIN_KANA_WORD_LENGTH = 4;
const MAX_GLOSS_LENGTHS: Record<GlossLanguage, number> = { en: 22, ja: 6 };

/** Removes the notes and the leading article or "to" of an English gloss. */
export function stripGloss(gloss: string): string {
  return gloss
    .replace(/\((?:[^()]|\([^()]*\))*\)/g, '')
    .replace(/^\s*(?:to be|to|an?|the) /, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a meaning that fits the ruby position, or null. In Japanese it is a synonym or broader term. */
function getShortGloss(sense: Sense, language: GlossLanguage): string | null {
  const glosses =
    language === 'ja'
      ? [...sense.synonyms, ...sense.broaderTerms].map(({ text }) => text)
      : sense.glosses.map(stripGloss);
  return glosses.find(gloss => gloss !== '' && gloss.length <= MAX_GLOSS_LENGTHS[language]) ?? null;
}

function isRareWord({ entry, surface }: Word): boolean {
  return (
    entry !== null &&
    !isNameSense(entry.senses[0]) &&
    entry.frequency <= (entry.isCommon ? MAX_RARE_COMMON_FREQUENCY : MAX_RARE_FREQUENCY) &&
    (containsKanji(surface) || surface.length >= MIN_KANA_WORD_LENGTH)
  );
}

/** Returns short meanings for the rare words of a passage, in order. */
export async function findRubyGlosses(
  dictionary: Dictionary,
  { passage, language, selectSense }: GlossRequest,
): Promise<RubyGloss[]> {
  const glosses: RubyGloss[] = [];
  for (const word of (await segmentText(dictionary, passage)).filter(isRareWord)) {
    const sense = selectSense ? await selectSense(word) : word.entry?.senses[0];
    const text = sense && getShortGloss(sense, language);
    if (text && text !== word.surface) {
      glosses.push({ start: word.start, end: word.end, text });
    }
  }
  return glosses;
}
