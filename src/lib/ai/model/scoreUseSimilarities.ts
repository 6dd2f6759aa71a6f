import { encodeGlosses } from './encodeCandidate';
import { computeCosine } from './vectors';
import { scoreCandidates } from './scoreCandidates';
import type { ContextModel, WordUse } from './types';

/** Scores from -1 to 1 how much the context of each of otherUses resembles that of use. */
export async function scoreUseSimilarities(
  model: ContextModel,
  use: WordUse,
  otherUses: WordUse[],
): Promise<number[]> {
  // The model needs a candidate even when only its context vectors are read.
  const queries = [use, ...otherUses].map(item => ({ use: item, candidates: [encodeGlosses([])] }));
  const [[reference, ...others]] = await scoreCandidates(model, [queries]);
  return others.map(other => computeCosine(reference.contextVector, other.contextVector));
}
