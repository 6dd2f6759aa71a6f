import type { ReorderCandidates, WordCandidate } from '../../dictionary/types';
import { containsKanji, isKana } from '../../japanese/scripts';
import { encodeWord } from './encodeCandidate';
import { computeProbabilities, sortByScore } from './ranker';
import { describeReadingChoices, type ReadingRequest } from './readingChoices';
import { scoreCandidates } from './scoreCandidates';
import type { ContextModel } from './types';

/** Per million words. Above it are words such as する, which the word objective hardly saw in kana. */
const MAX_CONTENT_WORD_FREQUENCY = 3000;
const MIN_HOMOPHONE_LENGTH = 2;

async function rankReadings(model: ContextModel, request: ReadingRequest) {
  const [choices] = await describeReadingChoices(model, [request]);
  const probabilities = computeProbabilities(
    'lookupReading',
    choices.map(choice => choice.features),
  );
  return sortByScore(choices, probabilities).flatMap(choice => choice.candidates);
}

function isContentWord({ entry, surface }: WordCandidate): boolean {
  const partsOfSpeech = entry?.senses[0].partsOfSpeech ?? ['particle'];
  return (
    surface.length >= MIN_HOMOPHONE_LENGTH &&
    !partsOfSpeech.some(name => name === 'particle' || name === 'auxiliary')
  );
}

/** Reorders the words that the same kana can spell, such as 橋 and 箸, by Bayes' rule. */
async function rankHomophones(model: ContextModel, { text, candidates }: ReadingRequest) {
  const { start, end, entry: firstEntry } = candidates[0];
  const homophones = candidates.filter(
    word => word.start === start && word.end === end && isContentWord(word),
  );
  const isFunctionWord =
    homophones[0] !== candidates[0] || (firstEntry?.frequency ?? 0) > MAX_CONTENT_WORD_FREQUENCY;
  if (isFunctionWord || homophones.length < 2) {
    return candidates;
  }
  const encodedWords = homophones.map(({ headword, entry }) =>
    encodeWord(entry?.spellings.find(containsKanji) ?? headword, entry?.senses[0].glosses),
  );
  const [[{ scores }]] = await scoreCandidates(model, [
    [{ use: { text, start, end }, candidates: encodedWords }],
  ]);
  const ranked = sortByScore(
    homophones,
    homophones.map((word, index) => word.score + scores[index].fit),
  );
  return [...new Set([ranked[0], ...candidates])];
}

/** Returns lookupWord's hook: it puts first the word and reading that the passage uses. */
export function createCandidateRanker(model: ContextModel): ReorderCandidates {
  return async ({ text }, candidates, offset) => {
    if (candidates.length < 2) {
      return candidates;
    }
    const request = { text, offset, candidates };
    return isKana(text[offset]) ? rankHomophones(model, request) : rankReadings(model, request);
  };
}
