import type { Passage, Ruby, WordCandidate } from '../../dictionary/types';
import { containsKanji } from '../../japanese/scripts';
import { alignReading } from './alignReading';
import { computeProbabilities, sortByScore } from './ranker';
import { describeReadingChoices, listReadingChoices, type ReadingRequest } from './readingChoices';
import type { ContextModel } from './types';

/** Returns null if the word needs no decision: it has no kanji, a ruby, or a single reading. */
function createRequest(passage: Passage, candidates: WordCandidate[]): ReadingRequest | null {
  const [ruby] = findMissingRubies(passage, candidates[0]);
  const request = ruby && { text: passage.text, offset: ruby.start, candidates };
  return request && listReadingChoices(request).length > 1 ? request : null;
}

/** Returns the readings of a word's kanji, or none if the author has annotated any part of it. */
export function findMissingRubies({ rubies = [] }: Passage, word: WordCandidate): Ruby[] {
  const hasRuby = rubies.some(ruby => ruby.start < word.end && word.start < ruby.end);
  return containsKanji(word.surface) && !hasRuby ? alignReading(word) : [];
}

/** Selects one candidate for each word of a passage, in one inference. */
export async function selectWords(
  model: ContextModel,
  passage: Passage,
  candidateLists: WordCandidate[][],
): Promise<WordCandidate[]> {
  const requests = candidateLists.map(candidates => createRequest(passage, candidates));
  const choiceLists = await describeReadingChoices(
    model,
    requests.filter(request => request !== null),
  );
  const selections = choiceLists.map(choices => {
    const features = choices.map(choice => choice.features);
    const [best] = sortByScore(choices, computeProbabilities('runningTextReading', features));
    return best.candidates[0];
  });
  let selectionIndex = 0;
  return candidateLists.map((candidates, index) =>
    requests[index] ? selections[selectionIndex++] : candidates[0],
  );
}
