import { KANJI_CHARACTERS } from '../../src/lib/japanese/scripts';
import type { Spelling } from './stems';

/** One to three kanji runs, each with at most three okurigana. */
const SEGMENT_SOURCE = `([${KANJI_CHARACTERS}]+)([ぁ-ゖ]{0,3})`;
const SEGMENT_PATTERN = new RegExp(SEGMENT_SOURCE, 'gu');
const WORD_PATTERN = new RegExp(
  `^(?:[${KANJI_CHARACTERS}]+[ぁ-ゖ]{1,3}){0,2}(?:[${KANJI_CHARACTERS}]+)?$`,
  'u',
);

interface Segment {
  kanji: string;
  okurigana: string;
}

function splitSegments(text: string): Segment[] {
  const matches = WORD_PATTERN.test(text) ? [...text.matchAll(SEGMENT_PATTERN)] : [];
  return matches.map(([, kanji, okurigana]) => ({ kanji, okurigana }));
}

function combineOptions(optionLists: string[][]): string[] {
  return optionLists.reduce(
    (prefixes, options) => prefixes.flatMap(prefix => options.map(option => prefix + option)),
    [''],
  );
}

/** Returns the spellings with fewer okurigana: 取り扱い gives 取扱い, 取り扱 and 取扱. */
export function listShortenedSpellings(text: string, minFinalKanaCount: number): string[] {
  const segments = splitSegments(text);
  const optionLists = segments.map(({ kanji, okurigana }, index) => {
    const minKanaCount = index === segments.length - 1 ? minFinalKanaCount : 0;
    const optionCount = Math.max(1, okurigana.length - minKanaCount + 1);
    return Array.from(
      { length: optionCount },
      (_, dropCount) => kanji + okurigana.slice(dropCount),
    );
  });
  return segments.length === 0 ? [] : combineOptions(optionLists).slice(1);
}

/** Returns the spellings of a two-part compound with one part in kana: 思い出 gives おもい出, 思いで. */
export function listPartlyKanaSpellings({ text, reading }: Spelling): string[] {
  const segments = splitSegments(text);
  if (segments.length !== 2) {
    return [];
  }
  const [first, second] = segments;
  const match = new RegExp(`^(.+?${first.okurigana})(.+${second.okurigana})$`).exec(reading);
  return match
    ? [match[1] + second.kanji + second.okurigana, first.kanji + first.okurigana + match[2]]
    : [];
}
