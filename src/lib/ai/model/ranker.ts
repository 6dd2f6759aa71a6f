// A ranker weighs the model's scores against dictionary facts. training/fit_rankers.py fits it.
import rankerWeights from './rankerWeights.json';
import { computeDotProduct } from './vectors';

export type RankerName = keyof typeof rankerWeights;

export type RankingFeatures = Record<string, number | boolean>;

function computeLogSoftmax(logits: number[]): number[] {
  const maxLogit = Math.max(...logits);
  const sum = logits.reduce((total, logit) => total + Math.exp(logit - maxLogit), 0);
  return logits.map(logit => logit - maxLogit - Math.log(sum));
}

/**
 * Normalizes the logits of the attested answers, among which "unattested" has logit 0. Every
 * answer whose logit is null receives the log probability of "unattested".
 */
export function normalizeAttestedLogits(logits: (number | null)[]): number[] {
  const [unattested] = computeLogSoftmax([0, ...logits.filter(logit => logit !== null)]);
  return logits.map(logit => (logit ?? 0) + unattested);
}

/** Returns the probability of each choice, from a linear layer plus one hidden layer. */
export function computeProbabilities(name: RankerName, choices: RankingFeatures[]): number[] {
  const { featureNames, linear, hidden, hiddenBiases, output } = rankerWeights[name];
  const logits = choices.map(features => {
    const values = featureNames.map(featureName => Number(features[featureName]));
    const activations = hidden.map((weights, index) =>
      Math.tanh(computeDotProduct(weights, values) + hiddenBiases[index]),
    );
    return computeDotProduct(linear, values) + computeDotProduct(output, activations);
  });
  return computeLogSoftmax(logits).map(Math.exp);
}

/** Returns items in descending order of scores; ties keep their order. */
export function sortByScore<Item>(items: Item[], scores: number[]): Item[] {
  return items
    .map((item, index) => ({ item, score: scores[index], index }))
    .sort((left, right) => right.score - left.score || left.index - right.index)
    .map(({ item }) => item);
}
