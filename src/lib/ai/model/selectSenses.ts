import type { Sense } from '../../dictionary/types';
import { computeProbabilities, sortByScore } from './ranker';
import { describeSenses, type SenseRequest } from './senseChoices';
import type { ContextModel } from './types';

export interface RankedSense {
  sense: Sense;
  probability: number;
}

export interface SenseSelection {
  /** Every sense of the entry, the most probable first. */
  rankedSenses: RankedSense[];
  /** False if the answer should say that the model is unsure, and show the alternatives. */
  isConfident: boolean;
}

const MIN_CONFIDENT_PROBABILITY = 0.7;

/** Ranks the senses of each word for its context, in one inference. */
export async function selectSenses(
  model: ContextModel,
  requests: SenseRequest[],
): Promise<SenseSelection[]> {
  const descriptions = await describeSenses(model, requests);
  return descriptions.map(({ features, labelledFeatures }, requestIndex) => {
    const probabilities = labelledFeatures
      ? computeProbabilities('labelledSense', labelledFeatures)
      : computeProbabilities('unlabelledSense', features);
    const rankedSenses = sortByScore(
      requests[requestIndex].entry.senses.map((sense, index) => ({
        sense,
        probability: probabilities[index],
      })),
      probabilities,
    );
    return { rankedSenses, isConfident: rankedSenses[0].probability >= MIN_CONFIDENT_PROBABILITY };
  });
}
