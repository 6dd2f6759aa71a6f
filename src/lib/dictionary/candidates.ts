import type { AnalysisText } from './analysisText';
import { createWords } from './createWords';
import type { Match } from './match';
import type { Dictionary, Word, WordCandidate } from './types';

const MAX_COST_DIFFERENCE = 14;

export function keepFirstByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const seenKeys = new Set<string>();
  return items.filter(item => !seenKeys.has(getKey(item)) && seenKeys.add(getKey(item)));
}

/** Keeps the best match of each entry and reading. A match without a form counts only if it is best. */
export function selectMatches(matches: Match[], maxCostDifference = MAX_COST_DIFFERENCE): Match[] {
  const sortedMatches = [...matches].sort((left, right) => left.cost - right.cost);
  const plausibleMatches = sortedMatches.filter(
    (match, index) =>
      index === 0 || (match.form && match.cost - sortedMatches[0].cost <= maxCostDifference),
  );
  return keepFirstByKey(plausibleMatches, ({ form }) => `${form?.entryId} ${form?.stemReading}`);
}

export function addScores(words: Word[], matches: Match[]): WordCandidate[] {
  return words.map((word, index) => ({ ...word, score: matches[0].cost - matches[index].cost }));
}

/** The matches are in ascending order of cost. */
export async function createCandidates(
  dictionary: Dictionary,
  text: AnalysisText,
  matches: Match[],
): Promise<WordCandidate[]> {
  return addScores(await createWords(dictionary, text, matches), matches);
}
