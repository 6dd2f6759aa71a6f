import type { TextRange } from '../document/types';
import { getPronunciationKey } from '../japanese/historicalKana';
import { devoiceFirstKana, voiceFirstKana } from '../japanese/kana';
import { isKana } from '../japanese/scripts';
import type { AnalysisText } from './analysisText';
import type { Match, RubyAgreement } from './match';
import type { Ruby } from './types';

const AGREEMENT_COSTS: Record<RubyAgreement, number> = {
  absent: 0,
  exact: 0,
  voiced: 1.5,
  different: 9,
};
/** The costs of a word that covers only part of a ruby's base. */
const HEARD_PART_COST = 1.5;
const UNHEARD_PART_COST = 8;
/** Any kanji serves as the wildcard of compareReadings. */
const ANY_KANA = '々';
const NON_KANA_RUN_PATTERN = /[^ぁ-ゖゝゞァ-ヺーヽヾ〳〴〵]+/;
const MAX_CACHED_KEY_COUNT = 5000;

const pronunciationKeyCache = new Map<string, string>();

function getCachedPronunciationKey(reading: string): string {
  let key = pronunciationKeyCache.get(reading);
  if (key === undefined) {
    if (pronunciationKeyCache.size >= MAX_CACHED_KEY_COUNT) {
      pronunciationKeyCache.clear();
    }
    key = getPronunciationKey(reading);
    pronunciationKeyCache.set(reading, key);
  }
  return key;
}

export function findRubiesInside(text: AnalysisText, { start, end }: TextRange): Ruby[] {
  return text.rubies.filter(ruby => ruby.start >= start && ruby.end <= end);
}

/** Returns the text of range with each ruby in place of its base. Other kanji remain. */
export function substituteRubies(text: AnalysisText, range: TextRange): string {
  let result = '';
  let offset = range.start;
  for (const ruby of findRubiesInside(text, range)) {
    result += text.text.slice(offset, ruby.start) + ruby.reading;
    offset = ruby.end;
  }
  return result + text.text.slice(offset, range.end);
}

/** Compares a reading with printed kana, in which a run of kanji stands for any kana. */
export function compareReadings(printedText: string, reading: string): RubyAgreement {
  const readingKey = getCachedPronunciationKey(reading);
  if (!isKana(printedText) && NON_KANA_RUN_PATTERN.test(printedText)) {
    // The prefix makes a later piece sound as it does inside a word, where は is わ.
    const pieces = printedText
      .split(NON_KANA_RUN_PATTERN)
      .map((piece, index) =>
        index === 0
          ? getCachedPronunciationKey(piece)
          : getCachedPronunciationKey(`ん${piece}`).slice(1),
      );
    return new RegExp(`^${pieces.join('.+')}$`).test(readingKey) ? 'exact' : 'different';
  }
  const printedKey = getCachedPronunciationKey(printedText);
  if (printedKey === readingKey) {
    return 'exact';
  }
  return getCachedPronunciationKey(devoiceFirstKana(printedText)) === readingKey
    ? 'voiced'
    : 'different';
}

/** True if partReading, voiced or not, is heard where position says in wholeReading. */
export function containsReading(
  wholeReading: string,
  partReading: string,
  position: { hasTextBefore: boolean; hasTextAfter: boolean },
): boolean {
  const before = position.hasTextBefore ? ANY_KANA : '';
  const after = position.hasTextAfter ? ANY_KANA : '';
  return [partReading, voiceFirstKana(partReading)].some(
    reading => compareReadings(before + reading + after, wholeReading) !== 'different',
  );
}

function findSplitRubies({ rubies }: AnalysisText, { start, end }: TextRange): Ruby[] {
  return rubies.filter(
    ruby => ruby.start < end && start < ruby.end && (ruby.start < start || end < ruby.end),
  );
}

export function splitsRuby(text: AnalysisText, range: TextRange): boolean {
  return findSplitRubies(text, range).length > 0;
}

/** One ruby may span several words, as in 見給《みたま》へ; each must then be heard in it. */
export function getSplitRubyCost(text: AnalysisText, match: Match): number {
  const splitRubies = findSplitRubies(text, match);
  if (splitRubies.length === 0) {
    return 0;
  }
  const start = Math.min(match.start, splitRubies[0].start);
  const end = Math.max(match.end, ...splitRubies.map(ruby => ruby.end));
  const wholeReading = substituteRubies(text, { start, end });
  const position = { hasTextBefore: start < match.start, hasTextAfter: match.end < end };
  const isHeard =
    match.form !== null && containsReading(wholeReading, match.surfaceReading, position);
  return isHeard ? HEARD_PART_COST : UNHEARD_PART_COST;
}

/** Adds the evidence of the text's rubies to the cost of a match. */
export function applyRubies(text: AnalysisText, match: Match): Match {
  if (!text.rubies.some(ruby => ruby.start < match.end && match.start < ruby.end)) {
    return match;
  }
  if (splitsRuby(text, match)) {
    return { ...match, cost: match.cost + getSplitRubyCost(text, match) };
  }
  const rubyAgreement = compareReadings(substituteRubies(text, match), match.surfaceReading);
  return { ...match, rubyAgreement, cost: match.cost + AGREEMENT_COSTS[rubyAgreement] };
}
