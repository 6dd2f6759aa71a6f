import type { TextRange } from '../document/types';
import { getPronunciationKey } from '../japanese/historicalKana';
import { devoiceFirstKana } from '../japanese/kana';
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
/** The cost of a word boundary inside a ruby base, on each side of the boundary. */
const SPLIT_RUBY_COST = 5;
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

export function getSplitRubyCost(text: AnalysisText, { start, end }: TextRange): number {
  let cost = 0;
  for (const ruby of text.rubies) {
    cost += ruby.start < start && start < ruby.end ? SPLIT_RUBY_COST : 0;
    cost += ruby.start < end && end < ruby.end ? SPLIT_RUBY_COST : 0;
  }
  return cost;
}

/** Adds the evidence of the text's rubies to the cost of a match. */
export function applyRubies(text: AnalysisText, match: Match): Match {
  if (!text.rubies.some(ruby => ruby.start < match.end && match.start < ruby.end)) {
    return match;
  }
  const rubyAgreement =
    findRubiesInside(text, match).length === 0
      ? 'absent'
      : compareReadings(substituteRubies(text, match), match.surfaceReading);
  const cost = match.cost + AGREEMENT_COSTS[rubyAgreement] + getSplitRubyCost(text, match);
  return { ...match, rubyAgreement, cost };
}
