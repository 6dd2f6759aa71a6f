import type { KanjiDetails } from '../../src/lib/dictionary/types';
import { NUMERAL_PATTERN } from '../../src/lib/dictionary/matchSpellings';
import { voiceFirstKana } from '../../src/lib/japanese/kana';
import { KANJI_CHARACTERS } from '../../src/lib/japanese/scripts';
import type { Spelling, Stem } from './stems';

/** The kun readings of each kanji, without okurigana. */
export type KanjiReadings = Map<string, string[]>;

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

/** Okurigana that come from a verb's continuative form, or that old texts often leave out. */
const OMISSIBLE_OKURIGANA_PATTERN =
  /^(?:[^のにがともぞ]{0,2}[いきぎしちびみりえけげせてべめれ]|[っの]|[やら]か|かに|[らずだ])$/;
/** After a kanji these are words of their own: 我なる is not 我鳴る. */
const AUXILIARY_HOMOPHONES = ['なる', 'なり', 'ある', 'する', 'いる'];
const KANJI_PAIR_PATTERN = /^(お?)([一-鿿])([一-鿿])([ぁ-ゖ]*)$/;

/** Returns how many of a segment's okurigana may be dropped from its start. */
function countOmissibleKana(
  { kanji, okurigana }: Segment,
  conjugationClass: Stem['conjugationClass'],
): number {
  if (okurigana === 'か' && !conjugationClass) {
    // 静か may lose its か, but 五か年 is not 五年.
    return NUMERAL_PATTERN.test(kanji) ? 0 : 1;
  }
  if (conjugationClass) {
    // An ichidan or しく stem keeps its last kana, which the eye reads as part of the ending.
    return /^(?:godan|adjective)/.test(conjugationClass)
      ? okurigana.length
      : Math.max(0, okurigana.length - 1);
  }
  return OMISSIBLE_OKURIGANA_PATTERN.test(okurigana) ? okurigana.length : 0;
}

/** Returns the spellings with fewer okurigana: 取り扱い gives 取扱い, 取り扱 and 取扱. */
export function listShortenedSpellings({ text, conjugationClass }: Stem): string[] {
  const segments = splitSegments(text);
  const optionLists = segments.map((segment, index) => {
    const omissibleCount = countOmissibleKana(
      segment,
      index === segments.length - 1 ? conjugationClass : null,
    );
    return Array.from(
      { length: omissibleCount + 1 },
      (_, dropCount) => segment.kanji + segment.okurigana.slice(dropCount),
    );
  });
  return combineOptions(optionLists).slice(1);
}

export function indexKanjiReadings(kanji: KanjiDetails[]): KanjiReadings {
  return new Map(
    kanji.map(({ character, kunReadings }) => [
      character,
      kunReadings.map(reading => reading.replace(/-|\..*/g, '')),
    ]),
  );
}

/** 見下ろす gives 見おろす, and 気付く gives 気づく. */
function listKanjiPairSpellings(
  { text, reading }: Spelling,
  kanjiReadings: KanjiReadings,
): string[] {
  const [, prefix, firstKanji, secondKanji, okurigana] = KANJI_PAIR_PATTERN.exec(text) ?? [];
  const secondPart = (kanjiReadings.get(secondKanji) ?? [])
    .flatMap(kunReading => [kunReading, voiceFirstKana(kunReading)])
    .map(kunReading => kunReading + okurigana)
    .find(
      part =>
        part.length > 1 && part.length < reading.length - prefix.length && reading.endsWith(part),
    );
  return secondPart && !AUXILIARY_HOMOPHONES.includes(secondPart)
    ? [prefix + firstKanji + secondPart]
    : [];
}

/** Returns the spellings of a two-part compound with one part in kana: 思い出す gives おもい出す, 思いだす. */
export function listPartlyKanaSpellings(word: Spelling, kanjiReadings: KanjiReadings): string[] {
  const segments = splitSegments(word.text);
  if (segments.length !== 2) {
    return listKanjiPairSpellings(word, kanjiReadings);
  }
  const [first, second] = segments;
  const match = new RegExp(`^(.+?${first.okurigana})(.+${second.okurigana})$`).exec(word.reading);
  if (!match) {
    return [];
  }
  const [, firstReading, secondReading] = match;
  const variants = [firstReading + second.kanji + second.okurigana];
  return secondReading.length > 1
    ? [...variants, first.kanji + first.okurigana + secondReading]
    : variants;
}
