import { shiftRange } from '../document/ranges';
import type { TextRange } from '../document/types';
import { foldKana } from '../japanese/historicalKana';
import { modernizeKanji } from '../japanese/oldKanji';
import { expandCharacterRepeatMarks } from '../japanese/repeatMarks';
import { HIRAGANA_CHARACTERS, KANJI_CHARACTERS, KATAKANA_CHARACTERS } from '../japanese/scripts';
import type { Passage, Ruby } from './types';

export const SCRIPT_CODES = {
  kanji: 'K',
  hiragana: 'h',
  katakana: 'k',
  letter: 'a',
  digit: '0',
  repeatMark: 'r',
  separator: ' ',
} as const;

export interface ProseStyle {
  isClassical: boolean;
  isHistoricalKana: boolean;
}

/** A passage prepared for matching. Its strings have equal lengths. */
export interface AnalysisText extends ProseStyle {
  text: string;
  /** The text in the spelling of the dictionary's keys. */
  keyText: string;
  /** One of SCRIPT_CODES for each code unit. */
  scriptCodes: string;
  rubies: Ruby[];
}

/** Has one group for each of SCRIPT_CODES, in order. */
const SCRIPT_RUN_PATTERN = new RegExp(
  [
    `([${KANJI_CHARACTERS}※]+)`,
    `([${HIRAGANA_CHARACTERS}]+)`,
    `([${KATAKANA_CHARACTERS}]+)`,
    '([A-Za-zＡ-Ｚａ-ｚÀ-ɏΑ-я]+)',
    '([0-9０-９]+)',
    '([〳〴〵]+)',
    '([^])',
  ].join('|'),
  'gu',
);
const SCRIPT_CODES_BY_GROUP = Object.values(SCRIPT_CODES);

const CLASSICAL_PATTERN =
  /(?:なり|たり|けり|べし|[らかせ]ず|[りきしひれ]ぬ|りき|ごとし|如し|なし)[。、と]|ざり|りし[^たてまょ]|たる[^まみめん]|なれ[ばど]|にて[^もはい]|ざる|べから|りける/g;
const MODERN_PATTERN = /[っつ]た[^りるれらま]|である|です|ました|て[いゐ][るた]|ない|だ。/g;
const HISTORICAL_KANA_PATTERN = /[ゐゑ]|[一-鿿][ひふ]|[一-鿿あかなだ]つ[たて]|[やさら]う|いふ/g;
const MODERN_KANA_PATTERN = /っ[たて]|[よそろ]う/g;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

export function detectProseStyle(text: string): ProseStyle {
  const isClassical = countMatches(text, CLASSICAL_PATTERN) > countMatches(text, MODERN_PATTERN);
  const isHistoricalKana =
    countMatches(text, HISTORICAL_KANA_PATTERN) > countMatches(text, MODERN_KANA_PATTERN);
  return { isClassical, isHistoricalKana };
}

/** Returns the key under which the dictionary stores a spelling. It has the length of spelling. */
export function getSpellingKey(spelling: string): string {
  return foldKana(expandCharacterRepeatMarks(modernizeKanji(spelling)));
}

export function getScriptCodes(text: string): string {
  return text.replace(SCRIPT_RUN_PATTERN, (run: string, ...groups: unknown[]) => {
    return SCRIPT_CODES_BY_GROUP[groups.indexOf(run)].repeat(run.length);
  });
}

export function createAnalysisText(passage: Passage, style: ProseStyle): AnalysisText {
  return {
    isClassical: style.isClassical,
    isHistoricalKana: style.isHistoricalKana,
    text: passage.text,
    keyText: getSpellingKey(passage.text),
    scriptCodes: getScriptCodes(passage.text),
    rubies: passage.rubies ?? [],
  };
}

/** Returns the text of range with the rubies that lie wholly inside it. */
export function slicePassage(passage: Passage, { start, end }: TextRange): Passage {
  return {
    text: passage.text.slice(start, end),
    rubies: passage.rubies
      ?.filter(ruby => ruby.start >= start && ruby.end <= end)
      .map(ruby => shiftRange(ruby, -start)),
  };
}

export function isKanjiAt(text: AnalysisText, index: number): boolean {
  return text.scriptCodes[index] === SCRIPT_CODES.kanji;
}

export function isKatakanaAt(text: AnalysisText, index: number): boolean {
  return text.scriptCodes[index] === SCRIPT_CODES.katakana;
}

export function isKanaAt(text: AnalysisText, index: number): boolean {
  return text.scriptCodes[index] === SCRIPT_CODES.hiragana || isKatakanaAt(text, index);
}

/** True at punctuation and spaces, and outside the text. */
export function isSeparatorAt(text: AnalysisText, index: number): boolean {
  return (text.scriptCodes[index] ?? SCRIPT_CODES.separator) === SCRIPT_CODES.separator;
}
