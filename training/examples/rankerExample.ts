import type { RankingFeatures } from '../../src/lib/ai/model/ranker';
import type { ContextModel } from '../../src/lib/ai/model/types';
import type { Dictionary } from '../../src/lib/dictionary/types';

export interface RankerExample {
  choices: RankingFeatures[];
  /** True for each correct choice. */
  labels: boolean[];
}

export interface Resources {
  model: ContextModel;
  dictionary: Dictionary;
}

export function isInformative({ labels }: RankerExample): boolean {
  return labels.includes(true) && labels.includes(false);
}
