import { convertToHiragana } from './kana';
import { modernizeKanji } from './oldKanji';
import { convertRomajiToPattern, escapePattern } from './romaji';

/** Normalization removes it from text, so no match spans two fields of a key. */
export const FIELD_SEPARATOR = '\t';

const IGNORED_CHARACTERS = /[\s!-/:-@[-`{-~\u0300-\u036f\u2010-\u2027、。〈-】〔-〜・゠≪≫−─]/g;
/** A shorter term without its first character matches too much: 坊ちゃん would be ちゃん. */
const MIN_SUFFIX_LENGTH = 4;
const ACCENTED_LATIN = /[\u00c0-\u024f]/g;

/** Folds width, case, accents, katakana and old kanji, and removes spaces and punctuation. */
export function normalizeSearchText(text: string): string {
  const foldedText = text
    .normalize('NFKC')
    .replace(ACCENTED_LATIN, letter => letter.normalize('NFD'))
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '');
  return modernizeKanji(convertToHiragana(foldedText));
}

/** Splits a query into distinct normalized terms, all of which must match. */
export function splitQuery(query: string): string[] {
  const terms = query.split(/[\s・、,]+/).map(normalizeSearchText);
  return [...new Set(terms)].filter(term => term !== '');
}

/** Returns a regular expression source for a normalized term, as written or read as romaji. */
export function createTermPattern(term: string, { isPrefix } = { isPrefix: true }): string {
  const literalPattern = escapePattern(term);
  const kanaPattern = convertRomajiToPattern(term, isPrefix);
  return kanaPattern === literalPattern ? literalPattern : `(?:${kanaPattern}|${literalPattern})`;
}

/** Returns a regular expression source for term with one character wrong, missing or added. */
export function createApproximatePattern(term: string): string {
  const characters = [...term].map(escapePattern);
  const joinFrom = (index: number) => characters.slice(index).join('');
  const createPatternFrom = (index: number): string =>
    index === characters.length - 1
      ? ''
      : `(?:${characters[index]}${createPatternFrom(index + 1)}|[^\\t\\n]{0,2}${joinFrom(index + 1)})`;
  const pattern = characters[0] + createPatternFrom(1);
  return characters.length > MIN_SUFFIX_LENGTH ? `(?:${pattern}|${joinFrom(1)})` : pattern;
}

export function createSearchKey(texts: string[], readings: string[]): string {
  const fields = new Set([...texts, ...readings].map(normalizeSearchText));
  fields.delete('');
  return [...fields].join(FIELD_SEPARATOR);
}

/** Returns a predicate over keys from createSearchKey. An empty query matches every key. */
export function createSearchMatcher(query: string): (key: string) => boolean {
  const patterns = splitQuery(query).map(term => new RegExp(createTermPattern(term)));
  return key => patterns.every(pattern => pattern.test(key));
}
