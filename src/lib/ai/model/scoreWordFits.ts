import { encodeWord } from './encodeCandidate';
import { scoreCandidates } from './scoreCandidates';
import type { ContextModel, WordUse } from './types';

export interface Substitute {
  /** The dictionary form. */
  text: string;
  /** English glosses, which let the model judge a word that is rare in the archive. */
  glosses?: string[];
}

/**
 * Scores how well each substitute would fit in the position of use: the log of how many times more
 * probable it is there than elsewhere. Null means that the model knows nothing of the word.
 */
export async function scoreWordFits(
  model: ContextModel,
  use: WordUse,
  substitutes: Substitute[],
): Promise<(number | null)[]> {
  if (substitutes.length === 0) {
    return [];
  }
  const candidates = substitutes.map(({ text, glosses }) => encodeWord(text, glosses));
  const [[{ scores }]] = await scoreCandidates(model, [[{ use, candidates }]]);
  return scores.map(({ fit }) => (fit === 0 ? null : fit));
}
