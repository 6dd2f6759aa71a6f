import type { AnalysisText } from './analysisText';
import { createWords } from './createWords';
import type { Match } from './match';
import { isNameSense } from './tags';
import type { Dictionary, Word, WordCandidate } from './types';

const MAX_COST_DIFFERENCE = 14;
const MIN_FALLBACK_SCORE = -4;
const MAX_CANDIDATE_COUNT = 12;

function keepFirstByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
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
  return keepFirstByKey(
    plausibleMatches,
    ({ form, isHomophone }) => `${form?.entryId} ${form?.stemReading} ${isHomophone}`,
  );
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
  const candidates = addScores(await createWords(dictionary, text, matches), matches);
  // Homophones explain an author's own reading; beside a regular one they are noise.
  const isRegularReading =
    !matches[0].isHomophone && candidates[0].entry && !candidates[0].authorReading;
  return candidates.filter((_, index) => !(isRegularReading && matches[index].isHomophone));
}

function isUnlikelyFallback({ entry, score }: WordCandidate): boolean {
  return (entry === null || isNameSense(entry.senses[0])) && score < MIN_FALLBACK_SCORE;
}

/** Returns the list for the user: each entry once, without improbable names and unlisted words. */
export function trimCandidates(candidates: WordCandidate[]): WordCandidate[] {
  return keepFirstByKey(candidates, ({ entry, surface }) => String(entry?.id ?? surface))
    .filter((candidate, index) => index === 0 || !isUnlikelyFallback(candidate))
    .slice(0, MAX_CANDIDATE_COUNT);
}
