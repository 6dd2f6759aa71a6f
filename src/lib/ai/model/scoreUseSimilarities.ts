import { encodeGlosses } from './encodeCandidate';
import { computeDotProduct } from './ranker';
import { scoreCandidates } from './scoreCandidates';
import type { ContextModel, WordUse } from './types';

function computeCosine(left: Float32Array, right: Float32Array): number {
  const squaredNorms = computeDotProduct(left, left) * computeDotProduct(right, right);
  return computeDotProduct(left, right) / Math.sqrt(squaredNorms);
}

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
