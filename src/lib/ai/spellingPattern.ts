import type { Word } from '../dictionary/types';
import { modernizeKanji } from '../japanese/oldKanji';
import { containsKanji, isKana } from '../japanese/scripts';

/** Each group holds the kana that the two orthographies use for one sound. */
const KANA_VARIANTS = [
  'わは',
  'いゐひ',
  'うふ',
  'えゑへ',
  'おをほ',
  'じぢ',
  'ずづ',
  'っつ',
  'ゃや',
  'ゅゆ',
  'ょよ',
];
const MIN_KANA_STEM_LENGTH = 2;
const VERB_OR_ADJECTIVE =
  /^(?:godan|ichidan|irregular|yodan|nidan)Verb$|^(?:i|classical)Adjective$/;

function buildCharacterPattern(character: string, index: number, characters: string[]): string {
  const variants = KANA_VARIANTS.find(group => group.includes(character));
  const pattern = `[${variants ?? character.replace(/[\\\]^]/, '\\$&')}]`;
  // Older texts leave out the okurigana inside a compound: 取り扱う, 取扱ふ.
  const isOptional =
    isKana(character) &&
    containsKanji(characters.slice(0, index).join('')) &&
    containsKanji(characters.slice(index).join(''));
  return isOptional ? `${pattern}?` : pattern;
}

function listSpellings({ surface, headword, entry }: Word): string[] {
  const isWrittenInKana = isKana(surface) || entry?.senses[0].tags.includes('usuallyKana');
  const kanaSpellings = isWrittenInKana ? [entry?.reading, entry?.historicalReading] : [];
  const kanjiSpellings = entry?.spellings.filter(containsKanji) ?? [];
  return [headword, ...kanjiSpellings, ...kanaSpellings].flatMap(spelling => spelling ?? []);
}

/**
 * Returns a global pattern for text in modern kanji that finds where the word may start, in any
 * spelling, inflection and orthography. It also finds other words, so each match needs a lookup.
 */
export function createSpellingPattern(word: Word): RegExp {
  const isInflected = word.entry?.senses[0].partsOfSpeech.some(name =>
    VERB_OR_ADJECTIVE.test(name),
  );
  const stems = listSpellings(word).map(spelling => {
    const stem = isInflected ? spelling.slice(0, -1) : spelling;
    return containsKanji(stem) || stem.length >= MIN_KANA_STEM_LENGTH ? stem : spelling;
  });
  const patterns = [word.surface, ...stems].map(stem =>
    [...modernizeKanji(stem)].map(buildCharacterPattern).join(''),
  );
  return new RegExp([...new Set(patterns)].join('|'), 'gu');
}
